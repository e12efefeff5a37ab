import type { FeedMember, FeedRoute, FeedTeam } from '../../src/types/feed';

/** How long after someone's last time the organiser hears that they stopped. */
const NEWS_DELAY_SECONDS = 1800;

function cutMember(member: FeedMember, seconds: number): FeedMember {
  const lastTime = Math.max(0, ...member.times.map(time => time ?? 0));
  const knownAt = lastTime + (member.status === 'FIN' ? 0 : NEWS_DELAY_SECONDS);
  const isKnown = member.status === 'DNS' || knownAt <= seconds;
  return {
    ...member,
    status: isKnown ? member.status : 'RUN',
    times: member.times.map(time =>
      time !== null && time <= seconds ? time : null,
    ),
  };
}

function cutTeam(team: FeedTeam, seconds: number): FeedTeam {
  const members = team.members.map(member => cutMember(member, seconds));
  return {
    ...team,
    status: undefined,
    totalSeconds: undefined,
    ranks: {},
    members,
  };
}

/** A finished route as it stood `seconds` after the start. */
export function cutRoute(route: FeedRoute, seconds: number): FeedRoute {
  return { ...route, teams: route.teams.map(team => cutTeam(team, seconds)) };
}

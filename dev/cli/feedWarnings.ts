import type {
  Feed,
  FeedMember,
  FeedRoute,
  FeedTeam,
} from '../../src/types/feed';
import { elapsedText } from '../../src/utils/elapsedText';
import { findFinishIndex } from '../../src/utils/finishIndex';
import { legTimes } from '../../src/utils/legTimes';
import { teamStatus } from '../../src/utils/teamStatus';
import { finishTime } from '../../src/utils/teamTotal';

function splitWarnings(member: FeedMember, { checkpoints }: FeedRoute) {
  const { splits } = legTimes(member, findFinishIndex(checkpoints));
  const doubtful = splits.flatMap((split, index) =>
    split.kind === 'doubtful'
      ? `has a doubtful time, ${elapsedText(split.seconds)}, at ${
          checkpoints[index].id
        }`
      : [],
  );
  const ignored = member.ignoredSplits.map(
    id => `has a split for ${id}, which is not on the route and is ignored`,
  );
  return [...doubtful, ...ignored].map(text => `member ${member.id} ${text}`);
}

function teamWarnings(team: FeedTeam, route: FeedRoute): string[] {
  const warnings = team.members.flatMap(member => splitWarnings(member, route));
  const finishIndex = findFinishIndex(route.checkpoints);
  for (const member of team.members) {
    if (member.status === 'FIN' && !finishTime(member.times, finishIndex)) {
      warnings.push(`member ${member.id} is FIN but has no finish time`);
    }
    if (member.status === 'RUN' && finishTime(member.times, finishIndex)) {
      warnings.push(`member ${member.id} has a finish time but is still RUN`);
    }
  }
  const ofMembers = teamStatus(team.members);
  if (team.status && team.status !== ofMembers) {
    const shown = teamStatus(team.members, team.status);
    warnings.push(
      `status ${team.status} disagrees with its members' ${ofMembers}; the app shows ${shown}`,
    );
  }
  return warnings.map(text => `team ${team.id}: ${text}`);
}

function routeWarnings(route: FeedRoute): string[] {
  const sharedOrders = route.checkpoints
    .filter(({ order }, index, all) => order === all[index - 1]?.order)
    .map(({ id, order }) => `checkpoint ${id}: order ${order} is used twice`);
  return sharedOrders.concat(
    route.teams.flatMap(team => teamWarnings(team, route)),
  );
}

/** What the app reads past, but an organiser would want to correct. */
export function feedWarnings({ races }: Feed): string[] {
  return races.flatMap(race =>
    race.routes.flatMap(route =>
      routeWarnings(route).map(
        text => `race ${race.id}, route ${route.id}, ${text}`,
      ),
    ),
  );
}

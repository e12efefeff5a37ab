import type { Feed, FeedMember, FeedRoute, FeedTeam } from '../types/feed';
import type { Category, Member, Results, Route, Team } from '../types/results';
import { courseOrder } from './courseOrder';
import { findFinishIndex } from './finishIndex';
import { goodTimes } from './goodTimes';
import { lastSeen } from './lastSeen';
import { inListOrder } from './listOrder';
import { passingOf, passingsAt, passingTimes } from './passingTimes';
import { raceLabel } from './raceLabel';
import { rankTeams } from './ranking';
import { routeCategories } from './routeCategories';
import { searchKeys } from './searchKey';
import { teamStatus } from './teamStatus';
import { teamTotal } from './teamTotal';

function buildMember({
  firstName,
  lastName,
  status,
  times,
}: FeedMember): Member {
  return { name: `${firstName} ${lastName}`.trim(), status, times };
}

function buildTeam(team: FeedTeam, finishIndex: number): Team {
  const members = team.members.map(buildMember);
  const status = teamStatus(members, team.status);
  const good = members.map(member => goodTimes(member.times, finishIndex));
  const passing = passingTimes(good);
  const { searchKey, bibKey } = searchKeys(team);
  return {
    id: team.id,
    bib: team.bib,
    name: team.name,
    categoryId: team.categoryId,
    status,
    totalSeconds: status === 'FIN' ? teamTotal(team, finishIndex) : undefined,
    ranks: status === 'FIN' ? team.ranks : {},
    searchKey,
    bibKey,
    members,
    passing: passing === members[0].times ? undefined : passing,
    lastSeen: lastSeen({ status, members }, good),
  };
}

export function buildRoute(route: FeedRoute, categories: Category[]): Route {
  const finishIndex = findFinishIndex(route.checkpoints);
  const unranked = route.teams.map(team => buildTeam(team, finishIndex));
  const teams = inListOrder(rankTeams(unranked, categories));
  const teamsTimes = teams.map(passingOf);
  return {
    id: route.id,
    name: route.name,
    checkpoints: route.checkpoints.map(({ id, name }, index) => ({
      id,
      name,
      passings: passingsAt(teamsTimes, index),
    })),
    finishIndex,
    categories: routeCategories(teams, categories),
    teams,
    courseOrder: courseOrder(teams),
  };
}

/** Runs every rule once a download, so that a start only has to parse. */
export function buildResults({ version, races }: Feed): Results {
  return {
    version,
    races: races.map(race => ({
      id: race.id,
      label: raceLabel(race, races),
      routes: race.routes.map(route => buildRoute(route, race.categories)),
    })),
  };
}

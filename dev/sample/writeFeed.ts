import type { Feed, FeedRace, FeedRoute, FeedTeam } from '../../src/types/feed';
import type { Times } from '../../src/types/results';
import { teamStatus } from '../../src/utils/teamStatus';

function splitsOf(times: Times, { checkpoints }: FeedRoute) {
  const splits = checkpoints.map(
    ({ id }, index) => [id, times[index]] as const,
  );
  return Object.fromEntries(splits.filter(([, time]) => time !== null));
}

function teamJson(team: FeedTeam, route: FeedRoute) {
  return {
    id: team.id,
    bib: team.bib,
    routeId: route.id,
    categoryId: team.categoryId,
    name: team.name,
    status: teamStatus(team.members),
    members: team.members.map(({ id, firstName, lastName, status, times }) => ({
      id,
      firstName,
      lastName,
      status,
      splits: splitsOf(times, route),
    })),
  };
}

function raceJson({ routes, categories, ...race }: FeedRace) {
  return {
    ...race,
    routes: routes.map(({ id, name, checkpoints }) => ({
      id,
      name,
      checkpoints,
    })),
    categories: categories.map(({ id, name, group }) => ({ id, name, group })),
    teams: routes.flatMap(route =>
      route.teams.map(team => teamJson(team, route)),
    ),
  };
}

/** The text that an organiser would publish. */
export function writeFeed({ version, races }: Feed): string {
  return JSON.stringify({ version, races: races.map(raceJson) });
}

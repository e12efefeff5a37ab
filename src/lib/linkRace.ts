import type { FeedCheckpoint, FeedRace, FeedRoute } from '../types/feed';
import { compareKeys, naturalKey } from '../utils/naturalOrder';
import { damaged, quoted } from './DownloadError';
import type { ParsedRace, ParsedRoute } from './feedSchema';
import { readDecimal, readFlag, readText } from './feedValues';
import { indexIds } from './indexIds';
import { tidyTeam } from './tidyTeam';

/** Ties are broken by the checkpoints themselves, never by the file's order. */
function alongRoute(a: FeedCheckpoint, b: FeedCheckpoint): number {
  return (
    a.order - b.order ||
    Number(a.isFinish) - Number(b.isFinish) ||
    compareKeys(naturalKey(a.id), naturalKey(b.id))
  );
}

function emptyRoute(route: ParsedRoute, path: string): FeedRoute {
  indexIds(route.checkpoints, `${path}.checkpoints`);
  const checkpoints = route.checkpoints.map(checkpoint => ({
    id: readText(checkpoint.id),
    order: readDecimal(checkpoint.order),
    name: readText(checkpoint.name),
    isFinish: readFlag(checkpoint.isFinish) ?? false,
  }));
  return {
    id: readText(route.id),
    name: readText(route.name),
    checkpoints: checkpoints.sort(alongRoute),
    teams: [],
  };
}

/** Tidies a race, checks its ids, and puts each team on the route it names. */
export function linkRace(race: ParsedRace, path: string): FeedRace {
  const routeIndexes = indexIds(race.routes, `${path}.routes`);
  const categoryIndexes = indexIds(race.categories, `${path}.categories`);
  indexIds(race.teams, `${path}.teams`);

  const routes = race.routes.map((route, index) =>
    emptyRoute(route, `${path}.routes[${index}]`),
  );
  const slots = routes.map(
    route => new Map(route.checkpoints.map(({ id }, slot) => [id, slot])),
  );

  race.teams.forEach((team, index) => {
    const teamPath = `${path}.teams[${index}]`;
    const routeIndex = routeIndexes.get(readText(team.routeId));
    if (routeIndex === undefined) {
      const problem = `${quoted(team.routeId)} is no route of this race`;
      throw damaged(`${teamPath}.routeId`, problem);
    }
    if (!categoryIndexes.has(readText(team.categoryId))) {
      const problem = `${quoted(team.categoryId)} is no category of this race`;
      throw damaged(`${teamPath}.categoryId`, problem);
    }
    routes[routeIndex].teams.push(tidyTeam(team, slots[routeIndex], teamPath));
  });

  return {
    id: readText(race.id),
    name: readText(race.name),
    date: readText(race.date),
    categories: race.categories.map(({ id, name, group }) => ({
      id: readText(id),
      name: readText(name),
      group: readText(group).toLowerCase().normalize(),
    })),
    routes,
  };
}

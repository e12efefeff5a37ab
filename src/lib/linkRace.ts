import type {
  FeedCheckpoint,
  FeedRace,
  FeedRoute,
  FeedTeam,
} from '../types/feed';
import { compareKeys, naturalKey } from '../utils/naturalOrder';
import { damaged, quoted } from './DownloadError';
import type { ParsedRace, ParsedTeam } from './feedSchema';
import { readSplits } from './readSplits';
import type { Slots } from './readSplits';

/** Each item's index by its id. Throws if an id stands twice. */
export function indexIds(items: { id: string }[], path: string) {
  const indexes = new Map<string, number>();
  items.forEach(({ id }, index) => {
    if (indexes.has(id)) {
      throw damaged(`${path}[${index}].id`, `${quoted(id)} is used twice`);
    }
    indexes.set(id, index);
  });
  return indexes;
}

/** Ties are broken by the checkpoints themselves, never by the file's order. */
function alongRoute(a: FeedCheckpoint, b: FeedCheckpoint): number {
  return (
    a.order - b.order ||
    Number(a.isFinish ?? false) - Number(b.isFinish ?? false) ||
    compareKeys(naturalKey(a.id), naturalKey(b.id))
  );
}

/** Exports write 0 or -1 for "no rank" and "no total". */
function ifPositive(value?: number): number | undefined {
  return value !== undefined && value >= 1 ? value : undefined;
}

function linkTeam(team: ParsedTeam, slots: Slots, path: string): FeedTeam {
  indexIds(team.members, `${path}.members`);
  return {
    id: team.id,
    bib: team.bib ?? '',
    name: team.name ?? '',
    categoryId: team.categoryId,
    status: team.status,
    totalSeconds: ifPositive(team.totalSeconds),
    ranks: {
      overall: ifPositive(team.rankOverall),
      group: ifPositive(team.rankGroup),
      category: ifPositive(team.rankCategory),
    },
    members: team.members.map((member, index) => {
      const { id, firstName = '', lastName = '', status, splits } = member;
      const memberPath = `${path}.members[${index}]`;
      const { times, ignoredSplits } = readSplits(splits, slots, memberPath);
      return { id, firstName, lastName, status, times, ignoredSplits };
    }),
  };
}

/** Checks a race's ids, and puts each team on the route that it names. */
export function linkRace(race: ParsedRace, path: string): FeedRace {
  const routeIndexes = indexIds(race.routes, `${path}.routes`);
  const categoryIndexes = indexIds(race.categories, `${path}.categories`);
  indexIds(race.teams, `${path}.teams`);

  const routes = race.routes.map(
    ({ id, name, checkpoints }, index): FeedRoute => {
      indexIds(checkpoints, `${path}.routes[${index}].checkpoints`);
      return {
        id,
        name,
        checkpoints: [...checkpoints].sort(alongRoute),
        teams: [],
      };
    },
  );
  const slots = routes.map(
    route => new Map(route.checkpoints.map(({ id }, slot) => [id, slot])),
  );

  race.teams.forEach((team, index) => {
    const teamPath = `${path}.teams[${index}]`;
    const routeIndex = routeIndexes.get(team.routeId);
    if (routeIndex === undefined) {
      const problem = `${quoted(team.routeId)} is not a route of this race`;
      throw damaged(`${teamPath}.routeId`, problem);
    }
    if (!categoryIndexes.has(team.categoryId)) {
      const problem = `${quoted(
        team.categoryId,
      )} is not a category of this race`;
      throw damaged(`${teamPath}.categoryId`, problem);
    }
    routes[routeIndex].teams.push(linkTeam(team, slots[routeIndex], teamPath));
  });

  const { id, name, date, categories } = race;
  return { id, name, date, categories, routes };
}

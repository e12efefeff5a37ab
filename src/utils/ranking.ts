import { RANK_KINDS } from '../types/results';
import type { Category, RankKind, Route, Team } from '../types/results';
import { collectBy } from './collectBy';
import { ascending, countBelow } from './sortedNumbers';

/** One more than the number of faster times: ties share, the next skips. */
export function rankAmong(sortedTimes: number[], time: number): number {
  return countBelow(sortedTimes, time) + 1;
}

/** Categories with the same field compete for a rank of this kind. */
function fieldOf(category: Category, kind: RankKind): string {
  return { overall: '', group: category.group, category: category.id }[kind];
}

function fillRanks(rivals: Team[], kind: RankKind): void {
  const totals = ascending(
    rivals.map(team => team.totalSeconds).filter(total => total !== undefined),
  );
  for (const { ranks, totalSeconds } of rivals) {
    if (totalSeconds !== undefined) {
      ranks[kind] ??= rankAmong(totals, totalSeconds);
    }
  }
}

/** One route's teams, with each rank computed where the feed gave none. */
export function rankTeams(teams: Team[], categories: Category[]): Team[] {
  const ranked = teams.map(team => ({ ...team, ranks: { ...team.ranks } }));
  const byCategory = collectBy(ranked, team => team.categoryId);
  for (const kind of RANK_KINDS) {
    const fields = collectBy(categories, each => fieldOf(each, kind));
    for (const field of fields.values()) {
      const rivals = field.flatMap(({ id }) => byCategory.get(id) ?? []);
      fillRanks(rivals, kind);
    }
  }
  return ranked;
}

/** How many finishers a rank of this kind, in this category, is out of. */
export function rankedCount(
  route: Route,
  category: Category,
  kind: RankKind,
): number {
  return route.categories
    .filter(each => fieldOf(each, kind) === fieldOf(category, kind))
    .reduce((sum, each) => sum + each.ranked[kind], 0);
}

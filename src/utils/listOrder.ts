import { ALL_CATEGORIES } from '../types/choices';
import type { Status, Team } from '../types/results';
import { compareKeys, naturalKey } from './naturalOrder';

const BLOCK: Record<Status, number> = {
  FIN: 0,
  RUN: 1,
  DNF: 2,
  DNS: 3,
  DSQ: 4,
};
const UNRANKED = Number.MAX_SAFE_INTEGER;

/** By status, then overall rank, then bib: the list under "All". */
export function inListOrder(teams: Team[]): Team[] {
  return teams
    .map(team => ({
      team,
      block: BLOCK[team.status],
      rank: team.ranks.overall ?? UNRANKED,
      bib: naturalKey(team.bib),
    }))
    .sort(
      (a, b) =>
        a.block - b.block || a.rank - b.rank || compareKeys(a.bib, b.bib),
    )
    .map(entry => entry.team);
}

export function inCategory(teams: Team[], categoryId: string): Team[] {
  return categoryId === ALL_CATEGORIES
    ? teams
    : teams.filter(team => team.categoryId === categoryId);
}

/** From teams in list order, one category's by the rank that its list shows. */
export function categoryList(teams: Team[], categoryId: string): Team[] {
  if (categoryId === ALL_CATEGORIES) {
    return teams;
  }
  return inCategory(teams, categoryId).sort(
    (a, b) => (a.ranks.category ?? UNRANKED) - (b.ranks.category ?? UNRANKED),
  );
}

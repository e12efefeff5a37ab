import { ALL_CATEGORIES } from '../types/choices';
import type { Team } from '../types/results';

export interface ShownRank {
  value?: number;
  /** An overall rank among category ranks, which needs a label to say so. */
  labelledOverall: boolean;
}

export function shownRank(team: Team, categoryId: string): ShownRank {
  if (team.categoryId === categoryId) {
    return { value: team.ranks.category, labelledOverall: false };
  }
  return {
    value: team.ranks.overall,
    labelledOverall: categoryId !== ALL_CATEGORIES,
  };
}

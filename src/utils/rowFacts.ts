import type { Route, Team } from '../types/results';
import { estimateNextLeg } from './nextLeg';
import { categoryOf } from './routeCategories';
import { shownRank } from './shownRank';
import { teamNames } from './teamNames';
import { whereabouts } from './whereabouts';

interface RowOptions {
  /** The category that the list shows. */
  categoryId: string;
  /** Only a pinned or open row gets an estimate, to keep the list calm. */
  isFollowed: boolean;
}

/** All that a team's row shows or says before it is opened. */
export function rowFacts(route: Route, team: Team, options: RowOptions) {
  return {
    team,
    names: teamNames(team),
    categoryName: categoryOf(route, team).name,
    rank: shownRank(team, options.categoryId),
    whereabouts: whereabouts(route, team),
    estimate: options.isFollowed ? estimateNextLeg(route, team) : undefined,
  };
}

export type RowFacts = ReturnType<typeof rowFacts>;

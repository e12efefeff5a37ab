import { RANK_KINDS } from '../types/results';
import type { RankKind, Route, Team } from '../types/results';
import { gapToWinner } from './gapToWinner';
import { legTimes } from './legTimes';
import { placeCurve } from './placeCurve';
import { placesAlong } from './places';
import { rankedCount } from './ranking';
import { categoryOf } from './routeCategories';

function rankFacts(route: Route, team: Team, kind: RankKind) {
  const rank = team.ranks[kind];
  const count = rankedCount(route, categoryOf(route, team), kind);
  // The organiser's ranks may count teams that the feed leaves out.
  return { kind, rank, outOf: rank && rank <= count ? count : undefined };
}

/** All that opening a team's row adds. */
export function detailFacts(route: Route, team: Team) {
  const places = placesAlong(route, team);
  return {
    checkpoints: route.checkpoints,
    places,
    curve: placeCurve(places),
    columns: team.members.map(member => ({
      member,
      ...legTimes(member, route.finishIndex),
    })),
    ranks: RANK_KINDS.map(kind => rankFacts(route, team, kind)),
    gap: gapToWinner(route, team),
  };
}

export type DetailFacts = ReturnType<typeof detailFacts>;

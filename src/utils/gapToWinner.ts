import type { Route, Team } from '../types/results';

/** Seconds behind the winner: negative if a jury ranked a faster team lower. */
export function gapToWinner(route: Route, team: Team): number | undefined {
  const winner = route.teams[0];
  if (
    winner.ranks.overall !== 1 ||
    team.ranks.overall === 1 ||
    winner.totalSeconds === undefined ||
    team.totalSeconds === undefined
  ) {
    return undefined;
  }
  return team.totalSeconds - winner.totalSeconds;
}

import type { Route, Team } from '../types/results';
import { passingOf } from './passingTimes';
import { rankAmong } from './ranking';

/** Among all the route's teams with a time there. A start line has no places. */
export function placeAt(
  route: Route,
  team: Team,
  checkpoint: number,
): number | undefined {
  const time = passingOf(team)[checkpoint];
  return time
    ? rankAmong(route.checkpoints[checkpoint].passings, time)
    : undefined;
}

export type Places = (number | undefined)[];

export function placesAlong(route: Route, team: Team): Places {
  return route.checkpoints.map((_, index) => placeAt(route, team, index));
}

import type { Pin } from '../types/choices';
import type { Race, Route, Team } from '../types/results';

export type TeamRef = Pick<Pin, 'raceId' | 'teamId'>;

export function isSameTeam(a: TeamRef, b: TeamRef): boolean {
  return a.teamId === b.teamId && a.raceId === b.raceId;
}

export interface PinnedTeam {
  route: Route;
  team: Team;
}

/** A race's pinned teams, in the pins' order. Pins of absent teams are skipped. */
export function pinnedTeams(race: Race, pins: Pin[]): PinnedTeam[] {
  const ids = pins.filter(pin => pin.raceId === race.id).map(pin => pin.teamId);
  const wanted = new Set(ids);
  return race.routes
    .flatMap(route =>
      route.teams
        .filter(team => wanted.has(team.id))
        .map(team => ({ route, team })),
    )
    .sort((a, b) => ids.indexOf(a.team.id) - ids.indexOf(b.team.id));
}

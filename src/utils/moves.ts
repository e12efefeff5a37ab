import type { Pin } from '../types/choices';
import type { Move, Snapshot, TeamMove } from '../types/download';
import type { Results, Status, Team } from '../types/results';
import { isOnCourse } from './lastSeen';
import { isSameTeam, pinnedTeams } from './pinnedTeams';

const ENDINGS: Partial<Record<Status, Move>> = {
  FIN: { kind: 'finished' },
  DNF: { kind: 'retired' },
  DSQ: { kind: 'disqualified' },
};

export function moveBetween(before: Team, after: Team): Move | undefined {
  const ending = ENDINGS[after.status];
  if (ending && after.status !== before.status) {
    return ending;
  }
  // A finish or a disqualification that is taken back is no progress.
  const wasReinstated =
    ENDINGS[before.status] && !isOnCourse(before) && !before.lastSeen;
  if (wasReinstated || !isOnCourse(after)) {
    return undefined;
  }
  const checkpoints =
    (after.lastSeen?.checkpoint ?? -1) - (before.lastSeen?.checkpoint ?? -1);
  return checkpoints > 0 ? { kind: 'advanced', checkpoints } : undefined;
}

function allPinned({ races }: Results, pins: Pin[]) {
  return races.flatMap(race =>
    pinnedTeams(race, pins).map(({ team }) => ({
      raceId: race.id,
      teamId: team.id,
      team,
    })),
  );
}

/** The notes for pinned teams once `results` replaces the `previous` download. */
export function movesSince(
  previous: Snapshot | null,
  results: Results,
  pins: Pin[],
): TeamMove[] {
  if (!previous) {
    return [];
  }
  const sameVersion =
    results.version !== undefined &&
    results.version === previous.results.version;
  const standing = sameVersion ? previous.moves : [];
  const earlier = allPinned(previous.results, pins);

  return allPinned(results, pins).flatMap(({ team, ...ref }) => {
    const before = earlier.find(each => isSameTeam(each, ref));
    const move =
      (before && moveBetween(before.team, team)) ??
      standing.find(each => isSameTeam(each, ref))?.move;
    return move ? [{ ...ref, move }] : [];
  });
}

import type { Pin } from '../types/choices';
import type { Move, Snapshot, TeamMove } from '../types/download';
import type { Results, Status } from '../types/results';
import { isOnCourse } from './lastSeen';
import { isSameTeam, pinnedTeams } from './pinnedTeams';
import type { PinnedTeam } from './pinnedTeams';

const ENDINGS: Partial<Record<Status, Move>> = {
  FIN: { kind: 'finished' },
  DNF: { kind: 'retired' },
  DSQ: { kind: 'disqualified' },
};

/** Goes by the checkpoint's id, since the organiser may have changed the route. */
function checkpointsGained(before: PinnedTeam, after: PinnedTeam): number {
  const reached = after.team.lastSeen?.checkpoint ?? -1;
  if (!before.team.lastSeen) {
    // A finish or a disqualification that is taken back is no progress.
    const hadEnded = ENDINGS[before.team.status] && !isOnCourse(before.team);
    return hadEnded ? 0 : reached + 1;
  }
  const { id } = before.route.checkpoints[before.team.lastSeen.checkpoint];
  const from = after.route.checkpoints.findIndex(each => each.id === id);
  return from < 0 ? 0 : reached - from;
}

function moveBetween(before: PinnedTeam, after: PinnedTeam): Move | undefined {
  const ending = ENDINGS[after.team.status];
  if (ending && after.team.status !== before.team.status) {
    return ending;
  }
  const checkpoints = checkpointsGained(before, after);
  return isOnCourse(after.team) && checkpoints > 0
    ? { kind: 'advanced', checkpoints }
    : undefined;
}

function allPinned({ races }: Results, pins: Pin[]) {
  return races.flatMap(race =>
    pinnedTeams(race, pins).map(pinned => ({
      ...pinned,
      raceId: race.id,
      teamId: pinned.team.id,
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

  return allPinned(results, pins).flatMap(after => {
    const before = earlier.find(each => isSameTeam(each, after));
    const move =
      (before && moveBetween(before, after)) ??
      standing.find(each => isSameTeam(each, after))?.move;
    return move ? { raceId: after.raceId, teamId: after.teamId, move } : [];
  });
}

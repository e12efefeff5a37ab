import type { Member, Route, Team } from '../types/results';
import { hasStopped, isGoing, isOnCourse } from './lastSeen';
import { placeAt } from './places';

export interface Sighting {
  checkpointName: string;
  seconds: number;
  /** Provisional, and only for a whole running team. */
  place?: number;
  timed: number;
  expected: number;
}

export interface Whereabouts {
  onCourse: boolean;
  sighting?: Sighting;
  /** The share of the route's checkpoints that lie behind, from 0 to 1. */
  progress: number;
  /** Set when some members have stopped and others go on. */
  parted?: { stopped: Member[]; going: Member[] };
}

/** What a row tells of a team that is on the course or retired along it. */
export function whereabouts(route: Route, team: Team): Whereabouts | undefined {
  const onCourse = isOnCourse(team);
  const seen = team.lastSeen;
  if (!onCourse && !seen) {
    return undefined;
  }

  const stopped = team.members.filter(hasStopped);
  const isWhole = team.status === 'RUN';
  const sighting = seen && {
    checkpointName: route.checkpoints[seen.checkpoint].name,
    seconds: seen.seconds,
    place: isWhole ? placeAt(route, team, seen.checkpoint) : undefined,
    timed: seen.timed,
    expected: team.members.length - stopped.length,
  };
  const progress = seen?.seconds
    ? Math.min(1, (seen.checkpoint + 1) / (route.finishIndex + 1))
    : 0;
  const parted =
    onCourse && !isWhole
      ? {
          stopped,
          going: team.members.filter(isGoing),
        }
      : undefined;

  return { onCourse, sighting, progress, parted };
}

import type { Results } from './results';

export type Move =
  | { kind: 'advanced'; checkpoints: number }
  | { kind: 'finished' | 'retired' | 'disqualified' };

export interface TeamMove {
  raceId: string;
  teamId: string;
  move: Move;
}

/** All that one successful download leaves behind. It is saved as a whole. */
export interface Snapshot {
  results: Results;
  lastDownloadAt: string;
  /** How the pinned teams have moved since the download before. */
  moves: TeamMove[];
}

export type DownloadTrigger = 'button' | 'pull';

export const FAILURE_KINDS = [
  'unreachable',
  'damaged',
  'tooLarge',
  'notSaved',
] as const;
export type FailureKind = (typeof FAILURE_KINDS)[number];

export interface Failure {
  kind: FailureKind;
  /** In English, for the organiser: `races[0].teams[41].status: …`. */
  cause: string;
}

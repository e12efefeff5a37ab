import type { FeedCheckpoint } from '../types/feed';

/** The last checkpoint flagged as the finish, or else the last of all. */
export function findFinishIndex(checkpoints: FeedCheckpoint[]): number {
  const flagged = checkpoints.map(each => each.isFinish).lastIndexOf(true);
  return flagged >= 0 ? flagged : checkpoints.length - 1;
}

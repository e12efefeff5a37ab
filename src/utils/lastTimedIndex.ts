import type { Times } from '../types/results';

/** The furthest checkpoint with a time, or -1 if there is none. */
export function lastTimedIndex(times: Times): number {
  let index = times.length - 1;
  while (index >= 0 && times[index] === null) {
    index--;
  }
  return index;
}

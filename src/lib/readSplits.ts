import type { FeedMember } from '../types/feed';
import type { Times } from '../types/results';
import { damaged, quoted } from './DownloadError';
import { isBlank, numberProblem, readWhole } from './feedValues';

/** Each checkpoint's position along the route, by its id. */
export type Slots = Map<string, number>;

function isMap(
  splits: unknown,
  slots: Slots,
): splits is Record<string, unknown> {
  if (Array.isArray(splits)) {
    // PHP writes a map as a list when it is empty or its keys are 0, 1, 2…
    return splits.every((_, index) => slots.has(String(index)));
  }
  return typeof splits === 'object';
}

function readUntidySplit(value: unknown, path: string): number | null {
  const seconds = readWhole(value);
  if (seconds === undefined && !isBlank(value)) {
    throw damaged(path, `${quoted(value)} ${numberProblem(value)}`);
  }
  return seconds ?? null;
}

/** Lays a member's splits out along the route. `path` is the member's. */
export function readSplits(
  splits: unknown,
  slots: Slots,
  path: string,
): Pick<FeedMember, 'times' | 'ignoredSplits'> {
  const times: Times = new Array(slots.size).fill(null);
  const ignoredSplits: string[] = [];
  if (isBlank(splits)) {
    return { times, ignoredSplits };
  }
  if (!isMap(splits, slots)) {
    const problem = 'does not give seconds by checkpoint id';
    throw damaged(`${path}.splits`, `${quoted(splits)} ${problem}`);
  }

  for (const key in splits) {
    const value = splits[key];
    const slot = slots.get(key) ?? slots.get(key.trim());
    if (slot === undefined) {
      if (!isBlank(value)) {
        ignoredSplits.push(key);
      }
    } else if (typeof value === 'number' && Number.isSafeInteger(value)) {
      times[slot] = value;
    } else {
      times[slot] = readUntidySplit(value, `${path}.splits.${key}`);
    }
  }
  return { times, ignoredSplits };
}

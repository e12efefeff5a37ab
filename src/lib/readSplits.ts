import type { FeedMember } from '../types/feed';
import type { Times } from '../types/results';
import { damaged, quoted } from './DownloadError';
import { isBlank, numberProblem, readWhole } from './feedNumbers';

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

/** Lays a member's splits out along the route. `path` is the member's. */
export function readSplits(
  splits: unknown,
  slots: Slots,
  path: string,
): Pick<FeedMember, 'times' | 'ignoredSplits'> {
  const times: Times = new Array(slots.size).fill(null);
  const ignoredSplits: string[] = [];
  if (splits === undefined || isBlank(splits)) {
    return { times, ignoredSplits };
  }
  if (!isMap(splits, slots)) {
    const problem = 'does not give seconds by checkpoint id';
    throw damaged(`${path}.splits`, `${quoted(splits)} ${problem}`);
  }

  for (const key in splits) {
    const value = splits[key];
    const slot = slots.get(key) ?? slots.get(key.trim());
    const seconds = readWhole(value);
    if (slot !== undefined && seconds !== undefined) {
      times[slot] = seconds;
    } else if (isBlank(value)) {
      continue;
    } else if (slot === undefined) {
      ignoredSplits.push(key);
    } else {
      const problem = `${quoted(value)} ${numberProblem(value)}`;
      throw damaged(`${path}.splits.${key}`, problem);
    }
  }
  return { times, ignoredSplits };
}

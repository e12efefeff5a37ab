/** A typed array sorts natively, with no call into the interpreter a pair. */
export function ascending(numbers: number[]): number[] {
  return Array.from(new Float64Array(numbers).sort());
}

export function countBelow(sorted: number[], value: number): number {
  let low = 0;
  let high = sorted.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (sorted[middle] < value) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

/** The value that `share` (0 to 1) of the numbers lie below. */
export function quantile(sorted: number[], share: number): number {
  const position = share * (sorted.length - 1);
  const below = sorted[Math.floor(position)];
  const above = sorted[Math.ceil(position)];
  return below + (above - below) * (position % 1);
}

export function median(numbers: number[]): number {
  return quantile(ascending(numbers), 0.5);
}

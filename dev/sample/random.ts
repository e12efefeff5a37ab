/** The Park–Miller generator: the same seed always gives the same event. */
export function createRandom(seed: number) {
  const modulus = 2 ** 31 - 1;
  let state = seed;

  function next(): number {
    state = (state * 48271) % modulus;
    return state / modulus;
  }

  return {
    chance: (probability: number) => next() < probability,
    below: (limit: number) => Math.floor(next() * limit),
    pick: <Item>(items: readonly Item[]) =>
      items[Math.floor(next() * items.length)],
    /** A factor around 1, with `spread` as its standard deviation. */
    factor: (spread: number) =>
      Math.exp((next() + next() + next() - 1.5) * 2 * spread),
  };
}

export type Random = ReturnType<typeof createRandom>;

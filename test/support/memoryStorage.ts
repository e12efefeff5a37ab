import type { KeyValueStorage } from '../../src/offline/keyValueStorage';

/** Half of what Android can read back, so tests fail before a phone would. */
const MAX_VALUE_BYTES = 1_000_000;

export interface MemoryStorage extends KeyValueStorage {
  values: Map<string, string>;
  /** While true, every write fails and changes nothing. */
  isFull: boolean;
}

export function createMemoryStorage(
  entries: Iterable<[string, string]> = [],
): MemoryStorage {
  const values = new Map(entries);
  const storage: MemoryStorage = {
    values,
    isFull: false,
    getAllKeys: async () => [...values.keys()],
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, values.get(key) ?? null])),
    async setMany(written) {
      if (storage.isFull) {
        throw new Error('database or disk is full');
      }
      if (
        Object.values(written).some(
          value => Buffer.byteLength(value) > MAX_VALUE_BYTES,
        )
      ) {
        throw new Error('Row too big to fit into CursorWindow');
      }
      for (const [key, value] of Object.entries(written)) {
        values.set(key, value);
      }
    },
  };
  return storage;
}

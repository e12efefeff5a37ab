import type { Pin } from '../types/choices';
import type { Snapshot } from '../types/download';
import type { KeyValueStorage } from './keyValueStorage';
import { readSnapshot, replaceSnapshot } from './snapshotStorage';
import { decode, encode, valueSchemas } from './storedFormat';
import type { StoredValues } from './storedFormat';

/** All that the app keeps on the phone. Each call rejects if the disk fails. */
export function createArchive(storage: KeyValueStorage) {
  // Native calls have no order of their own, so each waits for the one before.
  let queue: Promise<unknown> = Promise.resolve();
  function inTurn<Value>(task: () => Promise<Value>): Promise<Value> {
    const result = queue.then(task);
    queue = result.catch(() => undefined);
    return result;
  }

  return {
    readSnapshot: () => inTurn(() => readSnapshot(storage)),

    replaceSnapshot: (snapshot: Snapshot | null) =>
      inTurn(() => replaceSnapshot(storage, snapshot)),

    read: <Key extends keyof StoredValues>(key: Key) =>
      inTurn(async () => {
        const stored = await storage.getMany([key]);
        return decode<StoredValues[Key]>(stored[key], valueSchemas[key]);
      }),

    write: <Key extends Exclude<keyof StoredValues, 'pins'>>(
      key: Key,
      value: StoredValues[Key],
    ) => inTurn(() => storage.setMany({ [key]: encode(value) })),

    /** Pins that this version cannot read are set aside, not written over. */
    writePins: (pins: Pin[]) =>
      inTurn(async () => {
        const entries: Record<string, string> = { pins: encode(pins) };
        const stored = await storage.getMany(['pins']);
        if (stored.pins && !decode(stored.pins, valueSchemas.pins)) {
          entries.unreadablePins = stored.pins;
        }
        await storage.setMany(entries);
      }),
  };
}

export type Archive = ReturnType<typeof createArchive>;

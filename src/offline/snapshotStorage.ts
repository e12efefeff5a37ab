import { CHUNK_CHARACTERS } from '../config/limits';
import type { Snapshot } from '../types/download';
import { cutIntoChunks } from './chunks';
import type { KeyValueStorage } from './keyValueStorage';
import { decode, encode, headSchema, snapshotSchema } from './storedFormat';

const HEAD_KEY = 'results';
const CHUNK_PREFIX = 'results.';

export async function readSnapshot(
  storage: KeyValueStorage,
): Promise<Snapshot | undefined> {
  const stored = await storage.getMany([HEAD_KEY]);
  const head = decode(stored[HEAD_KEY], headSchema);
  if (!head) {
    return undefined;
  }
  const keys = Array.from(
    { length: head.chunkCount },
    (_, index) => CHUNK_PREFIX + index,
  );
  const chunks = await storage.getMany(keys);
  const text = keys.map(key => chunks[key]).join('');
  return text.length === head.length ? decode(text, snapshotSchema) : undefined;
}

/**
 * Replaces the stored snapshot, with nothing if given null, and clears the
 * last error, in one transaction. A removal cannot join that transaction, so
 * what is no longer needed is blanked.
 */
export async function replaceSnapshot(
  storage: KeyValueStorage,
  snapshot: Snapshot | null,
): Promise<void> {
  const entries: Record<string, string> = { [HEAD_KEY]: '', lastError: '' };
  for (const key of await storage.getAllKeys()) {
    if (key.startsWith(CHUNK_PREFIX)) {
      entries[key] = '';
    }
  }
  if (snapshot) {
    const text = encode(snapshot);
    const chunks = cutIntoChunks(text, CHUNK_CHARACTERS);
    entries[HEAD_KEY] = encode({
      chunkCount: chunks.length,
      length: text.length,
    });
    chunks.forEach((chunk, index) => {
      entries[CHUNK_PREFIX + index] = chunk;
    });
  }
  await storage.setMany(entries);
}

import * as v from 'valibot';
import { LANGUAGE_CHOICES, THEME_CHOICES } from '../types/choices';
import type {
  LanguageChoice,
  Pin,
  Selection,
  ThemeChoice,
} from '../types/choices';
import { FAILURE_KINDS } from '../types/download';
import type { Failure, Snapshot } from '../types/download';

/** Once released, a change to anything stored needs a new number and a migration. */
const FORMAT = 1;

/** The small values, by their keys. Each is written by itself. */
export interface StoredValues {
  pins: Pin[];
  selection: Selection;
  language: LanguageChoice;
  theme: ThemeChoice;
  lastError: Failure;
}

export const valueSchemas: {
  [Key in keyof StoredValues]: v.GenericSchema<StoredValues[Key]>;
} = {
  pins: v.array(
    v.object({ raceId: v.string(), teamId: v.string(), pinnedAt: v.string() }),
  ),
  selection: v.object({
    raceId: v.string(),
    routeId: v.string(),
    categoryId: v.string(),
  }),
  language: v.picklist(LANGUAGE_CHOICES),
  theme: v.picklist(THEME_CHOICES),
  lastError: v.object({ kind: v.picklist(FAILURE_KINDS), cause: v.string() }),
};

/** Says how many chunks the snapshot has, and how long they are together. */
export const headSchema = v.object({
  chunkCount: v.pipe(
    v.number(),
    v.integer(),
    v.minValue(1),
    v.maxValue(10_000),
  ),
  length: v.number(),
});

const uncheckedList = v.custom<unknown[]>(Array.isArray);

const routeOutline = v.object({
  checkpoints: uncheckedList,
  categories: uncheckedList,
  teams: uncheckedList,
  courseOrder: uncheckedList,
});

const snapshotOutline = v.object({
  lastDownloadAt: v.pipe(v.string(), v.isoTimestamp()),
  moves: uncheckedList,
  results: v.object({
    races: v.pipe(
      v.array(v.object({ routes: v.array(routeOutline) })),
      v.nonEmpty(),
    ),
  }),
});

/** Teams were checked before they were written; again would slow each start. */
export const snapshotSchema = v.custom<Snapshot>(input =>
  v.is(snapshotOutline, input),
);

export function encode(data: unknown): string {
  return JSON.stringify({ format: FORMAT, data });
}

/** Undefined for a value that is absent, broken or of another format. */
export function decode<Data>(
  text: string | null | undefined,
  schema: v.GenericSchema<Data>,
): Data | undefined {
  const envelope = v.object({ format: v.literal(FORMAT), data: v.unknown() });
  const parsed = v.safeParse(v.pipe(v.string(), v.parseJson(), envelope), text);
  const data = parsed.success ? parsed.output.data : undefined;
  return v.is(schema, data) ? data : undefined;
}

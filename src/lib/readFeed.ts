import * as v from 'valibot';
import { MAX_FEED_CHARACTERS } from '../config/limits';
import type { Feed } from '../types/feed';
import { damaged, DownloadError, messageOf, quoted } from './DownloadError';
import { feedSchema } from './feedSchema';
import { isBlank, readText } from './feedValues';
import { indexIds } from './indexIds';
import { linkRace } from './linkRace';

const BYTE_ORDER_MARK = '\uFEFF';
const ROOT = 'feed';

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text.startsWith(BYTE_ORDER_MARK) ? text.slice(1) : text);
  } catch (error) {
    throw damaged(ROOT, `is not JSON (${messageOf(error)})`);
  }
}

function errorFor({ path, input, message }: v.GenericIssue): DownloadError {
  const steps = (path ?? []).map(({ key }) =>
    typeof key === 'number' ? `[${key}]` : `.${key}`,
  );
  return damaged(
    steps.join('').slice(1) || ROOT,
    isBlank(input) ? 'is missing' : `${quoted(input)} ${message}`,
  );
}

/** Checks a feed's text. Throws a `DownloadError` that names the first fault. */
export function readFeed(text: string): Feed {
  if (text.length > MAX_FEED_CHARACTERS) {
    throw new DownloadError(
      'tooLarge',
      `${ROOT}: is too large (${text.length} characters, limit ${MAX_FEED_CHARACTERS})`,
    );
  }
  const parsed = v.safeParse(feedSchema, parseJson(text), { abortEarly: true });
  if (!parsed.success) {
    throw errorFor(parsed.issues[0]);
  }
  const { version, races } = parsed.output;
  indexIds(races, 'races');
  return {
    version: readText(version) || undefined,
    races: races.map((race, index) => linkRace(race, `races[${index}]`)),
  };
}

import { parseISO } from 'date-fns/parseISO';
import { OLD_FEED_MS } from '../config/limits';
import type { Snapshot } from '../types/download';
import type { Race } from '../types/results';
import { hasRunningTeams } from './courseOrder';

/** A version such as "2024" parses as a date too, but names no time. */
const DATE_AND_TIME = /^\d{4}-\d\d-\d\d[T ]\d\d:\d\d/;

/** When the feed was published, if it was already old for a race under way. */
export function oldFeedTime(
  { results, lastDownloadAt }: Snapshot,
  race: Race,
): string | undefined {
  const version = results.version?.toUpperCase() ?? '';
  if (!DATE_AND_TIME.test(version) || !race.routes.some(hasRunningTeams)) {
    return undefined;
  }
  const published = parseISO(version);
  const age = parseISO(lastDownloadAt).getTime() - published.getTime();
  return age >= OLD_FEED_MS ? published.toISOString() : undefined;
}

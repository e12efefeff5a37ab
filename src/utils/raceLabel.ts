import type { FeedRace } from '../types/feed';

/** Four digits by themselves, or at the head of 20240601. */
const YEAR = /(?:^|\D)((?:19|20)\d\d)(?:[01]\d[0-3]\d)?(?:\D|$)/;

/**
 * Read from the text, so no time zone can shift it, and it does not matter
 * which of day and month the organiser's tool writes first.
 */
export function yearOf(date: string): string | undefined {
  return YEAR.exec(date)?.[1];
}

function nameWithYear({ name, date }: FeedRace): string {
  const year = yearOf(date) ?? date;
  return name.includes(year) ? name : `${year} ${name}`;
}

/** Name and year, with the date too where two races share both. */
export function raceLabel(race: FeedRace, races: FeedRace[]): string {
  const label = nameWithYear(race);
  const hasTwin = races.some(
    other =>
      other !== race &&
      other.name === race.name &&
      nameWithYear(other) === label,
  );
  return hasTwin ? `${label} (${race.date})` : label;
}

import type { FeedMember } from '../types/feed';
import type { Team } from '../types/results';

/** Letters that NFD leaves whole, and the apostrophes that keyboards type. */
const FOLDED: Record<string, string> = {
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ı: 'i',
  '’': "'",
  '‘': "'",
};
const FOLDABLE = new RegExp(`[${Object.keys(FOLDED).join('')}]`, 'g');

// Those of Latin, Greek and Cyrillic. Babel turns \p{M} into a far slower pattern.
const COMBINING_MARKS = /[\u0300-\u036f]/g;
const UNTIDY_SPACE = /\s\s+|[^\S ]/g;

/** No keyboard types this, so no query matches across two names. */
const SEPARATOR = '\u001f';

export function normalise(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(COMBINING_MARKS, '')
    .replace(FOLDABLE, letter => FOLDED[letter])
    .replace(UNTIDY_SPACE, ' ')
    .trim();
}

export function searchKey(teamName: string, members: FeedMember[]): string {
  // "tomas novak tomas" holds the name in both orders.
  const names = members.map(
    ({ firstName, lastName }) => `${firstName} ${lastName} ${firstName}`,
  );
  return normalise(teamName + SEPARATOR + names.join(SEPARATOR));
}

/** `needle` is a normalised query. An empty one keeps every team. */
export function searchTeams(teams: Team[], needle: string): Team[] {
  if (needle === '') {
    return teams;
  }
  return teams.filter(
    team => team.searchKey.includes(needle) || team.bibKey === needle,
  );
}

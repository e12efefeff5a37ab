import type { FeedTeam } from '../types/feed';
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

// Combining marks (Babel turns \p{M} into a far slower pattern), and the soft
// hyphens and zero-width spaces that come with names pasted from a web page.
const UNTYPED = /[\u0300-\u036f\u00ad\u200b]/g;
const UNTIDY_SPACE = /\s\s+|[^\S ]/g;

/** No keyboard types this, so no query matches across two names. */
const SEPARATOR = '\u001f';

export function normalise(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(UNTYPED, '')
    .replace(FOLDABLE, letter => FOLDED[letter])
    .replace(UNTIDY_SPACE, ' ')
    .trim();
}

/** Normalises once a team: on Android, each call crosses into Java. */
export function searchKeys({ bib, name, members }: FeedTeam) {
  let text = bib + SEPARATOR + name;
  for (const { firstName, lastName } of members) {
    // "tomas novak tomas" holds the name in both orders.
    text += `${SEPARATOR}${firstName} ${lastName} ${firstName}`;
  }
  const keys = normalise(text);
  const bibEnd = keys.indexOf(SEPARATOR);
  return { bibKey: keys.slice(0, bibEnd), searchKey: keys.slice(bibEnd + 1) };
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

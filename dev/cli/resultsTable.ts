import type { Results } from '../../src/types/results';
import { oneLine } from './oneLine';

const HEADER = 'race route team bib name status total overall group category';

/** A spreadsheet would run a formula, and read on past a quotation mark. */
const NEEDS_APOSTROPHE = /^\s*[=+\-@"]/;

function cell(value: string | number = ''): string {
  const text = oneLine(String(value));
  return NEEDS_APOSTROPHE.test(text) ? `'${text}` : text;
}

/** A header, then one tab-separated line a team, in the app's order. */
export function resultsTable({ races }: Results): string[] {
  const rows = races.flatMap(race =>
    race.routes.flatMap(route =>
      route.teams.map(({ id, bib, name, status, totalSeconds, ranks }) => [
        race.id,
        route.id,
        id,
        bib,
        name,
        status,
        totalSeconds,
        ranks.overall,
        ranks.group,
        ranks.category,
      ]),
    ),
  );
  return [HEADER.split(' '), ...rows].map(row => row.map(cell).join('\t'));
}

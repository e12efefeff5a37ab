import { formatDuration } from 'date-fns/formatDuration';
import type { Move } from '../types/download';
import type { Team } from '../types/results';
import { clockParts } from '../utils/elapsedText';
import type { Split } from '../utils/legTimes';
import type { RowFacts } from '../utils/rowFacts';
import type { Whereabouts } from '../utils/whereabouts';
import { courseTexts, moveText } from './courseTexts';
import type { Strings } from './en';

function sentence(...parts: (string | false | undefined)[]): string {
  return parts.filter(Boolean).join(', ');
}

/** In words, since a screen reader takes "14:31:50" for a time of day. */
export function spokenTime({ dates }: Strings, seconds: number): string {
  return formatDuration(seconds === 0 ? { seconds } : clockParts(seconds), {
    locale: dates.locale,
    zero: seconds === 0,
  });
}

function spokenRank({ row }: Strings, { rank }: RowFacts) {
  if (rank.value === undefined) {
    return undefined;
  }
  return row.rank(rank.value) + (rank.labelledOverall ? ` ${row.overall}` : '');
}

function spokenResult(strings: Strings, { status, totalSeconds }: Team) {
  return totalSeconds === undefined
    ? sentence(strings.statuses[status], status === 'FIN' && strings.row.noTime)
    : spokenTime(strings, totalSeconds);
}

function spokenWhereabouts(strings: Strings, whereabouts: Whereabouts) {
  const { parted, where, standing } = courseTexts(strings, whereabouts);
  const { sighting } = whereabouts;
  const time = sighting && spokenTime(strings, sighting.seconds);
  return sentence(parted, where, time, standing);
}

export function spokenRow(
  strings: Strings,
  facts: RowFacts,
  move?: Move,
): string {
  const { team, names, whereabouts, estimate } = facts;
  return sentence(
    spokenRank(strings, facts),
    names.title,
    names.members,
    spokenResult(strings, team),
    move && moveText(strings, move),
    whereabouts && spokenWhereabouts(strings, whereabouts),
    estimate && strings.course.next(estimate),
    facts.categoryName,
    team.bib && strings.row.bib(team.bib),
  );
}

export function spokenSplit(strings: Strings, split: Split): string {
  const { details, row, statuses } = strings;
  switch (split.kind) {
    case 'good':
      return sentence(
        spokenTime(strings, split.seconds),
        `${details.leg} ${spokenTime(strings, split.leg)}`,
      );
    case 'doubtful':
      return sentence(spokenTime(strings, split.seconds), details.doubtful);
    case 'missing':
      return row.noTime;
    case 'dnf':
      return statuses.DNF;
  }
}

import fc from 'fast-check';
import { STATUSES } from '../../src/types/results';
import { feed, finisher, member, team, withValueAt } from './builders';

fc.configureGlobal({ seed: 2027, numRuns: 200 });

// Few values, so that ties, zeros and times out of order are common.
export const anyTimes = fc.array(fc.option(fc.integer({ min: -1, max: 9 })), {
  minLength: 4,
  maxLength: 4,
});

const anyMember = fc
  .tuple(
    fc.constantFrom('FIN', 'FIN', 'FIN', 'FIN', 'FIN', ...STATUSES),
    anyTimes,
  )
  .map(([status, times]) => member(status, times));

export const anyTeams = fc
  .array(
    fc.tuple(
      fc.array(anyMember, { minLength: 1, maxLength: 3 }),
      fc.constantFrom('men', 'veterans', 'women'),
    ),
    { maxLength: 25, size: 'max' },
  )
  .map(entries =>
    entries.map(([members, categoryId], bib) =>
      team(`t${bib}`, members, { bib, categoryId }),
    ),
  );

const SOUND_FEED = JSON.stringify({
  version: '2024-06-02T06:00:00Z',
  ...feed(
    finisher('A', 4000, {
      bib: '1',
      status: 'FIN',
      rankOverall: 1,
      totalSeconds: 4000,
    }),
    team('B', [member('RUN', [1000, 2000]), member('DNF', [1000])]),
  ),
});

function pathsIn(value) {
  return typeof value === 'object' && value !== null
    ? Object.keys(value).flatMap(key => [
        [key],
        ...pathsIn(value[key]).map(path => [key, ...path]),
      ])
    : [];
}

const anyValue = fc.oneof(
  fc.constantFrom(
    undefined,
    null,
    '',
    0,
    -1,
    1e300,
    '__proto__',
    'constructor',
    ...STATUSES,
  ),
  fc.integer(),
  fc.string(),
  fc.jsonValue({ maxDepth: 2 }),
);

/** The text of a sound feed with one value changed or removed. */
export const anyAlteredFeed = fc
  .tuple(fc.constantFrom(...pathsIn(JSON.parse(SOUND_FEED))), anyValue)
  .map(([path, value]) => withValueAt(SOUND_FEED, path, value));

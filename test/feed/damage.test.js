import fc from 'fast-check';
import { readFeed } from '../../src/lib/readFeed';
import { buildResults } from '../../src/utils/buildResults';
import { anyAlteredFeed } from '../support/arbitraries';
import { finisher, person, race, team, withValueAt } from '../support/builders';

const soundText = JSON.stringify({
  races: [
    race([team('A', [person(), person()]), finisher('B')]),
    race([], { id: 'r25' }),
  ],
});

function refusalOf(text) {
  try {
    buildResults(readFeed(text));
  } catch (error) {
    return { kind: error.kind, cause: error.message };
  }
}

/** The sound feed with another value at a path such as `races[0].id`. */
function textWith(path, value) {
  return withValueAt(soundText, path.match(/\w+/g), value);
}

test.each([
  ['a sign-in page', '<html>Sign in</html>'],
  ['an empty body', ''],
  ['a body cut short', soundText.slice(0, -10)],
])('%s is damaged', (_, text) => {
  expect(refusalOf(text)).toEqual({
    kind: 'damaged',
    cause: expect.stringMatching(/^feed: is not JSON/),
  });
});

const REQUIRED = {
  '': 'races',
  'races[0].': 'id name date routes categories teams',
  'races[0].routes[0].': 'id name checkpoints',
  'races[0].routes[0].checkpoints[0].': 'id order name',
  'races[0].categories[0].': 'id name group',
  'races[0].teams[1].': 'id routeId categoryId members',
  'races[0].teams[0].members[1].': 'id status',
};
const requiredPaths = Object.entries(REQUIRED).flatMap(([parent, keys]) =>
  keys.split(' ').map(key => parent + key),
);

test.each(requiredPaths)('a feed without %s is damaged', path => {
  expect(refusalOf(textWith(path, undefined))).toEqual({
    kind: 'damaged',
    cause: `${path}: is missing`,
  });
});

const TEAM = 'races[0].teams[0]';
const SPLITS = `${TEAM}.members[0].splits`;

// prettier-ignore
test.each([
  ['races', [], 'has no races'],
  ['races[0].date', 'June', 'is not a date with a four-digit year'],
  [`${TEAM}.status`, 'OUT', 'is not one of FIN, RUN, DNF, DNS, DSQ'],
  [`${TEAM}.members[0].status`, 'OK', 'is not one of FIN, RUN, DNF, DNS, DSQ'],
  [`${TEAM}.members`, [], 'has no members'],
  [`${TEAM}.routeId`, 'ultra', 'is no route of this race'],
  [`${TEAM}.categoryId`, 'dogs', 'is no category of this race'],
  [`${TEAM}.rankOverall`, 'first', 'is not a number'],
  [`${SPLITS}.c1`, '1:02:00', 'is not a number'],
  [`${SPLITS}.c1`, true, 'is not a number'],
  [`${SPLITS}.c1`, '52.310', 'could be a fraction or thousands'],
  [SPLITS, [10, 20], 'does not give seconds by checkpoint id'],
  ['races[1].id', 'r24', 'is used twice'],
  ['races[0].routes[1].id', 'long', 'is used twice'],
  ['races[0].routes[0].checkpoints[1].id', 'c1', 'is used twice'],
  ['races[0].categories[1].id', 'men', 'is used twice'],
  ['races[0].teams[1].id', 'A', 'is used twice'],
  [`${TEAM}.members[1].id`, 'p0', 'is used twice'],
])('a feed is damaged where %s: %j %s', (path, value, problem) => {
  expect(refusalOf(textWith(path, value))).toEqual({
    kind: 'damaged',
    cause: expect.stringContaining(`${path}: ${JSON.stringify(value)} ${problem}`),
  });
});

test('25 million characters are read, and one more is too large', () => {
  expect(refusalOf(soundText.padEnd(25_000_000))).toBeUndefined();
  expect(refusalOf(soundText.padEnd(25_000_001)).kind).toBe('tooLarge');
});

test('a feed with any one value altered is read, or called damaged', () => {
  fc.assert(
    fc.property(anyAlteredFeed, text => {
      const { kind } = refusalOf(text) ?? { kind: 'read' };

      expect(['read', 'damaged']).toContain(kind);
    }),
    { numRuns: 3000 },
  );
});

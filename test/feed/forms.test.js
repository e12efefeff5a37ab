import { readFeed } from '../../src/lib/readFeed';
import {
  CHECKPOINTS,
  feed,
  finisher,
  member,
  person,
  race,
  rankedAlone,
  resultsOf,
  solo,
  team,
} from '../support/builders';

const clean = feed(team('A', [person('Petr Hének')]));
const cleanText = JSON.stringify(clean);

const timesFrom = splits =>
  rankedAlone(team('A', [{ ...member('RUN'), splits }])).members[0].times;
const routeWith = (checkpoints, teams = []) =>
  resultsOf({
    races: [
      race(teams, { routes: [{ id: 'long', name: 'Long', checkpoints }] }),
    ],
  }).races[0].routes[0];

test.each([
  ['a byte-order mark', `\uFEFF${cleanText}`],
  ['CRLF and tabs', JSON.stringify(clean, null, '\t').replaceAll('\n', '\r\n')],
  ['\\u escapes', cleanText.replace('é', '\\u00E9')],
  [
    'keys in another order',
    cleanText.replace('"c1":1000,"c2":2000', '"c2":2000,"c1":1000'),
  ],
  [
    'fields of its own',
    cleanText.replaceAll('"id":', '"email":"a@b.cz","id":'),
  ],
  ['spaces round every text', cleanText.replace(/:"([^"]*)"/g, ':" $1 "')],
  ['every number in a string', cleanText.replace(/:(\d+)/g, ':"$1"')],
  ['every number as a float', cleanText.replace(/:(\d+)/g, ':$1.0')],
  ['statuses in lower case', cleanText.replace('"FIN"', '"fin"')],
  ['a group in capitals', cleanText.replace('"group":"men"', '"group":"MEN"')],
  ['1 for true', cleanText.replaceAll('true', '1')],
  ['"True" for true', cleanText.replaceAll('true', '"True"')],
])('a feed with %s reads as a clean one', (_, text) => {
  expect(text).not.toBe(cleanText);
  expect(readFeed(text)).toEqual(readFeed(cleanText));
});

test('ids, bibs and the version may be numbers', () => {
  const numbered = {
    version: 7,
    ...feed(finisher('A', 10, { id: 0, bib: 51 })),
  };
  const quoted = {
    version: '7',
    ...feed(finisher('A', 10, { id: '0', bib: '51' })),
  };

  expect(resultsOf(numbered)).toEqual(resultsOf(quoted));
});

test('ranks and totals may be digit strings', () => {
  expect(
    rankedAlone(
      solo('A', 'FIN', [], { rankOverall: '3', totalSeconds: '4000' }),
    ),
  ).toMatchObject({
    ranks: { overall: 3 },
    totalSeconds: 4000,
  });
});

test.each([null, ''])('%j for an optional value is the same as none', blank => {
  const blanks = {
    bib: blank,
    status: blank,
    totalSeconds: blank,
    rankOverall: blank,
  };

  expect(rankedAlone(finisher('A', 10, blanks))).toEqual(
    rankedAlone(finisher('A', 10)),
  );
});

test.each([0, -1, '0', 0.5])(
  'a rank or total of %j is the same as none',
  value => {
    const marked = solo('A', 'FIN', [], {
      rankOverall: value,
      totalSeconds: value,
    });

    expect(rankedAlone(marked)).toEqual(rankedAlone(solo('A', 'FIN')));
  },
);

test.each([[undefined], [null], [[]], [{ c1: null, c2: '' }]])(
  'splits of %j are no splits',
  splits => {
    expect(timesFrom(splits)).toEqual([null, null, null, null]);
  },
);

test.each([3720.9, '3720.9', '3720,9', '3720.999', ' 03720 '])(
  'a split of %j is 3720 whole seconds',
  c1 => {
    expect(timesFrom({ c1 })[0]).toBe(3720);
  },
);

test('a split for a checkpoint that the route lacks is ignored', () => {
  expect(timesFrom({ c1: 10, elsewhere: 'anything' })).toEqual([
    10,
    null,
    null,
    null,
  ]);
});

test('PHP’s list of splits is read when the checkpoints’ ids count from 0', () => {
  const checkpoints = CHECKPOINTS.map((each, id) => ({ ...each, id }));
  const { teams } = routeWith(checkpoints, [
    team('A', [{ ...member('RUN'), splits: [10, 20] }]),
  ]);

  expect(teams[0].members[0].times).toEqual([10, 20, null, null]);
});

test('checkpoints go by the number in `order`, not by their place in the file', () => {
  const { checkpoints } = routeWith([
    { id: 'a', order: '10', name: 'Tenth' },
    { id: 'b', order: '9', name: 'Ninth' },
  ]);

  expect(checkpoints.map(each => each.name)).toEqual(['Ninth', 'Tenth']);
});

test.each(['__proto__', 'constructor'])(
  '%s is an ordinary id for everything',
  id => {
    const renamed = text =>
      text.replace(/"(r24|long|men|c2|A|p0)"/g, `"${id}"`);

    expect(JSON.stringify(readFeed(renamed(cleanText)))).toBe(
      renamed(JSON.stringify(readFeed(cleanText))),
    );
  },
);

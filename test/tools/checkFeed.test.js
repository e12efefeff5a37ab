import { feedWarnings } from '../../dev/cli/feedWarnings';
import { resultsTable } from '../../dev/cli/resultsTable';
import { readFeed } from '../../src/lib/readFeed';
import {
  feed,
  finisher,
  member,
  resultsOf,
  solo,
  team,
} from '../support/builders';
import { runCommand } from '../support/runCommand';

const check = (...teams) =>
  runCommand('check-feed', JSON.stringify(feed(...teams)));

test('it prints a header, then a line a team in the app’s order', () => {
  expect(check(solo('B', 'DNF'), finisher('A', 4000, { bib: 7 }))).toEqual({
    status: 0,
    stderr: '',
    stdout:
      'race\troute\tteam\tbib\tname\tstatus\ttotal\toverall\tgroup\tcategory\n' +
      'r24\tlong\tA\t7\tA\tFIN\t4000\t1\t1\t1\n' +
      'r24\tlong\tB\t\tB\tDNF\t\t\t\t\n',
  });
});

test('a warning goes to standard error, and does not fail the check', () => {
  expect(check(solo('A', 'FIN'))).toMatchObject({
    status: 0,
    stderr:
      'warning: race r24, route long, team A: member p0 is FIN but has no finish time\n',
  });
});

test('a damaged feed exits 1 with the cause and its path alone', () => {
  expect(check(team('A', []))).toEqual({
    status: 1,
    stdout: '',
    stderr: 'error: races[0].teams[0].members: [] has no members\n',
  });
});

test('a file that is not UTF-8 is refused', () => {
  const bytes = Buffer.from(JSON.stringify(feed(finisher('Hének'))), 'latin1');

  expect(runCommand('check-feed', bytes)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('utf-8'),
  });
});

test.each([
  ['has a doubtful time, 0:00:00, at c2', solo('A', 'RUN', [10, 0])],
  ['has a split for c9', team('A', [{ ...member('RUN'), splits: { c9: 1 } }])],
  ['has a finish time but is still RUN', solo('A', 'RUN', [1, 2, 3, 4])],
  ["RUN disagrees with its members' FIN", finisher('A', 4, { status: 'RUN' })],
])('it warns: "… %s"', (warning, one) => {
  expect(feedWarnings(readFeed(JSON.stringify(feed(one))))).toEqual([
    expect.stringContaining(warning),
  ]);
});

test.each([
  ['Tab\there', 'Tab here'],
  ['Two\r\nlines', 'Two lines'],
  ['=1+1', "'=1+1"],
  ['+420', "'+420"],
  ['-40 °C', "'-40 °C"],
  ['@home', "'@home"],
  ['"Open quote', '\'"Open quote'],
])('the name %j stays text in its own cell', (name, cell) => {
  const [, line] = resultsTable(resultsOf(feed(finisher('A', 10, { name }))));

  expect(line.split('\t')[4]).toBe(cell);
});

import { score } from '../../dev/cli/replay';
import { cutRoute } from '../../dev/sample/cutRoute';
import { readFeed } from '../../src/lib/readFeed';
import { feed, solo, steadyField } from '../support/builders';
import { runCommand } from '../support/runCommand';

test('a cut knows neither later times nor a later retirement', () => {
  const [route] = readFeed(JSON.stringify(feed(solo('A', 'DNF', [10, 20]))))
    .races[0].routes;

  expect(cutRoute(route, 15).teams[0].members[0]).toMatchObject({
    status: 'RUN',
    times: [10, null, null, null],
  });
});

test('one hit, one miss and one unanswered team are scored as such', () => {
  const estimate = { fromMinutes: 50, toMinutes: 70 };
  const trials = [
    { estimate, actualMinutes: 62 },
    { estimate, actualMinutes: 80 },
    { actualMinutes: 60 },
  ];

  expect(score(trials)).toEqual({
    answered: 0.667,
    medianErrorMinutes: 11,
    inside: 0.5,
    medianWidthMinutes: 20,
  });
});

test('the last line is JSON, in which a steady field all arrive inside the range', () => {
  const { stdout } = runCommand(
    'backtest',
    JSON.stringify(feed(...steadyField(100))),
  );

  expect(JSON.parse(stdout.trim().split('\n').at(-1)).inside).toBe(1);
});

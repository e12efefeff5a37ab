import { elapsedText } from '../../src/utils/elapsedText';

test.each([
  [0, '0:00:00'],
  [3725, '1:02:05'],
  [86_399, '23:59:59'],
  [86_400, '24:00:00'],
  [360_000, '100:00:00'],
  [-61, '−0:01:01'],
])('%s seconds are %s', (seconds, text) => {
  expect(elapsedText(seconds)).toBe(text);
});

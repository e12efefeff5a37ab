import { findFinishIndex } from '../../src/utils/finishIndex';
import { finisher, member, rankedAlone, solo, team } from '../support/builders';

const finishingIn = seconds => member('FIN', [null, null, null, seconds]);
const totalOf = one => rankedAlone(one).totalSeconds;

test('the total is the slowest member’s finish time', () => {
  expect(totalOf(team('A', [4000, 4200, 4100].map(finishingIn)))).toBe(4200);
});

test('finish times count before the feed’s total', () => {
  expect(totalOf(finisher('A', 4000, { totalSeconds: 9 }))).toBe(4000);
});

test.each([null, 0, -1])(
  'the feed’s total stands in for a finish time of %s',
  time => {
    const pair = [4000, time].map(finishingIn);

    expect(totalOf(team('A', pair, { totalSeconds: 4100 }))).toBe(4100);
  },
);

test('with a finish time missing and no total in the feed, there is none', () => {
  expect(totalOf(team('A', [4000, null].map(finishingIn)))).toBeUndefined();
});

test('a team that is not FIN has no total, whatever the feed says', () => {
  expect(
    totalOf(solo('A', 'DNF', [1, 2, 3, 4], { totalSeconds: 4 })),
  ).toBeUndefined();
});

test('the finish is the last checkpoint flagged as one', () => {
  expect(findFinishIndex([{ isFinish: true }, { isFinish: true }, {}])).toBe(1);
});

test('with no flag, the finish is the last checkpoint', () => {
  expect(findFinishIndex([{}, {}, {}])).toBe(2);
});

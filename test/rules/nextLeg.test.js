import { estimateNextLeg } from '../../src/utils/nextLeg';
import { ranked, solo, steadyField, teamOn } from '../support/builders';

const HOUR = 3600;
const atTheHut = solo('A', 'RUN', [HOUR, 2 * HOUR]);

function estimate(one, others) {
  const route = ranked(one, ...others);
  return estimateNextLeg(route, teamOn(route, one.id));
}

const copies = (count, times) =>
  Array.from({ length: count }, (_, index) =>
    solo(`${times} #${index}`, 'RUN', times),
  );

test('the range is for the next checkpoint, in steps of five minutes', () => {
  expect(estimate(atTheHut, steadyField(30))).toEqual({
    lastCheckpoint: 'Hut',
    nextCheckpoint: 'Summit',
    fromMinutes: 55,
    toMinutes: 65,
  });
});

test('a team twice as slow as all before it gets twice their leg', () => {
  const range = estimate(
    solo('A', 'RUN', [2 * HOUR, 4 * HOUR]),
    steadyField(30),
  );

  expect(range).toMatchObject({ fromMinutes: 110, toMinutes: 135 });
});

test('teams of a quite different pace have no say', () => {
  const unlike = copies(30, [HOUR / 2, HOUR, 1.1 * HOUR]);

  expect(estimate(atTheHut, [...unlike, ...steadyField(900)])).toMatchObject({
    fromMinutes: 55,
    toMinutes: 65,
  });
});

test('with too few teams through, there is no estimate', () => {
  expect(estimate(atTheHut, steadyField(3))).toBeUndefined();
});

test('doubtful times make no estimate', () => {
  expect(estimate(atTheHut, copies(30, [HOUR, 2 * HOUR, 60]))).toBeUndefined();
});

test('a team with no split has no estimate', () => {
  expect(estimate(solo('A', 'RUN'), steadyField(30))).toBeUndefined();
});

test('a retired team has no estimate', () => {
  expect(estimate(solo('A', 'DNF', [HOUR]), steadyField(30))).toBeUndefined();
});

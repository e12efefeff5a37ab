import { movesSince } from '../../src/utils/moves';
import {
  CHECKPOINTS,
  feed,
  member,
  resultsOf,
  solo,
  team,
} from '../support/builders';

const pins = [{ raceId: 'r24', teamId: 'A' }];
const feedWith = (status, times) => feed(solo('A', status, times));
const atTheSaddle = feedWith('RUN', [10]);

function moveBetween(before, after) {
  const previous = { results: resultsOf(before), moves: [] };
  return movesSince(previous, resultsOf(after), pins)[0]?.move;
}

test('a missed checkpoint counts among those passed', () => {
  expect(moveBetween(atTheSaddle, feedWith('RUN', [10, null, 30]))).toEqual({
    kind: 'advanced',
    checkpoints: 2,
  });
});

test('a first split is one checkpoint', () => {
  expect(moveBetween(feedWith('RUN'), atTheSaddle).checkpoints).toBe(1);
});

test.each([
  ['FIN', 'finished'],
  ['DNF', 'retired'],
  ['DSQ', 'disqualified'],
])('a team that is now %s has %s', (status, kind) => {
  expect(moveBetween(atTheSaddle, feedWith(status, [10, 20]))).toEqual({
    kind,
  });
});

test('a member who goes on alone still moves the team', () => {
  const parted = times =>
    feed(team('A', [member('DNF'), member('RUN', times)]));

  expect(moveBetween(parted([10]), parted([10, 20])).checkpoints).toBe(1);
});

test('a split that is taken back is no move', () => {
  expect(moveBetween(feedWith('RUN', [10, 20]), atTheSaddle)).toBeUndefined();
});

test('a finish that is taken back is no move', () => {
  expect(moveBetween(feedWith('FIN', [10]), atTheSaddle)).toBeUndefined();
});

test('a checkpoint added to the route behind a team is no move', () => {
  const before = feedWith('RUN', [null, 20]);
  before.races[0].routes[0].checkpoints = CHECKPOINTS.slice(1);

  expect(moveBetween(before, feedWith('RUN', [null, 20]))).toBeUndefined();
});

test('a checkpoint taken off the route under a team is no move', () => {
  const after = feedWith('RUN', [10, 20]);
  after.races[0].routes[0].checkpoints = CHECKPOINTS.toSpliced(1, 1);

  expect(moveBetween(feedWith('RUN', [10, 20]), after)).toBeUndefined();
});

test('a first download has no moves', () => {
  expect(movesSince(null, resultsOf(atTheSaddle), pins)).toEqual([]);
});

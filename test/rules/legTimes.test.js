import { legTimes } from '../../src/utils/legTimes';

const FINISH = 3;

/** Each row's leg, or what stands there in its place. */
function legs(times, status = 'FIN') {
  return legTimes({ status, times }, FINISH).splits.map(
    split => split.leg ?? split.kind,
  );
}

test('a leg is the time since the checkpoint before', () => {
  expect(legs([10, 25, 45, 70])).toEqual([10, 15, 20, 25]);
});

test('after a missed split, the leg runs from the last one timed', () => {
  expect(legs([10, null, 45, 70])).toEqual([10, 'missing', 35, 25]);
});

test('a reading that is too late spoils only itself', () => {
  expect(legs([60, 25, 45, 70])).toEqual(['doubtful', 25, 20, 25]);
});

test('a reading that is too early spoils only itself', () => {
  expect(legs([10, 25, 5, 70])).toEqual([10, 15, 'doubtful', 45]);
});

test.each([0, -5])('a time of %s is doubtful', time => {
  expect(legs([10, time, 45, 70])).toEqual([10, 'doubtful', 35, 25]);
});

test('a zero at the first checkpoint is a start line', () => {
  expect(legs([0, 25, 45, 70])).toEqual([0, 25, 20, 25]);
});

test('a finish time is good even against all the others', () => {
  expect(legs([80, 90, 99, 70])).toEqual([
    'doubtful',
    'doubtful',
    'doubtful',
    70,
  ]);
});

test('two equal times are both good', () => {
  expect(legs([10, 10, 45, 70])).toEqual([10, 0, 35, 25]);
});

test('DNF stands once, after the last timed checkpoint', () => {
  expect(legs([null, 25, null, null], 'DNF')).toEqual([
    'missing',
    25,
    'dnf',
    'missing',
  ]);
});

test('DNF stands in the first row when nothing is timed', () => {
  expect(legs([null, null, null, null], 'DNF')[0]).toBe('dnf');
});

test.each(['DSQ', 'DNS'])(
  'a %s member still shows the times they have',
  status => {
    expect(legs([10, 25, null, null], status)).toEqual([
      10,
      15,
      'missing',
      'missing',
    ]);
  },
);

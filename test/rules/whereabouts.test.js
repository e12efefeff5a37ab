import { whereabouts } from '../../src/utils/whereabouts';
import { member, ranked, team } from '../support/builders';

function whereIs(...members) {
  const route = ranked(team('A', members));
  return whereabouts(route, route.teams[0]);
}

test('a pair is at a checkpoint when its slower member is', () => {
  const { sighting } = whereIs(
    member('RUN', [10, 20]),
    member('RUN', [10, 25]),
  );

  expect(sighting).toMatchObject({
    checkpointName: 'Hut',
    seconds: 25,
    place: 1,
  });
});

test('one missed chip read does not lose a pair, but gives no place', () => {
  const { sighting } = whereIs(member('RUN', [10, 20]), member('RUN', [10]));

  expect(sighting).toEqual({
    checkpointName: 'Hut',
    seconds: 20,
    timed: 1,
    expected: 2,
  });
});

test('a doubtful time does not move a team on', () => {
  expect(whereIs(member('RUN', [10, 20, 0])).sighting.checkpointName).toBe(
    'Hut',
  );
});

test('a team with one member home is where the other is', () => {
  const { sighting } = whereIs(
    member('FIN', [10, 20, 30, 40]),
    member('RUN', [10, 20]),
  );

  expect(sighting.checkpointName).toBe('Hut');
});

test('a team that has parted is where the one still going is', () => {
  const { sighting } = whereIs(
    member('DNF', [10, 20, 30]),
    member('RUN', [10, 25]),
  );

  expect(sighting).toEqual({
    checkpointName: 'Hut',
    seconds: 25,
    timed: 1,
    expected: 1,
  });
});

test('a retired team got as far as the member who retired', () => {
  const { sighting } = whereIs(
    member('FIN', [10, 20, 30, 40]),
    member('DNF', [10]),
  );

  expect(sighting.checkpointName).toBe('Saddle');
});

test('a running team with no split yet has made no progress', () => {
  expect(whereIs(member('RUN'))).toEqual({ onCourse: true, progress: 0 });
});

test.each(['FIN', 'DNS', 'DSQ'])('a %s team has no whereabouts', status => {
  expect(whereIs(member(status, [10]))).toBeUndefined();
});

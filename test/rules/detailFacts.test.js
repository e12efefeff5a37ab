import { detailFacts } from '../../src/utils/detailFacts';
import { placeCurve } from '../../src/utils/placeCurve';
import {
  finisher,
  member,
  ranked,
  solo,
  team,
  teamOn,
} from '../support/builders';

function factsOf(one, ...others) {
  const route = ranked(one, ...others);
  return detailFacts(route, teamOn(route, one.id));
}

describe('a place at a checkpoint', () => {
  const placeOf = (...teams) => factsOf(...teams).places[0];

  test('counts every team with a time there, retired or not', () => {
    expect(
      placeOf(
        solo('A', 'RUN', [20]),
        solo('B', 'DNF', [10], { categoryId: 'women' }),
      ),
    ).toBe(2);
  });

  test('is shared in a tie', () => {
    expect(placeOf(solo('A', 'RUN', [10]), solo('B', 'FIN', [10]))).toBe(1);
  });

  test('goes by the slowest member', () => {
    const pair = team('A', [member('RUN', [10]), member('RUN', [30])]);

    expect(placeOf(pair, solo('B', 'RUN', [20]))).toBe(2);
  });

  test('is not lost to a pair with one member untimed', () => {
    const pair = team('B', [member('RUN', [10]), member('RUN')]);

    expect(placeOf(solo('A', 'RUN', [20]), pair)).toBe(1);
  });

  test('is not lost to a doubtful time', () => {
    expect(placeOf(solo('A', 'RUN', [20]), solo('B', 'RUN', [-5]))).toBe(1);
  });

  test('is not given at a start line', () => {
    expect(placeOf(solo('A', 'RUN', [0, 20]))).toBeUndefined();
  });
});

describe('a rank', () => {
  const outOf = (...teams) => factsOf(...teams).ranks.map(rank => rank.outOf);

  test('is out of the ranked finishers of the route, group and category', () => {
    const others = [
      finisher('B', 10, { categoryId: 'veterans' }),
      finisher('C', 10, { categoryId: 'women' }),
      solo('Untimed', 'FIN'),
    ];

    expect(outOf(finisher('A'), ...others)).toEqual([3, 2, 1]);
  });

  test('is never "7 of 1" when the feed leaves teams out', () => {
    expect(outOf(finisher('A', 10, { rankOverall: 7 }))).toEqual([
      undefined,
      1,
      1,
    ]);
  });
});

describe('the gap', () => {
  test('is to the route’s winner, of whatever category', () => {
    expect(
      factsOf(finisher('A', 25), finisher('B', 10, { categoryId: 'women' }))
        .gap,
    ).toBe(15);
  });

  test('is left out for the winner', () => {
    expect(factsOf(finisher('A', 10), finisher('B', 25)).gap).toBeUndefined();
  });
});

test('the chart has the best place on top, and skips a checkpoint with none', () => {
  expect(placeCurve([30, undefined, 10]).points).toMatchObject([
    { x: 0, y: 1 },
    { x: 1, y: 0 },
  ]);
});

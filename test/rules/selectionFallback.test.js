import { ALL_CATEGORIES } from '../../src/types/choices';
import {
  resolveSelection,
  selectionOf,
} from '../../src/utils/selectionFallback';
import { finisher, lastYear, race, resultsOf } from '../support/builders';

const teams = [
  finisher('A', 10, { categoryId: 'women' }),
  finisher('B', 10, { routeId: 'short' }),
];
const resolve = wanted =>
  selectionOf(
    resolveSelection(
      resultsOf({ races: [race(teams), lastYear(teams)] }),
      wanted,
    ),
  );

test('a selection that exists is kept', () => {
  const wanted = { raceId: 'r23', routeId: 'short', categoryId: 'men' };

  expect(resolve(wanted)).toEqual(wanted);
});

test('a race that is gone falls back to the first', () => {
  expect(resolve({ raceId: 'gone' }).raceId).toBe('r24');
});

test('a route that is gone falls back to the first', () => {
  expect(resolve({ routeId: 'gone' }).routeId).toBe('long');
});

test('a category with no team on the route returns to All', () => {
  expect(resolve({ routeId: 'short', categoryId: 'women' }).categoryId).toBe(
    ALL_CATEGORIES,
  );
});

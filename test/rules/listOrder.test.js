import { courseList } from '../../src/utils/courseOrder';
import { categoryList } from '../../src/utils/listOrder';
import { finisher, idsOf, ranked, solo } from '../support/builders';

const orderOf = (...teams) => idsOf(ranked(...teams).teams);

describe('the results list', () => {
  test('has the finishers, then RUN, DNF, DNS and DSQ', () => {
    const others = ['DSQ', 'DNS', 'DNF', 'RUN'].map(status =>
      solo(status, status),
    );

    expect(orderOf(...others, finisher('FIN'))).toEqual([
      'FIN',
      'RUN',
      'DNF',
      'DNS',
      'DSQ',
    ]);
  });

  test('sorts bibs as people expect, with the empty one last', () => {
    const teams = ['', '151', '51A', '9', '51'].map(bib =>
      solo(`#${bib}`, 'RUN', [], { bib }),
    );

    expect(orderOf(...teams)).toEqual(['#9', '#51', '#51A', '#151', '#']);
  });

  test('has tied finishers by bib', () => {
    expect(
      orderOf(finisher('A', 10, { bib: 10 }), finisher('B', 10, { bib: 9 })),
    ).toEqual(['B', 'A']);
  });

  test('follows the jury’s ranks before the times', () => {
    const penalised = finisher('Fast', 10, { rankOverall: 2 });

    expect(
      orderOf(penalised, finisher('Slow', 20, { rankOverall: 1 })),
    ).toEqual(['Slow', 'Fast']);
  });

  test('has a finisher with no time after the ranked and before RUN', () => {
    const order = orderOf(
      solo('Running', 'RUN'),
      solo('Untimed', 'FIN'),
      finisher('Ranked'),
    );

    expect(order).toEqual(['Ranked', 'Untimed', 'Running']);
  });

  test('has a finisher with no time where the feed ranks it', () => {
    const untimed = solo('Untimed', 'FIN', [], { rankOverall: 1 });

    expect(orderOf(finisher('A', 10, { rankOverall: 2 }), untimed)).toEqual([
      'Untimed',
      'A',
    ]);
  });

  test('of a category goes by category rank, then by overall rank', () => {
    const { teams } = ranked(
      finisher('C', 20, { rankCategory: 2 }),
      finisher('B', 10, { rankCategory: 2 }),
      finisher('A', 30, { rankCategory: 1 }),
    );

    expect(idsOf(categoryList(teams, 'men'))).toEqual(['A', 'B', 'C']);
  });
});

describe('the "On course" list', () => {
  const onCourse = (...teams) => idsOf(courseList(ranked(...teams), ''));

  test('has the furthest first, then the earliest there', () => {
    const order = onCourse(
      solo('Unseen', 'RUN'),
      solo('Saddle', 'RUN', [5]),
      solo('Hut late', 'RUN', [10, 30]),
      solo('Hut early', 'RUN', [15, 20]),
    );

    expect(order).toEqual(['Hut early', 'Hut late', 'Saddle', 'Unseen']);
  });

  test('has the rest after the running teams, as in the results', () => {
    const order = onCourse(
      solo('DNF', 'DNF', [1, 2, 3]),
      finisher('FIN'),
      solo('RUN', 'RUN'),
    );

    expect(order).toEqual(['RUN', 'FIN', 'DNF']);
  });

  test('obeys the category', () => {
    const route = ranked(
      solo('A', 'RUN'),
      solo('B', 'RUN', [], { categoryId: 'women' }),
    );

    expect(idsOf(courseList(route, 'women'))).toEqual(['B']);
  });
});

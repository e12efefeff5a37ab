import {
  finisher,
  lastYear,
  member,
  race,
  ranked,
  rankedAlone,
  resultsOf,
  solo,
  team,
} from '../support/builders';

const ranksOf = (route, kind) => route.teams.map(each => each.ranks[kind]);

test('ties share a rank, and the next is skipped', () => {
  const route = ranked(
    finisher('A', 10),
    finisher('B', 20),
    finisher('C', 20),
    finisher('D', 30),
  );

  expect(ranksOf(route, 'overall')).toEqual([1, 2, 2, 4]);
});

test('times within one whole second tie', () => {
  expect(
    ranksOf(ranked(finisher('A', 10.1), finisher('B', 10.9)), 'overall'),
  ).toEqual([1, 1]);
});

describe('a man, a woman, a veteran man and a man, in that order,', () => {
  const field = ['men', 'women', 'veterans', 'men'].map((categoryId, index) =>
    finisher(`T${index}`, 10 + index, { categoryId }),
  );

  test('have group ranks across the categories of a group', () => {
    expect(ranksOf(ranked(...field), 'group')).toEqual([1, 1, 2, 3]);
  });

  test('have category ranks within each category', () => {
    expect(ranksOf(ranked(...field), 'category')).toEqual([1, 1, 1, 2]);
  });
});

test('a faster team on another route takes no rank away', () => {
  const route = ranked(
    finisher('A', 20),
    finisher('B', 10, { routeId: 'short' }),
  );

  expect(ranksOf(route, 'overall')).toEqual([1]);
});

test('two editions that share their ids are ranked apart', () => {
  const { races } = resultsOf({
    races: [race([finisher('A', 20)]), lastYear([finisher('A', 10)])],
  });

  expect(races.map(each => ranksOf(each.routes[0], 'overall'))).toEqual([
    [1],
    [1],
  ]);
});

test('each rank comes from the feed where given, and is computed where not', () => {
  const { ranks } = rankedAlone(
    finisher('A', 10, { rankOverall: 7, rankCategory: 3 }),
  );

  expect(ranks).toEqual({ overall: 7, group: 1, category: 3 });
});

test('a team that is not FIN has no rank, whatever the feed says', () => {
  expect(rankedAlone(solo('A', 'DNF', [], { rankOverall: 1 })).ranks).toEqual(
    {},
  );
});

test('a team is not ranked on the one member who finished', () => {
  expect(
    rankedAlone(team('A', [member('FIN', [1, 2, 3, 4]), member('DNF')])).ranks,
  ).toEqual({});
});

test.each([0, null])('a finish time of %s wins nothing', time => {
  expect(rankedAlone(finisher('A', time)).ranks).toEqual({});
});

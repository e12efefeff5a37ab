import { normalise, searchTeams } from '../../src/utils/searchKey';
import { person, ranked, team } from '../support/builders';

const boots = team('Rocky Boots', [person('Tomáš Novák'), person('Eva Bílá')], {
  bib: '117A',
});
const finds = (query, one = boots) =>
  searchTeams(ranked(one).teams, normalise(query)).length === 1;

test('normalising drops case and accents, and collapses spaces', () => {
  expect(normalise(' ŽLUŤOUČKÝ \t Hének\u00a0ml. ')).toBe(
    'zlutoucky henek ml.',
  );
});

test.each([
  ['part of the team name', 'ky boo'],
  ['a first name', 'eva'],
  ['a surname', 'NOVÁK'],
  ['a whole name', 'tomas novak'],
  ['a name as start lists print it', 'novak tomas'],
  ['a whole bib', '117a'],
  ['nothing but spaces', '  '],
])('%s finds the team', (_, query) => {
  expect(finds(query)).toBe(true);
});

test.each([
  ['across two members', 'novak eva'],
  ['across two first names', 'tomas eva'],
  ['across the team and a member', 'boots tomas'],
  ['on part of a bib', '117'],
  ['as a pattern', '.*'],
])('a query never matches %s', (_, query) => {
  expect(finds(query)).toBe(false);
});

test.each([
  ['lukasz', 'Łukasz'],
  ['soren', 'Søren'],
  ['duro', 'Đuro'],
  ['weiss', 'Weiß'],
  ['saether', 'Sæther'],
  ['yilmaz', 'Yılmaz'],
  ['o’neill', "O'Neill"],
  ["o'neill", 'O’Neill'],
  ['novakova', 'Nová\u00adková'],
  ['hének', 'Hének'.normalize('NFD')],
])('"%s" finds %s', (query, name) => {
  expect(finds(query, team('A', [person(name)]))).toBe(true);
});

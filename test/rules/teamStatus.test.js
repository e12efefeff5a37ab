import { member, rankedAlone, solo, team } from '../support/builders';

test.each([
  ['FIN', 'FIN', 'FIN'],
  ['FIN', 'RUN', 'RUN'],
  ['DNS', 'RUN', 'DNS'],
  ['DNS', 'DNF', 'DNF'],
  ['DSQ', 'DNF', 'DSQ'],
])('members who are %s and %s make the team %s', (first, second, expected) => {
  expect(rankedAlone(team('A', [member(first), member(second)])).status).toBe(
    expected,
  );
});

test.each([
  ['RUN', 'FIN'],
  ['DNF', 'FIN'],
  ['FIN', 'DNF'],
])('a team marked %s yields to its member’s %s', (status, members) => {
  expect(rankedAlone(solo('A', members, [], { status })).status).toBe(members);
});

test('a jury’s DSQ on the team stands', () => {
  expect(rankedAlone(solo('A', 'FIN', [], { status: 'DSQ' })).status).toBe(
    'DSQ',
  );
});

import { teamNames } from '../../src/utils/teamNames';
import {
  person,
  race,
  rankedAlone,
  resultsOf,
  team,
} from '../support/builders';

describe('a team', () => {
  const namesOf = (name, ...members) =>
    teamNames(rankedAlone(team('t1', members.map(person), { name })));

  test('with no name has its members as its title', () => {
    expect(namesOf('', 'Eva Malá', 'Iva Bílá')).toEqual({
      title: 'Eva Malá, Iva Bílá',
      members: '',
    });
  });

  test('named after its solo as a start list would is named once', () => {
    expect(namesOf('MALA Eva', 'Eva Malá')).toEqual({
      title: 'MALA Eva',
      members: '',
    });
  });

  test('shows a member who has only one name', () => {
    expect(namesOf('Boots', 'Eva', ' Bílá').members).toBe('Eva, Bílá');
  });
});

describe('a race is labelled', () => {
  const labelsOf = (...races) =>
    resultsOf({
      races: races.map((each, id) => race([], { id, ...each })),
    }).races.map(each => each.label);

  test.each([
    '2024-01-01',
    '2024-12-31T23:30:00-10:00',
    '2024-01-01T00:30:00+14:00',
    '1. 6. 2024',
    '06/01/2024',
    20240601,
  ])('2024 in every time zone for the date %s', date => {
    expect(labelsOf({ date })).toEqual(['2024 Traverse']);
  });

  test('with its year once', () => {
    expect(labelsOf({ name: 'Traverse 2024' })).toEqual(['Traverse 2024']);
  });

  test('with its date too when another has its name and year', () => {
    expect(labelsOf({ date: '2024-01-06' }, { date: '2024-06-01' })).toEqual([
      '2024 Traverse (2024-01-06)',
      '2024 Traverse (2024-06-01)',
    ]);
  });
});

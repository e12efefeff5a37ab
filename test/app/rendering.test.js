import { spokenRow } from '../../src/i18n/spoken';
import { expand, launchAndDownload, listed, pin } from '../support/app';
import { feed, steadyField } from '../support/builders';

// A row words its label each time it renders, which lets us count renders.
jest.mock('../../src/i18n/spoken');

const renderedTeams = () =>
  spokenRow.mock.calls.map(([, facts]) => facts.team.id);

beforeEach(async () => {
  await launchAndDownload(feed(...steadyField(3000)));
  spokenRow.mockClear();
});

test('of 3,000 teams, about a screenful of rows is mounted', () => {
  expect(listed().length).toBeGreaterThan(5);
  expect(listed().length).toBeLessThan(20);
});

test('an expand renders that row alone', async () => {
  await expand('Steady 3');

  expect(renderedTeams()).toEqual(['Steady 3']);
});

test('a pin renders that row and its pinned copy alone', async () => {
  await pin('Steady 3');

  expect(renderedTeams()).toEqual(['Steady 3', 'Steady 3']);
});

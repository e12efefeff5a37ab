import { createFakeFeedClient } from '../../dev/fakeFeedClient';
import { selectFailure, selectResults } from '../../src/store/selectors';
import { download } from '../../src/store/thunks/download';
import { STATUSES } from '../../src/types/results';
import { createPhone, startStore } from '../support/phone';

async function stateAfter(scenario, heldVersion) {
  const { fetchFeed } = createFakeFeedClient(scenario, () => heldVersion);
  const store = await startStore(createPhone(undefined, { fetchFeed }));
  store.dispatch(download('button'));
  await jest.runAllTimersAsync();
  return store.getState();
}

test('the sample race has teams of every status', async () => {
  const { teams } = selectResults(await stateAfter('normal')).races[0]
    .routes[0];

  expect(new Set(teams.map(team => team.status))).toEqual(new Set(STATUSES));
});

test('the live scenario is an hour on from the feed that the app holds', async () => {
  const state = await stateAfter('live', '2026-06-06T11:00:00.000Z');

  expect(selectResults(state).version).toBe('2026-06-06T12:00:00.000Z');
});

test.each([
  ['slow', 'unreachable'],
  ['unreachable', 'unreachable'],
  ['refusing', 'unreachable'],
  ['damaged', 'damaged'],
])('the %s scenario ends as %s', async (scenario, kind) => {
  expect(selectFailure(await stateAfter(scenario)).kind).toBe(kind);
});

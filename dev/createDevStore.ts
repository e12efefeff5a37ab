import { createAxiosFeedClient } from '../src/lib/axiosFeedClient';
import type { FeedClient } from '../src/lib/feedClient';
import { openDeviceStorage } from '../src/offline/deviceStorage';
import { realServices } from '../src/services';
import type { Services } from '../src/services';
import { createStore } from '../src/store/createStore';
import { selectResults } from '../src/store/selectors';
import { createFakeFeedClient } from './fakeFeedClient';
import type { Scenario } from './fakeFeedClient';

/** The real store on a database of its own, with a feed that can be switched. */
export function createDevStore(standIns: Partial<Services> = {}) {
  const heldVersion = (): string | undefined =>
    selectResults(store.getState())?.version;
  let client: FeedClient = createFakeFeedClient('normal', heldVersion);

  const store = createStore({
    ...realServices,
    feedClient: { fetchFeed: signal => client.fetchFeed(signal) },
    storage: openDeviceStorage('traverz-dev'),
    ...standIns,
  });

  return {
    store,
    playScenario(scenario: Scenario) {
      client = createFakeFeedClient(scenario, heldVersion);
    },
    downloadFrom(url: string) {
      client = createAxiosFeedClient(url);
    },
  };
}

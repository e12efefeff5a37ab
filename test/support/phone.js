import { createStore } from '../../src/store/createStore';
import { download } from '../../src/store/thunks/download';
import { togglePin } from '../../src/store/thunks/pins';
import { restore } from '../../src/store/thunks/restore';
import { createMemoryStorage } from './memoryStorage';

/** All that is outside the app. A test changes the fields as it goes. */
export function createPhone(feed, more) {
  const phone = {
    /** What the organiser's server holds: a document, or text as it is. */
    feed,
    isOnline: true,
    time: new Date(2024, 5, 2, 10, 15),
    language: 'en-GB',
    fontScale: 1,
    storage: createMemoryStorage(),
    confirm: jest.fn(async () => true),
    fetchFeed: jest.fn(async () => {
      if (!phone.isOnline) {
        throw new Error('Network Error');
      }
      return typeof phone.feed === 'string'
        ? phone.feed
        : JSON.stringify(phone.feed);
    }),
    ...more,
  };
  return phone;
}

/** Makes the next download wait. Call what this returns to let it end. */
export function holdDownload(phone) {
  let release;
  const released = new Promise(resolve => (release = resolve));
  phone.fetchFeed.mockImplementationOnce(async () => {
    await released;
    return JSON.stringify(phone.feed);
  });
  return release;
}

export function storeOn(phone) {
  return createStore({
    feedClient: { fetchFeed: signal => phone.fetchFeed(signal) },
    storage: phone.storage,
    now: () => phone.time,
    deviceLanguage: () => phone.language,
    confirm: phone.confirm,
  });
}

/** A start of the app, without its screens. */
export async function startStore(phone) {
  const store = storeOn(phone);
  await store.dispatch(restore());
  return store;
}

export const pinnedIds = store =>
  store.getState().pins.list.map(pin => pin.teamId);

export const pinOf = teamId => togglePin({ raceId: 'r24', teamId });

/** What a user would miss if it were lost. */
export function dataIn(store) {
  const { snapshot, pins } = store.getState();
  return { snapshot, pins: pins.list };
}

/** A phone that downloaded this feed and pinned team A an hour ago. */
export async function inUse(feed) {
  const phone = createPhone(feed);
  const store = await startStore(phone);
  await store.dispatch(download('button'));
  await store.dispatch(pinOf('A'));
  phone.time = new Date(phone.time.getTime() + 3_600_000);
  return { phone, store };
}

import { selectFailure, selectResults } from '../../src/store/selectors';
import { deleteData } from '../../src/store/thunks/deleteData';
import { download } from '../../src/store/thunks/download';
import { feed, finisher } from '../support/builders';
import {
  dataIn,
  holdDownload,
  inUse,
  pinnedIds,
  pinOf,
  startStore,
} from '../support/phone';

let phone, store;
beforeEach(async () => {
  ({ phone, store } = await inUse(feed(finisher('A'))));
  phone.feed.version = 'new';
  phone.fetchFeed.mockClear();
});

/** Dispatches `action` while the feed is on its way. */
async function duringDownload(action) {
  const release = holdDownload(phone);
  const downloading = store.dispatch(download('pull'));
  await store.dispatch(action);
  release();
  await downloading;
}

/** Dispatches `action` while the feed takes a second to be written. */
async function duringWrite(action) {
  const { setMany } = phone.storage;
  jest.spyOn(phone.storage, 'setMany').mockImplementationOnce(async entries => {
    store.dispatch(action);
    await new Promise(resolve => setTimeout(resolve, 1000));
    return setMany(entries);
  });
  store.dispatch(download('pull'));
  await jest.runAllTimersAsync();
}

test('a second pull during a download is ignored', async () => {
  await duringDownload(download('pull'));

  expect(phone.fetchFeed).toHaveBeenCalledTimes(1);
});

test('a delete aborts the download, with no error', async () => {
  await duringDownload(deleteData());
  const [signal] = phone.fetchFeed.mock.lastCall;

  expect(signal.aborted).toBe(true);
  expect(selectFailure(store.getState())).toBeUndefined();
});

test('a download works again after one was aborted', async () => {
  await duringDownload(deleteData());
  await store.dispatch(download('button'));

  expect(selectResults(store.getState()).version).toBe('new');
});

describe.each([
  ['a download', duringDownload],
  ['the write', duringWrite],
])('during %s,', (_, during) => {
  test('a delete wins, on screen and on disk', async () => {
    await during(deleteData());

    expect(dataIn(store).snapshot).toBeNull();
    expect(dataIn(await startStore(phone)).snapshot).toBeNull();
  });

  test('a pin is kept beside the new results', async () => {
    await during(pinOf('B'));
    const restarted = await startStore(phone);

    expect(pinnedIds(restarted)).toEqual(['A', 'B']);
    expect(selectResults(restarted.getState()).version).toBe('new');
  });
});

test('quick taps on pins are all stored', async () => {
  await Promise.all(['B', 'C', 'A'].map(id => store.dispatch(pinOf(id))));

  expect(pinnedIds(await startStore(phone))).toEqual(['B', 'C']);
});

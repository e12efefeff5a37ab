import { deleteData } from '../../src/store/thunks/deleteData';
import { download } from '../../src/store/thunks/download';
import { restore } from '../../src/store/thunks/restore';
import { feed, finisher, steadyField } from '../support/builders';
import { createMemoryStorage } from '../support/memoryStorage';
import {
  createPhone,
  dataIn,
  inUse,
  pinnedIds,
  pinOf,
  startStore,
  storeOn,
} from '../support/phone';

const never = () => new Promise(() => {});

const FAULTS = {
  fails: () => Promise.reject(new Error('disk I/O error')),
  'is never reached': never,
  'is the last thing that the app does': call => call().then(never),
};

/** Counts the calls, and lets `fault` take over the one with this number. */
function faultyStorage(values, faultAt, fault) {
  const disk = createMemoryStorage(values);
  const storage = { disk, calls: 0 };
  for (const name of ['getMany', 'setMany', 'getAllKeys']) {
    storage[name] = argument => {
      const call = () => disk[name](argument);
      return storage.calls++ === faultAt ? fault(call) : call();
    };
  }
  return storage;
}

// Both feeds take several chunks.
const newFeed = feed(...steadyField(1200));
let stored;
beforeAll(async () => {
  stored = (await inUse(feed(...steadyField(2400)))).phone.storage.values;
});

/** Starts the app, acts, and gives what the next start finds. */
async function attempt(action, faultAt, fault) {
  const storage = faultyStorage(stored, faultAt, fault);
  const store = storeOn(createPhone(newFeed, { storage }));
  store.dispatch(restore()).then(() => store.dispatch(action));
  await jest.runAllTimersAsync();

  const restarted = await startStore(
    createPhone(newFeed, { storage: storage.disk }),
  );
  return { calls: storage.calls, data: JSON.stringify(dataIn(restarted)) };
}

describe.each([
  ['a download', download('button')],
  ['a delete', deleteData()],
  ['a pin', pinOf('B')],
])('a start and then %s leave all old or all new', (_, action) => {
  test.each(Object.keys(FAULTS))('whichever storage call %s', async fault => {
    const untouched = await attempt(() => {});
    const done = await attempt(action);
    expect(done.calls).toBeGreaterThan(untouched.calls);

    const harmfulCalls = [];
    for (let call = 0; call < done.calls; call++) {
      const { data } = await attempt(action, call, FAULTS[fault]);
      if (data !== untouched.data && data !== done.data) {
        harmfulCalls.push(call);
      }
    }
    expect(harmfulCalls).toEqual([]);
  });
});

test('while the pins cannot be read, a new pin is not written over them', async () => {
  const { phone } = await inUse(feed(finisher('A')));
  const reading = jest
    .spyOn(phone.storage, 'getMany')
    .mockImplementation(FAULTS.fails);
  await (await startStore(phone)).dispatch(pinOf('B'));
  reading.mockRestore();

  expect(pinnedIds(await startStore(phone))).toEqual(['A']);
});

test('a pin that a full disk refused is saved with the next one', async () => {
  const { phone, store } = await inUse(feed(finisher('A')));
  phone.storage.isFull = true;
  await store.dispatch(pinOf('B'));
  phone.storage.isFull = false;
  await store.dispatch(pinOf('C'));

  expect(pinnedIds(await startStore(phone))).toEqual(['A', 'B', 'C']);
});

import { deleteData } from '../../src/store/thunks/deleteData';
import { download } from '../../src/store/thunks/download';
import { feed, finisher } from '../support/builders';
import { createPhone, startStore } from '../support/phone';

let phone, store;
beforeEach(async () => {
  phone = createPhone(
    feed(finisher('A'), finisher('B', 10, { status: 'OUT' })),
  );
  store = await startStore(phone);
  await store.dispatch(download('button'));
  phone.feed = feed();
});

const storedError = async () =>
  (await startStore(phone)).getState().download.lastError;

test('the cause of a damaged feed is stored with its path', async () => {
  expect((await storedError()).cause).toMatch(
    'races[0].teams[1].status: "OUT"',
  );
});

test.each([
  ['a successful download', download('button')],
  ['deleting the data', deleteData()],
])('%s clears it', async (_, action) => {
  await store.dispatch(action);

  expect(await storedError()).toBeUndefined();
});

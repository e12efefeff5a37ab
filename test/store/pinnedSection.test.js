import { selectListItems } from '../../src/store/selectors';
import { search, select } from '../../src/store/thunks/browse';
import { download } from '../../src/store/thunks/download';
import { itemKey } from '../../src/utils/listKeys';
import { feed, finisher } from '../support/builders';
import { createPhone, pinnedIds, pinOf, startStore } from '../support/phone';

let phone, store;
beforeEach(async () => {
  phone = createPhone(
    feed(finisher('Ace', 10), finisher('Bee', 20, { categoryId: 'women' })),
  );
  store = await startStore(phone);
  await store.dispatch(download('button'));
  await store.dispatch(pinOf('Bee'));
});

const rows = () =>
  selectListItems(store.getState())
    .map(itemKey)
    .filter(key => !key.endsWith('Heading'));

test('pinned teams stand in the order of pinning, and keep their places below', async () => {
  await store.dispatch(pinOf('Ace'));

  expect(rows()).toEqual(['pinned-Bee', 'pinned-Ace', 'team-Ace', 'team-Bee']);
});

test('the Pinned section ignores the category', async () => {
  await store.dispatch(select({ categoryId: 'men' }));

  expect(rows()).toEqual(['pinned-Bee', 'team-Ace']);
});

test('the Pinned section obeys the search', () => {
  store.dispatch(search('ace'));

  expect(rows()).toEqual(['team-Ace']);
});

test('a pinned team appears once in search results', () => {
  store.dispatch(search('bee'));

  expect(rows()).toEqual(['pinned-Bee']);
});

test('the pin of a team that has left the feed is hidden, but stays stored', async () => {
  phone.feed = feed(finisher('Ace'));
  await store.dispatch(download('pull'));

  expect(rows()).toEqual(['team-Ace']);
  expect(pinnedIds(await startStore(phone))).toEqual(['Bee']);
});

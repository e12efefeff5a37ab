import fc from 'fast-check';
import { cutIntoChunks } from '../../src/offline/chunks';
import { select } from '../../src/store/thunks/browse';
import { deleteData } from '../../src/store/thunks/deleteData';
import { download } from '../../src/store/thunks/download';
import { chooseTheme } from '../../src/store/thunks/preferences';
import { anyTeams } from '../support/arbitraries';
import { feed, finisher, steadyField } from '../support/builders';
import { dataIn, inUse, pinnedIds, pinOf, startStore } from '../support/phone';

test('whatever is stored reads back equal', () =>
  fc.assert(
    fc.asyncProperty(
      anyTeams,
      fc.string({ unit: 'binary' }),
      async (teams, name) => {
        const { phone, store } = await inUse(
          feed(finisher('A', 10, { name }), ...teams),
        );

        expect(dataIn(store).snapshot).not.toBeNull();
        expect(dataIn(await startStore(phone))).toEqual(dataIn(store));
      },
    ),
  ));

test('a chunk never ends inside a surrogate pair', () => {
  expect(cutIntoChunks('a🏔bc', 2)).toEqual(['a🏔', 'bc']);
});

describe('with a race of over 1 MB stored,', () => {
  let phone, store;
  beforeEach(async () => {
    ({ phone, store } = await inUse(feed(...steadyField(4000))));
    await store.dispatch(chooseTheme('dark'));
    await store.dispatch(select({ routeId: 'short' }));
    jest.spyOn(phone.storage, 'setMany');
  });

  const keysInUse = () =>
    [...phone.storage.values]
      .flatMap(([key, value]) => (value ? key : []))
      .sort();

  test('a refresh is one transaction', async () => {
    await store.dispatch(download('pull'));

    expect(phone.storage.setMany).toHaveBeenCalledTimes(1);
    expect(dataIn(await startStore(phone)).snapshot.lastDownloadAt).toBe(
      phone.time.toISOString(),
    );
  });

  test('a smaller feed leaves nothing of the larger one', async () => {
    phone.feed = feed(finisher('A'));
    await store.dispatch(download('pull'));

    expect(keysInUse()).toEqual([
      'pins',
      'results',
      'results.0',
      'selection',
      'theme',
    ]);
    expect(dataIn(await startStore(phone))).toEqual(dataIn(store));
  });

  test('a delete leaves only the pins, selection and preferences', async () => {
    await store.dispatch(deleteData());

    expect(keysInUse()).toEqual(['pins', 'selection', 'theme']);
  });

  test.each([
    ['pins', pinOf('B')],
    ['selection', select({ routeId: 'long' })],
    ['lastError', download('pull')],
  ])('a change of %s rewrites no chunk', async (key, action) => {
    phone.isOnline = false;
    await store.dispatch(action);

    expect(phone.storage.setMany.mock.calls).toEqual([
      [{ [key]: expect.any(String) }],
    ]);
  });

  test.each([
    ['a lost chunk', 'results.1', () => ''],
    ['a garbled chunk', 'results.0', text => text.replace('{', '?')],
    ['a garbled count', 'results', () => '{"format":1,"data":7}'],
    ['a later format', 'results', text => text.replace(':1,', ':99,')],
  ])(
    '%s gives the empty state, with pins and preferences whole',
    async (_, key, spoil) => {
      phone.storage.values.set(key, spoil(phone.storage.values.get(key)));
      const restarted = await startStore(phone);

      expect(restarted.getState()).toMatchObject({
        snapshot: null,
        preferences: { theme: 'dark' },
      });
      expect(pinnedIds(restarted)).toEqual(['A']);
    },
  );
});

test('pins that make no sense to this version are set aside, not written over', async () => {
  const { phone } = await inUse(feed());
  phone.storage.values.set('pins', '{"format":99}');
  await (await startStore(phone)).dispatch(pinOf('B'));

  expect(phone.storage.values.get('unreadablePins')).toBe('{"format":99}');
});

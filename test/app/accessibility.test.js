import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, DeviceEventEmitter } from 'react-native';
import { expand, launchAndDownload, pull, restart } from '../support/app';
import { feed, finisher, member, solo, team } from '../support/builders';

const rowButton = id => screen.getByTestId(`results-team-${id}-button`);
const announce = AccessibilityInfo.announceForAccessibility;

beforeEach(() => announce.mockClear());

test('a finisher’s row is one sentence, with the time in words', async () => {
  const pair = ['Eva Malá', 'Iva Bílá'].map(name =>
    member('FIN', [1, 2, 3, 52310], name),
  );
  await launchAndDownload(
    feed(team('Boots', pair, { bib: 17, categoryId: 'women' })),
  );

  expect(rowButton('Boots')).toHaveAccessibleName(
    'Rank 1, Boots, Eva Malá, Iva Bílá, 14 hours 31 minutes 50 seconds, Women, bib 17',
  );
});

test('a status is said in words', async () => {
  await launchAndDownload(feed(solo('A', 'DNS')));

  expect(rowButton('A')).toHaveAccessibleName(
    'A, Jan Malý, did not start, Men',
  );
});

test('a running row is one sentence in Czech too', async () => {
  await launchAndDownload(feed(solo('A', 'RUN', [7500])), {
    language: 'cs-CZ',
  });

  expect(rowButton('A')).toHaveAccessibleName(
    'A, Jan Malý, na trati, Saddle, 2 hodiny 5 minut, průběžně 1., Men',
  );
});

test('a row says whether it is open', async () => {
  await launchAndDownload(feed(finisher('A')));
  expect(rowButton('A')).toBeCollapsed();

  await expand('A');
  expect(rowButton('A')).toBeExpanded();
});

test('the pin is a button of its own, outside the row’s', async () => {
  await launchAndDownload(feed(finisher('A')));

  expect(rowButton('A')).not.toContainElement(
    screen.getByRole('button', { name: 'Pin A' }),
  );
});

test('a split is said with its member and checkpoint', async () => {
  await launchAndDownload(feed(solo('A', 'RUN', [3600, 5400])));
  await expand('A');

  expect(
    screen.getByLabelText('Jan Malý, Hut, 1 hour 30 minutes, leg 30 minutes'),
  ).toBeVisible();
});

test('the end of each download is announced', async () => {
  const phone = await launchAndDownload(feed());
  phone.isOnline = false;
  await pull();

  expect(announce.mock.calls).toEqual([
    ['Results downloaded'],
    ['Offline – showing data from 2 Jun, 10:15'],
  ]);
});

test('a start announces nothing', async () => {
  const phone = await launchAndDownload(feed());
  announce.mockClear();
  await restart(phone);

  expect(announce).not.toHaveBeenCalled();
});

test('with large text, all but the search field scrolls with the list', async () => {
  await launchAndDownload(feed(finisher('A')), { fontScale: 2 });
  const list = screen.getByTestId('results-team-list');

  expect(list).toContainElement(screen.getByTestId('results-race-picker'));
  expect(list).not.toContainElement(screen.getByTestId('results-search-input'));
});

test('the header makes room for results while the keyboard is up', async () => {
  await launchAndDownload(feed(finisher('A')));
  const endCoordinates = { screenY: 340, height: 300 };
  await act(async () =>
    DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates }),
  );

  expect(screen.queryByTestId('results-downloaded-text')).toBeNull();
});

import { screen, within } from '@testing-library/react-native';
import { darkTheme } from '../../src/styles/themes';
import {
  choose,
  expand,
  launch,
  launchAndDownload,
  listed,
  pin,
  pull,
  restart,
  row,
  tap,
  type,
} from '../support/app';
import {
  feed,
  finisher,
  member,
  person,
  solo,
  team,
} from '../support/builders';
import { createPhone } from '../support/phone';

const twoTeams = feed(finisher('A', 4000), finisher('B', 5000));
const rankOf = id => within(row(id)).queryByTestId('results-rank-text');

test('a fresh install makes no request and offers the download', async () => {
  const phone = await launch(createPhone(twoTeams));

  expect(
    screen.getByRole('button', { name: 'Download results' }),
  ).toBeVisible();
  expect(phone.fetchFeed).not.toHaveBeenCalled();
});

test('a download shows the list under the present date and time', async () => {
  await launchAndDownload(twoTeams, { time: new Date(2024, 5, 1, 23, 5) });

  expect(listed()).toEqual(['A', 'B']);
  expect(screen.getByText('Last downloaded: 1 Jun 2024, 23:05')).toBeVisible();
});

test('offline after a restart, route and category switch with no error', async () => {
  const phone = await launchAndDownload(
    feed(
      finisher('A'),
      finisher('B', 4000, { routeId: 'short' }),
      finisher('C', 5000, { routeId: 'short', categoryId: 'women' }),
    ),
  );
  phone.isOnline = false;
  await restart(phone);
  await choose('results-route-picker', 'Short route');
  await choose('results-category-picker', 'Women');

  expect(listed()).toEqual(['C']);
  expect(screen.queryByRole('alert')).toBeNull();
  expect(phone.fetchFeed).toHaveBeenCalledTimes(1);
});

test('"HENEK" finds the team of Hének', async () => {
  await launchAndDownload(
    feed(finisher('A'), team('B', [person('Petr Hének')])),
  );
  await type('HENEK');

  expect(listed()).toEqual(['B']);
});

test('a pair opens to a table with two member columns and leg times', async () => {
  const pair = [
    member('RUN', [3600, 5400], 'Eva Malá'),
    member('RUN', [3600, 5460], 'Iva Bílá'),
  ];
  await launchAndDownload(feed(team('A', pair)));
  await expand('A');

  const table = within(screen.getByTestId('results-split-table'));
  expect(table.getAllByTestId('results-member-heading')).toHaveLength(2);
  expect(table.getByLabelText(/^Eva Malá, Hut/)).toHaveTextContent(
    '1:30:00+0:30:00',
  );
  expect(table.getByLabelText(/^Iva Bílá, Hut/)).toHaveTextContent(
    '1:31:00+0:31:00',
  );
});

test('a pinned team is at the top with its pin after a restart', async () => {
  const phone = await launchAndDownload(twoTeams);
  await pin('B');
  await restart(phone);

  expect(listed()).toEqual(['pinned B', 'A', 'B']);
  expect(screen.getByTestId('results-pinned-B-pin')).toBeSelected();
});

test('a disqualified team follows the finishers, with a badge and no rank', async () => {
  await launchAndDownload(feed(solo('A', 'DSQ', [1, 2, 3, 4]), finisher('B')));

  expect(listed()).toEqual(['B', 'A']);
  expect(within(row('A')).getByText('DSQ')).toBeVisible();
  expect(rankOf('A')).toBeNull();
});

test('equal totals show one rank, and the next rank is skipped', async () => {
  await launchAndDownload(
    feed(finisher('A', 4000), finisher('B', 4000), finisher('C', 4001)),
  );

  expect(rankOf('A')).toHaveTextContent('1');
  expect(rankOf('B')).toHaveTextContent('1');
  expect(rankOf('C')).toHaveTextContent('3');
});

test('a pull with no signal keeps the data and its time, and says so', async () => {
  const phone = await launchAndDownload(twoTeams);
  phone.isOnline = false;
  phone.time = new Date(2024, 5, 3, 8, 0);
  await pull();

  expect(listed()).toEqual(['A', 'B']);
  expect(screen.getByRole('alert')).toHaveTextContent(
    'Offline – showing data from 2 Jun, 10:15',
  );
  expect(screen.getByText('Last downloaded: 2 Jun 2024, 10:15')).toBeVisible();
});

test('choosing Čeština on an English phone switches the labels at once', async () => {
  await launch(createPhone(twoTeams, { language: 'en-US' }));
  await tap('tab-settings');
  await choose('settings-language-picker', 'Čeština');

  expect(screen.getByRole('heading', { name: 'Nastavení' })).toBeVisible();
  expect(screen.getByTestId('tab-results')).toHaveTextContent('Výsledky');
});

test('choosing Dark changes the colours at once, and outlasts a restart', async () => {
  const dark = { backgroundColor: darkTheme.page };
  const phone = await launch(createPhone(twoTeams));
  await tap('tab-settings');
  await choose('settings-theme-picker', 'Dark');
  expect(screen.getByTestId('settings-screen')).toHaveStyle(dark);

  await restart(phone);
  expect(screen.getByTestId('results-screen')).toHaveStyle(dark);
});

test('deleting the data empties the app, and the pins return with a download', async () => {
  await launchAndDownload(twoTeams);
  await pin('B');
  await tap('tab-settings');
  await tap('settings-delete-button');
  await tap('tab-results');
  expect(listed()).toEqual([]);

  await tap('results-download-button');
  expect(listed()).toEqual(['pinned B', 'A', 'B']);
});

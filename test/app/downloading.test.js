import { screen } from '@testing-library/react-native';
import {
  launch,
  launchAndDownload,
  listed,
  pull,
  refreshControl,
  restart,
  settle,
  tap,
} from '../support/app';
import { feed, finisher } from '../support/builders';
import { createPhone, holdDownload } from '../support/phone';

const before = feed(finisher('A'));
const after = feed(finisher('B'));
const banner = () => screen.queryByRole('alert');

test('a first download with no signal says to check the connection', async () => {
  await launchAndDownload(before, { isOnline: false });

  expect(banner()).toHaveTextContent(
    'Could not download. Check your connection.',
  );
});

test('a failed first download can be tried again', async () => {
  const phone = await launchAndDownload(before, { isOnline: false });
  expect(screen.getByTestId('results-download-button')).toHaveTextContent(
    'Try again',
  );

  phone.isOnline = true;
  await tap('results-download-button');
  expect(listed()).toEqual(['A']);
});

test('the button is busy while it downloads', async () => {
  holdDownload(await launch(createPhone(before)));
  await tap('results-download-button');

  expect(screen.getByRole('button', { name: 'Downloading…' })).toBeBusy();
});

test('the header button refreshes, for those who cannot pull', async () => {
  const phone = await launchAndDownload(before);
  phone.feed = after;
  await tap('results-refresh-button');

  expect(listed()).toEqual(['B']);
});

test('a pull spins until the download ends', async () => {
  const release = holdDownload(await launchAndDownload(before));
  await pull();
  expect(refreshControl().props.refreshing).toBe(true);

  release();
  await settle();
  expect(refreshControl().props.refreshing).toBe(false);
});

test('the header button does not pull the list down', async () => {
  holdDownload(await launchAndDownload(before));
  await tap('results-refresh-button');

  expect(refreshControl().props.refreshing).toBe(false);
});

test('a pull works on an empty list', async () => {
  const phone = await launchAndDownload(feed());
  phone.feed = after;
  await pull();

  expect(listed()).toEqual(['B']);
});

test.each([
  ['Results data is damaged, try later', '<html>Sign in</html>'],
  ['Results data is too large', ' '.repeat(25_000_001)],
])('the old list stays under "%s"', async (message, text) => {
  const phone = await launchAndDownload(before);
  phone.feed = text;
  await pull();

  expect(banner()).toHaveTextContent(message);
  expect(listed()).toEqual(['A']);
});

test('a full disk keeps the old list, and says to free some space', async () => {
  const phone = await launchAndDownload(before);
  phone.feed = after;
  phone.storage.isFull = true;
  await pull();

  expect(banner()).toHaveTextContent(
    'Could not save the results. Free some space and try again.',
  );
  expect(listed()).toEqual(['A']);
});

describe('after a failed refresh, the offline banner', () => {
  let phone;
  beforeEach(async () => {
    phone = await launchAndDownload(before);
    phone.isOnline = false;
    await pull();
  });

  test('goes at the next success', async () => {
    phone.isOnline = true;
    await pull();

    expect(banner()).toBeNull();
  });

  test('is not shown after a restart', async () => {
    await restart(phone);

    expect(banner()).toBeNull();
  });
});

import { act, screen } from '@testing-library/react-native';
import { Appearance, AppState, StatusBar, useColorScheme } from 'react-native';
import { version } from '../../app.json';
import { darkTheme } from '../../src/styles/themes';
import {
  choose,
  launch,
  launchAndDownload,
  restart,
  tap,
} from '../support/app';
import { feed, finisher } from '../support/builders';
import { createPhone, holdDownload } from '../support/phone';

const oneTeam = feed(finisher('A'));

describe('on Settings', () => {
  const downloadTime = () => screen.getByTestId('settings-downloaded-text');
  let phone;
  beforeEach(async () => {
    phone = await launchAndDownload(oneTeam);
    await tap('tab-settings');
  });

  test('"Download now" renews the download time', async () => {
    phone.time = new Date(2024, 5, 3, 8, 0);
    await tap('settings-download-button');

    expect(downloadTime()).toHaveTextContent('3 Jun 2024, 08:00');
  });

  test('"Download now" shows that it is busy', async () => {
    holdDownload(phone);
    await tap('settings-download-button');

    expect(screen.getByTestId('settings-download-button')).toBeBusy();
  });

  test('"Download now" shows its error', async () => {
    phone.isOnline = false;
    await tap('settings-download-button');

    expect(screen.getByTestId('settings-error-banner')).toHaveTextContent(
      /^Offline/,
    );
  });

  test('declining the question deletes nothing', async () => {
    phone.confirm.mockResolvedValue(false);
    await tap('settings-delete-button');

    expect(downloadTime()).toHaveTextContent('2 Jun 2024, 10:15');
  });

  test('deleting clears the download time', async () => {
    await tap('settings-delete-button');

    expect(downloadTime()).toHaveTextContent('Never');
  });

  test('a delete that fails says so', async () => {
    phone.storage.isFull = true;
    await tap('settings-delete-button');

    expect(screen.getByText(/^Could not delete the data/)).toBeVisible();
  });

  test('dates follow the chosen language', async () => {
    await choose('settings-language-picker', 'Čeština');

    expect(downloadTime()).toHaveTextContent('2. 6. 2024 10:15');
  });

  test('the chosen language outlasts a restart', async () => {
    await choose('settings-language-picker', 'Čeština');
    await restart(phone);

    expect(screen.getByRole('heading', { name: 'Výsledky' })).toBeVisible();
  });

  test('the system’s alerts and dialogs are told the chosen theme', async () => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
    await choose('settings-theme-picker', 'Dark');
    await choose('settings-theme-picker', 'System');

    expect(setColorScheme.mock.calls).toEqual([['dark'], ['unspecified']]);
  });

  test('the status bar follows the chosen theme', async () => {
    await choose('settings-theme-picker', 'Dark');

    expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe(
      'light-content',
    );
  });

  test('About says that the organiser’s server sees a download', () => {
    expect(
      screen.getByText(
        /collects nothing.*organiser’s server sees that download/,
      ),
    ).toBeVisible();
  });

  test('About shows the version', () => {
    expect(screen.getByText(`Version ${version}`)).toBeVisible();
  });
});

describe('left on System', () => {
  afterEach(() => useColorScheme.mockReturnValue('light'));

  test('a dark phone gives a dark app', async () => {
    useColorScheme.mockReturnValue('dark');
    await launch(createPhone(oneTeam));

    expect(screen.getByTestId('results-screen')).toHaveStyle({
      backgroundColor: darkTheme.page,
    });
  });

  test('the phone’s language is read again when the app comes to the front', async () => {
    AppState.addEventListener.mockClear();
    const phone = await launch(createPhone(oneTeam));
    phone.language = 'sk-SK';
    const [[, changeState]] = AppState.addEventListener.mock.calls;
    await act(async () => changeState('active'));

    expect(screen.getByText('Stáhnout výsledky')).toBeVisible();
  });
});

test('nothing is drawn until the stored results and preferences are read', async () => {
  const phone = createPhone(oneTeam);
  phone.storage.getMany = () => new Promise(() => {});
  await launch(phone);

  expect(screen.queryByText(/./)).toBeNull();
});

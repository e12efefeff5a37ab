import { act, screen, within } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import {
  choose,
  expand,
  launchAndDownload,
  listed,
  optionsOf,
  pin,
  pinnedRow,
  pull,
  restart,
  row,
  tap,
  type,
} from '../support/app';
import { feed, finisher, lastYear, race } from '../support/builders';

const mixedField = feed(
  finisher('Ace', 4000),
  finisher('Bee', 5000, { categoryId: 'women' }),
  finisher('Cub', 4000, { routeId: 'short' }),
);
const rankIn = card => within(card).getByTestId('results-rank-text');

describe('the selectors', () => {
  test('Race lists the editions in the feed’s order, each with its year', async () => {
    await launchAndDownload({ races: [lastYear([]), race([])] });

    expect(await optionsOf('results-race-picker')).toEqual([
      '2023 Traverse',
      '2024 Traverse',
    ]);
  });

  test('Category lists All, then those with a team on the route', async () => {
    await launchAndDownload(mixedField);

    expect(await optionsOf('results-category-picker')).toEqual([
      'All',
      'Men',
      'Women',
    ]);
  });

  test('a chosen category shows category ranks', async () => {
    await launchAndDownload(mixedField);
    await choose('results-category-picker', 'Women');

    expect(rankIn(row('Bee'))).toHaveTextContent('1');
  });

  test('the selection outlasts a restart', async () => {
    const phone = await launchAndDownload(mixedField);
    await choose('results-route-picker', 'Short route');
    await restart(phone);

    expect(listed()).toEqual(['Cub']);
  });

  test.each([
    ['a route with no teams', race([])],
    ['a race with no routes', race([], { routes: [] })],
  ])('%s says so', async (_, empty) => {
    await launchAndDownload({ races: [empty] });

    expect(screen.getByText('No teams here yet')).toBeVisible();
  });
});

describe('a search', () => {
  beforeEach(() => launchAndDownload(mixedField));

  test('renumbers nothing', async () => {
    await type('bee');

    expect(rankIn(row('Bee'))).toHaveTextContent('2');
  });

  test('that finds nothing quotes what was typed', async () => {
    await type('Žluva');

    expect(screen.getByText("No team matches 'Žluva'")).toBeVisible();
  });

  test('is cleared by its button', async () => {
    await type('bee');
    await tap('results-clear-button');

    expect(listed()).toEqual(['Ace', 'Bee']);
  });

  if (Platform.OS === 'android') {
    test('is cleared by the back button', async () => {
      const listen = jest.spyOn(BackHandler, 'addEventListener');
      await type('bee');
      const [, pressBack] = listen.mock.lastCall;
      await act(async () => pressBack());

      expect(screen.getByTestId('results-search-input')).toHaveDisplayValue('');
    });
  }
});

describe('a pin', () => {
  test('is taken off from the Pinned section', async () => {
    await launchAndDownload(mixedField);
    await pin('Bee');
    await tap('results-pinned-Bee-pin');

    expect(listed()).toEqual(['Ace', 'Bee']);
  });

  test('from outside the category shows its overall rank, so labelled', async () => {
    await launchAndDownload(mixedField);
    await pin('Bee');
    await choose('results-category-picker', 'Men');

    expect(pinnedRow('Bee')).toHaveTextContent(/^2overall/);
  });

  test('made in search results leaves the row under the finger', async () => {
    await launchAndDownload(mixedField);
    await type('e');
    await pin('Bee');

    expect(listed()).toEqual(['Ace', 'Bee']);
    expect(screen.getByTestId('results-team-Bee-pin')).toBeSelected();
  });

  test('does not pass to the team with that id in another year', async () => {
    await launchAndDownload({
      races: [race([finisher('t17')]), lastYear([finisher('t17')])],
    });
    await pin('t17');
    await choose('results-race-picker', '2023 Traverse');

    expect(listed()).toEqual(['t17']);
  });

  test('that cannot be saved says so', async () => {
    const phone = await launchAndDownload(mixedField);
    phone.storage.isFull = true;
    await pin('Bee');

    expect(screen.getByText(/^Could not save your change/)).toBeVisible();
  });
});

describe('a refresh', () => {
  test('keeps an open team open', async () => {
    await launchAndDownload(mixedField);
    await expand('Bee');
    await pull();

    expect(screen.getByTestId('results-team-Bee-button')).toBeExpanded();
  });

  test('that removes the open team opens no other in its place', async () => {
    const phone = await launchAndDownload(mixedField);
    await expand('Ace');
    phone.feed = feed(finisher('Doe'));
    await pull();

    expect(listed()).toEqual(['Doe']);
    expect(screen.queryByTestId('results-split-table')).toBeNull();
  });

  test('that removes the chosen route shows the first', async () => {
    const phone = await launchAndDownload(mixedField);
    await choose('results-route-picker', 'Short route');
    phone.feed = feed(finisher('Ace'));
    phone.feed.races[0].routes.pop();
    await pull();

    expect(listed()).toEqual(['Ace']);
  });
});

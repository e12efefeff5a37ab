import { screen, within } from '@testing-library/react-native';
import {
  choose,
  expand,
  launchAndDownload,
  listed,
  pin,
  pinnedRow,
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
  solo,
  steadyField,
  team,
} from '../support/builders';

const textIn = (card, text) => within(card).queryByText(text);

describe('where are they?', () => {
  test('a running row has its last checkpoint, time and place there', async () => {
    await launchAndDownload(
      feed(solo('A', 'RUN', [1000, 7200]), solo('B', 'RUN', [1000, 7000])),
    );

    expect(textIn(row('A'), 'Hut · 2:00:00 · 2nd there')).toBeVisible();
  });

  test('a running row has a line of progress along the route', async () => {
    await launchAndDownload(feed(solo('A', 'RUN', [1000, 2000])));

    expect(screen.getByTestId('results-progress-line')).toHaveStyle({
      width: '50%',
    });
  });

  test('a pair with one chip unread is "1 of 2 timed", with no place', async () => {
    const pair = [member('RUN', [1000, 7200]), member('RUN', [1000])];
    await launchAndDownload(feed(team('A', pair)));

    expect(textIn(row('A'), 'Hut · 2:00:00 · 1 of 2 timed')).toBeVisible();
  });

  test('a DNF row says how far the team got', async () => {
    await launchAndDownload(feed(solo('A', 'DNF', [1000, 7200])));

    expect(textIn(row('A'), 'Got as far as Hut · 2:00:00')).toBeVisible();
  });

  test('when one has stopped, the row says so and follows the other', async () => {
    const pair = [
      member('DNF', [1000], 'Eva Malá'),
      member('RUN', [1000, 7200], 'Iva Bílá'),
    ];
    await launchAndDownload(feed(team('A', pair)));

    expect(
      textIn(row('A'), 'Stopped: Eva Malá · Still going: Iva Bílá'),
    ).toBeVisible();
    expect(textIn(row('A'), 'Hut · 2:00:00')).toBeVisible();
  });

  test('a finished row gains nothing', async () => {
    await launchAndDownload(feed(solo('A', 'FIN', [900, 1800, 2700, 3600])));

    expect(row('A')).toHaveTextContent('1AJan MalýMen1:00:00');
  });
});

describe('who leads?', () => {
  const midRace = feed(
    finisher('Home'),
    solo('Behind', 'RUN', [1000], { bib: 1 }),
    solo('Ahead', 'RUN', [1000, 2000], { bib: 2 }),
  );

  test('"On course" puts the running teams first, the furthest on top', async () => {
    await launchAndDownload(midRace);
    expect(listed()).toEqual(['Home', 'Behind', 'Ahead']);

    await tap('results-order-course-pill');
    expect(listed()).toEqual(['Ahead', 'Behind', 'Home']);
  });

  test('a provisional place never stands where a rank does', async () => {
    await launchAndDownload(midRace);
    await tap('results-order-course-pill');

    expect(within(row('Ahead')).queryByTestId('results-rank-text')).toBeNull();
  });

  test('there are no pills once nobody is running', async () => {
    await launchAndDownload(feed(finisher('Home')));

    expect(screen.queryByText('On course')).toBeNull();
  });
});

describe('when do they reach the next checkpoint?', () => {
  const estimate = 'Next: Summit, about 55 min to 1 h 5 min after Hut';
  beforeEach(async () => {
    await launchAndDownload(
      feed(solo('A', 'RUN', [3600, 7200]), ...steadyField(30)),
    );
    await tap('results-order-course-pill');
  });

  test('a pinned team has a range', async () => {
    await pin('A');

    expect(textIn(pinnedRow('A'), estimate)).toBeVisible();
  });

  test('an open team has a range', async () => {
    await expand('A');

    expect(textIn(row('A'), estimate)).toBeVisible();
  });

  test('other rows have none', () => {
    expect(screen.queryByText(/^Next:/)).toBeNull();
  });
});

describe('what changed? The note on a pinned team that has moved', () => {
  const note = () => textIn(pinnedRow('A'), '+2 checkpoints');
  let phone;
  beforeEach(async () => {
    phone = await launchAndDownload({
      version: 1,
      ...feed(solo('A', 'RUN', [1000])),
    });
    await pin('A');
    phone.feed = { version: 2, ...feed(solo('A', 'RUN', [1000, 2000, 3000])) };
    await pull();
  });

  test('comes with the refresh', () => {
    expect(note()).toBeVisible();
  });

  test('outlasts a restart', async () => {
    await restart(phone);

    expect(note()).toBeVisible();
  });

  test('outlasts a failed refresh', async () => {
    phone.isOnline = false;
    await pull();

    expect(note()).toBeVisible();
  });

  test('outlasts a refresh that brings the same version', async () => {
    await pull();

    expect(note()).toBeVisible();
  });

  test('goes with a new version in which the team has not moved', async () => {
    phone.feed.version = 3;
    await pull();

    expect(note()).toBeNull();
  });
});

describe('never a dead end', () => {
  const offer = () => screen.getByTestId('results-offer-pill');
  beforeEach(() =>
    launchAndDownload(
      feed(
        finisher('Ace'),
        finisher('Bee', 5000, { categoryId: 'women' }),
        finisher('Cub 1', 4000, { routeId: 'short' }),
        finisher('Cub 2', 5000, { routeId: 'short' }),
      ),
    ),
  );

  test('matches on another route are one tap away', async () => {
    await type('cub');
    expect(offer()).toHaveTextContent('2 matches on Short route');

    await tap('results-offer-pill');
    expect(listed()).toEqual(['Cub 1', 'Cub 2']);
  });

  test('matches in another category are one tap away', async () => {
    await choose('results-category-picker', 'Men');
    await type('bee');
    expect(offer()).toHaveTextContent('1 match in Women');

    await tap('results-offer-pill');
    expect(listed()).toEqual(['Bee']);
  });

  test('pins on another route are one tap away', async () => {
    await pin('Bee');
    await choose('results-route-picker', 'Short route');
    expect(offer()).toHaveTextContent('1 pinned team on Long route');

    await tap('results-offer-pill');
    expect(listed()).toEqual(['pinned Bee', 'Ace', 'Bee']);
  });
});

test('how old is this? The header says when an old feed was published', async () => {
  const version = new Date(2024, 5, 2, 9, 30).toISOString();
  await launchAndDownload(
    { version, ...feed(solo('A', 'RUN')) },
    { time: new Date(2024, 5, 2, 10, 15) },
  );

  expect(
    screen.getByText('Published by the organiser: 2 Jun 2024, 09:30'),
  ).toBeVisible();
});

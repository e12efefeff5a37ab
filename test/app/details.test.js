import { screen, within } from '@testing-library/react-native';
import { expand, launchAndDownload, row } from '../support/app';
import {
  feed,
  finisher,
  member,
  person,
  solo,
  team,
} from '../support/builders';

const cellAt = checkpoint =>
  screen.getByLabelText(new RegExp(`^Jan Malý, ${checkpoint},`));

async function open(one, ...others) {
  await launchAndDownload(feed(one, ...others));
  await expand(one.id);
}

test('a second tap closes the row', async () => {
  await open(finisher('A'));
  await expand('A');

  expect(screen.queryByTestId('results-split-table')).toBeNull();
});

test('a missing split is a dash', async () => {
  await open(solo('A', 'RUN', [1000, null, 3000]));

  expect(cellAt('Hut')).toHaveTextContent('–');
});

test('a doubtful time is shown as given, with no leg', async () => {
  await open(solo('A', 'FIN', [1000, 36000, 3000, 4000]));

  expect(cellAt('Hut')).toHaveTextContent('10:00:00doubtful');
});

test('DNF stands in the row after the last time', async () => {
  await open(solo('A', 'DNF', [1000]));

  expect(cellAt('Hut')).toHaveTextContent('DNF');
});

test('DNF stands under the table when the finish is timed', async () => {
  await open(solo('A', 'DNF', [1000, 2000, 3000, 4000]));

  expect(screen.getByTestId('results-retired-note')).toHaveTextContent(
    'Jan MalýDNF',
  );
});

test('the columns of six members scroll sideways', async () => {
  await open(team('A', Array(6).fill(member('RUN', [1000]))));

  expect(screen.getByTestId('results-members-scroll')).toHaveProp(
    'scrollEnabled',
    true,
  );
});

test('a finisher with no time shows a dash', async () => {
  await launchAndDownload(feed(solo('A', 'FIN')));

  expect(within(row('A')).getByText('–')).toBeVisible();
});

test('a solo whose team bears their name shows it once', async () => {
  await launchAndDownload(feed(team('Eva Malá', [person('Eva Malá')])));

  expect(screen.getAllByText('Eva Malá')).toHaveLength(1);
});

test('markup and placeholders in a name stay text', async () => {
  const name = '<b>%s</b> &amp; $& {0}';
  await launchAndDownload(feed(finisher(name)));

  expect(screen.getByText(name)).toBeVisible();
});

describe('a finisher who led at the Saddle and came second', () => {
  beforeEach(() =>
    open(
      solo('A', 'FIN', [900, 2100, 3100, 4090], { categoryId: 'women' }),
      solo('Winner', 'FIN', [1000, 2000, 3000, 4000]),
      finisher('Third', 5000),
      solo('Out', 'DNF'),
    ),
  );

  test('has a place at each checkpoint', () => {
    const places = screen
      .getAllByText(/ place$/)
      .map(text => text.props.children);

    expect(places).toEqual([
      '1st place',
      '2nd place',
      '2nd place',
      '2nd place',
    ]);
  });

  test('has each rank out of the ranked finishers', () => {
    expect(screen.getByTestId('results-overall-rank')).toHaveTextContent(
      'Overall2 of 3',
    );
    expect(screen.getByTestId('results-group-rank')).toHaveTextContent(
      'In group1 of 1',
    );
    expect(screen.getByTestId('results-category-rank')).toHaveTextContent(
      'In category1 of 1',
    );
  });

  test('has the gap to the winner', () => {
    expect(screen.getByLabelText(/^Gap to the winner/)).toHaveTextContent(
      /\+0:01:30$/,
    );
  });

  test('has a chart of those places', () => {
    expect(screen.getByTestId('results-place-chart')).toHaveAccessibleName(
      'Place along the route, Saddle 1st place, Finish 2nd place',
    );
  });
});

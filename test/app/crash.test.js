import { screen } from '@testing-library/react-native';
import { detailFacts } from '../../src/utils/detailFacts';
import { rowFacts } from '../../src/utils/rowFacts';
import {
  expand,
  launchAndDownload,
  listed,
  pin,
  restart,
  tap,
} from '../support/app';
import { feed, finisher } from '../support/builders';

jest.mock('../../src/utils/detailFacts');
jest.mock('../../src/utils/rowFacts');

const soundRowFacts = jest.requireActual('../../src/utils/rowFacts').rowFacts;

function bug() {
  throw new Error('A bug in drawing');
}

let phone;
beforeEach(async () => {
  rowFacts.mockImplementation(soundRowFacts);
  phone = await launchAndDownload(feed(finisher('A')));
  await pin('A');
});

describe('after an error in drawing', () => {
  // React logs each error that a boundary catches.
  afterEach(() => console.error.mockClear());

  test('an open row, "Try again" returns to the list', async () => {
    detailFacts.mockImplementation(bug);
    await expand('A');
    expect(screen.getByText('Something went wrong')).toBeVisible();

    await tap('crash-retry-button');
    expect(listed()).toEqual(['pinned A', 'A']);
  });

  test('at every start, deleting the data is a way out that keeps the pins', async () => {
    rowFacts.mockImplementation(bug);
    await restart(phone);
    await tap('crash-delete-button');
    await restart(phone);

    rowFacts.mockImplementation(soundRowFacts);
    await tap('results-download-button');
    expect(listed()).toEqual(['pinned A', 'A']);
  });
});

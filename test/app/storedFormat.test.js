import { screen } from '@testing-library/react-native';
import { darkTheme } from '../../src/styles/themes';
import format1 from '../samples/stored-format-1.json';
import { expand, launch, listed, pinnedRow, type } from '../support/app';
import { createMemoryStorage } from '../support/memoryStorage';
import { createPhone } from '../support/phone';

describe('what format 1 stored opens with', () => {
  beforeEach(() => {
    const storage = createMemoryStorage(Object.entries(format1));
    return launch(createPhone(undefined, { storage }));
  });

  test('the chosen route, its teams and the pin', () => {
    expect(listed()).toEqual(['pinned Night Owl', 'Rocky Boots', 'Night Owl']);
  });

  test('the pinned team’s progress and note, in the chosen language', () => {
    expect(pinnedRow('Night Owl')).toHaveTextContent(
      /Summit · 3:20:00 · průběžně 2\.\+2 kontroly$/,
    );
  });

  test('the splits and ranks', async () => {
    await expand('Rocky Boots');

    expect(screen.getByLabelText(/^Tomáš Novák, Summit/)).toHaveTextContent(
      '3:00:10+2:00:00',
    );
    expect(screen.getByTestId('results-overall-rank')).toHaveTextContent(
      'Celkově1. z 1',
    );
  });

  test('a search that works', async () => {
    await type('henek');

    expect(listed()).toEqual(['Rocky Boots']);
  });

  test('the chosen theme', () => {
    expect(screen.getByTestId('results-screen')).toHaveStyle({
      backgroundColor: darkTheme.page,
    });
  });
});

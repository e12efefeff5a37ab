import { darkTheme, lightTheme } from '../../src/styles/themes';

// WCAG 2's relative luminance and contrast ratio.
function luminance(hex) {
  const [red, green, blue] = hex
    .match(/\w\w/g)
    .map(pair => parseInt(pair, 16) / 255)
    .map(v => (v <= 0.04045 ? v / 12.92 : ((v + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast({ color, backgroundColor }) {
  const both = [color, backgroundColor].map(hex => luminance(hex) + 0.05);
  return Math.max(...both) / Math.min(...both);
}

function pairsOf(theme) {
  const plain = ['text', 'quiet', 'accent', 'danger'].flatMap(ink =>
    ['page', 'card'].map(ground => [
      `${ink} on ${ground}`,
      { color: theme[ink], backgroundColor: theme[ground] },
    ]),
  );
  return [...plain, ...Object.entries(theme.tones)];
}

test('the formula gives WCAG’s 4.48 for mid grey on white', () => {
  expect(
    contrast({ color: '#777777', backgroundColor: '#FFFFFF' }),
  ).toBeCloseTo(4.48);
});

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('in the %s theme,', (_, theme) => {
  test.each(pairsOf(theme))(
    '%s has a contrast of 4.5 or more',
    (_name, pair) => {
      expect(contrast(pair)).toBeGreaterThanOrEqual(4.5);
    },
  );
});

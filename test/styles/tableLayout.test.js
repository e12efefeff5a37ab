import { tableLayout } from '../../src/components/results/details/tableLayout';

const scrolls = (members, fontScale = 1) =>
  tableLayout({ width: 360, fontScale }, members).scrolls;

test('two members fit a 360 pt screen, and three scroll', () => {
  expect([scrolls(2), scrolls(3)]).toEqual([false, true]);
});

test('at 200% text, two members scroll instead of being squeezed', () => {
  expect(scrolls(2, 2)).toBe(true);
});

import { cs } from '../../src/i18n/cs';
import { en } from '../../src/i18n/en';
import { durationText } from '../../src/i18n/numbers';
import { stringsFor } from '../../src/i18n/stringsFor';

test.each([
  ['cs', 'Výsledky'],
  ['cs-CZ', 'Výsledky'],
  ['sk-SK', 'Výsledky'],
  ['pl-PL', 'Results'],
  ['en-CZ', 'Results'],
])('a phone set to %s says "%s"', (language, title) => {
  expect(stringsFor('system', language).results).toBe(title);
});

test('a chosen language counts before the phone’s', () => {
  expect(stringsFor('en', 'cs-CZ')).toBe(en);
});

test('Czech has three plural forms', () => {
  expect([1, 2, 4, 5, 22].map(cs.moves.advanced)).toEqual([
    '+1 kontrola',
    '+2 kontroly',
    '+4 kontroly',
    '+5 kontrol',
    '+22 kontrol',
  ]);
});

test('Czech says "ze" before the numbers that need it', () => {
  expect([3, 5, 17].map(cs.details.outOf)).toEqual(['ze 3', 'z 5', 'ze 17']);
});

test('English ordinals know the teens', () => {
  expect([1, 2, 3, 4, 11, 21, 112].map(en.details.ordinal).join(' ')).toBe(
    '1st 2nd 3rd 4th 11th 21st 112th',
  );
});

test('each language groups thousands in its own way', () => {
  expect(en.details.outOf(1140)).toBe('of 1,140');
  expect(cs.details.outOf(1140)).toBe('z 1\u00a0140');
});

test('a duration never looks like a time of day', () => {
  expect([45, 60, 75].map(durationText)).toEqual([
    '45 min',
    '1 h',
    '1 h 15 min',
  ]);
});

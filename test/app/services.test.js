import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Alert } from 'react-native';
import { realServices } from '../../src/services';

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: jest.fn(),
}));
jest.mock('react-native-localize', () => ({
  getLocales: () => [{ languageTag: 'sk-SK' }, { languageTag: 'en-GB' }],
}));

const alert = jest.spyOn(Alert, 'alert').mockImplementation();
const ask = () =>
  realServices.confirm({ confirmLabel: 'Delete', cancelLabel: 'Cancel' });

test('the database keeps the name that users’ data is stored under', () => {
  expect(createAsyncStorage.mock.calls).toEqual([['traverz']]);
});

test('the device language is the phone’s first', () => {
  expect(realServices.deviceLanguage()).toBe('sk-SK');
});

test.each([
  ['Delete', true],
  ['Cancel', false],
])('"%s" in the native alert answers %s', async (label, expected) => {
  const answer = ask();
  const [, , buttons] = alert.mock.lastCall;
  buttons.find(button => button.text === label).onPress();

  expect(await answer).toBe(expected);
});

test('dismissing the alert answers false', async () => {
  const answer = ask();
  const [, , , options] = alert.mock.lastCall;
  options.onDismiss();

  expect(await answer).toBe(false);
});

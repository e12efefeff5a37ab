import { oldFeedTime } from '../../src/utils/feedAge';
import { feed, resultsOf, solo } from '../support/builders';

function downloadedAtNoon(version, status = 'RUN') {
  const results = resultsOf({ version, ...feed(solo('A', status)) });
  return oldFeedTime(
    { results, lastDownloadAt: '2024-06-02T12:00:00Z' },
    results.races[0],
  );
}

test('a feed 30 minutes old has its time told', () => {
  expect(downloadedAtNoon('2024-06-02T13:30:00+02:00')).toBe(
    '2024-06-02T11:30:00.000Z',
  );
});

test('a younger feed has not', () => {
  expect(downloadedAtNoon('2024-06-02T11:30:01Z')).toBeUndefined();
});

test('age does not matter once nobody is running', () => {
  expect(downloadedAtNoon('2024-06-01T12:00:00Z', 'FIN')).toBeUndefined();
});

test.each([undefined, 2023, 'v7', '2024-06-01', '2024-13-45T10:00'])(
  'a version of %s is no time',
  version => {
    expect(downloadedAtNoon(version)).toBeUndefined();
  },
);

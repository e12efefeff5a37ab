import { releaseProblems } from '../../dev/cli/releaseProblems';

const soundPlan = {
  tag: 'v1.2.0',
  version: '1.2.0',
  changelog: '## [1.2.0] - 2027-05-01',
  feedUrl: 'https://vysledky.poradatel.cz/feed.json',
  keyReport: 'Owner: CN=Organiser',
};

test('a sound release has no problems', () => {
  expect(releaseProblems(soundPlan)).toEqual([]);
});

test.each([
  ['is still the example', { feedUrl: 'https://results.example.org/a.json' }],
  ['must be HTTPS', { feedUrl: 'http://poradatel.cz/feed.json' }],
  ['is the debug key', { keyReport: 'Owner: CN=Android Debug, O=Android' }],
  ['app.json calls for "v1.2.0"', { tag: 'v1.3.0' }],
  ['has no section for 1.2.0', { changelog: '## [Unreleased]' }],
])('a release stops with "… %s"', (message, change) => {
  expect(releaseProblems({ ...soundPlan, ...change })).toEqual([
    expect.stringContaining(message),
  ]);
});

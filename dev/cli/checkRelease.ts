import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { version } from '../../app.json';
import { FEED_URL } from '../../src/config/feed';
import { fail } from './fail';
import { releaseProblems } from './releaseProblems';

function readKeyReport(): string {
  const { TRAVERZ_KEYSTORE = '', TRAVERZ_KEY_ALIAS = '' } = process.env;
  const key = ['-keystore', TRAVERZ_KEYSTORE, '-alias', TRAVERZ_KEY_ALIAS];
  const { status, stdout, error } = spawnSync(
    'keytool',
    ['-list', '-v', ...key, '-storepass:env', 'TRAVERZ_KEYSTORE_PASSWORD'],
    { encoding: 'utf8' },
  );
  if (status !== 0) {
    fail(
      error ??
        'keytool cannot open the signing key. Check the TRAVERZ_ settings in docs/releasing.md.',
    );
  }
  return stdout ?? '';
}

releaseProblems({
  tag: process.argv[2] ?? '',
  version,
  changelog: readFileSync('CHANGELOG.md', 'utf8'),
  feedUrl: FEED_URL,
  keyReport: readKeyReport(),
}).forEach(fail);

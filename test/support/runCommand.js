import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Runs one of our npm scripts on a file with this content. */
export function runCommand(script, content) {
  const folder = mkdtempSync(join(tmpdir(), 'traverz-'));
  const file = join(folder, 'feed.json');
  writeFileSync(file, content);
  const { status, stdout, stderr } = spawnSync(
    'npm',
    ['run', '-s', script, '--', file],
    { encoding: 'utf8' },
  );
  rmSync(folder, { recursive: true });
  return { status, stdout, stderr };
}

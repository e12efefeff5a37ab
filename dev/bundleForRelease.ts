import { execFileSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import { dirname } from 'node:path';

/** Runs Metro as a release build does. `options` are those of `react-native bundle`. */
export function bundleForRelease(output: string, options: string): void {
  mkdirSync(dirname(output), { recursive: true });
  const command = `node_modules/react-native/cli.js bundle --dev false --bundle-output ${output} ${options}`;
  execFileSync(process.execPath, command.split(' '), { stdio: 'pipe' });
}

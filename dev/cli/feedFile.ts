import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { messageOf } from '../../src/lib/DownloadError';

/** Text from a feed must not break a line or drive the terminal. */
export function oneLine(text: string): string {
  return text.replace(/[\p{Cc}\u2028\u2029]+/gu, ' ');
}

export function readFeedFile(file: string): string {
  // npm runs scripts in the project's root, and says where it was called from.
  const bytes = readFileSync(resolve(process.env.INIT_CWD ?? '.', file));
  return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
}

export function fail(error: unknown): void {
  console.error(`error: ${oneLine(messageOf(error))}`);
  process.exitCode = 1;
}

/** Runs a command whose one argument is a feed file. */
export function runOnFeedFile(name: string, command: (text: string) => void) {
  const files = process.argv.slice(2);
  if (files.length !== 1 || files[0] === '--help') {
    console.error(`usage: npm run -s ${name} -- FILE`);
    process.exitCode = 2;
    return;
  }
  // A reader such as `head` may close the pipe early.
  process.stdout.on('error', () => process.exit());
  try {
    command(readFeedFile(files[0]));
  } catch (error) {
    fail(error);
  }
}

import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { fail } from './fail';

export function readFeedFile(file: string): string {
  // npm runs scripts in the project's root, and says where it was called from.
  const bytes = readFileSync(resolve(process.env.INIT_CWD ?? '.', file));
  return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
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

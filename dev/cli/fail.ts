import { messageOf } from '../../src/lib/DownloadError';
import { oneLine } from './oneLine';

export function fail(error: unknown): void {
  console.error(`error: ${oneLine(messageOf(error))}`);
  process.exitCode = 1;
}

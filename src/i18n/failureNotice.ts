import type { Failure } from '../types/download';
import { dateText } from './dateText';
import type { Strings } from './en';

export interface Notice {
  tone: 'warning' | 'error';
  message: string;
}

/** Being offline is only a warning while there are results to show. */
export function failureNotice(
  strings: Strings,
  { kind }: Failure,
  lastDownloadAt?: string,
): Notice {
  if (kind === 'unreachable' && lastDownloadAt) {
    const time = dateText(strings, lastDownloadAt, 'short');
    return { tone: 'warning', message: strings.download.offline(time) };
  }
  return { tone: 'error', message: strings.errors[kind] };
}

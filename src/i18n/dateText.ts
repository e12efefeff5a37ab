import { format } from 'date-fns/format';
import type { Strings } from './en';

/** An ISO time as the phone's local time. The short form has no year. */
export function dateText(
  { dates }: Strings,
  time: string,
  length: 'full' | 'short',
): string {
  return format(new Date(time), dates[length], { locale: dates.locale });
}

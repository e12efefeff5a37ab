// Single values, in all the spellings that organisers' tools give them.
import type { Status } from '../types/results';

const DECIMAL = /^[+-]?\d+(?:[.,]\d+)?$/;

/** "52.310" is 52 seconds from one tool, and 52,310 from another. */
const FRACTION_OR_THOUSANDS = /^[+-]?[1-9]\d{0,2}[.,]\d{3}$/;

const FLAGS = new Map([
  ['true', true],
  ['1', true],
  ['false', false],
  ['0', false],
]);

export function isBlank(value: unknown): boolean {
  return typeof value === 'string'
    ? value.trim() === ''
    : value === null || value === undefined;
}

/** Empty for anything but text and numbers. */
export function readText(value: unknown): string {
  if (typeof value === 'string') {
    return value.trim();
  }
  return typeof value === 'number' ? String(value) : '';
}

/** The schema checks that what this gives is a status. */
export function readStatus(value: unknown): Status {
  return readText(value).toUpperCase() as Status;
}

export function readFlag(value: unknown): boolean | undefined {
  return typeof value === 'boolean'
    ? value
    : FLAGS.get(readText(value).toLowerCase());
}

/** A number, or digits in a string. Anything else gives NaN. */
export function readDecimal(value: unknown): number {
  if (typeof value === 'string' && DECIMAL.test(value.trim())) {
    return Number(value.replace(',', '.'));
  }
  return typeof value === 'number' ? value : NaN;
}

function isAmbiguous(value: unknown): boolean {
  return typeof value === 'string' && FRACTION_OR_THOUSANDS.test(value.trim());
}

/** Seconds or a rank, rounded down. Undefined if the value is neither. */
export function readWhole(value: unknown): number | undefined {
  const whole = Math.floor(readDecimal(value));
  return Number.isSafeInteger(whole) && !isAmbiguous(value) ? whole : undefined;
}

export function numberProblem(value: unknown): string {
  return isAmbiguous(value)
    ? 'could be a fraction or thousands: write it as a JSON number'
    : 'is not a number';
}

import * as v from 'valibot';
import { STATUSES } from '../types/results';
import { yearOf } from '../utils/raceLabel';
import { isBlank, numberProblem, readDecimal, readWhole } from './feedNumbers';

/** One kind of value, in all the spellings that organisers' tools give it. */
interface Kind<Value> {
  /** Undefined if the input is not of this kind. */
  read(input: unknown): Value | undefined;
  problem(input: unknown): string;
}

function readText(input: unknown): string | undefined {
  if (typeof input === 'string') {
    return input.trim() || undefined;
  }
  return typeof input === 'number' ? String(input) : undefined;
}

export const text: Kind<string> = {
  read: readText,
  problem: () => 'is not text',
};

export const group: Kind<string> = {
  read: input => readText(input)?.toLowerCase().normalize(),
  problem: text.problem,
};

export const date: Kind<string> = {
  read(input) {
    const written = readText(input);
    return written && yearOf(written) ? written : undefined;
  },
  problem: () => 'is not a date with a four-digit year, such as "2024-06-01"',
};

export const whole: Kind<number> = { read: readWhole, problem: numberProblem };

export const decimal: Kind<number> = {
  read(input) {
    const number = readDecimal(input);
    return Number.isFinite(number) ? number : undefined;
  },
  problem: numberProblem,
};

function oneOf<Value>(words: [string, Value][]): Kind<Value> {
  const values = new Map(words);
  return {
    read(input) {
      const word = typeof input === 'boolean' ? `${input}` : readText(input);
      return word === undefined ? undefined : values.get(word.toUpperCase());
    },
    problem: () => `is not one of ${[...values.keys()].join(', ')}`,
  };
}

export const status = oneOf(STATUSES.map(each => [each, each]));

export const flag = oneOf([
  ['TRUE', true],
  ['FALSE', false],
  ['1', true],
  ['0', false],
]);

export function required<Value>(kind: Kind<Value>) {
  return v.pipe(
    v.unknown(),
    v.rawTransform(({ dataset, addIssue, NEVER }) => {
      const value = kind.read(dataset.value);
      if (value === undefined) {
        addIssue({ message: kind.problem(dataset.value) });
        return NEVER;
      }
      return value;
    }),
  );
}

/** Left out, `null` and `""` all read as absent. */
export function optional<Value>(kind: Kind<Value>) {
  return v.optional(
    v.pipe(
      v.unknown(),
      v.rawTransform(({ dataset, addIssue }) => {
        const value = kind.read(dataset.value);
        if (value === undefined && !isBlank(dataset.value)) {
          addIssue({ message: kind.problem(dataset.value) });
        }
        return value;
      }),
    ),
  );
}

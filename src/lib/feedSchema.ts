import * as v from 'valibot';
import { STATUSES } from '../types/results';
import { yearOf } from '../utils/raceLabel';
import {
  isBlank,
  numberProblem,
  readDecimal,
  readFlag,
  readStatus,
  readText,
  readWhole,
} from './feedValues';

// The schema only checks, and `linkRace` tidies: a transform on each of some
// 40,000 values would cost more than parsing the feed.

interface Kind {
  check(input: unknown): boolean;
  message: v.ErrorMessage<v.CustomIssue>;
}

const text: Kind = {
  check: input => readText(input) !== '',
  message: 'is not text',
};

const date: Kind = {
  check: input => yearOf(readText(input)) !== undefined,
  message: 'is not a date with a four-digit year, such as "2024-06-01"',
};

const whole: Kind = {
  check: input => readWhole(input) !== undefined,
  message: issue => numberProblem(issue.input),
};

const decimal: Kind = {
  check: input => Number.isFinite(readDecimal(input)),
  message: whole.message,
};

const flag: Kind = {
  check: input => readFlag(input) !== undefined,
  message: 'is neither true nor false',
};

const status: Kind = {
  check: input => STATUSES.includes(readStatus(input)),
  message: `is not one of ${STATUSES.join(', ')}`,
};

function required({ check, message }: Kind) {
  return v.custom<unknown>(check, message);
}

function optional({ check, message }: Kind) {
  return v.optional(
    v.custom<unknown>(input => check(input) || isBlank(input), message),
  );
}

function record<Entries extends v.ObjectEntries>(entries: Entries) {
  return v.object(entries, 'is not an object');
}

function list<Item extends v.GenericSchema>(item: Item) {
  return v.array(item, 'is not a list');
}

const member = record({
  id: required(text),
  firstName: optional(text),
  lastName: optional(text),
  status: required(status),
  // Which splits count depends on the route, so `readSplits` checks them.
  splits: v.optional(v.unknown()),
});

const team = record({
  id: required(text),
  routeId: required(text),
  categoryId: required(text),
  bib: optional(text),
  name: optional(text),
  status: optional(status),
  totalSeconds: optional(whole),
  rankOverall: optional(whole),
  rankGroup: optional(whole),
  rankCategory: optional(whole),
  members: v.pipe(list(member), v.nonEmpty('has no members')),
});

const checkpoint = record({
  id: required(text),
  order: required(decimal),
  name: required(text),
  isFinish: optional(flag),
});

const route = record({
  id: required(text),
  name: required(text),
  lengthKm: optional(decimal),
  checkpoints: list(checkpoint),
});

const category = record({
  id: required(text),
  name: required(text),
  group: required(text),
});

const race = record({
  id: required(text),
  name: required(text),
  date: required(date),
  edition: optional(whole),
  routes: list(route),
  categories: list(category),
  teams: list(team),
});

export const feedSchema = record({
  version: optional(text),
  races: v.pipe(list(race), v.nonEmpty('has no races')),
});

export type ParsedRace = v.InferOutput<typeof race>;
export type ParsedRoute = v.InferOutput<typeof route>;
export type ParsedTeam = v.InferOutput<typeof team>;

import * as v from 'valibot';
import {
  date,
  decimal,
  flag,
  group,
  optional,
  required,
  status,
  text,
  whole,
} from './feedValues';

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
  group: required(group),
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
export type ParsedTeam = v.InferOutput<typeof team>;

// Parts of a feed as an organiser writes it. A team's name is also its id.
import { readFeed } from '../../src/lib/readFeed';
import { buildResults } from '../../src/utils/buildResults';

export const CHECKPOINTS = [
  { id: 'c1', order: 1, name: 'Saddle' },
  { id: 'c2', order: 2, name: 'Hut' },
  { id: 'c3', order: 3, name: 'Summit' },
  { id: 'fin', order: 4, name: 'Finish', isFinish: true },
];

/** `times` are seconds at Saddle, Hut, Summit and Finish. */
export function member(status, times = [], name = 'Jan Malý') {
  const [firstName, lastName] = name.split(' ');
  const splits = Object.fromEntries(
    times.map((time, index) => [CHECKPOINTS[index].id, time]),
  );
  return { firstName, lastName, status, splits };
}

export const person = name => member('FIN', [1000, 2000, 3000, 4000], name);

export function team(name, members, more) {
  return {
    id: name,
    name,
    routeId: 'long',
    categoryId: 'men',
    members: members.map((each, index) => ({ id: `p${index}`, ...each })),
    ...more,
  };
}

export const solo = (name, status, times, more) =>
  team(name, [member(status, times)], more);

export const finisher = (name, seconds = 4000, more) =>
  solo(name, 'FIN', [null, null, null, seconds], more);

/** Finishers who all take about an hour for each leg. */
export function steadyField(count) {
  return Array.from({ length: count }, (_, index) => {
    const times = [1, 2, 3, 4].map(leg => leg * (3600 + index));
    return solo(`Steady ${index}`, 'FIN', times);
  });
}

export function race(teams, more) {
  return {
    id: 'r24',
    name: 'Traverse',
    date: '2024-06-01',
    routes: [
      { id: 'long', name: 'Long route', checkpoints: CHECKPOINTS },
      { id: 'short', name: 'Short route', checkpoints: CHECKPOINTS },
    ],
    categories: [
      { id: 'men', name: 'Men', group: 'men' },
      { id: 'veterans', name: 'Veterans', group: 'men' },
      { id: 'women', name: 'Women', group: 'women' },
    ],
    teams,
    ...more,
  };
}

export const lastYear = teams => race(teams, { id: 'r23', date: '2023-06-03' });

export const feed = (...teams) => ({ races: [race(teams)] });

export const resultsOf = document =>
  buildResults(readFeed(JSON.stringify(document)));

/** The long route once the app has read and ranked these teams. */
export const ranked = (...teams) =>
  resultsOf(feed(...teams)).races[0].routes[0];

export const rankedAlone = one => ranked(one).teams[0];

export const teamOn = (route, id) => route.teams.find(each => each.id === id);

export const idsOf = items => items.map(item => item.id);

/** A feed's text with another value at the end of these keys. */
export function withValueAt(text, keys, value) {
  const document = JSON.parse(text);
  const parent = keys.slice(0, -1).reduce((node, key) => node[key], document);
  parent[keys.at(-1)] = value;
  return JSON.stringify(document);
}

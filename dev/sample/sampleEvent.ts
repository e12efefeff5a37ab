import type { FeedRace } from '../../src/types/feed';
import { CATEGORIES, LONG_ROUTE, MIDDLE_ROUTE, SHORT_ROUTE } from './course';
import type { RoutePlan } from './course';
import { cutRoute } from './cutRoute';
import { generateRoute } from './generateRoute';
import { createRandom } from './random';
import { writeFeed } from './writeFeed';

const HOUR_MS = 3_600_000;
const START = Date.parse('2026-06-05T20:00:00Z');

/** The first teams are home on the long route, and most are still out. */
const MID_RACE_HOUR = 15;

/** About 3,000 people. */
function edition(year: number, date: string): FeedRace {
  const random = createRandom(year);
  const route = (plan: RoutePlan, teamCount: number, firstBib: number) =>
    generateRoute(random, plan, {
      teamCount,
      firstBib,
      categories: CATEGORIES,
    });
  const routes = [
    route(LONG_ROUTE, 1000, 1),
    route(MIDDLE_ROUTE, 350, 2001),
    route(SHORT_ROUTE, 220, 3001),
  ];

  // Someone to search for, in a pair that stays on the course for hours yet.
  const pair = routes[0].teams.find(
    ({ categoryId, members }) =>
      categoryId === 'm2' && (members[0].times.at(-1) ?? 0) > 21 * 3600,
  );
  if (pair) {
    pair.members[1].lastName = 'Hének';
  }
  return {
    id: `r${year}`,
    name: 'Summer',
    date,
    categories: CATEGORIES,
    routes,
  };
}

/** Last year's race, and this year's as it stands `hour` hours in. */
export function sampleFeed(hour = MID_RACE_HOUR): string {
  const latest = edition(2026, '2026-06-05');
  const routes = latest.routes.map(route => cutRoute(route, hour * 3600));
  return writeFeed({
    version: new Date(START + hour * HOUR_MS).toISOString(),
    races: [{ ...latest, routes }, edition(2025, '2025-06-06')],
  });
}

/** The hour after the one that a sample's version names. */
export function hourAfter(version = ''): number {
  const hour = (Date.parse(version) - START) / HOUR_MS;
  return hour >= 0 ? hour + 1 : MID_RACE_HOUR;
}

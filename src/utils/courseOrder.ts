import type { Route, Team } from '../types/results';
import { categoryList, inCategory } from './listOrder';

/** Indexes of the running teams: the furthest first, then the earliest there. */
export function courseOrder(teams: Team[]): number[] {
  return teams
    .map(({ status, lastSeen }, index) => ({
      index,
      status,
      checkpoint: lastSeen?.checkpoint ?? -1,
      seconds: lastSeen?.seconds ?? 0,
    }))
    .filter(entry => entry.status === 'RUN')
    .sort((a, b) => b.checkpoint - a.checkpoint || a.seconds - b.seconds)
    .map(entry => entry.index);
}

export function hasRunningTeams(route: Route): boolean {
  return route.courseOrder.length > 0;
}

/** The "On course" list: the running teams, then the rest as in the results. */
export function courseList(route: Route, categoryId: string): Team[] {
  const running = route.courseOrder.map(index => route.teams[index]);
  const rest = route.teams.filter(team => team.status !== 'RUN');
  return inCategory(running, categoryId).concat(categoryList(rest, categoryId));
}

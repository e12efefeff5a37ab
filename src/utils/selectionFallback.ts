import { ALL_CATEGORIES } from '../types/choices';
import type { Selection } from '../types/choices';
import type { Race, Results, Route } from '../types/results';

export interface Scope {
  race: Race;
  /** A race may have no routes yet. */
  route?: Route;
  categoryId: string;
}

/** What a selection points at. A part that is gone falls back to the first. */
export function resolveSelection(
  { races }: Results,
  wanted: Partial<Selection>,
): Scope {
  const race = races.find(({ id }) => id === wanted.raceId) ?? races[0];
  const route: Route | undefined =
    race.routes.find(({ id }) => id === wanted.routeId) ?? race.routes[0];
  const category = route?.categories.find(({ id }) => id === wanted.categoryId);
  return { race, route, categoryId: category?.id ?? ALL_CATEGORIES };
}

export function selectionOf({ race, route, categoryId }: Scope): Selection {
  return { raceId: race.id, routeId: route?.id ?? '', categoryId };
}

import { ALL_CATEGORIES } from '../types/choices';
import type { Offer } from '../types/list';
import type { Route } from '../types/results';
import { inCategory } from './listOrder';
import type { PinnedTeam } from './pinnedTeams';
import { searchTeams } from './searchKey';
import type { Scope } from './selectionFallback';

function onOtherRoutes(
  scope: Scope,
  reason: Offer['reason'],
  countOn: (route: Route) => number,
): Offer[] {
  return scope.race.routes
    .filter(route => route !== scope.route)
    .map(route => ({
      reason,
      count: countOn(route),
      name: route.name,
      selection: { routeId: route.id, categoryId: ALL_CATEGORIES },
    }))
    .filter(offer => offer.count > 0);
}

function inOtherCategories({ route, categoryId }: Scope, needle: string) {
  if (!route || categoryId === ALL_CATEGORIES) {
    return [];
  }
  const matches = searchTeams(route.teams, needle);
  return route.categories
    .map(
      ({ id, name }): Offer => ({
        reason: 'matchesInCategory',
        count: inCategory(matches, id).length,
        name,
        selection: { routeId: route.id, categoryId: id },
      }),
    )
    .filter(offer => offer.count > 0);
}

/** Where else in this race a search that found nothing would find teams. */
export function matchOffers(scope: Scope, needle: string): Offer[] {
  return inOtherCategories(scope, needle).concat(
    onOtherRoutes(
      scope,
      'matchesOnRoute',
      route => searchTeams(route.teams, needle).length,
    ),
  );
}

export function pinOffers(scope: Scope, pinned: PinnedTeam[]): Offer[] {
  return onOtherRoutes(
    scope,
    'pinsOnRoute',
    route => pinned.filter(each => each.route === route).length,
  );
}

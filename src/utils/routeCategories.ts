import type { Category, Route, RouteCategory, Team } from '../types/results';
import { collectBy } from './collectBy';

/** The categories that have one of a route's teams, in the feed's order. */
export function routeCategories(
  teams: Team[],
  categories: Category[],
): RouteCategory[] {
  const byCategory = collectBy(teams, team => team.categoryId);
  return categories.flatMap(({ id, name, group }) => {
    const own = byCategory.get(id);
    if (!own) {
      return [];
    }
    const ranked = {
      overall: own.filter(team => team.ranks.overall).length,
      group: own.filter(team => team.ranks.group).length,
      category: own.filter(team => team.ranks.category).length,
    };
    return [{ id, name, group, ranked }];
  });
}

export function categoryOf(route: Route, team: Team): RouteCategory {
  const category = route.categories.find(({ id }) => id === team.categoryId);
  if (!category) {
    throw new Error(`Route ${route.id} lacks the category of team ${team.id}`);
  }
  return category;
}

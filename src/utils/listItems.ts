import type { ListItem } from '../types/list';
import type { Team } from '../types/results';
import { hasRunningTeams } from './courseOrder';
import { matchOffers, pinOffers } from './offers';
import type { PinnedTeam } from './pinnedTeams';
import { normalise, searchTeams } from './searchKey';
import type { Scope } from './selectionFallback';

interface ListSource {
  scope: Scope;
  /** The chosen category's teams, in the chosen order. */
  teams: Team[];
  /** On every route of the race. */
  pinned: PinnedTeam[];
  query: string;
}

function pinnedHere({ scope, pinned }: ListSource): Team[] {
  return pinned
    .filter(each => each.route === scope.route)
    .map(each => each.team);
}

function pinnedItem(team: Team): ListItem {
  return { kind: 'pinnedTeam', team };
}

function section(heading: ListItem, items: ListItem[]): ListItem[] {
  return items.length > 0 ? [heading].concat(items) : [];
}

function wholeList(source: ListSource): ListItem[] {
  const pins = pinnedHere(source).map(pinnedItem);
  const offers = pinOffers(source.scope, source.pinned);
  if (offers.length > 0) {
    pins.push({ kind: 'pinsElsewhere', offers });
  }
  return section({ kind: 'pinnedHeading' }, pins).concat(
    source.teams.length > 0
      ? section({ kind: 'teamsHeading' }, source.teams)
      : { kind: 'noTeams' },
  );
}

function searchResults(source: ListSource, needle: string): ListItem[] {
  const { scope, teams, query } = source;
  const pins = searchTeams(pinnedHere(source), needle);
  const found = searchTeams(teams, needle);

  if (pins.length > 0) {
    const others = found.filter(team => !pins.includes(team));
    return section({ kind: 'pinnedHeading' }, pins.map(pinnedItem)).concat(
      section({ kind: 'teamsHeading' }, others),
    );
  }
  if (found.length === 0) {
    const offers = matchOffers(scope, needle);
    return [{ kind: 'noMatch', query: query.trim(), offers }];
  }
  // With no Pinned section to end, the heading is only there for its pills.
  return scope.route && hasRunningTeams(scope.route)
    ? section({ kind: 'teamsHeading' }, found)
    : found;
}

/** Everything in the results list, from top to bottom. */
export function listItems(source: ListSource): ListItem[] {
  const needle = normalise(source.query);
  return needle === '' ? wholeList(source) : searchResults(source, needle);
}

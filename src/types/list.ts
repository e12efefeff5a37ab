import type { Selection } from './choices';
import type { Team } from './results';

/** Teams that the user is after, one change of selection away. */
export interface Offer {
  reason: 'matchesInCategory' | 'matchesOnRoute' | 'pinsOnRoute';
  count: number;
  /** Of the category or route. */
  name: string;
  selection: Pick<Selection, 'routeId' | 'categoryId'>;
}

/** Teams stand in the list unwrapped, so a keystroke allocates none of them. */
export type ListItem =
  | Team
  | { kind: 'pinnedHeading' }
  | { kind: 'pinnedTeam'; team: Team }
  | { kind: 'pinsElsewhere'; offers: Offer[] }
  | { kind: 'teamsHeading' }
  | { kind: 'noTeams' }
  | { kind: 'noMatch'; query: string; offers: Offer[] };

import type { ListItem } from '../types/list';
import type { Team } from '../types/results';

/** The pinned copy of a team has its own key, so it opens by itself. */
export function rowKey(team: Team, isPinnedCopy: boolean): string {
  return `${isPinnedCopy ? 'pinned' : 'team'}-${team.id}`;
}

export function itemKey(item: ListItem): string {
  if (!('kind' in item)) {
    return rowKey(item, false);
  }
  return item.kind === 'pinnedTeam' ? rowKey(item.team, true) : item.kind;
}

/** Tells a row from the row of another race's team with the same id. */
export function rowId(raceId: string, key: string): string {
  return JSON.stringify([raceId, key]);
}

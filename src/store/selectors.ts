import { createSelectorCreator, lruMemoize } from '@reduxjs/toolkit';
import { stringsFor } from '../i18n/stringsFor';
import { courseList } from '../utils/courseOrder';
import { oldFeedTime } from '../utils/feedAge';
import { listItems } from '../utils/listItems';
import { categoryList } from '../utils/listOrder';
import { isSameTeam, pinnedTeams } from '../utils/pinnedTeams';
import type { TeamRef } from '../utils/pinnedTeams';
import { resolveSelection } from '../utils/selectionFallback';
import type { RootState } from './createStore';

// Remembers one answer. The default would keep a list for every query typed.
const createSelector = createSelectorCreator({
  memoize: lruMemoize,
  argsMemoize: lruMemoize,
});

const selectSnapshot = (state: RootState) => state.snapshot;
const selectSelection = (state: RootState) => state.browse.selection;

export const selectResults = (state: RootState) => state.snapshot?.results;
export const selectQuery = (state: RootState) => state.browse.search.query;
export const selectOrder = (state: RootState) => state.browse.order;

export const selectIsSearching = (state: RootState) =>
  selectQuery(state).trim() !== '';

export const selectLastDownloadAt = (state: RootState) =>
  state.snapshot?.lastDownloadAt;

export const selectIsDownloading = (state: RootState) =>
  state.download.running !== undefined;

/** A failure from before the app was opened is on record, but not shown. */
export const selectFailure = ({ download }: RootState) =>
  download.outcome === 'failed' ? download.lastError : undefined;

export const selectStrings = ({ preferences }: RootState) =>
  stringsFor(preferences.language, preferences.deviceLanguage);

export const selectIsPinned = (state: RootState, team: TeamRef) =>
  state.pins.list.some(pin => isSameTeam(pin, team));

export const selectMove = (state: RootState, team: TeamRef) =>
  state.snapshot?.moves.find(each => isSameTeam(each, team))?.move;

export const selectIsOpen = (state: RootState, rowId: string) =>
  state.browse.openRows[rowId] === true;

export const selectScope = createSelector(
  [selectResults, selectSelection],
  (results, selection) => results && resolveSelection(results, selection),
);

export const selectOldFeedTime = createSelector(
  [selectSnapshot, selectScope],
  (snapshot, scope) =>
    snapshot && scope ? oldFeedTime(snapshot, scope.race) : undefined,
);

const selectOrderedTeams = createSelector(
  [selectScope, selectOrder],
  (scope, order) => {
    if (!scope?.route) {
      return [];
    }
    return order === 'course'
      ? courseList(scope.route, scope.categoryId)
      : categoryList(scope.route.teams, scope.categoryId);
  },
);

const selectRace = (state: RootState) => selectScope(state)?.race;

const selectListedPins = (state: RootState) =>
  selectIsSearching(state) ? state.browse.search.pins : state.pins.list;

const selectPinnedTeams = createSelector(
  [selectRace, selectListedPins],
  (race, pins) => (race ? pinnedTeams(race, pins) : []),
);

export const selectListItems = createSelector(
  [selectScope, selectOrderedTeams, selectPinnedTeams, selectQuery],
  (scope, teams, pinned, query) =>
    scope ? listItems({ scope, teams, pinned, query }) : [],
);

import type { Selection } from '../../types/choices';
import { resolveSelection, selectionOf } from '../../utils/selectionFallback';
import { searched, selected } from '../browseSlice';
import type { AppThunk } from '../createStore';
import { selectResults, selectScope } from '../selectors';
import { reportSave } from './save';

export function select(change: Partial<Selection>): AppThunk {
  return async (dispatch, getState, { archive }) => {
    const results = selectResults(getState());
    const scope = selectScope(getState());
    if (!results || !scope) {
      return;
    }
    const wanted = { ...selectionOf(scope), ...change };
    const selection = selectionOf(resolveSelection(results, wanted));
    dispatch(selected(selection));
    await dispatch(
      reportSave('selection', archive.write('selection', selection)),
    );
  };
}

export function search(query: string): AppThunk<void> {
  return (dispatch, getState) => {
    dispatch(searched({ query, pins: getState().pins.list }));
  };
}

import type { AppThunk } from '../createStore';
import { dataNotDeleted } from '../diskSlice';
import { dataDeleted } from '../events';
import { selectStrings } from '../selectors';
import { cancelDownload } from './download';

/** Asks first. Pins, selections and preferences stay. Gives whether it deleted. */
export function deleteData(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { archive, confirm }) => {
    if (!(await confirm(selectStrings(getState()).deleteQuestion))) {
      return false;
    }
    dispatch(cancelDownload());
    try {
      await archive.replaceSnapshot(null);
    } catch {
      dispatch(dataNotDeleted());
      return false;
    }
    dispatch(dataDeleted());
    return true;
  };
}

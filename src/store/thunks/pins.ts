import type { TeamRef } from '../../utils/pinnedTeams';
import type { AppThunk } from '../createStore';
import { pinsLoaded, pinToggled } from '../pinsSlice';
import { reportSave } from './save';

/** Reads the stored pins if that has not worked yet. Rejects if it still fails. */
export function loadPins(): AppThunk {
  return async (dispatch, getState, { archive }) => {
    if (!getState().pins.isLoaded) {
      dispatch(pinsLoaded((await archive.read('pins')) ?? []));
    }
  };
}

export function togglePin(team: TeamRef): AppThunk {
  return (dispatch, getState, { archive, now }) => {
    dispatch(pinToggled({ ...team, pinnedAt: now().toISOString() }));
    const writing = dispatch(loadPins()).then(() =>
      archive.writePins(getState().pins.list),
    );
    return dispatch(reportSave('pins', writing));
  };
}

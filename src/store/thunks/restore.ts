import type { AppThunk } from '../createStore';
import { restored } from '../events';
import { loadPins } from './pins';
import { readDeviceLanguage } from './preferences';

function orAbsent<Value>(reading: Promise<Value>): Promise<Value | undefined> {
  return reading.catch(() => undefined);
}

/** Loads what is stored. A part that cannot be read costs no other part. */
export function restore(): AppThunk {
  return async (dispatch, getState, { archive }) => {
    dispatch(readDeviceLanguage());
    // Android can mount the app again on the same store, as on a font change.
    if (getState().disk.isRestored) {
      return;
    }
    await orAbsent(dispatch(loadPins()));
    dispatch(
      restored({
        snapshot: await orAbsent(archive.readSnapshot()),
        selection: await orAbsent(archive.read('selection')),
        language: await orAbsent(archive.read('language')),
        theme: await orAbsent(archive.read('theme')),
        lastError: await orAbsent(archive.read('lastError')),
      }),
    );
  };
}

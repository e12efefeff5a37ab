import type { StoredValues } from '../../offline/storedFormat';
import type { AppThunk } from '../createStore';
import { choiceNotSaved, choiceSaved } from '../diskSlice';

/** A choice takes effect at once. If writing it then fails, a banner says so. */
export function reportSave(
  key: keyof StoredValues,
  writing: Promise<void>,
): AppThunk {
  return async dispatch => {
    const outcome = await writing.then(
      () => choiceSaved(key),
      () => choiceNotSaved(key),
    );
    dispatch(outcome);
  };
}

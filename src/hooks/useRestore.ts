import { useEffect } from 'react';
import { AppState } from 'react-native';
import { readDeviceLanguage } from '../store/thunks/preferences';
import { restore } from '../store/thunks/restore';
import { useAppDispatch, useAppSelector } from './useStore';

/** Loads what is stored, follows the phone's language, and says when to draw. */
export function useRestore(): boolean {
  const dispatch = useAppDispatch();

  useEffect(() => {
    dispatch(restore());
    const listener = AppState.addEventListener('change', state => {
      if (state === 'active') {
        dispatch(readDeviceLanguage());
      }
    });
    return () => listener.remove();
  }, [dispatch]);

  return useAppSelector(state => state.disk.isRestored);
}

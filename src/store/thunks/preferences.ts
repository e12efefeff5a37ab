import type { LanguageChoice, ThemeChoice } from '../../types/choices';
import type { AppThunk } from '../createStore';
import {
  deviceLanguageRead,
  languageChosen,
  themeChosen,
} from '../preferencesSlice';
import { reportSave } from './save';

export function chooseLanguage(language: LanguageChoice): AppThunk {
  return (dispatch, _, { archive }) => {
    dispatch(languageChosen(language));
    return dispatch(
      reportSave('language', archive.write('language', language)),
    );
  };
}

export function chooseTheme(theme: ThemeChoice): AppThunk {
  return (dispatch, _, { archive }) => {
    dispatch(themeChosen(theme));
    return dispatch(reportSave('theme', archive.write('theme', theme)));
  };
}

export function readDeviceLanguage(): AppThunk<void> {
  return (dispatch, _, { deviceLanguage }) => {
    dispatch(deviceLanguageRead(deviceLanguage()));
  };
}

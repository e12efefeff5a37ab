import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';
import type { LanguageChoice, ThemeChoice } from '../types/choices';
import { restored } from './events';

interface PreferencesState {
  language: LanguageChoice;
  theme: ThemeChoice;
  deviceLanguage: string;
}

const initialState: PreferencesState = {
  language: 'system',
  theme: 'system',
  deviceLanguage: 'en',
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    languageChosen(state, { payload }: PayloadAction<LanguageChoice>) {
      state.language = payload;
    },
    themeChosen(state, { payload }: PayloadAction<ThemeChoice>) {
      state.theme = payload;
    },
    deviceLanguageRead(state, { payload }: PayloadAction<string>) {
      state.deviceLanguage = payload;
    },
  },
  extraReducers: builder =>
    builder.addCase(restored, (state, { payload }) => {
      state.language = payload.language ?? state.language;
      state.theme = payload.theme ?? state.theme;
    }),
});

export const { languageChosen, themeChosen, deviceLanguageRead } =
  preferencesSlice.actions;

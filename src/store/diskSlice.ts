import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';
import type { StoredValues } from '../offline/storedFormat';
import { dataDeleted, downloadSucceeded, restored } from './events';

interface DiskState {
  /** What was stored has been read, or has failed to be. */
  isRestored: boolean;
  /** The choices that are on the screen but not on the disk. */
  unsaved: Partial<Record<keyof StoredValues, true>>;
  deleteFailed: boolean;
}

const initialState: DiskState = {
  isRestored: false,
  unsaved: {},
  deleteFailed: false,
};

export const diskSlice = createSlice({
  name: 'disk',
  initialState,
  reducers: {
    choiceSaved(state, { payload }: PayloadAction<keyof StoredValues>) {
      delete state.unsaved[payload];
    },
    choiceNotSaved(state, { payload }: PayloadAction<keyof StoredValues>) {
      state.unsaved[payload] = true;
    },
    dataNotDeleted(state) {
      state.deleteFailed = true;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(restored, state => {
        state.isRestored = true;
      })
      .addCase(dataDeleted, state => {
        state.deleteFailed = false;
      })
      .addCase(downloadSucceeded, state => {
        state.deleteFailed = false;
      }),
});

export const { choiceSaved, choiceNotSaved, dataNotDeleted } =
  diskSlice.actions;

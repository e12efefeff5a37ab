import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';
import type { DownloadTrigger, Failure } from '../types/download';
import { dataDeleted, downloadSucceeded, restored } from './events';

interface DownloadState {
  /** What started the download under way. */
  running?: DownloadTrigger;
  /** Of the latest download since the app was opened. */
  outcome?: 'succeeded' | 'failed';
  lastError?: Failure;
}

const initialState: DownloadState = {};

export const downloadSlice = createSlice({
  name: 'download',
  initialState,
  reducers: {
    downloadStarted(state, { payload }: PayloadAction<DownloadTrigger>) {
      state.running = payload;
    },
    downloadFailed: (
      _,
      { payload }: PayloadAction<Failure>,
    ): DownloadState => ({
      outcome: 'failed',
      lastError: payload,
    }),
    downloadCancelled: ({ lastError }) => ({ lastError }),
  },
  extraReducers: builder =>
    builder
      .addCase(restored, (_, { payload }) => ({ lastError: payload.lastError }))
      .addCase(
        downloadSucceeded,
        (): DownloadState => ({ outcome: 'succeeded' }),
      )
      .addCase(dataDeleted, ({ running }) => ({ running })),
});

export const { downloadStarted, downloadFailed, downloadCancelled } =
  downloadSlice.actions;

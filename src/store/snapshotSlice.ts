import { createSlice, freeze } from '@reduxjs/toolkit';
import type { Snapshot } from '../types/download';
import { dataDeleted, downloadSucceeded, restored } from './events';

// Immer walks whatever enters the store, unless its root is already frozen.
export const snapshotSlice = createSlice({
  name: 'snapshot',
  initialState: null as Snapshot | null,
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(restored, (_, { payload }) => freeze(payload.snapshot ?? null))
      .addCase(downloadSucceeded, (_, { payload }) => freeze(payload))
      .addCase(dataDeleted, () => null),
});

import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';
import type { ListOrder, Pin, Selection } from '../types/choices';
import { dataDeleted, restored } from './events';

interface Search {
  query: string;
  /**
   * The pins as they were at the last keystroke. Search results list a team
   * once, so following the live pins would move a row from under the finger.
   */
  pins: Pin[];
}

interface BrowseState {
  selection: Partial<Selection>;
  search: Search;
  order: ListOrder;
  /** By `rowId`. Kept here because the list recycles its rows. */
  openRows: Record<string, boolean>;
}

const initialState: BrowseState = {
  selection: {},
  search: { query: '', pins: [] },
  order: 'results',
  openRows: {},
};

function keepOnlySelection({ selection }: BrowseState): BrowseState {
  return { ...initialState, selection };
}

export const browseSlice = createSlice({
  name: 'browse',
  initialState,
  reducers: {
    selected(state, { payload }: PayloadAction<Selection>) {
      state.selection = payload;
    },
    searched(state, { payload }: PayloadAction<Search>) {
      state.search = payload;
    },
    orderChosen(state, { payload }: PayloadAction<ListOrder>) {
      state.order = payload;
    },
    rowToggled({ openRows }, { payload: rowId }: PayloadAction<string>) {
      openRows[rowId] = !openRows[rowId];
    },
    browsingReset: keepOnlySelection,
  },
  extraReducers: builder =>
    builder
      .addCase(restored, (state, { payload }) => {
        state.selection = payload.selection ?? {};
      })
      .addCase(dataDeleted, keepOnlySelection),
});

export const { selected, searched, orderChosen, rowToggled, browsingReset } =
  browseSlice.actions;

import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';
import type { Pin } from '../types/choices';
import { isSameTeam } from '../utils/pinnedTeams';

interface PinsState {
  /** In the order they were pinned. */
  list: Pin[];
  /** Until the stored pins are in the list, writing it would lose them. */
  isLoaded: boolean;
}

const initialState: PinsState = { list: [], isLoaded: false };

export const pinsSlice = createSlice({
  name: 'pins',
  initialState,
  reducers: {
    pinsLoaded(state, { payload: stored }: PayloadAction<Pin[]>) {
      if (!state.isLoaded) {
        const added = state.list.filter(
          pin => !stored.some(each => isSameTeam(each, pin)),
        );
        state.list = stored.concat(added);
        state.isLoaded = true;
      }
    },
    pinToggled({ list }, { payload: pin }: PayloadAction<Pin>) {
      const index = list.findIndex(each => isSameTeam(each, pin));
      if (index >= 0) {
        list.splice(index, 1);
      } else {
        list.push(pin);
      }
    },
  },
});

export const { pinsLoaded, pinToggled } = pinsSlice.actions;

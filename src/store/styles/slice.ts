import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { HairGroup } from '../../utils/styleCatalogue';

interface StylesState {
  /** The saved styles that the server last confirmed, newest first. */
  confirmedIds: string[];
  hairGroup: HairGroup;
}

const initialState: StylesState = { confirmedIds: [], hairGroup: 'straight' };

export const stylesSlice = createSlice({
  name: 'styles',
  initialState,
  reducers: {
    savedStylesUpdated(state, { payload }: PayloadAction<string[]>) {
      state.confirmedIds = payload;
    },
    hairGroupChosen(state, { payload }: PayloadAction<HairGroup>) {
      state.hairGroup = payload;
    },
  },
  selectors: {
    selectHairGroup: (state) => state.hairGroup,
  },
});

export const { savedStylesUpdated, hairGroupChosen } = stylesSlice.actions;
export const { selectHairGroup } = stylesSlice.selectors;

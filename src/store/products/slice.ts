import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Product } from '../../types/api';

/** What the server last confirmed, newest first. Null until the first download. */
const initialState: { confirmed: Product[] | null } = { confirmed: null };

export const productsSlice = createSlice({
  name: 'products',
  initialState,
  reducers: {
    productsLoaded: (_state, action: PayloadAction<Product[] | null>) => ({
      confirmed: action.payload,
    }),
    productsUpdated: (_state, action: PayloadAction<Product[]>) => ({ confirmed: action.payload }),
  },
  selectors: {
    selectHasDownloadedProducts: (state) => state.confirmed !== null,
  },
});

export const { productsLoaded, productsUpdated } = productsSlice.actions;
export const { selectHasDownloadedProducts } = productsSlice.selectors;

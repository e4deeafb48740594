import { createSelector } from '@reduxjs/toolkit';

import type { Product } from '../../types/api';
import { applyProductChanges } from '../../utils/products';
import type { RootState } from '../types';

/** The shelf with its unsent changes, newest first. */
export const selectProducts = createSelector(
  [
    (state: RootState) => state.products.confirmed,
    (state: RootState) => state.outbox.productChangesById,
  ],
  (confirmed, changes) => applyProductChanges(confirmed ?? [], Object.values(changes)),
);

export function selectProduct(state: RootState, productId?: string): Product | undefined {
  return selectProducts(state).find(({ id }) => id === productId);
}

import { createSelector } from '@reduxjs/toolkit';

import { applyStyleChanges } from '../../utils/styleCatalogue';
import type { RootState } from '../types';

/** The saved styles with their unsent changes, newest first. */
export const selectSavedStyleIds = createSelector(
  [
    (state: RootState) => state.styles.confirmedIds,
    (state: RootState) => state.outbox.styleChangesById,
  ],
  (confirmedIds, changes) => applyStyleChanges(confirmedIds, Object.values(changes)),
);

import { createSelector } from '@reduxjs/toolkit';

import type { Unsubscribe } from '../../device/types';
import { addAppListener, startListeners } from '../listeners';
import { syncRequested } from '../sync/slice';
import type { AppThunk, RootState } from '../types';

/** What the server plans from, as text that is equal when the values are. Null until loaded. */
const selectPlanInputs = createSelector(
  [(state: RootState) => state.session.user, (state: RootState) => state.products.confirmed],
  (user, products) =>
    user &&
    JSON.stringify([
      [user.skinType, user.goals, user.concern, user.dayStart, user.isPremium],
      [user.hasSensitiveSkin, user.isPregnant, user.usesPrescription],
      products ?? [],
    ]),
);

/** The server adjusts a plan when it is next read, so a new profile or shelf needs a sync. */
export function watchPlanInputs(): AppThunk<Unsubscribe> {
  return startListeners(
    addAppListener({
      predicate: (_action, state, previousState) =>
        previousState.session.status === 'signedIn' &&
        state.plans.current !== null &&
        selectPlanInputs(previousState) !== selectPlanInputs(state),
      effect(_action, api) {
        api.dispatch(syncRequested());
      },
    }),
  );
}

import { combineSlices, type UnknownAction } from '@reduxjs/toolkit';

import { accountsSlice } from './accounts/slice';
import { appLockSlice } from './appLock/slice';
import { billingSlice } from './billing/slice';
import { chatSlice } from './chat/slice';
import { environmentSlice } from './environment/slice';
import { exerciseLogsSlice } from './exerciseLogs/slice';
import { outboxSlice } from './outbox/slice';
import { plansSlice } from './plans/slice';
import { productsSlice } from './products/slice';
import { scansSlice } from './scans/slice';
import { sessionEnded, sessionSlice } from './session/slice';
import { stylesSlice } from './styles/slice';
import { syncSlice } from './sync/slice';
import { toastSlice } from './toast/slice';
import { usageSlice } from './usage/slice';

const combinedReducer = combineSlices(
  appLockSlice,
  accountsSlice,
  billingSlice,
  chatSlice,
  environmentSlice,
  exerciseLogsSlice,
  outboxSlice,
  plansSlice,
  productsSlice,
  stylesSlice,
  scansSlice,
  sessionSlice,
  syncSlice,
  toastSlice,
  usageSlice,
);

type State = ReturnType<typeof combinedReducer>;

/** The end of a session resets every slice but `environment`. */
export function rootReducer(state: Partial<State> | undefined, action: UnknownAction): State {
  const keptState = sessionEnded.match(action) ? { environment: state?.environment } : state;
  return combinedReducer(keptState, action);
}

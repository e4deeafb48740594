import { loadAppLock } from './appLock/thunks';
import { loadBilling, syncPurchases } from './billing/thunks';
import { loadChat, pullChat } from './chat/historyThunks';
import { loadExerciseLogs } from './exerciseLogs/thunks';
import { loadOutbox } from './outbox/queueThunks';
import { pushOutbox } from './outbox/thunks';
import { loadProducts, pullProducts } from './products/thunks';
import { loadPlans } from './plans/loadPlans';
import { pullSubmission } from './scans/submissionThunks';
import { loadScans } from './scans/thunks';
import { pullProfile } from './session/profileThunks';
import { loadStyles, pullSavedStyles } from './styles/thunks';
import { loadRestoreState, pullHistory } from './sync/thunks';
import type { AppThunk } from './types';
import { loadUsage, pullUsage } from './usage/thunks';

/** Read from the phone before the first screen of a session. Keep them fast for any history. */
export const LOAD_THUNKS: (() => AppThunk)[] = [
  loadAppLock,
  loadBilling,
  loadChat,
  loadExerciseLogs,
  loadOutbox,
  loadPlans,
  loadProducts,
  loadRestoreState,
  loadScans,
  loadStyles,
  loadUsage,
];

/**
 * Run in parallel on start, foreground, reconnect, a new day and a change on another phone. Each is
 * retried on its own. A write makes the other phones sync, so none may write without a change.
 */
export const SYNC_THUNKS: (() => AppThunk)[] = [
  pushOutbox,
  syncPurchases,
  pullChat,
  pullHistory,
  pullProducts,
  pullProfile,
  pullSavedStyles,
  pullSubmission,
  pullUsage,
];

import { loadAppLock } from './appLock/thunks';
import { pushUnfinishedPurchases } from './billing/thunks';
import { loadChat, pullChat } from './chat/historyThunks';
import { loadExerciseLogs } from './exerciseLogs/thunks';
import { loadOutbox } from './outbox/queueThunks';
import { pushOutbox } from './outbox/thunks';
import { loadPlans } from './plans/thunks';
import { loadProducts, pullProducts } from './products/thunks';
import { pullSubmission } from './scans/submissionThunks';
import { loadScans } from './scans/thunks';
import { pullProfile } from './session/profileThunks';
import { loadRestoreState, pullHistory } from './sync/thunks';
import type { AppThunk } from './types';
import { loadUsage, pullUsage } from './usage/thunks';

/** Read from the phone before the first screen of a session. Keep them fast for any history. */
export const LOAD_THUNKS: (() => AppThunk)[] = [
  loadAppLock,
  loadChat,
  loadExerciseLogs,
  loadOutbox,
  loadPlans,
  loadProducts,
  loadRestoreState,
  loadScans,
  loadUsage,
];

/** Run in parallel on start, foreground, reconnect and a new day. Each is retried on its own. */
export const SYNC_THUNKS: (() => AppThunk)[] = [
  pushOutbox,
  pushUnfinishedPurchases,
  pullChat,
  pullHistory,
  pullProducts,
  pullProfile,
  pullSubmission,
  pullUsage,
];

import { v4 as createUuid } from 'uuid';

import { postChatMessage } from '../../services/api/chat';
import {
  deleteUnsentMessage,
  writeUnsentMessage,
  type UnsentMessage,
} from '../../services/database/chat';
import type { Usage } from '../../types/api';
import { ApiError, getErrorCode } from '../../utils/ApiError';
import { reportError } from '../../utils/reportError';
import { pushOutbox } from '../outbox/thunks';
import { selectMemberSummary } from '../plans/summary';
import { syncRequested } from '../sync/slice';
import { toastShown } from '../toast/slice';
import type { AppThunk } from '../types';
import { usageUpdated } from '../usage/slice';
import { storeUsage } from '../usage/thunks';
import { pullChat, storeChatMessages } from './historyThunks';
import {
  outgoingMessageDiscarded,
  replyReceived,
  selectChatMessages,
  selectOutgoingMessages,
  sendFailed,
  sendStarted,
} from './slice';

// After these errors, the server has certainly not stored the message.
const REFUSAL_CODES = ['chat_limit', 'rate_limited', 'validation_failed'];

function updateUsage(changes: Partial<Usage>): AppThunk {
  return async (dispatch, getState) => {
    const { current } = getState().usage;
    if (current) {
      const usage = { ...current, ...changes };
      await dispatch(storeUsage(usage)).catch((error: unknown) => {
        reportError(error);
        dispatch(usageUpdated(usage));
      });
    }
  };
}

function requestReply(id: string, text: string): AppThunk {
  return async (dispatch, getState, { http }) => {
    if (!getState().environment.isOnline) {
      throw new ApiError('offline', 'environment.isOnline is false');
    }
    // The coach reads the plan and the shelf from the server. The outbox retries its own failures.
    await dispatch(pushOutbox()).catch(reportError);
    const summary = selectMemberSummary(getState());
    const { userMessage, usage, ...reply } = await postChatMessage(http, { id, text, summary });
    await dispatch(storeChatMessages([reply, userMessage]));
    await dispatch(updateUsage(usage));
  };
}

/** Rethrows `error`, unless the server turns out to have stored the message. */
function resolveFailure(message: UnsentMessage, error: unknown): AppThunk {
  return async (dispatch, getState) => {
    const { id, wasPosted } = message;
    const errorCode = getErrorCode(error);
    let isUnconfirmed = wasPosted && !REFUSAL_CODES.includes(errorCode);
    if (isUnconfirmed) {
      await dispatch(pullChat()).then(() => (isUnconfirmed = false), reportError);
    }
    const isStored = selectChatMessages(getState()).some((stored) => stored.id === id);
    if (isStored || errorCode === 'chat_limit') {
      // The counter is out of date: this message or another phone used the quota.
      dispatch(syncRequested());
    }
    if (!isStored) {
      dispatch(sendFailed({ id, errorCode, status: isUnconfirmed ? 'unconfirmed' : 'failed' }));
      throw error;
    }
  };
}

/** Pass a failed message's `id` to retry it, so that it is charged once. */
export function sendMessage(text: string, id = createUuid()): AppThunk {
  return async (dispatch, getState, { device }) => {
    const state = getState();
    const earlierAttempt = selectOutgoingMessages(state).find((message) => message.id === id);
    const message: UnsentMessage = {
      id,
      text,
      createdAt: new Date().toISOString(),
      previousCreatedAt: selectChatMessages(state)[0]?.createdAt ?? new Date(0).toISOString(),
      wasPosted: state.environment.isOnline || earlierAttempt?.status === 'unconfirmed',
    };
    dispatch(sendStarted(message));
    // A full disk must not prevent a message from being sent.
    await writeUnsentMessage(device.database, message).catch(reportError);
    await dispatch(requestReply(id, text)).catch((error) =>
      dispatch(resolveFailure(message, error)),
    );
    dispatch(replyReceived());
  };
}

export function discardMessage(id: string): AppThunk {
  return async (dispatch, _getState, { device }) => {
    try {
      await deleteUnsentMessage(device.database, id);
      dispatch(outgoingMessageDiscarded(id));
    } catch (error) {
      reportError(error);
      dispatch(toastShown({ message: "Couldn't delete that message.", tone: 'error' }));
    }
  };
}

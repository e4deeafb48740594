import { v4 as createUuid } from 'uuid';

import { postChatMessage } from '../../services/api/chat';
import { deleteUnsentMessage, writeUnsentMessage } from '../../services/database/chat';
import type { ChatMessage, Usage } from '../../types/api';
import { ApiError, getErrorCode } from '../../utils/ApiError';
import { reportError } from '../../utils/reportError';
import { pushOutbox } from '../outbox/thunks';
import { syncRequested } from '../sync/slice';
import { toastShown } from '../toast/slice';
import type { AppThunk } from '../types';
import { usageUpdated } from '../usage/slice';
import { storeUsage } from '../usage/thunks';
import { storeChatMessages } from './historyThunks';
import { outgoingMessageDiscarded, sendFailed, sendStarted } from './slice';

function updateUsage(changes: Partial<Usage>): AppThunk {
  return async (dispatch, getState) => {
    const { current } = getState().usage;
    if (current) {
      const usage = { ...current, ...changes };
      await dispatch(storeUsage(usage)).catch(() => dispatch(usageUpdated(usage)));
    }
  };
}

function requestReply(id: string, text: string): AppThunk<Promise<ChatMessage>> {
  return async (dispatch, getState, { http }) => {
    if (!getState().environment.isOnline) {
      throw new ApiError('offline', 'environment.isOnline is false');
    }
    // The coach reads today's ticks from the server. The outbox retries its own failures.
    await dispatch(pushOutbox()).catch(reportError);
    const { userMessage, usage, ...reply } = await postChatMessage(http, { id, text });
    await dispatch(storeChatMessages([reply, userMessage]));
    await dispatch(updateUsage(usage));
    return reply;
  };
}

/** Resolves to the reply. Pass a failed message's `id` to retry it, so that it is charged once. */
export function sendMessage(text: string, id = createUuid()): AppThunk<Promise<ChatMessage>> {
  return async (dispatch, _getState, { device }) => {
    const message = { id, text, createdAt: new Date().toISOString() };
    dispatch(sendStarted(message));
    // A full disk must not prevent a message from being sent.
    await writeUnsentMessage(device.database, message).catch(reportError);
    try {
      return await dispatch(requestReply(id, text));
    } catch (error) {
      const errorCode = getErrorCode(error);
      dispatch(sendFailed({ id, errorCode }));
      if (errorCode === 'chat_limit') {
        // Another phone used the quota, so the counter and the history are out of date.
        dispatch(syncRequested());
      }
      throw error;
    }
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

import { fetchChatPage, postReplyReport } from '../../services/api/chat';
import { readChatPage, readUnsentMessages, writeChatMessages } from '../../services/database/chat';
import type { ChatMessage, Schemas } from '../../types/api';
import { reportError } from '../../utils/reportError';
import type { AppThunk } from '../types';
import {
  cachedPageLoaded,
  messagesConfirmed,
  newestPagePulled,
  olderPagePulled,
  selectChatMessages,
  unsentMessagesLoaded,
} from './slice';

export function loadChat(): AppThunk {
  return async (dispatch, _getState, { device }) => {
    dispatch(unsentMessagesLoaded(await readUnsentMessages(device.database)));
    dispatch(cachedPageLoaded(await readChatPage(device.database)));
  };
}

export function pullChat(): AppThunk {
  return async (dispatch, _getState, { device, http }) => {
    const page = await fetchChatPage(http, null);
    await writeChatMessages(device.database, page.items);
    dispatch(newestPagePulled(page));
  };
}

/** Adds the next older page: from the server when online, otherwise from SQLite. */
export function loadOlderMessages(): AppThunk {
  return async (dispatch, getState, { device, http }) => {
    const state = getState();
    if (state.chat.nextCursor !== null && state.environment.isOnline) {
      const page = await fetchChatPage(http, state.chat.nextCursor);
      await writeChatMessages(device.database, page.items);
      dispatch(olderPagePulled(page));
    } else {
      const messages = selectChatMessages(state);
      dispatch(
        cachedPageLoaded(await readChatPage(device.database, messages[messages.length - 1])),
      );
    }
  };
}

export function storeChatMessages(messages: ChatMessage[]): AppThunk {
  return async (dispatch, _getState, { device }) => {
    // A full disk must not hide a reply. The next pull stores it.
    await writeChatMessages(device.database, messages).catch(reportError);
    dispatch(messagesConfirmed(messages));
  };
}

export function reportReply(replyId: string, reason: Schemas['ReportReason']): AppThunk {
  return async (dispatch, _getState, { http }) =>
    dispatch(storeChatMessages([await postReplyReport(http, replyId, reason)]));
}

import { createEntityAdapter, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { CHAT_PAGE_SIZE, type ChatPage } from '../../services/api/chat';
import type { UnsentMessage } from '../../services/database/chat';
import type { ChatMessage } from '../../types/api';

export interface OutgoingMessage extends UnsentMessage {
  status: 'sending' | 'failed';
  /** Null while sending, and for a message that failed before the app last started. */
  errorCode: string | null;
}

const messagesAdapter = createEntityAdapter<ChatMessage>({
  sortComparer: (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
});
const { selectAll } = messagesAdapter.getSelectors();

const initialState = {
  messages: messagesAdapter.getInitialState(),
  /** Newest first. */
  outgoing: [] as OutgoingMessage[],
  /** True once the server's newest page has arrived since the app started. */
  hasPulled: false,
  hasOlder: false,
  /** Where the server's history continues. Without it, older pages come from SQLite. */
  nextCursor: null as string | null,
};

type ChatState = typeof initialState;

function addMessages(state: ChatState, messages: ChatMessage[]): void {
  messagesAdapter.setMany(state.messages, messages);
  state.outgoing = state.outgoing.filter(({ id }) => !(id in state.messages.entities));
}

function addServerPage(state: ChatState, { items, nextCursor }: ChatPage): void {
  addMessages(state, items);
  state.nextCursor = nextCursor;
  state.hasOlder = nextCursor !== null;
}

export const chatSlice = createSlice({
  name: 'chat',
  initialState,
  reducers: {
    unsentMessagesLoaded(state, action: PayloadAction<UnsentMessage[]>) {
      state.outgoing = action.payload.map((message) => ({
        ...message,
        status: 'failed',
        errorCode: null,
      }));
    },
    cachedPageLoaded(state, action: PayloadAction<ChatMessage[]>) {
      addMessages(state, action.payload);
      state.nextCursor = null;
      state.hasOlder = action.payload.length === CHAT_PAGE_SIZE;
    },
    newestPagePulled(state, { payload: page }: PayloadAction<ChatPage>) {
      state.hasPulled = true;
      const oldestItem = page.items[page.items.length - 1];
      if (oldestItem && oldestItem.id in state.messages.entities && state.nextCursor !== null) {
        addMessages(state, page.items);
        return;
      }
      // Messages from another phone may lie between this page and the older ones on screen.
      const pageStart = oldestItem ? Date.parse(oldestItem.createdAt) : 0;
      const newerMessages = selectAll(state.messages).filter(
        ({ createdAt }) => Date.parse(createdAt) >= pageStart,
      );
      messagesAdapter.setAll(state.messages, newerMessages);
      addServerPage(state, page);
    },
    olderPagePulled(state, action: PayloadAction<ChatPage>) {
      addServerPage(state, action.payload);
    },
    messagesConfirmed(state, action: PayloadAction<ChatMessage[]>) {
      addMessages(state, action.payload);
    },
    sendStarted(state, { payload: message }: PayloadAction<UnsentMessage>) {
      state.outgoing = [
        { ...message, status: 'sending', errorCode: null },
        ...state.outgoing.filter(({ id }) => id !== message.id),
      ];
    },
    sendFailed(state, { payload }: PayloadAction<{ id: string; errorCode: string }>) {
      const message = state.outgoing.find(({ id }) => id === payload.id);
      if (message) {
        message.status = 'failed';
        message.errorCode = payload.errorCode;
      }
    },
    outgoingMessageDiscarded(state, action: PayloadAction<string>) {
      state.outgoing = state.outgoing.filter(({ id }) => id !== action.payload);
    },
  },
  selectors: {
    /** Newest first. */
    selectChatMessages: (state) => selectAll(state.messages),
    selectOutgoingMessages: (state) => state.outgoing,
    selectIsConversationEmpty: (state) => state.messages.ids.length + state.outgoing.length === 0,
    selectIsSending: (state) => state.outgoing.some(({ status }) => status === 'sending'),
    selectHasPulledChat: (state) => state.hasPulled,
    selectHasOlderMessages: (state) => state.hasOlder,
  },
});

export const {
  unsentMessagesLoaded,
  cachedPageLoaded,
  newestPagePulled,
  olderPagePulled,
  messagesConfirmed,
  sendStarted,
  sendFailed,
  outgoingMessageDiscarded,
} = chatSlice.actions;
export const {
  selectChatMessages,
  selectOutgoingMessages,
  selectIsConversationEmpty,
  selectIsSending,
  selectHasPulledChat,
  selectHasOlderMessages,
} = chatSlice.selectors;

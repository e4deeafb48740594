import { createEntityAdapter, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { CHAT_PAGE_SIZE, type ChatPage } from '../../services/api/chat';
import type { UnsentMessage } from '../../services/database/chat';
import type { ChatMessage } from '../../types/api';

export interface OutgoingMessage extends UnsentMessage {
  /** `unconfirmed`: the response was lost, so the server may have stored the message. */
  status: 'sending' | 'unconfirmed' | 'failed';
  /** Null while sending, and for a message that failed before the app last started. */
  errorCode: string | null;
}

export type ChatMode = 'support' | 'coaching';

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
  /** Set by "I need to talk" and "Back to coaching", until the next reply. */
  chosenMode: null as ChatMode | null,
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
        status: message.wasPosted ? 'unconfirmed' : 'failed',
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
      for (const message of state.outgoing.filter(({ status }) => status === 'unconfirmed')) {
        // If the server has it, adding the page removes it from `outgoing`.
        message.status = 'failed';
      }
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
    replyReceived(state) {
      state.chosenMode = null;
    },
    modeChosen(state, action: PayloadAction<ChatMode>) {
      state.chosenMode = action.payload;
    },
    sendFailed(
      state,
      { payload }: PayloadAction<Pick<OutgoingMessage, 'id' | 'status' | 'errorCode'>>,
    ) {
      const message = state.outgoing.find(({ id }) => id === payload.id);
      if (message) {
        message.status = payload.status;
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
    selectChosenMode: (state) => state.chosenMode,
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
  replyReceived,
  modeChosen,
  sendFailed,
  outgoingMessageDiscarded,
} = chatSlice.actions;
export const {
  selectChatMessages,
  selectOutgoingMessages,
  selectIsConversationEmpty,
  selectIsSending,
  selectChosenMode,
  selectHasPulledChat,
  selectHasOlderMessages,
} = chatSlice.selectors;

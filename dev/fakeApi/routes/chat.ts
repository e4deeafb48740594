import { v4 as createUuid } from 'uuid';

import type { ChatPage } from '../../../src/services/api/chat';
import type { ChatMessage, Schemas } from '../../../src/types/api';
import { FakeHttpError, type FakeRequest, type FakeRoutes } from '../route';

export const CANNED_REPLY = 'Start with a gentle cleanser, a moisturiser and sunscreen.';

/** A member's message and its reply, newest first. */
export function createExchange(
  text: string,
  replyOverrides: Partial<ChatMessage> = {},
  timestamp = Date.now(),
): [ChatMessage, ChatMessage] {
  const userMessage: ChatMessage = {
    id: createUuid(),
    role: 'user',
    text,
    category: null,
    exerciseId: null,
    textWithoutScores: null,
    suggestions: [],
    alternatives: [],
    actions: [],
    createdAt: new Date(timestamp).toISOString(),
    reportedAt: null,
  };
  const reply: ChatMessage = {
    ...userMessage,
    id: createUuid(),
    role: 'coach',
    text: CANNED_REPLY,
    category: 'answer',
    createdAt: new Date(timestamp + 1).toISOString(),
    ...replyOverrides,
  };
  return [reply, userMessage];
}

export const chatRoutes: FakeRoutes = {
  'GET /chat': ({ state, query }): ChatPage => {
    const start = state.chatMessages.findIndex(({ id }) => id === query.cursor) + 1;
    const end = start + Number(query.limit);
    const hasMore = end < state.chatMessages.length;
    return {
      items: state.chatMessages.slice(start, end),
      nextCursor: hasMore ? state.chatMessages[end - 1]!.id : null,
    };
  },
  'POST /chat': ({ state, body }: FakeRequest<Schemas['ChatRequest']>): Schemas['ChatResponse'] => {
    const { chatMessages, usage } = state;
    const { id = createUuid(), text } = body;
    if (!chatMessages.some((message) => message.id === id)) {
      if (usage.chatMessagesLeft === 0) {
        throw new FakeHttpError(429, 'chat_limit');
      }
      const [reply, userMessage] = createExchange(text);
      chatMessages.unshift(reply, { ...userMessage, id });
      usage.chatMessagesLeft -= 1;
    }
    const index = chatMessages.findIndex((message) => message.id === id);
    return { ...chatMessages[index - 1]!, userMessage: chatMessages[index]!, usage };
  },
  'POST /chat/{message_id}/report': ({ state, id }): ChatMessage => {
    const reply = state.chatMessages.find((message) => message.id === id);
    if (!reply) {
      throw new FakeHttpError(404, 'not_found');
    }
    return Object.assign(reply, { reportedAt: new Date().toISOString() });
  },
};

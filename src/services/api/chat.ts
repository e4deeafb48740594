import type { AxiosInstance } from 'axios';

import type { ChatMessage, Schemas } from '../../types/api';

export const CHAT_PAGE_SIZE = 30;

// Longer than the server waits for a language model before it falls back to the default coach.
const REPLY_TIMEOUT_MS = 45_000;

export type ChatPage = Schemas['Page_ChatMessageResponse_'];

export async function fetchChatPage(http: AxiosInstance, cursor: string | null): Promise<ChatPage> {
  return (await http.get('/chat', { params: { cursor, limit: CHAT_PAGE_SIZE } })).data;
}

export async function postChatMessage(
  http: AxiosInstance,
  request: Schemas['ChatRequest'],
): Promise<Schemas['ChatResponse']> {
  return (await http.post('/chat', request, { timeout: REPLY_TIMEOUT_MS })).data;
}

export async function postReplyReport(
  http: AxiosInstance,
  replyId: string,
  reason: Schemas['ReportReason'],
): Promise<ChatMessage> {
  return (await http.post(`/chat/${replyId}/report`, { reason })).data;
}

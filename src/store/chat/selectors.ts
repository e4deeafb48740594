import { createSelector } from '@reduxjs/toolkit';

import type { ChatMessage } from '../../types/api';
import { createPrompts, isAboutFeelings, isSupportiveReply } from '../../utils/chat';
import { selectDueSlot, selectPlan } from '../plans/selectors';
import { selectLatestScan } from '../scans/slice';
import { selectIsPremium, selectUser } from '../session/slice';
import type { RootState } from '../types';
import { selectChatMessages, selectOutgoingMessages, type OutgoingMessage } from './slice';

const HOUR_MS = 3_600_000;
const SUPPORT_MODE_DURATION_MS = 12 * HOUR_MS;
const OFFER_PAUSE_MS = 24 * HOUR_MS;

/** Is null until the usage has been downloaded once. */
export function selectMessagesLeft({ usage }: RootState): number | null {
  if (!usage.current) {
    return null;
  }
  const { chatLimit, chatMessagesLeft, chatResetsAt } = usage.current;
  return Date.parse(chatResetsAt) <= Date.now() ? chatLimit : chatMessagesLeft;
}

function isWithin(message: ChatMessage, durationMs: number): boolean {
  return Date.now() - Date.parse(message.createdAt) < durationMs;
}

/** In support mode the input stays open past the limit, and no coaching prompt is shown. */
export function selectIsSupportMode(state: RootState): boolean {
  const [lastReply] = selectChatMessages(state);
  if (state.chat.chosenMode !== null || !lastReply) {
    return state.chat.chosenMode === 'support';
  }
  return isAboutFeelings(lastReply) && isWithin(lastReply, SUPPORT_MODE_DURATION_MS);
}

export function selectIsInputBlocked(state: RootState): boolean {
  return selectMessagesLeft(state) === 0 && !selectIsSupportMode(state);
}

export function selectCanOfferPremium(state: RootState): boolean {
  const hasRecentSupport = selectChatMessages(state).some(
    (message) => isSupportiveReply(message) && isWithin(message, OFFER_PAUSE_MS),
  );
  return !selectIsPremium(state) && !hasRecentSupport;
}

/** Newest first. A failed message stays where it was sent, above the messages that followed it. */
export const selectConversation = createSelector(
  [selectChatMessages, selectOutgoingMessages],
  (confirmedMessages, outgoingMessages): (ChatMessage | OutgoingMessage)[] => {
    const getPosition = (message: ChatMessage | OutgoingMessage): number => {
      if (!('status' in message)) {
        return Date.parse(message.createdAt);
      }
      return message.status === 'sending'
        ? Number.MAX_SAFE_INTEGER
        : Date.parse(message.previousCreatedAt ?? message.createdAt) + 0.5;
    };
    return [...outgoingMessages, ...confirmedMessages].sort(
      (first, second) => getPosition(second) - getPosition(first),
    );
  },
);

/** The last reply's suggestions, then prompts that fit the member and were not just asked. */
export const selectPrompts = createSelector(
  [selectChatMessages, selectUser, selectLatestScan, selectPlan, selectDueSlot],
  (messages, user, latestScan, plan, dueSlot): string[] => {
    const [lastReply, lastQuestion] = messages;
    if (!user) {
      return [];
    }
    const memberPrompts = createPrompts({
      user,
      hasScan: latestScan !== null,
      dueSlot: plan ? dueSlot : null,
    });
    const prompts = new Set([...(lastReply?.suggestions ?? []), ...memberPrompts]);
    return [...prompts].filter((prompt) => prompt !== lastQuestion?.text);
  },
);

import { createSelector } from '@reduxjs/toolkit';

import { createPrompts, isCrisisReply } from '../../utils/chat';
import { selectHour } from '../environment/slice';
import { selectIsPlanCompleted, selectPlan } from '../plans/selectors';
import { selectLatestScan } from '../scans/slice';
import { selectUser } from '../session/slice';
import type { RootState } from '../types';
import { selectChatMessages } from './slice';

/** Is null until the usage has been downloaded once. */
export function selectMessagesLeft({ usage }: RootState): number | null {
  if (!usage.current) {
    return null;
  }
  const { chatLimit, chatMessagesLeft, chatResetsAt } = usage.current;
  return Date.parse(chatResetsAt) <= Date.now() ? chatLimit : chatMessagesLeft;
}

export function selectIsAfterCrisisReply(state: RootState): boolean {
  return isCrisisReply(selectChatMessages(state)[0]);
}

/** The server answers the follow-up to a crisis reply past the limit, so the input stays open. */
export function selectIsInputBlocked(state: RootState): boolean {
  return selectMessagesLeft(state) === 0 && !selectIsAfterCrisisReply(state);
}

/** The last reply's suggestions, then prompts that fit the member and were not just asked. */
export const selectPrompts = createSelector(
  [selectChatMessages, selectUser, selectLatestScan, selectPlan, selectIsPlanCompleted, selectHour],
  (messages, user, latestScan, plan, isPlanCompleted, hour): string[] => {
    const [lastReply, lastQuestion] = messages;
    if (!user || isCrisisReply(lastReply)) {
      return [];
    }
    const memberPrompts = createPrompts({
      user,
      hasScan: latestScan !== null,
      hasActivePlan: plan !== null && !isPlanCompleted,
      hour,
    });
    const prompts = new Set([...(lastReply?.suggestions ?? []), ...memberPrompts]);
    return [...prompts].filter((prompt) => prompt !== lastQuestion?.text);
  },
);

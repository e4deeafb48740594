import { useNavigation } from '@react-navigation/native';
import { AccessibilityInfo } from 'react-native';
import { useStore } from 'react-redux';

import {
  selectCanOfferPremium,
  selectConversation,
  selectMessagesLeft,
} from '../../store/chat/selectors';
import { sendMessage } from '../../store/chat/sendThunks';
import { modeChosen, selectIsSending, type OutgoingMessage } from '../../store/chat/slice';
import { useAppDispatch } from '../../store/hooks';
import { selectUser } from '../../store/session/slice';
import type { RootState } from '../../store/types';
import { getErrorCode } from '../../utils/ApiError';
import { getVisibleText } from '../../utils/chat';

const FAILURE_REASONS: Record<string, string> = {
  offline: "Not sent. You're offline.",
  unreachable: "Not sent. We can't reach Aglow right now.",
  timeout: 'Not sent. It took too long.',
  chat_limit: 'Not sent. No messages left today.',
  rate_limited: 'Not sent. Please wait a little.',
  validation_failed: "Not sent. We couldn't read that text.",
};

export function describeSendFailure({ status, errorCode }: OutgoingMessage): string {
  if (status === 'unconfirmed') {
    return "No reply yet. We'll check when we can reach Aglow.";
  }
  return FAILURE_REASONS[errorCode ?? ''] ?? 'Not sent.';
}

function describeNewestMessage(state: RootState): string {
  const [message] = selectConversation(state);
  if (!message) {
    return '';
  }
  return 'status' in message
    ? describeSendFailure(message)
    : getVisibleText(message, selectUser(state)?.hideScores ?? false);
}

/** Returns a function that sends one message at a time and never rejects. */
export function useSendMessage(): (text: string, retriedId?: string) => Promise<void> {
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();
  const navigation = useNavigation();

  return async (text, retriedId) => {
    const stateBefore = store.getState();
    if (selectIsSending(stateBefore)) {
      return;
    }
    try {
      await dispatch(sendMessage(text, retriedId));
    } catch (error) {
      if (getErrorCode(error) === 'chat_limit') {
        dispatch(modeChosen('coaching'));
        // A member who knew the limit and asked to talk gets the limit card, not the Paywall.
        if (selectMessagesLeft(stateBefore) !== 0 && selectCanOfferPremium(store.getState())) {
          navigation.navigate('Paywall', { reason: 'chat' });
        }
      }
    }
    AccessibilityInfo.announceForAccessibility(describeNewestMessage(store.getState()));
  };
}

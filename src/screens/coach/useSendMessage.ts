import { useNavigation } from '@react-navigation/native';
import { AccessibilityInfo } from 'react-native';
import { useStore } from 'react-redux';

import { selectIsAfterCrisisReply } from '../../store/chat/selectors';
import { sendMessage } from '../../store/chat/sendThunks';
import { selectIsSending } from '../../store/chat/slice';
import { useAppDispatch } from '../../store/hooks';
import { selectIsPremium } from '../../store/session/slice';
import type { RootState } from '../../store/types';
import { getErrorCode } from '../../utils/ApiError';

const FAILURE_REASONS: Record<string, string> = {
  offline: "Not sent. You're offline.",
  unreachable: "Not sent. We can't reach Aglow right now.",
  timeout: 'Not sent. It took too long.',
  chat_limit: 'Not sent. No messages left today.',
  rate_limited: 'Not sent. Please wait a little.',
  validation_failed: "Not sent. We couldn't read that text.",
};

export function describeSendFailure(errorCode: string | null): string {
  return FAILURE_REASONS[errorCode ?? ''] ?? 'Not sent.';
}

/** Returns a function that sends one message at a time and never rejects. */
export function useSendMessage(): (text: string, retriedId?: string) => Promise<void> {
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();
  const navigation = useNavigation();

  return async (text, retriedId) => {
    if (selectIsSending(store.getState())) {
      return;
    }
    try {
      const reply = await dispatch(sendMessage(text, retriedId));
      AccessibilityInfo.announceForAccessibility(reply.text);
    } catch (error) {
      const errorCode = getErrorCode(error);
      const state = store.getState();
      AccessibilityInfo.announceForAccessibility(describeSendFailure(errorCode));
      if (
        errorCode === 'chat_limit' &&
        !selectIsPremium(state) &&
        !selectIsAfterCrisisReply(state)
      ) {
        navigation.navigate('Paywall', { reason: 'chat' });
      }
    }
  };
}

import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { spacing } from '../../config/theme';
import { discardMessage } from '../../store/chat/sendThunks';
import { selectIsSending, type OutgoingMessage } from '../../store/chat/slice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { MemberBubble } from './Bubbles';
import { describeSendFailure, useSendMessage } from './useSendMessage';

/** A message that is being sent, or that failed and can be retried or deleted. */
export function OutgoingBubble({ message }: { message: OutgoingMessage }): ReactElement {
  const dispatch = useAppDispatch();
  const send = useSendMessage();
  const isSending = useAppSelector(selectIsSending);
  if (message.status === 'sending') {
    return <MemberBubble text={message.text} />;
  }
  return (
    <View>
      <MemberBubble text={message.text} hasFailed />
      <View style={styles.failure}>
        <AppText variant="caption" color="error" align="right">
          {describeSendFailure(message.errorCode)}
        </AppText>
        <View style={styles.actions}>
          <Chip label="Delete" onPress={() => dispatch(discardMessage(message.id))} />
          <Chip
            label="Retry"
            icon={RotateCw}
            isDisabled={isSending}
            onPress={() => send(message.text, message.id)}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  failure: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.small,
    marginTop: 2,
  },
  actions: { flexDirection: 'row', gap: spacing.small },
});

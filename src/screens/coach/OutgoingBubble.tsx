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
import { SupportLink } from './SupportLink';
import { describeSendFailure, useSendMessage } from './useSendMessage';

interface OutgoingBubbleProps {
  message: OutgoingMessage;
  onOpenSupport(): void;
}

/** A message without a reply. It may be a call for help, so a failure links to support. */
export function OutgoingBubble({ message, onOpenSupport }: OutgoingBubbleProps): ReactElement {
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
          {describeSendFailure(message)}
        </AppText>
        <View style={styles.actions}>
          {message.status === 'failed' && (
            <Chip label="Delete" onPress={() => dispatch(discardMessage(message.id))} />
          )}
          <Chip
            label="Retry"
            icon={RotateCw}
            isDisabled={isSending}
            onPress={() => send(message.text, message.id)}
          />
        </View>
      </View>
      <SupportLink
        label="Need help now? Get support"
        onPress={onOpenSupport}
        style={styles.support}
      />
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
  support: { alignSelf: 'flex-end' },
  actions: { flexDirection: 'row', gap: spacing.small },
});

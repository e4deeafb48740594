import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Spinner } from '../../components/Spinner';
import { StateView } from '../../components/StateView';
import { spacing } from '../../config/theme';
import { selectHasPulledChat } from '../../store/chat/slice';
import { selectIsOnline } from '../../store/environment/slice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectUser } from '../../store/session/slice';
import { selectHasSyncFailed, syncRequested } from '../../store/sync/slice';
import { CoachAvatar } from './CoachAvatar';

function ConversationState(): ReactElement {
  const dispatch = useAppDispatch();
  const displayName = useAppSelector(selectUser)?.displayName;
  const hasPulled = useAppSelector(selectHasPulledChat);
  const isOnline = useAppSelector(selectIsOnline);
  const hasFailed = useAppSelector(selectHasSyncFailed);

  if (hasPulled || !isOnline) {
    return (
      <StateView
        illustration={<CoachAvatar size={72} />}
        title={`Hi, ${displayName ?? 'there'}`}
        message="I'm your automated coach. Ask me about skincare, face yoga, grooming, or your own scan and plan."
      />
    );
  }
  if (hasFailed) {
    return (
      <StateView
        icon={CloudAlert}
        tone="gold"
        title="We couldn't load your chat"
        message="Your messages are safe. We'll keep trying."
      >
        <Button label="Try again" variant="secondary" onPress={() => dispatch(syncRequested())} />
      </StateView>
    );
  }
  return (
    <StateView
      illustration={<Spinner size="large" />}
      title="Opening your chat"
      message="This only takes a moment."
    />
  );
}

/** Fills the list's area while there is no message: loading, failed or new. */
export function EmptyConversation(): ReactElement {
  return (
    <ScrollView
      tabIndex={0}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={styles.content}
    >
      <ConversationState />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.screen },
});

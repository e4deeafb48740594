import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Pill } from '../../components/Pill';
import { Touchable } from '../../components/Touchable';
import { colors, sizes, spacing } from '../../config/theme';
import { selectIsAfterCrisisReply, selectMessagesLeft } from '../../store/chat/selectors';
import { useAppSelector } from '../../store/hooks';
import { selectIsPremium } from '../../store/session/slice';
import { selectUsage } from '../../store/usage/slice';
import { CoachAvatar } from './CoachAvatar';

// A premium member sees the counter only when this few messages are left.
const PREMIUM_COUNTER_THRESHOLD = 20;

function MessageCounter(): ReactElement | null {
  const messagesLeft = useAppSelector(selectMessagesLeft);
  const limit = useAppSelector(selectUsage)?.chatLimit;
  const isPremium = useAppSelector(selectIsPremium);
  const isAfterCrisisReply = useAppSelector(selectIsAfterCrisisReply);
  if (messagesLeft === null || isAfterCrisisReply) {
    return null;
  }
  if (isPremium && messagesLeft > PREMIUM_COUNTER_THRESHOLD) {
    return null;
  }
  return <Pill label={`${messagesLeft} of ${limit} left`} />;
}

export function CoachHeader({ onOpenSupport }: { onOpenSupport(): void }): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.row}>
        <CoachAvatar size={sizes.touchTarget} />
        <View style={styles.titles}>
          <AppText variant="section" role="heading">
            Coach
          </AppText>
          <AppText variant="caption" color="textSecondary">
            Not medical advice
          </AppText>
        </View>
        <MessageCounter />
      </View>
      <Touchable aria-label="Need support now?" onPress={onOpenSupport} style={styles.support}>
        <Icon source={HeartHandshake} size={16} color="accentText" />
        <AppText variant="chip" color="accentText">
          Need support now?
        </AppText>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.gap,
    borderBottomWidth: 1,
    borderBottomColor: colors.cardBorder,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  titles: { flex: 1 },
  support: {
    minHeight: sizes.touchTarget,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
});

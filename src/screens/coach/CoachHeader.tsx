import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Pill } from '../../components/Pill';
import { colors, sizes, spacing } from '../../config/theme';
import { selectIsSupportMode, selectMessagesLeft } from '../../store/chat/selectors';
import { useAppSelector } from '../../store/hooks';
import { selectIsPremium } from '../../store/session/slice';
import { selectUsage } from '../../store/usage/slice';
import { CoachAvatar } from './CoachAvatar';
import { SupportLink } from './SupportLink';

// A premium member sees the counter only when this few messages are left.
const PREMIUM_COUNTER_THRESHOLD = 20;

function MessageCounter(): ReactElement | null {
  const messagesLeft = useAppSelector(selectMessagesLeft);
  const limit = useAppSelector(selectUsage)?.chatLimit;
  const isPremium = useAppSelector(selectIsPremium);
  const isSupportMode = useAppSelector(selectIsSupportMode);
  if (messagesLeft === null || isSupportMode) {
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
      <SupportLink onPress={onOpenSupport} style={styles.support} />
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
  support: { alignSelf: 'center' },
});

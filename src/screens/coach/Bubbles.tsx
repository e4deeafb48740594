import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { GradientFill } from '../../components/GradientFill';
import { colors, fonts, radii, spacing } from '../../config/theme';

const TAIL_RADIUS = 6;

interface MemberBubbleProps {
  text: string;
  hasFailed?: boolean;
}

export function MemberBubble({ text, hasFailed = false }: MemberBubbleProps): ReactElement {
  return (
    <View style={[styles.bubble, styles.member, hasFailed && styles.failed]}>
      {!hasFailed && <GradientFill />}
      <AppText
        selectable
        aria-label={`You: ${text}`}
        color={hasFailed ? 'text' : 'onAccent'}
        style={styles.memberText}
      >
        {text}
      </AppText>
    </View>
  );
}

export function CoachBubble({ children }: { children: ReactNode }): ReactElement {
  return <View style={[styles.bubble, styles.coach]}>{children}</View>;
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '86%',
    paddingHorizontal: 14,
    paddingVertical: 11,
    borderRadius: radii.leadCard,
    overflow: 'hidden',
  },
  member: { alignSelf: 'flex-end', borderBottomRightRadius: TAIL_RADIUS },
  memberText: { fontFamily: fonts.semiBold },
  failed: { borderWidth: 1, borderColor: colors.accentBorder, backgroundColor: colors.accentTint },
  coach: {
    alignSelf: 'flex-start',
    gap: spacing.small,
    borderBottomLeftRadius: TAIL_RADIUS,
    backgroundColor: colors.cardBorder,
  },
});

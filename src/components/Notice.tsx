import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../config/theme';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { AppText } from './AppText';
import { Icon, type IconSource } from './Icon';
import { TONE_COLORS, type Tone } from './IconBadge';

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconSource;
  /** A control at the trailing edge. */
  children?: ReactNode;
}

/** An inline message. Screen readers announce the `error` tone. */
export function Notice({ message, tone = 'neutral', icon, children }: NoticeProps): ReactElement {
  const isError = tone === 'error';
  const { foreground, background } = TONE_COLORS[tone];
  useAnnouncement(isError ? message : null);
  return (
    <View style={[styles.notice, { backgroundColor: colors[background] }]}>
      <Icon source={icon ?? (isError ? CircleAlert : Info)} size={18} color={foreground} />
      <AppText
        variant="small"
        color={tone === 'neutral' ? 'textSecondary' : 'text'}
        style={styles.message}
      >
        {message}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingHorizontal: 14,
    borderRadius: radii.card,
  },
  message: { flex: 1, paddingVertical: spacing.gap },
});

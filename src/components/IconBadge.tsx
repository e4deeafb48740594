import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, type ColorName } from '../config/theme';
import { Icon, type IconSource } from './Icon';

export type Tone = 'accent' | 'success' | 'gold' | 'night' | 'error' | 'neutral';

export const TONE_COLORS: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  accent: { foreground: 'accentText', background: 'accentTint' },
  success: { foreground: 'success', background: 'successTint' },
  gold: { foreground: 'gold', background: 'goldTint' },
  night: { foreground: 'night', background: 'nightTint' },
  error: { foreground: 'error', background: 'errorTint' },
  neutral: { foreground: 'textSecondary', background: 'card' },
};

interface IconBadgeProps {
  icon: IconSource;
  tone?: Tone;
  size?: number;
}

/** An icon on a tinted disc. */
export function IconBadge({ icon, tone = 'accent', size = 44 }: IconBadgeProps): ReactElement {
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View
      style={[styles.badge, { width: size, height: size, backgroundColor: colors[background] }]}
    >
      <Icon source={icon} color={foreground} size={Math.round(size * 0.45)} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.capsule },
});

import { useId, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { colors } from '../config/theme';

const GLOW_SIZE = 420;

function BackgroundGlow(): ReactElement {
  const gradientId = useId();
  return (
    <View aria-hidden style={styles.glow}>
      <Svg width={GLOW_SIZE} height={GLOW_SIZE}>
        <Defs>
          <RadialGradient id={gradientId} cx="0.85" cy="0" fx="0.85" fy="0" r="0.68">
            <Stop offset="0" stopColor={colors.accent} stopOpacity={0.17} />
            <Stop offset="1" stopColor={colors.accent} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width={GLOW_SIZE} height={GLOW_SIZE} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

/** The background of every screen. Its content starts below the status bar. */
export function Screen({ children }: { children?: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <BackgroundGlow />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background, overflow: 'hidden' },
  glow: { position: 'absolute', top: 0, right: 0, pointerEvents: 'none' },
});

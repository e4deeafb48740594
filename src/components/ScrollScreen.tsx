import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../config/theme';
import { GradientFill } from './GradientFill';
import { Screen } from './Screen';

const KEYBOARD_CLEARANCE = 96;

interface ScrollScreenProps {
  header?: ReactNode;
  /** Stays at the bottom edge. A form keeps its button in `children`, so the keyboard lifts it. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A stack screen whose content scrolls and keeps the focused field above the keyboard. */
export function ScrollScreen({ header, footer, children }: ScrollScreenProps): ReactElement {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.card);
  return (
    <Screen>
      {header}
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        tabIndex={0}
        contentContainerStyle={[styles.content, !footer && { paddingBottom }]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer ? (
        <View style={[styles.footer, { paddingBottom }]}>
          <View style={styles.fade}>
            <GradientFill name="fadeToBackground" direction="vertical" />
          </View>
          {footer}
        </View>
      ) : null}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.gap,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.tiny,
    paddingBottom: spacing.gap,
  },
  fade: {
    position: 'absolute',
    top: -spacing.gap,
    left: 0,
    right: 0,
    height: spacing.gap,
    pointerEvents: 'none',
  },
  footer: { gap: spacing.small, paddingHorizontal: spacing.screen, paddingTop: spacing.small },
});

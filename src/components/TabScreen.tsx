import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../config/theme';
import { useTabBarClearance } from '../hooks/useTabBarClearance';
import { Screen } from './Screen';

/** A tab whose content scrolls clear of the floating tab bar. */
export function TabScreen({ children }: { children: ReactNode }): ReactElement {
  const paddingBottom = useTabBarClearance();
  return (
    <Screen>
      <ScrollView
        showsVerticalScrollIndicator={false}
        tabIndex={0}
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        {children}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.gap,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.gap,
  },
});

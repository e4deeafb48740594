import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Screen } from '../components/Screen';
import { spacing } from '../config/theme';
import { useRefreshControl } from '../hooks/useRefreshControl';
import { useTabBarClearance } from '../hooks/useTabBarClearance';

/** A tab whose content scrolls clear of the floating tab bar. Pulling it down syncs. */
export function TabScreen({ children }: { children: ReactNode }): ReactElement {
  const paddingBottom = useTabBarClearance();
  const refreshControl = useRefreshControl();
  return (
    <Screen>
      <ScrollView
        refreshControl={refreshControl}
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

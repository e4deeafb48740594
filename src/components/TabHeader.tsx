import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../config/theme';
import { AppText } from './AppText';

interface TabHeaderProps {
  title: string;
  overline?: string;
  /** Controls at the trailing edge. */
  children?: ReactNode;
}

export function TabHeader({ title, overline, children }: TabHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        {overline !== undefined && (
          <AppText variant="small" color="textSecondary" numberOfLines={1}>
            {overline}
          </AppText>
        )}
        <AppText variant="title" role="heading">
          {title}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
  titles: { flex: 1 },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Tag } from '../../components/Tag';
import { spacing } from '../../config/theme';
import type { ResultRow } from '../../utils/scanResults';

export function ResultRows({ rows }: { rows: ResultRow[] }): ReactElement {
  return (
    <View style={styles.rows}>
      {rows.map(({ title, detail, direction, difference }) => (
        <View key={title} accessible style={styles.row}>
          <View style={styles.text}>
            <AppText variant="strong">{title}</AppText>
            <AppText variant="caption" color="textSecondary">
              {detail}
            </AppText>
          </View>
          {difference !== null && (
            <Tag label={difference} tone={direction === 'up' ? 'success' : 'neutral'} />
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: spacing.gap },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
  text: { flex: 1 },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { spacing } from '../../config/theme';
import type { Schemas } from '../../types/api';

/** The start of a collapsed week's actions. */
export function WeekPreview({ week }: { week: Schemas['WeekResponse'] }): ReactElement {
  const groups = { Skincare: week.skincareActions, Lifestyle: week.lifestyleActions };
  return (
    <View style={styles.preview}>
      {Object.entries(groups).map(([title, actions]) => (
        <View key={title} style={styles.row}>
          <AppText variant="label" color="textCaption" style={styles.title}>
            {title}
          </AppText>
          <AppText variant="small" style={styles.action}>
            {actions[0]}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { gap: spacing.tiny, paddingHorizontal: spacing.card, paddingBottom: spacing.card },
  row: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.small },
  title: { minWidth: 68 },
  action: { flex: 1 },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../config/theme';
import { AppText } from './AppText';
import { Card } from './Card';
import type { IconSource } from './Icon';
import { IconBadge, type Tone } from './IconBadge';

export interface Stat {
  icon: IconSource;
  tone: Tone;
  value: number | string;
  label: string;
}

/** Figures side by side, each in its own card. */
export function StatCards({ stats }: { stats: Stat[] }): ReactElement {
  return (
    <View style={styles.row}>
      {stats.map(({ icon, tone, value, label }) => (
        <Card key={label} accessible style={styles.card}>
          <IconBadge icon={icon} tone={tone} size={40} />
          <View style={styles.text}>
            <AppText variant="heading">{value}</AppText>
            <AppText variant="caption" color="textSecondary">
              {label}
            </AppText>
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.small },
  card: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10, padding: spacing.gap },
  text: { flex: 1 },
});

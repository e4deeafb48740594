import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../config/theme';
import { AppText } from './AppText';
import { Card } from './Card';

export interface Figure {
  label: string;
  value: number | string;
  unit: string;
}

export function createDayFigure(label: string, dayCount: number): Figure {
  return { label, value: dayCount, unit: dayCount === 1 ? 'day' : 'days' };
}

/** Figures side by side, each in its own card. */
export function FigureTiles({ figures }: { figures: Figure[] }): ReactElement {
  return (
    <View style={styles.row}>
      {figures.map(({ label, value, unit }) => (
        <Card
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value} ${unit}`}
          style={styles.tile}
        >
          <AppText variant="caption" color="textSecondary">
            {label}
          </AppText>
          <AppText variant="title">{value}</AppText>
          <AppText variant="caption" color="textSecondary">
            {unit}
          </AppText>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.small },
  tile: { flex: 1, padding: spacing.gap },
});

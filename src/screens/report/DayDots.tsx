import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GradientFill } from '../../components/GradientFill';
import { Icon } from '../../components/Icon';
import { colors, radii } from '../../config/theme';
import type { DayTotal } from '../../utils/dayTotals';
import { isOnTrack } from '../../utils/streak';

interface DayDotsProps {
  days: DayTotal[];
  columnCount: number;
}

/** A decorative dot for each day, ticked when it was on track. */
export function DayDots({ days, columnCount }: DayDotsProps): ReactElement {
  return (
    <View aria-hidden style={styles.grid}>
      {days.map((day) => (
        <View
          key={day.date}
          style={[styles.cell, { width: `${Math.floor(1000 / columnCount) / 10}%` }]}
        >
          <View style={[styles.dot, day.doneCount > 0 && styles.begun]}>
            {isOnTrack(day) && <GradientFill direction="diagonal" />}
            {isOnTrack(day) && <Icon source={Check} size={14} color="onAccent" strokeWidth={3} />}
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -3 },
  cell: { padding: 3 },
  dot: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.capsule,
    backgroundColor: colors.control,
    overflow: 'hidden',
  },
  begun: { backgroundColor: colors.accentBorder },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../components/AppText';
import { GradientFill } from '../components/GradientFill';
import { colors, radii } from '../config/theme';
import { useAppSelector } from '../store/hooks';
import { selectMemberDate } from '../store/plans/clock';
import type { DayTotal } from '../utils/dayTotals';
import { isOnTrack } from '../utils/streak';

interface DayDotsProps {
  days: DayTotal[];
  /** The plan day of the first of `days`. */
  firstDay?: number;
  columnCount: number;
}

/** A decorative dot for each day, filled when it was on track. Show the count as text beside it. */
export function DayDots({ days, firstDay = 1, columnCount }: DayDotsProps): ReactElement {
  const today = useAppSelector(selectMemberDate);
  // Rounded down, so that a row's last dot never wraps.
  const width = `${Math.floor(1000 / columnCount) / 10}%` as const;
  return (
    <View aria-hidden style={styles.grid}>
      {days.map((day, index) => (
        <View key={day.date} style={[styles.cell, { width }]}>
          <View style={[styles.dot, day.doneCount > 0 && day.date !== today && styles.begun]}>
            {isOnTrack(day) && <GradientFill direction="diagonal" />}
            <AppText
              variant="chip"
              color={isOnTrack(day) ? 'onAccent' : 'text'}
              maxFontSizeMultiplier={1}
            >
              {firstDay + index}
            </AppText>
            {day.date === today && <View style={styles.today} />}
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -2 },
  cell: { padding: 2 },
  dot: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.capsule,
    backgroundColor: colors.control,
    overflow: 'hidden',
  },
  begun: { backgroundColor: colors.accentBorder },
  today: {
    ...StyleSheet.absoluteFill,
    borderRadius: radii.capsule,
    borderWidth: 2,
    borderColor: colors.text,
  },
});

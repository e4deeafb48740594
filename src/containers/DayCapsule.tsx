import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../components/AppText';
import { GradientFill } from '../components/GradientFill';
import { Touchable } from '../components/Touchable';
import { colors, radii, sizes } from '../config/theme';
import { useAppSelector } from '../store/hooks';
import { selectMemberDate } from '../store/plans/clock';
import { selectDayTotal } from '../store/plans/selectors';
import { addCalendarDays, formatDate, type CalendarDate } from '../utils/calendar';
import { isOnTrack } from '../utils/streak';

interface DayCapsuleProps {
  date: CalendarDate;
  /** The plan day, or undefined to show the day of the month. */
  day: number | undefined;
  isSelected: boolean;
  onPress(): void;
}

export function formatRelativeDate(date: CalendarDate, today: CalendarDate): string {
  if (date === today) {
    return 'today';
  }
  return date === addCalendarDays(today, -1) ? 'yesterday' : formatDate(date, 'EEEE d MMMM');
}

/** A radio for one day: filled when on track, and tinted once begun. */
export function DayCapsule({ date, day, isSelected, onPress }: DayCapsuleProps): ReactElement {
  const today = useAppSelector(selectMemberDate);
  const doneCount = useAppSelector((state) => selectDayTotal(state, date).doneCount);
  const totalCount = useAppSelector((state) => selectDayTotal(state, date).totalCount);
  const isFilled = isOnTrack({ doneCount, totalCount });
  const color = isFilled ? 'onAccent' : 'text';
  const dayName = day === undefined ? formatDate(date, 'd MMM') : `Day ${day}`;
  return (
    <Touchable
      role="radio"
      aria-label={`${dayName}, ${formatRelativeDate(
        date,
        today,
      )}, ${doneCount} of ${totalCount} done`}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.capsule, doneCount > 0 && date !== today && styles.begun]}>
        {isFilled && <GradientFill direction="diagonal" />}
        <AppText variant="caption" color={date === today && !isFilled ? 'accentText' : color}>
          {formatDate(date, 'EEEEE')}
        </AppText>
        <AppText variant="strong" color={color} maxFontSizeMultiplier={1.3}>
          {day ?? formatDate(date, 'd')}
        </AppText>
        {isSelected && <View style={styles.selection} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { flexGrow: 1, flexBasis: 0, minWidth: sizes.touchTarget, padding: 3 },
  capsule: {
    alignItems: 'center',
    paddingVertical: 7,
    borderRadius: radii.capsule,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  begun: { backgroundColor: colors.accentBorder },
  selection: {
    ...StyleSheet.absoluteFill,
    borderRadius: radii.capsule,
    borderWidth: 2,
    borderColor: colors.text,
  },
});

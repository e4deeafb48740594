import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { GradientFill } from '../../components/GradientFill';
import { Touchable } from '../../components/Touchable';
import { colors, radii, spacing } from '../../config/theme';
import { useAppSelector } from '../../store/hooks';
import { selectDayTotals } from '../../store/plans/selectors';
import { formatDate } from '../../utils/calendar';
import { countsForStreak } from '../../utils/planProgress';

interface DayCapsulesProps {
  days: number[];
  today: number;
  selectedDay: number;
  onSelect(day: number): void;
}

export function DayCapsules({
  days,
  today,
  selectedDay,
  onSelect,
}: DayCapsulesProps): ReactElement {
  const totals = useAppSelector(selectDayTotals);
  return (
    <View role="radiogroup" aria-label="Day" style={styles.row}>
      {days.map((day) => {
        const total = totals[day - 1];
        if (!total) {
          return null;
        }
        const isAchieved = countsForStreak(total);
        const color = isAchieved ? 'onAccent' : 'text';
        const dateName = day === today ? 'today' : formatDate(total.date, 'EEEE d MMMM');
        return (
          <Touchable
            key={day}
            role="radio"
            aria-label={`Day ${day}, ${dateName}, ${total.doneCount} of ${total.totalCount} done`}
            aria-checked={day === selectedDay}
            onPress={() => onSelect(day)}
            style={styles.target}
          >
            <View style={styles.capsule}>
              {isAchieved && <GradientFill direction="diagonal" />}
              <AppText
                variant="caption"
                color={day === today && !isAchieved ? 'accentText' : color}
              >
                {formatDate(total.date, 'EEEEE')}
              </AppText>
              <AppText variant="strong" color={color}>
                {day}
              </AppText>
              {day === selectedDay && <View style={styles.selection} />}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  // Seven 44-point targets need almost the card's whole width on a small phone.
  row: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.gap },
  target: { width: '14.28%', padding: 3 },
  capsule: {
    alignItems: 'center',
    paddingVertical: 9,
    borderRadius: radii.capsule,
    backgroundColor: colors.control,
    overflow: 'hidden',
  },
  selection: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    borderRadius: radii.capsule,
    borderWidth: 2,
    borderColor: colors.text,
  },
});

import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { uses24HourClock } from 'react-native-localize';

import { AppText } from '../components/AppText';
import { Touchable } from '../components/Touchable';
import { colors, radii, sizes, spacing } from '../config/theme';
import { formatClockTime } from '../utils/calendar';
import type { TimePickerViewProps } from './types';

// The picker edits an instant. In UTC, no time zone change or skipped hour can shift its clock time.
const TIME_ZONE = 'UTC';

function formatTwelveHourTime(date: Date): string {
  const hours = date.getUTCHours();
  const minutes = String(date.getUTCMinutes()).padStart(2, '0');
  return `${hours % 12 || 12}:${minutes} ${hours < 12 ? 'am' : 'pm'}`;
}

/** iOS has an inline control. Android has only a dialog, so a button opens it. */
export function TimePickerView({ label, value, onChange }: TimePickerViewProps): ReactElement {
  const date = new Date(`2000-01-01T${value}:00Z`);
  const pickerProps = {
    mode: 'time',
    value: date,
    timeZoneName: TIME_ZONE,
    onValueChange: (_event: unknown, newDate: Date) =>
      onChange(formatClockTime(newDate.getUTCHours(), newDate.getUTCMinutes())),
  } as const;

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...pickerProps}
        accessibilityLabel={label}
        display="compact"
        themeVariant="dark"
        accentColor={colors.accent}
      />
    );
  }

  const is24Hour = uses24HourClock();
  const timeText = is24Hour ? value : formatTwelveHourTime(date);
  return (
    <Touchable
      role="button"
      aria-label={`${label}, ${timeText}`}
      onPress={() => DateTimePickerAndroid.open({ ...pickerProps, is24Hour })}
      style={styles.button}
    >
      <AppText variant="strong">{timeText}</AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.card,
    borderRadius: radii.small,
    backgroundColor: colors.control,
  },
});

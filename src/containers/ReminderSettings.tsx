import BellOff from 'lucide-react-native/icons/bell-off';
import Clock from 'lucide-react-native/icons/clock';
import Moon from 'lucide-react-native/icons/moon';
import Sunrise from 'lucide-react-native/icons/sunrise';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { IconRow } from '../components/IconRow';
import { Notice } from '../components/Notice';
import { SwitchRow } from '../components/SwitchRow';
import { spacing } from '../config/theme';
import { useDevice } from '../hooks/useDevice';
import { usePermission } from '../hooks/usePermission';
import type { ReminderName, Schedule } from '../services/reminders/schedule';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectDayStart } from '../store/plans/clock';
import { selectHasReminder, selectSchedule } from '../store/reminders/selectors';
import { changeSchedule, switchReminder } from '../store/reminders/thunks';
import { reportError } from '../utils/reportError';

const REMINDERS = {
  morningReminder: { label: 'Morning reminder', icon: Sunrise, tone: 'gold' },
  nightReminder: { label: 'Night reminder', icon: Moon, tone: 'night' },
} as const;

interface TimeRowProps {
  label: string;
  field: keyof Schedule;
  time: string;
}

function TimeRow({ label, field, time }: TimeRowProps): ReactElement {
  const dispatch = useAppDispatch();
  const { TimePickerView } = useDevice();
  return (
    <View style={styles.timeRow}>
      <AppText color="textSecondary" style={styles.timeLabel}>
        Time
      </AppText>
      <TimePickerView
        label={label}
        value={time}
        onChange={(newTime) => dispatch(changeSchedule(field, newTime))}
      />
    </View>
  );
}

interface ReminderRowProps {
  name: ReminderName;
  onEnable(): void;
}

function ReminderRow({ name, onEnable }: ReminderRowProps): ReactElement {
  const dispatch = useAppDispatch();
  const time = useAppSelector((state) => selectSchedule(state)[name]);
  const { label, icon, tone } = REMINDERS[name];

  function setEnabled(isEnabled: boolean): void {
    if (isEnabled) {
      onEnable();
    }
    dispatch(switchReminder(name, isEnabled)).catch(reportError);
  }

  return (
    <View>
      <SwitchRow label={label} icon={icon} tone={tone} isOn={time !== null} onChange={setEnabled} />
      {time !== null && <TimeRow label={`${label} time`} field={name} time={time} />}
    </View>
  );
}

function DayStartCard(): ReactElement {
  const dayStart = useAppSelector(selectDayStart);
  return (
    <Card style={styles.dayStartCard}>
      <IconRow
        icon={Clock}
        title="My day starts"
        message="Anything earlier counts as the day before. On night shifts, pick a time just before you get up."
      />
      <TimeRow label="My day starts at" field="dayStart" time={dayStart} />
    </Card>
  );
}

/** The reminders and the day's start. Switching a reminder on asks for the permission. */
export function ReminderSettings(): ReactElement {
  const { permission } = useDevice().notifications;
  const { status, request } = usePermission(permission);
  const hasReminder = useAppSelector(selectHasReminder);
  return (
    <>
      <Card style={styles.card}>
        <ReminderRow name="morningReminder" onEnable={request} />
        <ReminderRow name="nightReminder" onEnable={request} />
      </Card>
      {hasReminder && status !== null && status !== 'granted' && (
        <Notice
          tone="gold"
          icon={BellOff}
          message="Notifications are off, so reminders can't appear."
        >
          {status === 'denied' ? (
            <Button variant="text" label="Allow" onPress={request} />
          ) : (
            <Button
              variant="text"
              label="Open settings"
              onPress={() => permission.openSettings()}
            />
          )}
        </Notice>
      )}
      <DayStartCard />
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.tiny },
  dayStartCard: { gap: spacing.small, paddingBottom: spacing.tiny },
  timeRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 48,
    paddingBottom: spacing.gap,
  },
  timeLabel: { flex: 1 },
});

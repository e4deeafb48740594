import BellOff from 'lucide-react-native/icons/bell-off';
import Moon from 'lucide-react-native/icons/moon';
import Sunrise from 'lucide-react-native/icons/sunrise';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { Notice } from '../components/Notice';
import { SwitchRow } from '../components/SwitchRow';
import { spacing } from '../config/theme';
import { useDevice } from '../hooks/useDevice';
import { usePermission } from '../hooks/usePermission';
import type { ReminderName } from '../services/reminders/schedule';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { updateProfile } from '../store/session/profileThunks';
import { selectUser } from '../store/session/slice';
import { toastShown } from '../store/toast/slice';
import { describeError } from '../utils/errorMessages';

export const REMINDERS = {
  morningReminder: { label: 'Morning reminder', icon: Sunrise, tone: 'gold', defaultTime: '07:30' },
  nightReminder: { label: 'Night reminder', icon: Moon, tone: 'night', defaultTime: '21:00' },
} as const;

interface ReminderRowProps {
  name: ReminderName;
  onEnable(): void;
}

function ReminderRow({ name, onEnable }: ReminderRowProps): ReactElement {
  const dispatch = useAppDispatch();
  const { TimePickerView } = useDevice();
  const savedTime = useAppSelector((state) => selectUser(state)?.[name] ?? null);
  const [pendingChange, setPendingChange] = useState<{ time: string | null } | null>(null);
  const time = pendingChange ? pendingChange.time : savedTime;
  const { label, icon, tone, defaultTime } = REMINDERS[name];

  async function saveTime(newTime: string | null): Promise<void> {
    const change = { time: newTime };
    setPendingChange(change);
    try {
      await dispatch(updateProfile({ [name]: newTime }));
    } catch (error) {
      dispatch(toastShown({ message: describeError(error), tone: 'error' }));
    }
    setPendingChange((current) => (current === change ? null : current));
  }

  function setEnabled(isEnabled: boolean): void {
    if (isEnabled) {
      onEnable();
    }
    void saveTime(isEnabled ? defaultTime : null);
  }

  return (
    <View>
      <SwitchRow label={label} icon={icon} tone={tone} isOn={time !== null} onChange={setEnabled} />
      {time !== null && (
        <View style={styles.timeRow}>
          <AppText color="textSecondary" style={styles.timeLabel}>
            Time
          </AppText>
          <TimePickerView label={`${label} time`} value={time} onChange={saveTime} />
        </View>
      )}
    </View>
  );
}

/** The reminder switches and times. Switching one on asks for the notification permission. */
export function ReminderSettings(): ReactElement {
  const { permission } = useDevice().notifications;
  const { status, request } = usePermission(permission);
  const user = useAppSelector(selectUser);
  const hasReminder = Boolean(user?.morningReminder ?? user?.nightReminder);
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
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.tiny },
  timeRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 48,
    paddingBottom: spacing.gap,
  },
  timeLabel: { flex: 1 },
});

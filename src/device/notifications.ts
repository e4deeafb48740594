import notifee, { AlarmType, EventType, TriggerType, type Event } from '@notifee/react-native';
import { Platform } from 'react-native';

import { colors } from '../config/theme';
import { createNotificationPermission } from './permissions';
import type { Notifications, ScheduledNotification } from './types';

const CHANNEL = { id: 'reminders', name: 'Routine reminders', sound: 'default' };

async function scheduleNotification({
  timestamp,
  ...content
}: ScheduledNotification): Promise<void> {
  // Notifee throws on a time that has passed.
  if (timestamp <= Date.now()) {
    return;
  }
  await notifee.createTriggerNotification(
    {
      ...content,
      android: {
        channelId: CHANNEL.id,
        smallIcon: 'ic_notification',
        color: colors.accent,
        // Without a press action, a tap does not open the app.
        pressAction: { id: 'default' },
      },
      ios: { sound: 'default' },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp,
      // An inexact alarm also fires in Doze, and needs no exact-alarm permission.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    },
  );
}

export function createNotifications(): Notifications {
  const permission = createNotificationPermission();
  const pressListeners = new Set<() => void>();

  function notifyPressListeners(): void {
    pressListeners.forEach((listener) => listener());
  }

  async function handleEvent({ type }: Event): Promise<void> {
    if (type === EventType.PRESS) {
      notifyPressListeners();
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    permission,

    async replaceAll(notifications) {
      await notifee.cancelTriggerNotifications();
      // Granting the permission returns the app to the foreground, which reschedules.
      if (notifications.length > 0 && (await permission.check()) === 'granted') {
        await notifee.createChannel(CHANNEL);
        await Promise.all(notifications.map(scheduleNotification));
      }
    },

    subscribeToPress(listener) {
      pressListeners.add(listener);
      // iOS reports the press that launched the app as a foreground event; Android must be asked.
      if (Platform.OS === 'android') {
        void notifee.getInitialNotification().then((initial) => initial && notifyPressListeners());
      }
      return () => pressListeners.delete(listener);
    },
  };
}

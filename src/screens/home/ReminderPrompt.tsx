import Bell from 'lucide-react-native/icons/bell';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { InfoCard } from '../../components/InfoCard';
import { REMINDERS } from '../../containers/ReminderSettings';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDevice } from '../../hooks/useDevice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { updateProfile } from '../../store/session/profileThunks';
import { selectUser } from '../../store/session/slice';
import { toastShown } from '../../store/toast/slice';
import { describeError } from '../../utils/errorMessages';

const DISMISSED_KEY = 'reminderPromptDismissed';

/** Offers reminders once on each phone, since a new phone needs its own permission. */
export function ReminderPrompt(): ReactElement | null {
  const dispatch = useAppDispatch();
  const { keyValueStorage, notifications } = useDevice();
  const user = useAppSelector(selectUser);
  const hasReminder = Boolean(user?.morningReminder ?? user?.nightReminder);
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    void Promise.all([
      keyValueStorage.getItem(DISMISSED_KEY),
      notifications.permission.check(),
    ]).then(([dismissal, status]) =>
      setIsVisible(!dismissal && !(hasReminder && status === 'granted')),
    );
  }, [keyValueStorage, notifications, hasReminder]);

  async function dismissPrompt(): Promise<void> {
    setIsVisible(false);
    await keyValueStorage.setItem(DISMISSED_KEY, 'true');
  }

  const enable = useAsyncAction(async () => {
    if ((await notifications.permission.request()) !== 'granted') {
      const message = "Allow notifications in your phone's settings to get reminders.";
      dispatch(toastShown({ message, tone: 'error' }));
      return;
    }
    if (!hasReminder) {
      await dispatch(
        updateProfile({
          morningReminder: REMINDERS.morningReminder.defaultTime,
          nightReminder: REMINDERS.nightReminder.defaultTime,
        }),
      );
    }
    dispatch(
      toastShown({ message: 'Reminders are on. Change them in Settings.', tone: 'success' }),
    );
    await dismissPrompt();
  });

  if (!isVisible) {
    return null;
  }
  return (
    <InfoCard
      icon={Bell}
      tone="night"
      title="Want a gentle nudge?"
      message={
        enable.error ? describeError(enable.error) : 'A reminder in the morning and at night.'
      }
      accessory={
        <IconButton icon={X} variant="plain" label="No reminders" onPress={dismissPrompt} />
      }
    >
      <Button
        variant="secondary"
        label="Turn on reminders"
        isLoading={enable.isPending}
        onPress={enable.run}
      />
    </InfoCard>
  );
}

import Bell from 'lucide-react-native/icons/bell';
import { useCallback, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { InfoCard } from '../../components/InfoCard';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDevice } from '../../hooks/useDevice';
import { useLoadedData } from '../../hooks/useLoadedData';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectHasReminder } from '../../store/reminders/selectors';
import { checkIsPromptAnswered, switchAllReminders } from '../../store/reminders/thunks';
import { toastShown } from '../../store/toast/slice';

/** Offers reminders once on each phone, since a new phone needs its own permission. */
export function ReminderPrompt(): ReactElement | null {
  const dispatch = useAppDispatch();
  const { notifications } = useDevice();
  const hasReminder = useAppSelector(selectHasReminder);
  const { data: isAnswered, reload } = useLoadedData(
    useCallback(() => dispatch(checkIsPromptAnswered(hasReminder)), [dispatch, hasReminder]),
  );

  const decline = useAsyncAction(async () => {
    await dispatch(switchAllReminders(false));
    reload();
  });

  const accept = useAsyncAction(async () => {
    if ((await notifications.permission.request()) !== 'granted') {
      const message = "Allow notifications in your phone's settings to get reminders.";
      dispatch(toastShown({ message, tone: 'error' }));
      return;
    }
    if (!hasReminder) {
      await dispatch(switchAllReminders(true));
    }
    const message = 'Reminders are on. Change them in Settings.';
    dispatch(toastShown({ message, tone: 'success' }));
    reload();
  });

  if (isAnswered !== false) {
    return null;
  }
  return (
    <InfoCard
      icon={Bell}
      tone="night"
      title="Want a gentle nudge?"
      message="A reminder in the morning and at night, until that routine is done."
    >
      <Button
        variant="secondary"
        label="Turn on reminders"
        isLoading={accept.isPending}
        onPress={accept.run}
      />
      <Button variant="text" label="No reminders" onPress={decline.run} />
    </InfoCard>
  );
}

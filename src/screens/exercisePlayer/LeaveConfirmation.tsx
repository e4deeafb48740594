import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { Dialog } from '../../components/Dialog';

interface LeaveConfirmationProps {
  onOpen(): void;
  onCancel(): void;
}

/** While mounted, asks before the close button, Android's back button or a swipe leaves. */
export function LeaveConfirmation({ onOpen, onCancel }: LeaveConfirmationProps): ReactElement {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(true, ({ data }) => {
    setBlockedAction(data.action);
    onOpen();
  });

  function leave(): void {
    setBlockedAction(null);
    if (blockedAction) {
      navigation.dispatch(blockedAction);
    }
  }

  function cancel(): void {
    setBlockedAction(null);
    onCancel();
  }

  return (
    <Dialog
      isVisible={blockedAction !== null}
      title="Leave this exercise?"
      message="It only counts once you reach the end. You can skip any step that doesn't feel right."
      confirmButton={{ label: 'Leave', variant: 'danger', onPress: leave }}
      cancelLabel="Keep going"
      onCancel={cancel}
    />
  );
}

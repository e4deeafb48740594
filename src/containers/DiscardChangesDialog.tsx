import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { Dialog } from '../components/Dialog';

interface DiscardChangesDialogProps {
  hasChanges: boolean;
  message: string;
}

/** Asks before the screen is left while `hasChanges` is true. */
export function DiscardChangesDialog({
  hasChanges,
  message,
}: DiscardChangesDialogProps): ReactElement {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

  function discardChanges(): void {
    setBlockedAction(null);
    if (blockedAction) {
      navigation.dispatch(blockedAction);
    }
  }

  return (
    <Dialog
      isVisible={blockedAction !== null}
      title="Discard your changes?"
      message={message}
      confirmButton={{ label: 'Discard', variant: 'danger', onPress: discardChanges }}
      cancelLabel="Keep editing"
      onCancel={() => setBlockedAction(null)}
    />
  );
}

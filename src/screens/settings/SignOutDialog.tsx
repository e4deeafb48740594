import CloudOff from 'lucide-react-native/icons/cloud-off';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';

import { Dialog } from '../../components/Dialog';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectUnsyncedChangeCount } from '../../store/outbox/slice';
import { signOut } from '../../store/session/thunks';
import { formatCount } from '../../utils/text';

export function SignOutDialog({ onClose }: { onClose(): void }): ReactElement {
  const dispatch = useAppDispatch();
  const unsyncedCount = useAppSelector(selectUnsyncedChangeCount);
  const { run, isPending } = useAsyncAction(() => dispatch(signOut()));
  const button = { isLoading: isPending, onPress: run };

  if (unsyncedCount > 0) {
    const changes = formatCount(unsyncedCount, 'change');
    return (
      <Dialog
        isVisible
        icon={CloudOff}
        tone="gold"
        title="Some ticks haven't synced"
        message={`Signing out now loses ${changes} saved only on this phone. Go online first to keep your progress.`}
        confirmButton={{ ...button, label: 'Sign out anyway', variant: 'danger' }}
        cancelLabel="Stay signed in"
        onCancel={onClose}
      />
    );
  }
  return (
    <Dialog
      isVisible
      icon={LogOut}
      title="Sign out?"
      message="This clears your data from this phone. It all comes back when you sign in again."
      confirmButton={{ ...button, label: 'Sign out' }}
      onCancel={onClose}
    />
  );
}

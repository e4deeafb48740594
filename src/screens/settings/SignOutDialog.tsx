import CloudOff from 'lucide-react-native/icons/cloud-off';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';

import { Dialog } from '../../components/Dialog';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { selectOutgoingMessages } from '../../store/chat/slice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectUnsyncedChangeCount } from '../../store/outbox/slice';
import { selectUser } from '../../store/session/slice';
import { signOut } from '../../store/session/thunks';
import type { RootState } from '../../store/types';
import { formatCount } from '../../utils/text';

/** Says what signing out would lose, or is empty. */
function selectSignOutWarning(state: RootState): string {
  const changeCount = selectUnsyncedChangeCount(state);
  const messageCount = selectOutgoingMessages(state).length;
  const changes = formatCount(changeCount, 'change');
  const messages = formatCount(messageCount, 'unsent message');
  return [
    changeCount > 0 &&
      `Signing out now loses ${changes} saved only on this phone. Go online first to keep your progress.`,
    messageCount > 0 && `Coach has ${messages}, which signing out removes.`,
    selectUser(state)?.email === null &&
      'Your account has no email, so you may not be able to sign in again. Add one first.',
  ]
    .filter(Boolean)
    .join(' ');
}

export function SignOutDialog({ onClose }: { onClose(): void }): ReactElement {
  const dispatch = useAppDispatch();
  const warning = useAppSelector(selectSignOutWarning);
  const { run, isPending } = useAsyncAction(() => dispatch(signOut()));
  const button = { isLoading: isPending, onPress: run };

  if (warning !== '') {
    return (
      <Dialog
        isVisible
        icon={CloudOff}
        tone="gold"
        title="Before you sign out"
        message={warning}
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

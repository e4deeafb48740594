import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';

import { Dialog } from '../../components/Dialog';
import { FormStatus } from '../../containers/FormStatus';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { selectAccountSwitch } from '../../store/accounts/slice';
import { cancelAccountSwitch, confirmAccountSwitch } from '../../store/accounts/thunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { formatCount } from '../../utils/text';

/** Asks before a sign-in erases the unsent changes of the account whose session expired. */
export function AccountSwitchDialog(): ReactElement | null {
  const dispatch = useAppDispatch();
  const accountSwitch = useAppSelector(selectAccountSwitch);
  const { run, isPending, error } = useAsyncAction(() => dispatch(confirmAccountSwitch()));
  if (accountSwitch === null) {
    return null;
  }
  const { email, unsentCount } = accountSwitch.previousAccount;
  const changes = formatCount(unsentCount, 'change');
  return (
    <Dialog
      isVisible
      icon={CloudOff}
      tone="gold"
      title="Switch accounts?"
      message={`This loses ${changes} saved only on this phone. To keep your progress, sign in to ${
        email ?? 'the last account'
      } first.`}
      confirmButton={{
        label: 'Switch anyway',
        variant: 'danger',
        isLoading: isPending,
        onPress: run,
      }}
      onCancel={() => !isPending && dispatch(cancelAccountSwitch())}
    >
      <FormStatus error={error} />
    </Dialog>
  );
}

import Crown from 'lucide-react-native/icons/crown';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { Notice } from '../../components/Notice';
import { TextField } from '../../components/TextField';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { selectPendingStatus, selectPremiumEnd } from '../../store/billing/selectors';
import { openSubscriptionSettings } from '../../store/billing/thunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { deleteAccount } from '../../store/privacy/thunks';
import { selectIsPremium } from '../../store/session/slice';
import type { RootState } from '../../store/types';
import { describeError } from '../../utils/errorMessages';

const CONFIRMATION_WORD = 'DELETE';

function selectBillingWarning(state: RootState): string | null {
  const pendingStatus = selectPendingStatus(state);
  if (pendingStatus === 'pending') {
    return 'A purchase is waiting for approval. Once approved, the store bills you until you cancel it there.';
  }
  const mayBeSubscribed =
    selectIsPremium(state) || pendingStatus !== null || selectPremiumEnd(state) === 'unconfirmed';
  return mayBeSubscribed
    ? 'The store keeps billing you for Premium until you cancel it there.'
    : null;
}

export function DeleteDataDialog({ onClose }: { onClose(): void }): ReactElement {
  const dispatch = useAppDispatch();
  const billingWarning = useAppSelector(selectBillingWarning);
  const [typedText, setTypedText] = useState('');
  const { run, isPending, error } = useAsyncAction(() => dispatch(deleteAccount()));
  return (
    <Dialog
      isVisible
      icon={Trash2}
      tone="error"
      title="Delete your data?"
      message="This erases your photos, scans, plans, messages and account. It can't be undone."
      confirmButton={{
        label: 'Delete everything',
        variant: 'danger',
        // Keyboards add a space after a suggested word.
        isDisabled: typedText.trim() !== CONFIRMATION_WORD,
        isLoading: isPending,
        onPress: run,
      }}
      onCancel={() => !isPending && onClose()}
    >
      {billingWarning !== null && (
        <>
          <Notice tone="gold" icon={Crown} message={billingWarning} />
          <Button
            label="Manage subscription"
            variant="text"
            onPress={() => dispatch(openSubscriptionSettings())}
          />
        </>
      )}
      <TextField
        label={`Type ${CONFIRMATION_WORD} to confirm`}
        value={typedText}
        onChangeText={setTypedText}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        hint={typedText === typedText.toUpperCase() ? undefined : 'Use capital letters.'}
        error={error ? describeError(error) : undefined}
      />
    </Dialog>
  );
}

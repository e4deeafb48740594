import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';

import { Dialog } from '../../components/Dialog';
import LIMITS from '../../config/accountLimits.generated.json';
import { FormStatus } from '../../containers/FormStatus';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useAppDispatch } from '../../store/hooks';
import { deleteAccount } from '../../store/privacy/thunks';

interface UnderageDialogProps {
  isVisible: boolean;
  onClose(): void;
}

export function UnderageDialog({ isVisible, onClose }: UnderageDialogProps): ReactElement {
  const dispatch = useAppDispatch();
  const { run, isPending, error } = useAsyncAction(() => dispatch(deleteAccount()));
  return (
    <Dialog
      isVisible={isVisible}
      icon={Heart}
      title={`Aglow is for ages ${LIMITS.minAge} and up`}
      message="You're great just as you are. We haven't saved your answers, and we can remove your account now."
      confirmButton={{ label: 'Remove my account', isLoading: isPending, onPress: run }}
      cancelLabel="Go back"
      onCancel={onClose}
    >
      <FormStatus error={error} />
    </Dialog>
  );
}

import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';

import { Dialog } from '../../components/Dialog';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useAppDispatch } from '../../store/hooks';
import { deleteScan } from '../../store/scans/thunks';
import { toastShown } from '../../store/toast/slice';
import { describeError } from '../../utils/errorMessages';

interface DeleteScanButtonProps {
  scanId: string;
  onDeleted(): void;
}

export function DeleteScanButton({ scanId, onDeleted }: DeleteScanButtonProps): ReactElement {
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useAsyncAction(async () => {
    await dispatch(deleteScan(scanId));
    dispatch(toastShown({ message: 'Scan deleted', tone: 'success' }));
    setIsConfirming(false);
    onDeleted();
  });
  return (
    <>
      <IconButton icon={Trash2} label="Delete this scan" onPress={() => setIsConfirming(true)} />
      <Dialog
        isVisible={isConfirming}
        icon={Trash2}
        tone="error"
        title="Delete this scan?"
        message="Its photo and results go for good, on all your phones. Your plan stays, and you won't get the scan back to use again."
        confirmButton={{
          label: 'Delete scan',
          variant: 'danger',
          isLoading: deletion.isPending,
          onPress: deletion.run,
        }}
        cancelLabel="Keep it"
        onCancel={() => setIsConfirming(deletion.isPending)}
      >
        {deletion.error ? <Notice tone="error" message={describeError(deletion.error)} /> : null}
      </Dialog>
    </>
  );
}

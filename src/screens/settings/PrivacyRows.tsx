import Download from 'lucide-react-native/icons/download';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useEffect, useState, type ReactElement } from 'react';

import { SwitchRow } from '../../components/SwitchRow';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { exportData } from '../../store/privacy/thunks';
import { updateProfile } from '../../store/session/profileThunks';
import { selectAreScoresHidden } from '../../store/session/slice';
import { toastShown } from '../../store/toast/slice';
import { describeError } from '../../utils/errorMessages';
import { SettingsRow } from './SettingsRow';

const EXPORT_ERROR_MESSAGES = {
  rate_limited: "You've reached this hour's limit for exports. Please try again in an hour.",
};

function useErrorToast(error: unknown, messages?: Record<string, string>): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    if (error) {
      dispatch(toastShown({ message: describeError(error, messages), tone: 'error' }));
    }
  }, [dispatch, error, messages]);
}

export function HideScoresRow(): ReactElement {
  const dispatch = useAppDispatch();
  const areScoresHidden = useAppSelector(selectAreScoresHidden);
  const [requestedValue, setRequestedValue] = useState(areScoresHidden);
  const { run, isPending, error } = useAsyncAction((hideScores: boolean) => {
    setRequestedValue(hideScores);
    return dispatch(updateProfile({ hideScores }));
  });
  useErrorToast(error);
  return (
    <SwitchRow
      label="Hide scores"
      description="Keep your tips, plan and streak without the numbers"
      icon={EyeOff}
      isOn={isPending ? requestedValue : areScoresHidden}
      onChange={run}
    />
  );
}

export function ExportRow(): ReactElement {
  const dispatch = useAppDispatch();
  const { run, isPending, error } = useAsyncAction(() => dispatch(exportData()));
  useErrorToast(error, EXPORT_ERROR_MESSAGES);
  return (
    <SettingsRow
      label="Export my data"
      description={isPending ? 'Preparing your file' : 'A zip of your data and photos'}
      icon={Download}
      tone="accent"
      isLoading={isPending}
      onPress={run}
    />
  );
}

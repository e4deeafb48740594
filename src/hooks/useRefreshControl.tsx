import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { colors } from '../config/theme';
import { SYNC_THUNKS } from '../store/features';
import { useAppDispatch } from '../store/hooks';
import { toastShown } from '../store/toast/slice';
import { describeError } from '../utils/errorMessages';
import { useAsyncAction } from './useAsyncAction';

/** Returns the `refreshControl` of a scroll view or list. Pulling it down syncs everything. */
export function useRefreshControl(): ReactElement<RefreshControlProps> {
  const dispatch = useAppDispatch();
  const { run, isPending } = useAsyncAction(async () => {
    try {
      await Promise.all(SYNC_THUNKS.map((createThunk) => dispatch(createThunk())));
    } catch (error) {
      dispatch(toastShown({ message: describeError(error), tone: 'error' }));
    }
  });
  return (
    <RefreshControl
      refreshing={isPending}
      onRefresh={run}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.sheet}
    />
  );
}

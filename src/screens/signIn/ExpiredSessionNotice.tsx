import { useCallback, type ReactElement } from 'react';

import { Notice } from '../../components/Notice';
import { useLoadedData } from '../../hooks/useLoadedData';
import { getRetainedAccount } from '../../store/accounts/thunks';
import { useAppDispatch } from '../../store/hooks';
import { formatCount } from '../../utils/text';

export function ExpiredSessionNotice(): ReactElement {
  const dispatch = useAppDispatch();
  const { data: account } = useLoadedData(
    useCallback(() => dispatch(getRetainedAccount()), [dispatch]),
  );
  const nextStep = account?.unsentCount
    ? `Sign in to the same account to keep ${formatCount(
        account.unsentCount,
        'change',
      )} saved only on this phone.`
    : 'Sign in again to carry on.';
  return <Notice tone="gold" message={`Your session has ended. ${nextStep}`} />;
}

import { useEffect, useState } from 'react';

import type { ProviderName } from '../../store/accounts/slice';
import { listIdentityProviders } from '../../store/accounts/thunks';
import { selectIsOnline } from '../../store/environment/slice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';

const RETRY_DELAY_MS = 5000;

/** Keeps asking until the server answers, since a provider may be a member's only way in. */
export function useIdentityProviders(): ProviderName[] {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const [providers, setProviders] = useState<ProviderName[]>([]);
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    if (!isOnline) {
      return;
    }
    let timer: ReturnType<typeof setTimeout> | undefined;
    dispatch(listIdentityProviders()).then(setProviders, () => {
      timer = setTimeout(() => setRetryCount(retryCount + 1), RETRY_DELAY_MS);
    });
    return () => clearTimeout(timer);
  }, [dispatch, isOnline, retryCount]);

  return providers;
}

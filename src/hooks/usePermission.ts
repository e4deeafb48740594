import { useCallback, useEffect, useState } from 'react';

import type { Permission, PermissionStatus } from '../device/types';
import { selectIsInForeground } from '../store/environment/slice';
import { useAppSelector } from '../store/hooks';

interface PermissionState {
  /** Null until the first check has answered. */
  status: PermissionStatus | null;
  request(): Promise<PermissionStatus>;
}

/** Tracks a permission, and checks it again on return from the system settings. */
export function usePermission(permission: Permission): PermissionState {
  const isInForeground = useAppSelector(selectIsInForeground);
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  useEffect(() => {
    if (isInForeground) {
      void permission.check().then(setStatus);
    }
  }, [permission, isInForeground]);

  const request = useCallback(async () => {
    const answer = await permission.request();
    setStatus(answer);
    return answer;
  }, [permission]);

  return { status, request };
}

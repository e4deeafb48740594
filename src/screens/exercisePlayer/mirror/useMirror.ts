import { useCallback, useState } from 'react';

import type { PermissionStatus } from '../../../device/types';
import { useDevice } from '../../../hooks/useDevice';
import { usePermission } from '../../../hooks/usePermission';
import { useStoredSwitch, type StoredSwitch } from '../../../hooks/useStoredSwitch';
import { reportError } from '../../../utils/reportError';

export type MirrorProblem = Exclude<PermissionStatus, 'granted'> | 'failed';

export interface Mirror extends StoredSwitch {
  /** The mirror is enabled and the camera can run. */
  isAvailable: boolean;
  /** Why an enabled mirror cannot run. */
  problem: MirrorProblem | null;
  /** Requests the permission, opens the system settings or restarts the camera. */
  resolveProblem(): void;
  handleCameraError(error: Error): void;
}

/** The member's choice of the mirror, kept on this phone, and the camera's availability. */
export function useMirror(): Mirror {
  const { cameraPermission } = useDevice();
  const { status, request } = usePermission(cameraPermission);
  const { isEnabled, toggle: toggleStoredSwitch } = useStoredSwitch('exerciseMirror', 'off');
  const [hasFailed, setHasFailed] = useState(false);

  function toggle(): void {
    toggleStoredSwitch();
    setHasFailed(false);
    if (!isEnabled && status === 'denied') {
      request().catch(reportError);
    }
  }

  function resolveProblem(): void {
    setHasFailed(false);
    if (status === 'denied') {
      request().catch(reportError);
    } else if (status === 'blocked') {
      cameraPermission.openSettings().catch(reportError);
    }
  }

  const handleCameraError = useCallback((error: Error) => {
    reportError(error);
    setHasFailed(true);
  }, []);

  function getProblem(): MirrorProblem | null {
    if (status !== 'granted') {
      return status;
    }
    return hasFailed ? 'failed' : null;
  }

  return {
    isEnabled,
    isAvailable: isEnabled && status === 'granted' && !hasFailed,
    problem: isEnabled ? getProblem() : null,
    toggle,
    resolveProblem,
    handleCameraError,
  };
}

import type { Permission, PermissionStatus } from '../../../src/device/types';
import { hasWebcam } from './frameSource';

const STATUSES: Record<PermissionState, PermissionStatus> = {
  granted: 'granted',
  prompt: 'denied',
  denied: 'blocked',
};

export const cameraPermission: Permission = {
  /** Without a webcam the camera view offers the drawn portrait, which needs no permission. */
  async check() {
    if (!(await hasWebcam())) {
      return 'granted';
    }
    return STATUSES[(await navigator.permissions.query({ name: 'camera' })).state];
  },

  async request() {
    try {
      const stream = await navigator.mediaDevices.getUserMedia({ video: true });
      stream.getTracks().forEach((track) => track.stop());
      return 'granted';
    } catch (error) {
      // Any other error comes from the webcam itself, and the camera view reports it.
      return (error as Error).name === 'NotAllowedError' ? 'blocked' : 'granted';
    }
  },

  async openSettings() {
    // eslint-disable-next-line no-alert
    window.alert("A phone opens its settings here. Allow the camera in the browser's address bar.");
  },
};

import { appLock } from './appLock';
import { billing } from './billing';
import { CameraView } from './camera/CameraView';
import { createDatabase } from './database';
import { fileSharing } from './fileSharing';
import { GradientView } from './GradientView';
import { haptics } from './haptics';
import { createIdentityProviders } from './identityProviders';
import { keyValueStorage } from './keyValueStorage';
import { locale } from './locale';
import { MirrorView } from './mirror/MirrorView';
import { createNetworkMonitor } from './network';
import { createNotifications } from './notifications';
import { PagerView } from './PagerView';
import { createCameraPermission } from './permissions';
import { photoFiles } from './photoFiles';
import { photoTools } from './photoTools';
import { screenWakeLock } from './screenWakeLock';
import { secretStorage } from './secretStorage';
import { speech } from './speech';
import { TimePickerView } from './TimePickerView';
import type { DeviceAdapters } from './types';

/** Call once, outside React: Android delivers notification events without mounting the app. */
export function createDevice(): DeviceAdapters {
  return {
    CameraView,
    GradientView,
    MirrorView,
    PagerView,
    TimePickerView,
    appLock,
    billing,
    cameraPermission: createCameraPermission(),
    database: createDatabase(),
    fileSharing,
    haptics,
    identityProviders: createIdentityProviders(),
    keyValueStorage,
    locale,
    network: createNetworkMonitor(),
    notifications: createNotifications(),
    photoFiles,
    photoTools,
    screenWakeLock,
    secretStorage,
    speech,
  };
}

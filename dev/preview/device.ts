import type { DeviceAdapters } from '../../src/device/types';
import { FakeAppLock } from '../standIns/appLock';
import { createFakeIdentityProviders } from '../standIns/identityProviders';
import { FakeNotifications } from '../standIns/notifications';
import { createPreviewBilling } from './billing';
import { cameraPermission } from './camera/cameraPermission';
import { CameraView } from './camera/CameraView';
import { photoTools } from './camera/photoTools';
import { fileSharing } from './fileSharing';
import { GradientView } from './GradientView';
import { MirrorView } from './mirror/MirrorView';
import { network } from './network';
import { PagerView } from './PagerView';
import { openPhotoFiles } from './photoFiles';
import { speech } from './speech';
import { keyValueStorage, openDatabase, secretStorage } from './storage';
import { TimePickerView } from './TimePickerView';

function doNothing(): void {}

export async function createPreviewDevice(): Promise<DeviceAdapters> {
  return {
    CameraView,
    GradientView,
    MirrorView,
    PagerView,
    TimePickerView,

    appLock: new FakeAppLock(),
    billing: createPreviewBilling(),
    cameraPermission,
    database: await openDatabase(),
    fileSharing,
    haptics: { playLight: doNothing, playSuccess: doNothing },
    identityProviders: createFakeIdentityProviders(),
    keyValueStorage,
    locale: {
      getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
      getRegion: () => new Intl.Locale(navigator.language).maximize().region ?? '',
    },
    network,
    notifications: new FakeNotifications(),
    photoFiles: await openPhotoFiles(),
    photoTools,
    screenWakeLock: { acquire: doNothing, release: doNothing },
    secretStorage,
    speech,
  };
}

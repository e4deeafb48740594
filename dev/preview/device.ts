import type { DeviceAdapters } from '../../src/device/types';
import { createFakeIdentityProviders } from '../standIns/identityProviders';
import { FakeNotifications } from '../standIns/notifications';
import { FakePhotoFiles } from '../standIns/photoFiles';
import { createPreviewBilling } from './billing';
import { fileSharing } from './fileSharing';
import { GradientView } from './GradientView';
import { network } from './network';
import { PagerView } from './PagerView';
import { keyValueStorage, openDatabase, secretStorage } from './storage';
import { TimePickerView } from './TimePickerView';

function doNothing(): void {}

export async function createPreviewDevice(): Promise<DeviceAdapters> {
  // @ts-expect-error Missing: CameraView, cameraPermission, photoTools.
  return {
    GradientView,
    PagerView,
    TimePickerView,

    billing: createPreviewBilling(),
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
    photoFiles: new FakePhotoFiles(),
    screenWakeLock: { acquire: doNothing, release: doNothing },
    secretStorage,
  };
}

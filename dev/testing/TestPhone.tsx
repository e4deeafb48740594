import { useImperativeHandle } from 'react';
import { AppState, TextInput, View, type AppStateStatus } from 'react-native';
import initSqlJs from 'sql.js';

import type { CameraViewProps } from '../../src/device/cameraTypes';
import type { DeviceAdapters, PagerViewProps } from '../../src/device/types';
import { FakeAppLock } from '../standIns/appLock';
import { FakeBilling } from '../standIns/billing';
import { FakeNotifications } from '../standIns/notifications';
import { FakePermission } from '../standIns/permission';
import { FakePhotoFiles } from '../standIns/photoFiles';
import { createSqlJsDatabase } from '../standIns/sqlJsDatabase';

/** Tests reach its callbacks with `fireEvent(getByTestId('camera'), 'reading', ...)`. */
function CameraView({ ref, ...props }: CameraViewProps) {
  useImperativeHandle(ref, () => ({ capturePhoto: async () => 'file:///captured.jpg' }));
  return <View testID="camera" {...props} />;
}

function PagerView({ ref, ...props }: PagerViewProps) {
  useImperativeHandle(ref, () => ({ setPage: props.onPageChange }));
  return <View testID="pager" {...props} />;
}

/** A phone in memory. Its storage outlives an app launch, so tests can restart the app on it. */
export class TestPhone {
  timeZone = 'UTC';
  region = 'GB';
  secret: string | null = null;
  readonly storedItems = new Map<string, string>();
  readonly spokenTexts: string[] = [];
  readonly appLock = new FakeAppLock();
  readonly billing = new FakeBilling();
  readonly cameraPermission = new FakePermission();
  readonly notifications = new FakeNotifications();
  readonly photoFiles = new FakePhotoFiles();
  readonly device: DeviceAdapters;
  private isOnline = true;
  private readonly networkListeners = new Set<(isOnline: boolean) => void>();
  private readonly appStateListeners = new Set<(status: AppStateStatus) => void>();

  static async create() {
    const sqlJs = await initSqlJs();
    return new TestPhone(createSqlJsDatabase(new sqlJs.Database()));
  }

  private constructor(database: DeviceAdapters['database']) {
    jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
      this.appStateListeners.add(listener);
      return { remove: () => this.appStateListeners.delete(listener) };
    });
    this.device = {
      CameraView,
      MirrorView: (props) => <View testID="mirror" {...props} />,
      PagerView,
      GradientView: ({ style }) => <View style={style} />,
      TimePickerView: ({ label, value, onChange }) => (
        <TextInput aria-label={label} value={value} onChangeText={onChange} />
      ),
      appLock: this.appLock,
      billing: this.billing,
      cameraPermission: this.cameraPermission,
      database,
      fileSharing: {
        shareText: jest.fn(async () => {}),
        shareDownload: jest.fn(async () => 200),
        sharePicture: jest.fn(async () => {}),
      },
      haptics: { playLight: jest.fn(), playSuccess: jest.fn() },
      identityProviders: {},
      keyValueStorage: {
        getItem: async (key) => this.storedItems.get(key) ?? null,
        setItem: async (key, value) => {
          this.storedItems.set(key, value);
        },
        removeItem: async (key) => {
          this.storedItems.delete(key);
        },
        clear: async () => this.storedItems.clear(),
      },
      locale: { getTimeZone: () => this.timeZone, getRegion: () => this.region },
      network: {
        checkIsOnline: async () => this.isOnline,
        subscribe: (listener) => {
          listener(this.isOnline);
          this.networkListeners.add(listener);
          return () => this.networkListeners.delete(listener);
        },
      },
      notifications: this.notifications,
      photoFiles: this.photoFiles,
      photoTools: {
        keepSharpest: jest.fn(async ([uri]) => uri),
        pickFromGallery: jest.fn(async () => 'file:///picked.jpg'),
        resizeForUpload: jest.fn(async (uri) => uri),
        detectFaceWidths: jest.fn(async () => [0.5]),
      },
      screenWakeLock: { acquire: jest.fn(), release: jest.fn() },
      secretStorage: {
        read: async () => this.secret,
        write: async (secret) => {
          this.secret = secret;
        },
        clear: async () => {
          this.secret = null;
        },
      },
      speech: {
        speak: async (text) => {
          this.spokenTexts.push(text);
        },
        stop: jest.fn(async () => {}),
      },
    };
  }

  setOnline(isOnline: boolean) {
    this.isOnline = isOnline;
    this.networkListeners.forEach((listener) => listener(isOnline));
  }

  setAppState(status: AppStateStatus) {
    this.appStateListeners.forEach((listener) => listener(status));
  }
}

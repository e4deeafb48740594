/** Fakes the native side of every library that src/device/ uses. Import it before `createDevice`. */
import './fakeFileSystem';
import './nativeSqlite';

jest.mock('../../specs/NativeBilling', () => ({
  getUnfinishedTransactions: async () => [],
  hasPendingPurchase: async () => false,
  observeTransactions: jest.fn(),
  onTransactionUpdate: () => ({ remove: jest.fn() }),
}));
jest.mock('@dr.pogodin/react-native-fs', () => require('./fakeFileSystem'));
jest.mock('@mhpdev/react-native-speech', () => ({ speak: jest.fn(), stop: jest.fn() }));
jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));
jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));
jest.mock('react-native-localize', () => ({
  getTimeZone: () => 'UTC',
  getCountry: () => 'GB',
  uses24HourClock: () => true,
  getLocales: () => [{ languageCode: 'en', languageTag: 'en-GB' }],
}));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-view-shot', () => ({}));
jest.mock('react-native/Libraries/Settings/Settings', () => ({ default: { set: jest.fn() } }));

jest.mock('@bam.tech/react-native-image-resizer', () => ({
  async createResizedImage(uri: string, width: number, _height: number, format: string) {
    const { files } = require('./fakeFileSystem');
    const source = files.get(uri.replace('file://', ''));
    files.set('/cache/resized.jpg', `${width} px ${format} of ${source}`);
    return { path: '/cache/resized.jpg', name: 'resized.jpg' };
  },
}));

jest.mock('react-native-keychain', () => {
  const passwordsByService = new Map();
  return {
    ACCESSIBLE: {},
    STORAGE_TYPE: {},
    getGenericPassword: async ({ service }) =>
      passwordsByService.has(service) && { password: passwordsByService.get(service) },
    setGenericPassword: async (_account, password, { service }) =>
      passwordsByService.set(service, password),
    resetGenericPassword: async ({ service }) => passwordsByService.delete(service),
  };
});

jest.mock('react-native-vision-camera', () => {
  const photoOutput = { capturePhotoToFile: jest.fn() };
  return {
    Camera: (props: object) =>
      require('react').createElement('Camera', { testID: 'camera', ...props }),
    CommonResolutions: {},
    useFrameOutput: jest.fn(),
    usePhotoOutput: () => photoOutput,
  };
});

jest.mock('react-native-vision-camera-face-detector', () => {
  const face = {
    bounds: { x: 130, y: 170, width: 220, height: 300 },
    frameWidth: 480,
    frameHeight: 640,
    yawAngle: 0,
    pitchAngle: 0,
    rollAngle: 0,
  };
  const detector = { detectFaces: () => [face] };
  return { useFaceDetector: () => detector, createImageFaceDetector: () => detector };
});

jest.mock('react-native-worklets', () => ({
  ...jest.requireActual('react-native-worklets'),
  createSynchronizable(initialValue: number) {
    let value = initialValue;
    return { getBlocking: () => value, setBlocking: (newValue: number) => (value = newValue) };
  },
  scheduleOnRN: (callback: (value: unknown) => void, value: unknown) => callback(value),
}));

import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';

import type { ScreenWakeLock } from './types';

export const screenWakeLock: ScreenWakeLock = {
  acquire: activateKeepAwake,
  release: deactivateKeepAwake,
};

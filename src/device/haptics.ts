import { trigger } from 'react-native-haptic-feedback';

import type { Haptics } from './types';

export const haptics: Haptics = {
  playLight: () => trigger('impactLight'),
  playSuccess: () => trigger('notificationSuccess'),
};

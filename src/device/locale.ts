import { getCountry, getTimeZone } from 'react-native-localize';

import type { DeviceLocale } from './types';

export const locale: DeviceLocale = { getTimeZone, getRegion: getCountry };

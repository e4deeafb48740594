import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from './types';

/** The library excludes its default store from iOS backups, unlike `createAsyncStorage` stores. */
export const keyValueStorage: KeyValueStorage = AsyncStorage;

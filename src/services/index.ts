import type { AxiosInstance } from 'axios';

import type { DeviceAdapters } from '../device/types';
import { createMutex, type Mutex } from '../utils/mutex';
import { createMemberClient, createPublicClient, type ApiConnection } from './api/clients';
import { TokenManager } from './api/TokenManager';

/** What thunks receive as their third argument. */
export interface Services {
  device: DeviceAdapters;
  connection: ApiConnection;
  /** Sends the member's token. */
  http: AxiosInstance;
  publicHttp: AxiosInstance;
  tokens: TokenManager;
  /** Each orders one kind of operation, so that an older result never overwrites a newer one. */
  locks: Record<'planSync' | 'keyValueStorage' | 'profile' | 'reminders', Mutex>;
}

export function createServices(device: DeviceAdapters, connection: ApiConnection): Services {
  const publicHttp = createPublicClient(connection, device.network);
  const tokens = new TokenManager(device.secretStorage, publicHttp);
  return {
    device,
    connection,
    http: createMemberClient(connection, device.network, tokens),
    publicHttp,
    tokens,
    locks: {
      planSync: createMutex(),
      keyValueStorage: createMutex(),
      profile: createMutex(),
      reminders: createMutex(),
    },
  };
}

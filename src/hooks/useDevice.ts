import { createContext, useContext } from 'react';

import type { DeviceAdapters } from '../device/types';

export const DeviceContext = createContext<DeviceAdapters | null>(null);

export function useDevice(): DeviceAdapters {
  const device = useContext(DeviceContext);
  if (!device) {
    throw new Error('useDevice requires a DeviceContext provider');
  }
  return device;
}

import type { NetworkMonitor } from '../../src/device/types';

export const network: NetworkMonitor = {
  checkIsOnline: async () => navigator.onLine,
  subscribe(listener) {
    const report = (): void => listener(navigator.onLine);
    report();
    window.addEventListener('online', report);
    window.addEventListener('offline', report);
    return () => {
      window.removeEventListener('online', report);
      window.removeEventListener('offline', report);
    };
  },
};

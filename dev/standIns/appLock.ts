import type { AppLock } from '../../src/device/types';

/** A screen lock whose answers a test or the browser's console sets. */
export class FakeAppLock implements AppLock {
  hasScreenLock = true;
  acceptsMember = true;
  isContentHidden = false;

  async isAvailable(): Promise<boolean> {
    return this.hasScreenLock;
  }

  async authenticate(): Promise<boolean> {
    return this.acceptsMember;
  }

  setContentHiddenInTaskSwitcher(isHidden: boolean): void {
    this.isContentHidden = isHidden;
  }
}

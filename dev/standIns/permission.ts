import type { Permission, PermissionStatus } from '../../src/device/types';

export class FakePermission implements Permission {
  status: PermissionStatus = 'denied';
  /** The member's answer to the system prompt. */
  statusAfterRequest: PermissionStatus = 'granted';
  openSettingsCount = 0;

  async check(): Promise<PermissionStatus> {
    return this.status;
  }

  async request(): Promise<PermissionStatus> {
    if (this.status === 'denied') {
      this.status = this.statusAfterRequest;
    }
    return this.status;
  }

  async openSettings(): Promise<void> {
    this.openSettingsCount += 1;
  }
}

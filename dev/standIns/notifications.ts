import type { Notifications, ScheduledNotification, Unsubscribe } from '../../src/device/types';
import { FakePermission } from './permission';

/** Records what is scheduled, and delivers nothing. */
export class FakeNotifications implements Notifications {
  readonly permission = new FakePermission();
  scheduled: ScheduledNotification[] = [];
  private readonly pressListeners = new Set<() => void>();

  async replaceAll(notifications: ScheduledNotification[]): Promise<void> {
    this.scheduled = notifications;
  }

  subscribeToPress(listener: () => void): Unsubscribe {
    this.pressListeners.add(listener);
    return () => this.pressListeners.delete(listener);
  }

  simulatePress(): void {
    this.pressListeners.forEach((listener) => listener());
  }
}

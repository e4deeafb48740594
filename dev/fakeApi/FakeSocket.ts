import type { EventSocket } from '../../src/services/api/clients';

/** The fake API's `WS /events`. It opens at once and answers the token with `ready`. */
export class FakeSocket implements EventSocket {
  onopen: (() => void) | null = null;
  onmessage: ((event: { data: string }) => void) | null = null;
  onclose: (() => void) | null = null;
  isClosed = false;

  constructor() {
    void Promise.resolve().then(() => this.onopen?.());
  }

  send(): void {
    this.emitEvent('ready');
  }

  close(): void {
    this.isClosed = true;
    this.onclose?.();
  }

  emitEvent(type = 'changed'): void {
    this.onmessage?.({ data: JSON.stringify({ type }) });
  }
}

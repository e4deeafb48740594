/** The browser preview's entry point. It passes stand-ins to the same App that phones run. */
import { createRoot } from 'react-dom/client';

import { App } from '../../App';
import { createServices } from '../../src/services';
import type { ApiConnection } from '../../src/services/api/clients';
import { migrateDatabase } from '../../src/services/database/migrations';
import { openLocalSession, saveLocalSession } from '../../src/services/localSession';
import type { Session } from '../../src/types/api';
import { FakeApi } from '../fakeApi';
import { isFaultName } from '../fakeApi/faults';
import { createPreviewDevice } from './device';
import { createMailWatchingAdapter } from './mailedCodes';
import { drawPortrait } from './mirror/drawPortrait';
import { createMirrorReading } from './mirror/mirrorReading';
import { offerTestLogins } from './testLogins';

/** `?api=fake` selects the fake API, and `&fault=` makes all its routes fail. */
function createFakeApiFromUrl(): FakeApi | null {
  const parameters = new URLSearchParams(window.location.search);
  if (parameters.get('api') !== 'fake') {
    return null;
  }
  const fakeApi = new FakeApi();
  const fault = parameters.get('fault');
  fakeApi.setFault(isFaultName(fault) ? fault : null);
  return fakeApi;
}

/** Whether the URL has `?awaitSession`. It is removed, so that a reload launches as usual. */
function consumeAwaitSessionParameter(): boolean {
  const url = new URL(window.location.href);
  const isPresent = url.searchParams.has('awaitSession');
  url.searchParams.delete('awaitSession');
  window.history.replaceState(null, '', url);
  return isPresent;
}

async function startPreview(): Promise<void> {
  const awaitsSession = consumeAwaitSessionParameter();
  const device = await createPreviewDevice();
  // Otherwise an early `openSession` would migrate at the same time as the starting app.
  await migrateDatabase(device.database);
  const fakeApi = createFakeApiFromUrl();
  const baseUrl = `http://${window.location.hostname}:${window.API_PORT}`;
  const connection: ApiConnection = fakeApi?.connection ?? {
    baseUrl,
    httpAdapter: createMailWatchingAdapter(baseUrl),
  };
  const root = createRoot(document.getElementById('root') as HTMLElement);
  let launchCount = 0;

  function launchApp(): void {
    launchCount += 1;
    root.render(<App key={launchCount} device={device} connection={connection} />);
  }

  /** Requires that no signed-in app is running: its late responses would overwrite `session`. */
  async function openSession(session: Session): Promise<void> {
    root.render(null);
    const services = createServices(device, connection);
    await openLocalSession(services);
    await saveLocalSession(services, session);
    launchApp();
  }

  if (!fakeApi) {
    await offerTestLogins(device, connection.baseUrl, openSession);
  }
  window.aglowPreview = { device, fakeApi, createMirrorReading, drawPortrait, openSession };
  if (!awaitsSession) {
    launchApp();
  }
}

void startPreview();

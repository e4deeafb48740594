import { waitFor } from '@testing-library/react-native';

import { createServices } from '../../src/services';
import { openLocalSession, saveLocalSession } from '../../src/services/localSession';
import { createStore } from '../../src/store';
import { startApp } from '../../src/store/startApp';
import { FakeApi } from '../fakeApi';
import { issueSession } from '../fakeApi/routes/session';
import type { FakeState } from '../fakeApi/state';
import { TestPhone } from './TestPhone';

export interface TestEnvironment {
  phone: TestPhone;
  api: FakeApi;
}

const runningStores: (() => void)[] = [];
afterEach(() => runningStores.splice(0).forEach((stop) => stop()));

/** A fresh install, and a fake API that holds `state`. */
export async function createEnvironment(state: Partial<FakeState> = {}): Promise<TestEnvironment> {
  const api = new FakeApi();
  Object.assign(api.state, state);
  return { phone: await TestPhone.create(), api };
}

/** As `createEnvironment`, with the fake API's member signed in on the phone. */
export async function createSignedInEnvironment(state: Partial<FakeState> = {}) {
  const { phone, api } = await createEnvironment(state);
  const services = createServices(phone.device, api.connection);
  await openLocalSession(services);
  await saveLocalSession(services, issueSession(api.state));
  return { phone, api };
}

/** Starts the store and its background work without any screen. `stop` acts as killing the app. */
export async function launchStore({ phone, api }: TestEnvironment) {
  const store = createStore(createServices(phone.device, api.connection));
  const stop = store.dispatch(startApp());
  runningStores.push(stop);
  await waitFor(() => expect(store.getState().session.status).not.toBe('starting'));
  return { ...store, stop };
}

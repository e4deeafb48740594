import { issueSession } from '../../../dev/fakeApi/routes/session';
import { createPlan, createUser } from '../../../dev/fakeApi/samples';
import { createSignedInEnvironment, launchStore } from '../../../dev/testing/launch';
import { advanceClock, startFakeClock } from '../../../dev/testing/time';
import { readDocument } from '../../services/database/documents';
import { queueChange } from '../outbox/queueThunks';
import { deleteAccount, exportData } from '../privacy/thunks';
import { selectUser } from './slice';
import { signOut } from './thunks';

const TICK = { changeId: '1', taskId: '1', done: true, changedAt: '2027-03-01T08:00:00Z' };

async function launchSynced() {
  startFakeClock('2027-03-01T08:00:00Z');
  const environment = await createSignedInEnvironment({ plans: [createPlan('2027-03-01')] });
  const store = await launchStore(environment);
  await advanceClock(1000);
  const readStoredUser = () => readDocument(environment.phone.device.database, 'user');
  return { ...environment, store, readStoredUser };
}

function revokeSession(api) {
  Object.assign(api.state, { accessToken: 'revoked', refreshToken: null });
}

describe('after a change on another phone', () => {
  test('an open phone shows it', async () => {
    const { api, store } = await launchSynced();
    api.state.user.displayName = 'Maya';

    api.socket?.emitEvent();
    await advanceClock(1000);

    expect(selectUser(store.getState())?.displayName).toBe('Maya');
  });

  test('a phone whose socket was down shows it after reconnecting', async () => {
    const { api, store } = await launchSynced();
    api.socket?.close();
    api.state.usage.chatMessagesLeft = 3;

    await advanceClock(5000);

    expect(store.getState().usage.current?.chatMessagesLeft).toBe(3);
  });

  test("a phone does not answer the other's time zone with its own", async () => {
    const { api } = await launchSynced();
    api.state.user.timeZone = 'Asia/Tokyo';

    api.socket?.emitEvent();
    await advanceClock(1000);

    expect(api.state.user.timeZone).toBe('Asia/Tokyo');
  });

  test('a revoked session ends and keeps its data', async () => {
    const { api, store, readStoredUser } = await launchSynced();
    revokeSession(api);

    api.socket?.emitEvent();
    await advanceClock(1000);

    expect(store.getState().session.endReason).toBe('expired');
    expect(await readStoredUser()).not.toBeNull();
  });

  test('a deleted account is wiped', async () => {
    const { api, store, readStoredUser } = await launchSynced();
    revokeSession(api);
    api.state.isDeleted = true;

    api.socket?.emitEvent();
    await advanceClock(1000);

    expect(store.getState().session.endReason).toBe('deleted');
    expect(await readStoredUser()).toBeNull();
  });
});

test('the socket closes in the background', async () => {
  const { api, phone } = await launchSynced();

  phone.setAppState('background');

  expect(api.socket?.isClosed).toBe(true);
});

test('an account deleted after its session expired is wiped at the next launch', async () => {
  const { api, phone, store, readStoredUser } = await launchSynced();
  revokeSession(api);
  api.socket?.emitEvent();
  await advanceClock(1000);
  store.stop();
  api.state.isDeleted = true;

  await launchStore({ api, phone });
  await advanceClock(1000);

  expect(await readStoredUser()).toBeNull();
});

test('a deletion that failed offline does not make a later expiry wipe the phone', async () => {
  const { api, store, readStoredUser } = await launchSynced();
  api.setFault('offline');
  await expect(store.dispatch(deleteAccount())).rejects.toMatchObject({ code: 'offline' });
  await advanceClock(1000);
  api.setFault(null);
  revokeSession(api);

  api.socket?.emitEvent();
  await advanceClock(1000);

  expect(store.getState().session.endReason).toBe('expired');
  expect(await readStoredUser()).not.toBeNull();
});

test('an offline sign-out is revoked once the phone is online, also after a restart', async () => {
  const { api, phone, store } = await launchSynced();
  phone.setOnline(false);
  await store.dispatch(signOut());
  store.stop();
  await launchStore({ api, phone });

  phone.setOnline(true);
  await advanceClock(1000);

  expect(api.state.refreshToken).toBeNull();
  expect(phone.secret).toBeNull();
});

test('a keychain written by version 1.0.0 still signs in', async () => {
  const { api, phone } = await createSignedInEnvironment({ user: createUser() });
  const { accessToken, refreshToken } = issueSession(api.state);
  phone.secret = JSON.stringify({ accessToken, refreshToken });

  const store = await launchStore({ api, phone });

  expect(store.getState().session.status).toBe('signedIn');
});

test('an export is refused while a tick cannot be sent', async () => {
  const { api, store } = await launchSynced();
  api.setFault('500', 'POST /tasks/sync');
  await store.dispatch(queueChange('ticksByTaskId', TICK.taskId, TICK));

  await expect(store.dispatch(exportData())).rejects.toMatchObject({ code: 'internal_error' });
});

import { FAKE_CODE, FAKE_EXPIRED_CODE, FAKE_PASSWORD } from '../../../dev/fakeApi/routes/accounts';
import { createUser } from '../../../dev/fakeApi/samples';
import {
  createEnvironment,
  createSignedInEnvironment,
  launchStore,
} from '../../../dev/testing/launch';
import { advanceClock, startFakeClock } from '../../../dev/testing/time';
import { writeUnsentMessage } from '../../services/database/chat';
import { selectIsAgeRefused, selectTimeZone } from '../environment/slice';
import { selectUser } from '../session/slice';
import { signOut } from '../session/thunks';
import { refuseAge } from './ageThunks';
import { ensureCodeRequested } from './codeThunks';
import { selectAccountSwitch } from './slice';
import {
  cancelAccountSwitch,
  confirmAccountSwitch,
  getRetainedAccount,
  resetPassword,
  signIn,
  signInWithProvider,
} from './thunks';

const CREDENTIALS = { email: 'member@example.com', password: FAKE_PASSWORD };
const APPLE_CREDENTIAL = { identityToken: 'token', nonce: 'nonce', authorizationCode: 'code' };

beforeEach(() => startFakeClock('2027-03-01T08:00:00Z'));

function countRequests(api, routeName: string) {
  return api.requestLog.filter((name) => name === routeName).length;
}

test("an email sign-in is ignored while Apple's is pending", async () => {
  const { api, phone } = await createEnvironment();
  phone.device.identityProviders = { apple: { signIn: () => new Promise(() => {}) } };
  const store = await launchStore({ api, phone });
  void store.dispatch(signInWithProvider('apple'));

  await store.dispatch(signIn(CREDENTIALS));

  expect(store.getState().session.status).toBe('signedOut');
});

test('the name that Apple gives once survives a failed first sign-in', async () => {
  const { api, phone } = await createEnvironment({ user: createUser({ displayName: null }) });
  const givenNames = ['Maya', null];
  const authorise = async () => ({ ...APPLE_CREDENTIAL, givenName: givenNames.shift() });
  phone.device.identityProviders = { apple: { signIn: authorise } };
  const store = await launchStore({ api, phone });
  api.setFault('outage');
  await expect(store.dispatch(signInWithProvider('apple'))).rejects.toThrow();
  api.setFault(null);

  await store.dispatch(signInWithProvider('apple'));

  expect(selectUser(store.getState())?.displayName).toBe('Maya');
});

test('a phone whose zone is only an offset starts with an IANA zone', async () => {
  const { api, phone } = await createEnvironment();
  phone.timeZone = 'GMT-06:00';

  const store = await launchStore({ api, phone });

  expect(selectTimeZone(store.getState())).toBe('Etc/GMT+6');
});

describe('signing in to another account after an expiry', () => {
  async function signInAsAnother() {
    const { api, phone } = await createSignedInEnvironment();
    await writeUnsentMessage(phone.device.database, { id: '1', text: 'Hello', createdAt: '' });
    phone.secret = null;
    api.state.user = createUser({ id: 'another-member' });
    const store = await launchStore({ api, phone });
    await store.dispatch(signIn(CREDENTIALS));
    return store;
  }

  test('waits for consent while something is unsent', async () => {
    const store = await signInAsAnother();

    expect(store.getState().session.status).toBe('signedOut');
    expect(selectAccountSwitch(store.getState())?.previousAccount.unsentCount).toBe(1);
  });

  test('keeps what is unsent when cancelled', async () => {
    const store = await signInAsAnother();

    store.dispatch(cancelAccountSwitch());

    expect(await store.dispatch(getRetainedAccount())).toMatchObject({ unsentCount: 1 });
  });

  test('goes ahead when confirmed', async () => {
    const store = await signInAsAnother();

    await store.dispatch(confirmAccountSwitch());

    expect(selectUser(store.getState())?.id).toBe('another-member');
  });
});

describe('a reset code', () => {
  test.each([
    [9, 1],
    [11, 2],
  ])('asked for again after %i minutes makes %i requests', async (minutes, expectedCount) => {
    const environment = await createEnvironment();
    const store = await launchStore(environment);
    await store.dispatch(ensureCodeRequested('resetPassword', CREDENTIALS.email));
    await advanceClock(minutes * 60_000);

    await store.dispatch(ensureCodeRequested('resetPassword', ' Member@example.com'));

    expect(countRequests(environment.api, 'POST /auth/code')).toBe(expectedCount);
  });

  test('that a lost response spent still signs in with the new password', async () => {
    const store = await launchStore(await createEnvironment());
    const reset = { email: CREDENTIALS.email, code: FAKE_EXPIRED_CODE, newPassword: FAKE_PASSWORD };

    await store.dispatch(resetPassword(reset));

    expect(store.getState().session.status).toBe('signedIn');
  });

  test('that expired unused is reported as expired', async () => {
    const store = await launchStore(await createEnvironment());
    const reset = { email: CREDENTIALS.email, code: FAKE_EXPIRED_CODE, newPassword: FAKE_CODE };

    await expect(store.dispatch(resetPassword(reset))).rejects.toMatchObject({
      code: 'code_expired',
    });
  });
});

describe('a refused child', () => {
  async function refuseChild(isOnline = true) {
    const environment = await createSignedInEnvironment({ user: createUser({ birthYear: null }) });
    environment.phone.setOnline(isOnline);
    const store = await launchStore(environment);
    await store.dispatch(refuseAge(2016));
    await advanceClock(1000);
    store.stop();
    return environment;
  }

  test('has the account deleted at once', async () => {
    const { api } = await refuseChild();

    expect(api.state.isDeleted).toBe(true);
  });

  test('who was offline has it deleted at the next launch online', async () => {
    const { api, phone } = await refuseChild(false);
    phone.setOnline(true);

    await launchStore({ api, phone });
    await advanceClock(1000);

    expect(api.state.isDeleted).toBe(true);
  });

  test("is remembered after an adult's session on the same phone", async () => {
    const environment = await refuseChild();
    const adultStore = await launchStore(environment);
    await adultStore.dispatch(signIn(CREDENTIALS));
    await adultStore.dispatch(signOut());
    adultStore.stop();

    const store = await launchStore(environment);

    expect(selectIsAgeRefused(store.getState())).toBe(true);
  });

  test('is no longer refused in the year of turning 13', async () => {
    const environment = await refuseChild();
    jest.setSystemTime(new Date('2029-01-01T08:00:00Z'));

    const store = await launchStore(environment);

    expect(selectIsAgeRefused(store.getState())).toBe(false);
  });
});

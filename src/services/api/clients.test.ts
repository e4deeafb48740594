import { createSignedInEnvironment } from '../../../dev/testing/launch';
import { createServices } from '..';

async function createExpiredClient() {
  const { phone, api } = await createSignedInEnvironment();
  const services = createServices(phone.device, api.connection);
  await services.tokens.load();
  api.state.accessToken = 'no longer the stored one';
  return { phone, api, ...services };
}

test('parallel 401s share one refresh, and each request is replayed', async () => {
  const { api, http } = await createExpiredClient();

  const responses = await Promise.all([http.get('/me'), http.get('/me/usage'), http.get('/plans')]);

  expect(responses.map((response) => response.status)).toEqual([200, 200, 200]);
  expect(api.requestLog.filter((name) => name === 'POST /auth/refresh')).toHaveLength(1);
});

test.each(['offline', '500'])('a refresh that fails with "%s" keeps the session', async (fault) => {
  const { phone, api, http } = await createExpiredClient();
  api.setFault(fault, 'POST /auth/refresh');

  await expect(http.get('/me')).rejects.toThrow();

  expect(phone.secret).not.toBeNull();
});

test('a refused refresh ends the session', async () => {
  const { phone, api, http, tokens } = await createExpiredClient();
  const onExpiry = jest.fn();
  tokens.subscribeToExpiry(onExpiry);
  api.state.refreshToken = null;

  await expect(http.get('/me')).rejects.toMatchObject({ code: 'unauthorized' });

  expect(onExpiry).toHaveBeenCalledTimes(1);
  expect(phone.secret).toBeNull();
});

test('a request in flight is cancelled when the session ends', async () => {
  const { http, tokens } = await createExpiredClient();
  const request = http.get('/me');

  await tokens.clear();

  await expect(request).rejects.toMatchObject({ code: 'cancelled' });
});

test.each([
  ['outage', 'unreachable'],
  ['429', 'rate_limited'],
  ['500', 'internal_error'],
])('the fault "%s" rejects with the code %s', async (fault, code) => {
  const { api, publicHttp } = await createExpiredClient();
  api.setFault(fault);

  await expect(publicHttp.get('/health')).rejects.toMatchObject({ code });
});

test('an unanswered request counts as offline only when the phone has no connection', async () => {
  const { api, phone, publicHttp } = await createExpiredClient();
  api.setFault('outage');
  phone.setOnline(false);

  await expect(publicHttp.get('/health')).rejects.toMatchObject({ code: 'offline' });
});

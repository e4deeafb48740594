import { v4 as createUuid } from 'uuid';

import type { Schemas, Session, Usage, User } from '../../../src/types/api';
import { FakeHttpError, type FakeRequest, type FakeRoutes } from '../route';
import type { FakeState } from '../state';

export function issueSession(state: FakeState): Session {
  state.accessToken = createUuid();
  state.refreshToken = createUuid();
  return { accessToken: state.accessToken, refreshToken: state.refreshToken, user: state.user };
}

export const sessionRoutes: FakeRoutes = {
  'GET /health': (): Schemas['HealthResponse'] => ({ status: 'ok' }),
  'POST /auth/refresh': ({ state, body }: FakeRequest<Schemas['RefreshRequest']>): Session => {
    if (body.refreshToken !== state.refreshToken) {
      throw new FakeHttpError(401, 'unauthorized');
    }
    return issueSession(state);
  },
  'POST /auth/logout': ({ state }): void => {
    state.refreshToken = null;
  },
  'GET /me': ({ state }): User => state.user,
  'PATCH /me': ({ state, body }: FakeRequest<Schemas['ProfileUpdate']>): User =>
    Object.assign(state.user, body),
  'GET /me/usage': ({ state }): Usage => state.usage,
};

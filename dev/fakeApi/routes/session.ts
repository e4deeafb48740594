import { v4 as createUuid } from 'uuid';

import type { Schemas, Session, Usage, User } from '../../../src/types/api';
import { FakeHttpError, type FakeRequest, type FakeRoutes } from '../route';
import type { FakeState } from '../state';

export function issueSession(state: FakeState): Session {
  state.isDeleted = false;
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
  'POST /auth/logout': ({ state, body }: FakeRequest<Schemas['RefreshRequest']>): void => {
    if (body.refreshToken === state.refreshToken) {
      state.refreshToken = null;
    }
  },
  'POST /auth/account-status': ({ state }): Schemas['AccountStatusResponse'] => ({
    isDeleted: state.isDeleted,
  }),
  'GET /me': ({ state }): User => state.user,
  'PATCH /me': ({ state, body }: FakeRequest<Schemas['ProfileUpdate']>): User => {
    if (body.birthYear && state.user.birthYear && body.birthYear !== state.user.birthYear) {
      throw new FakeHttpError(422, 'validation_failed', { birthYear: 'immutable' });
    }
    return Object.assign(state.user, body);
  },
  'GET /me/usage': ({ state }): Usage => state.usage,
};

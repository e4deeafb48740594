import type { FakeRoutes } from '../route';
import { createFakeState } from '../state';

export const privacyRoutes: FakeRoutes = {
  'DELETE /me': ({ state }): void => {
    Object.assign(state, createFakeState(), {
      accessToken: 'revoked',
      refreshToken: null,
      isDeleted: true,
    });
  },
};

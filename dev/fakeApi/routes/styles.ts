import type { Schemas } from '../../../src/types/api';
import { applyStyleChanges } from '../../../src/utils/styleCatalogue';
import type { FakeRequest, FakeRoutes } from '../route';

type SavedStyles = Schemas['SavedStylesResponse'];

export const styleRoutes: FakeRoutes = {
  'GET /saved-styles': ({ state }): SavedStyles => ({ styleIds: state.savedStyleIds }),
  'POST /saved-styles/sync': ({
    state,
    body,
  }: FakeRequest<Schemas['SavedStyleSyncRequest']>): SavedStyles => {
    state.savedStyleIds = applyStyleChanges(state.savedStyleIds, body.changes);
    return { styleIds: state.savedStyleIds };
  },
};

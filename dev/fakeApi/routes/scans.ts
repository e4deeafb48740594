import { createPage, type FakeRoutes } from '../route';

export const scanRoutes: FakeRoutes = {
  'GET /scans': ({ state }) => createPage(state.scans),
};

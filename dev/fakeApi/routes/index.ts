import type { FakeRoutes } from '../route';
import { planRoutes } from './plans';
import { scanRoutes } from './scans';
import { sessionRoutes } from './session';

export const FAKE_ROUTES: FakeRoutes = {
  ...planRoutes,
  ...scanRoutes,
  ...sessionRoutes,
};

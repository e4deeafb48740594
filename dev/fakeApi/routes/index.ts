import type { FakeRoutes } from '../route';
import { billingRoutes } from './billing';
import { planRoutes } from './plans';
import { privacyRoutes } from './privacy';
import { scanRoutes } from './scans';
import { sessionRoutes } from './session';

export const FAKE_ROUTES: FakeRoutes = {
  ...billingRoutes,
  ...planRoutes,
  ...privacyRoutes,
  ...scanRoutes,
  ...sessionRoutes,
};

import type { FakeRoutes } from '../route';
import { billingRoutes } from './billing';
import { chatRoutes } from './chat';
import { planRoutes } from './plans';
import { privacyRoutes } from './privacy';
import { scanRoutes } from './scans';
import { sessionRoutes } from './session';

export const FAKE_ROUTES: FakeRoutes = {
  ...billingRoutes,
  ...chatRoutes,
  ...planRoutes,
  ...privacyRoutes,
  ...scanRoutes,
  ...sessionRoutes,
};

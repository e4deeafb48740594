import type { FakeRoutes } from '../route';
import { accountRoutes } from './accounts';
import { billingRoutes } from './billing';
import { chatRoutes } from './chat';
import { planRoutes } from './plans';
import { privacyRoutes } from './privacy';
import { productRoutes } from './products';
import { scanRoutes } from './scans';
import { sessionRoutes } from './session';
import { styleRoutes } from './styles';

export const FAKE_ROUTES: FakeRoutes = {
  ...accountRoutes,
  ...billingRoutes,
  ...chatRoutes,
  ...planRoutes,
  ...privacyRoutes,
  ...productRoutes,
  ...styleRoutes,
  ...scanRoutes,
  ...sessionRoutes,
};

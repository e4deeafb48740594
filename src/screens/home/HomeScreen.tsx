import type { ReactElement } from 'react';

import { TabHeader } from '../../components/TabHeader';
import { TabScreen } from '../../components/TabScreen';

export function HomeScreen(): ReactElement {
  return (
    <TabScreen>
      <TabHeader title="Today" />
    </TabScreen>
  );
}

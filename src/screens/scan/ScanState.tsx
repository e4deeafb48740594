import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';

import { ScrollScreen } from '../../components/ScrollScreen';
import { StackHeader } from '../../components/StackHeader';
import { StateView } from '../../components/StateView';

/** The Scan screen when it shows a message in place of the camera. */
export function ScanState(props: ComponentProps<typeof StateView>): ReactElement {
  const navigation = useNavigation();
  return (
    <ScrollScreen header={<StackHeader title="Face scan" onClose={navigation.goBack} />}>
      <StateView {...props} />
    </ScrollScreen>
  );
}

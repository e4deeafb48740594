import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { Button } from './Button';
import { ScrollScreen } from './ScrollScreen';
import { StateView } from './StateView';

interface FailureScreenProps {
  message: string;
  onRetry(): void;
}

/** Replaces the whole app after an error that no screen can handle. */
export function FailureScreen({ message, onRetry }: FailureScreenProps): ReactElement {
  return (
    <ScrollScreen>
      <StateView icon={TriangleAlert} tone="gold" title="Something went wrong" message={message}>
        <Button label="Try again" onPress={onRetry} />
      </StateView>
    </ScrollScreen>
  );
}

import CameraOff from 'lucide-react-native/icons/camera-off';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Notice } from '../../../components/Notice';
import { Touchable } from '../../../components/Touchable';
import { sizes } from '../../../config/theme';
import type { Mirror, MirrorProblem } from './useMirror';

const NO_ACCESS_MESSAGE = 'No camera access. Follow the picture instead.';

const PROBLEM_TEXTS: Record<MirrorProblem, { message: string; action?: string }> = {
  denied: { message: NO_ACCESS_MESSAGE, action: 'Allow' },
  blocked: { message: NO_ACCESS_MESSAGE, action: 'Settings' },
  unavailable: { message: 'This phone has no camera for the mirror. Follow the picture instead.' },
  failed: { message: 'The camera stopped. Follow the picture instead.', action: 'Retry' },
};

export function MirrorProblemNotice({ mirror }: { mirror: Mirror }): ReactElement | null {
  if (!mirror.problem) {
    return null;
  }
  const { message, action } = PROBLEM_TEXTS[mirror.problem];
  return (
    <Notice icon={CameraOff} message={message}>
      {action && (
        <Touchable aria-label={action} onPress={mirror.resolveProblem} style={styles.action}>
          <AppText variant="chip" color="accentText" align="center">
            {action}
          </AppText>
        </Touchable>
      )}
    </Notice>
  );
}

const styles = StyleSheet.create({
  action: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget, justifyContent: 'center' },
});

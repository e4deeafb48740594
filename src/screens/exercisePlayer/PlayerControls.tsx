import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { sizes, spacing } from '../../config/theme';

const MAIN_BUTTON_SIZE = 76;

interface PlayerControlsProps {
  isRunning: boolean;
  onPause(): void;
  onResume(): void;
  onRestartStep(): void;
  onSkipStep(): void;
}

export function PlayerControls({
  isRunning,
  onPause,
  onResume,
  onRestartStep,
  onSkipStep,
}: PlayerControlsProps): ReactElement {
  return (
    <View style={styles.controls}>
      <IconButton
        icon={RotateCcw}
        label="Restart step"
        size={sizes.button}
        onPress={onRestartStep}
      />
      <IconButton
        icon={isRunning ? Pause : Play}
        label={isRunning ? 'Pause' : 'Resume'}
        variant="accent"
        size={MAIN_BUTTON_SIZE}
        onPress={isRunning ? onPause : onResume}
      />
      <IconButton icon={SkipForward} label="Skip step" size={sizes.button} onPress={onSkipStep} />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.large,
  },
});

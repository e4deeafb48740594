import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Vibrate from 'lucide-react-native/icons/vibrate';
import VibrateOff from 'lucide-react-native/icons/vibrate-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { sizes } from '../../config/theme';
import type { StoredSwitch } from '../../hooks/useStoredSwitch';
import type { Playback } from './usePlayback';

const MAIN_BUTTON_SIZE = 72;

interface PlayerControlsProps {
  playback: Playback;
  mirror: StoredSwitch;
  hapticCues: StoredSwitch;
  onRestartStep(): void;
  onSkipStep(): void;
}

export function PlayerControls({
  playback: { isRunning, isPreparing, pause, resume },
  mirror,
  hapticCues,
  onRestartStep,
  onSkipStep,
}: PlayerControlsProps): ReactElement {
  const resumeLabel = isPreparing ? 'Start now' : 'Resume';
  return (
    <View style={styles.controls}>
      <IconButton
        role="switch"
        label="Mirror"
        aria-checked={mirror.isEnabled}
        icon={mirror.isEnabled ? Camera : CameraOff}
        onPress={mirror.toggle}
      />
      <IconButton
        icon={RotateCcw}
        label="Restart step"
        size={sizes.button}
        onPress={onRestartStep}
      />
      <IconButton
        icon={isRunning ? Pause : Play}
        label={isRunning ? 'Pause' : resumeLabel}
        variant="accent"
        size={MAIN_BUTTON_SIZE}
        onPress={isRunning ? pause : resume}
      />
      <IconButton icon={SkipForward} label="Skip step" size={sizes.button} onPress={onSkipStep} />
      <IconButton
        role="switch"
        label="Vibration cues"
        aria-checked={hapticCues.isEnabled}
        icon={hapticCues.isEnabled ? Vibrate : VibrateOff}
        onPress={hapticCues.toggle}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});

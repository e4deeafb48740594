import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactElement } from 'react';

import { IconButton } from './IconButton';

interface VoiceSwitchProps {
  voice: { isEnabled: boolean; toggle(): void };
}

export function VoiceSwitch({ voice }: VoiceSwitchProps): ReactElement {
  return (
    <IconButton
      role="switch"
      label="Voice"
      aria-checked={voice.isEnabled}
      icon={voice.isEnabled ? Volume2 : VolumeX}
      onPress={voice.toggle}
    />
  );
}

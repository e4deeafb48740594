import { useNavigation } from '@react-navigation/native';
import Vibrate from 'lucide-react-native/icons/vibrate';
import VibrateOff from 'lucide-react-native/icons/vibrate-off';
import type { ReactElement } from 'react';

import { IconButton } from '../../components/IconButton';
import { StackHeader } from '../../components/StackHeader';
import type { HapticCues } from './useHapticCues';

interface PlayerHeaderProps {
  title: string;
  hapticCues: HapticCues;
}

export function PlayerHeader({ title, hapticCues }: PlayerHeaderProps): ReactElement {
  const navigation = useNavigation();
  return (
    <StackHeader title={title} onClose={navigation.goBack}>
      <IconButton
        role="switch"
        label="Vibration cues"
        aria-checked={hapticCues.isEnabled}
        icon={hapticCues.isEnabled ? Vibrate : VibrateOff}
        onPress={hapticCues.toggle}
      />
    </StackHeader>
  );
}

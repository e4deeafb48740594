import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GradientFill } from '../../components/GradientFill';
import { Spinner } from '../../components/Spinner';
import { Touchable } from '../../components/Touchable';
import { colors, radii, spacing } from '../../config/theme';

const SIZE = 80;

interface ShutterButtonProps {
  isEnabled: boolean;
  isBusy: boolean;
  onPress(): void;
}

export function ShutterButton({ isEnabled, isBusy, onPress }: ShutterButtonProps): ReactElement {
  const isLit = isEnabled || isBusy;
  return (
    <Touchable
      aria-label="Take photo"
      aria-busy={isBusy}
      disabled={!isEnabled || isBusy}
      onPress={() => onPress()}
      style={[styles.ring, !isLit && styles.unlitRing]}
    >
      <View style={styles.disc}>
        {isLit && <GradientFill direction="diagonal" />}
        {isBusy && <Spinner color="onAccent" />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: SIZE,
    height: SIZE,
    padding: spacing.tiny,
    borderRadius: radii.capsule,
    borderWidth: 4,
    borderColor: colors.text,
  },
  unlitRing: { borderColor: colors.outline },
  disc: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.capsule,
    backgroundColor: colors.track,
    overflow: 'hidden',
  },
});

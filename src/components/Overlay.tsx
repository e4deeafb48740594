import type { ReactElement, ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';

import { colors } from '../config/theme';

interface OverlayProps {
  label: string;
  isVisible: boolean;
  onClose(): void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The modal layer of Sheet and Dialog. The scrim and Android's back button close it. */
export function Overlay({
  label,
  isVisible,
  onClose,
  style,
  children,
}: OverlayProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      aria-label={label}
      visible={isVisible}
      onRequestClose={onClose}
      animationType={isMotionReduced ? 'none' : 'fade'}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
    >
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.scrim} />
      <KeyboardAvoidingView behavior="padding" style={styles.layer}>
        <View onAccessibilityEscape={onClose} style={[styles.layer, style]}>
          {children}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', width: '100%', height: '100%', backgroundColor: colors.scrim },
  layer: { flex: 1, pointerEvents: 'box-none' },
});

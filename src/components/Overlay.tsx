import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';

import { colors } from '../config/theme';

/** A native modal shows above every view, so a screen that covers the app must hide it. */
export const OverlaysHiddenContext = createContext(false);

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
  const areOverlaysHidden = useContext(OverlaysHiddenContext);
  return (
    <Modal
      aria-label={label}
      visible={isVisible && !areOverlaysHidden}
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

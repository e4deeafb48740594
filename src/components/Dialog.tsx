import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, spacing } from '../config/theme';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import type { IconSource } from './Icon';
import { IconBadge, type Tone } from './IconBadge';
import { Overlay } from './Overlay';

interface DialogProps {
  title: string;
  message: string;
  isVisible: boolean;
  icon?: IconSource;
  tone?: Tone;
  confirmButton: ButtonProps;
  cancelLabel?: string;
  onCancel(): void;
  /** Content between the message and the buttons. */
  children?: ReactNode;
}

export function Dialog({
  title,
  message,
  isVisible,
  icon,
  tone,
  confirmButton,
  cancelLabel = 'Cancel',
  onCancel,
  children,
}: DialogProps): ReactElement {
  const paddingTop = useSafeAreaInsets().top + spacing.screen;
  return (
    <Overlay
      label={title}
      isVisible={isVisible}
      onClose={onCancel}
      style={[styles.layout, { paddingTop }]}
    >
      <View style={styles.dialog}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {icon && (
            <View style={styles.icon}>
              <IconBadge icon={icon} tone={tone} size={56} />
            </View>
          )}
          <AppText variant="heading" role="heading" align="center">
            {title}
          </AppText>
          <AppText color="textSecondary" align="center">
            {message}
          </AppText>
          {children}
          <View style={styles.buttons}>
            <Button {...confirmButton} />
            <Button label={cancelLabel} variant="secondary" onPress={onCancel} />
          </View>
        </ScrollView>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  layout: { alignItems: 'center', justifyContent: 'center', padding: spacing.screen },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 380,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.sheet,
  },
  content: { gap: spacing.gap, padding: 24 },
  icon: { alignItems: 'center' },
  buttons: { gap: spacing.small, marginTop: spacing.small },
});

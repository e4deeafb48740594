import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { colors, fonts, MAX_FONT_SCALE, radii, sizes, spacing } from '../config/theme';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { AppText } from './AppText';

export interface TextFieldProps extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
  hint?: string;
  error?: string;
  /** A control at the field's trailing edge. */
  accessory?: ReactNode;
}

export function TextField({
  label,
  hint,
  error,
  accessory,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const message = error ?? hint;
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      <AppText variant="chip" color="textSecondary">
        {label}
      </AppText>
      <View
        style={[styles.box, isFocused && styles.focused, error !== undefined && styles.invalid]}
      >
        <TextInput
          aria-label={label}
          accessibilityHint={message}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textCaption}
          selectionColor={colors.accent}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, style]}
          {...inputProps}
        />
        {accessory}
      </View>
      {message !== undefined && (
        <AppText variant="small" color={error === undefined ? 'textCaption' : 'error'}>
          {message}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.tiny,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.track,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.textSecondary },
  invalid: { borderColor: colors.error },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.button - 2,
    paddingHorizontal: spacing.card,
    fontFamily: fonts.medium,
    fontSize: 16,
    color: colors.text,
  },
});

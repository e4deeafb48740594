import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import LIMITS from '../../config/accountLimits.generated.json';
import { fonts } from '../../config/theme';
import { extractDigits, validateCode } from '../../utils/accountRules';
import { FormField, type FormFieldProps } from './FormField';

export function CodeField<Values extends FieldValues>(
  props: Omit<FormFieldProps<Values>, 'label' | 'validate'>,
): ReactElement {
  return (
    <FormField
      label="Code"
      validate={validateCode}
      // `maxLength` would cut a pasted "123 456" before its space is removed.
      sanitize={(text) => extractDigits(text).slice(0, LIMITS.codeLength)}
      inputMode="numeric"
      autoComplete="one-time-code"
      autoFocus
      style={styles.code}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  code: { fontFamily: fonts.bold, fontSize: 24, letterSpacing: 10, textAlign: 'center' },
});

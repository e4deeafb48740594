import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { FormField, type FormFieldProps } from '../../components/forms/FormField';
import { spacing } from '../../config/theme';
import { sanitizeProductText } from '../../utils/products';

/** A text area for a pasted ingredient list. */
export function LabelField<Values extends FieldValues>(
  fieldProps: FormFieldProps<Values>,
): ReactElement {
  return (
    <FormField
      multiline
      autoCapitalize="none"
      autoCorrect={false}
      placeholder="Aqua, Glycerin, Niacinamide…"
      sanitize={sanitizeProductText}
      style={styles.input}
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  input: { height: 148, paddingVertical: spacing.gap, textAlignVertical: 'top' },
});

import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { removeFormatCharacters, validateEmail } from '../../utils/accountRules';
import { FormField, type FormFieldProps } from './FormField';

export function EmailField<Values extends FieldValues>(
  props: Omit<FormFieldProps<Values>, 'label' | 'validate'>,
): ReactElement {
  return (
    <FormField
      label="Email"
      validate={validateEmail}
      sanitize={removeFormatCharacters}
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="email"
      // iOS pairs a saved password only with a field of this type.
      textContentType="username"
      {...props}
    />
  );
}

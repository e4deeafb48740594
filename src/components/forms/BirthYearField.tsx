import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { extractDigits, validateBirthYear } from '../../utils/accountRules';
import { FormField, type FormFieldProps } from './FormField';

const YEAR_LENGTH = 4;

interface BirthYearFieldProps<Values extends FieldValues>
  extends Omit<FormFieldProps<Values>, 'label' | 'validate'> {
  currentYear: number;
}

export function BirthYearField<Values extends FieldValues>({
  currentYear,
  ...fieldProps
}: BirthYearFieldProps<Values>): ReactElement {
  return (
    <FormField
      label="Birth year"
      validate={(text) => validateBirthYear(text, currentYear)}
      // `maxLength` would cut a pasted " 1998" before its space is removed.
      sanitize={(text) => extractDigits(text).slice(0, YEAR_LENGTH)}
      placeholder="YYYY"
      inputMode="numeric"
      enterKeyHint="done"
      {...fieldProps}
    />
  );
}

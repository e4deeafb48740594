import type { ReactElement } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';

import { TextField, type TextFieldProps } from '../TextField';

export interface FormFieldProps<Values extends FieldValues> extends Omit<TextFieldProps, 'ref'> {
  control: Control<Values>;
  name: Path<Values>;
  validate(text: string): string | undefined;
  /** Cleans typed or pasted text before it is stored. */
  sanitize?(text: string): string;
}

/** A TextField bound to a form. */
export function FormField<Values extends FieldValues>({
  control,
  name,
  validate,
  sanitize = (text) => text,
  ...textFieldProps
}: FormFieldProps<Values>): ReactElement {
  const { field, fieldState } = useController({ control, name, rules: { validate } });
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      error={fieldState.error?.message}
      onChangeText={(text) => field.onChange(sanitize(text))}
      onBlur={field.onBlur}
      {...textFieldProps}
    />
  );
}

import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';

import { ApiError } from '../utils/ApiError';
import { useAsyncAction } from './useAsyncAction';

/** For each field, the member's words for each of the server's field error codes. */
export type FieldMessages<Values> = Partial<Record<Path<Values>, Record<string, string>>>;

interface FormSubmission {
  submit(): Promise<void>;
  isPending: boolean;
  /** A failure that belongs to no field. */
  error: unknown;
}

/** Validates `form`, runs `action` once, and shows the server's field errors beside the fields. */
export function useFormSubmission<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  action: (values: Values) => Promise<unknown>,
  fieldMessages: FieldMessages<Values>,
): FormSubmission {
  function showFieldError(error: unknown): boolean {
    const fieldErrors = error instanceof ApiError ? error.fieldErrors : {};
    for (const [name, code] of Object.entries(fieldErrors) as [Path<Values>, string][]) {
      const message = fieldMessages[name]?.[code];
      if (message) {
        form.setError(name, { message });
        return true;
      }
    }
    return false;
  }

  const { run, isPending, error } = useAsyncAction(
    form.handleSubmit(async (values) => {
      try {
        await action(values);
      } catch (actionError) {
        if (!showFieldError(actionError)) {
          throw actionError;
        }
      }
    }),
  );
  return { submit: () => run(), isPending, error };
}

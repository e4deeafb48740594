import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import LIMITS from '../../config/accountLimits.generated.json';
import { validateCurrentPassword, validateNewPassword } from '../../utils/accountRules';
import { IconButton } from '../IconButton';
import { FormField, type FormFieldProps } from './FormField';

interface PasswordFieldProps<Values extends FieldValues>
  extends Omit<FormFieldProps<Values>, 'validate'> {
  isNew: boolean;
}

export function PasswordField<Values extends FieldValues>({
  isNew,
  ...fieldProps
}: PasswordFieldProps<Values>): ReactElement {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormField
      validate={isNew ? validateNewPassword : validateCurrentPassword}
      hint={isNew ? `At least ${LIMITS.minPasswordLength} characters` : undefined}
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      enterKeyHint="go"
      accessory={
        <IconButton
          variant="plain"
          icon={isVisible ? EyeOff : Eye}
          label={isVisible ? 'Hide password' : 'Show password'}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...fieldProps}
    />
  );
}

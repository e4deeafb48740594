import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';

import { Button } from '../components/Button';
import { ChipGroup } from '../components/ChipGroup';
import { Dialog } from '../components/Dialog';
import { BirthYearField } from '../components/forms/BirthYearField';
import { FormField } from '../components/forms/FormField';
import { FormHeading } from '../components/forms/FormHeading';
import { PasswordField } from '../components/forms/PasswordField';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { useFormSubmission } from '../hooks/useFormSubmission';
import { selectCurrentYear } from '../store/environment/slice';
import { useAppSelector } from '../store/hooks';
import type { AddressClaim } from '../types/api';
import { validateDisplayName } from '../utils/accountRules';
import { FormStatus } from './FormStatus';

const METHODS = [
  { value: 'password', label: 'Password' },
  { value: 'profile', label: 'Name and birth year' },
] as const;

type Method = (typeof METHODS)[number]['value'];

interface OwnershipStepProps {
  initialMethod: Method;
  onClaim(claim: AddressClaim): Promise<void>;
  /** Further controls, below the step's own. */
  children?: ReactNode;
}

/** Asks someone who receives an unconfirmed address's mail whether its account is theirs. */
export function OwnershipStep({
  initialMethod,
  onClaim,
  children,
}: OwnershipStepProps): ReactElement {
  const currentYear = useAppSelector(selectCurrentYear);
  const [method, setMethod] = useState(initialMethod);
  const [isNewAccountChosen, setIsNewAccountChosen] = useState(false);
  const form = useForm({ defaultValues: { password: '', displayName: '', birthYear: '' } });
  const { submit, isPending, error } = useFormSubmission(
    form,
    ({ password, displayName, birthYear }) =>
      onClaim({
        ownershipProof:
          method === 'password' ? { password } : { displayName, birthYear: Number(birthYear) },
      }),
    {},
  );
  const newAccount = useAsyncAction(() => onClaim({ startsNewAccount: true }));

  return (
    <>
      <FormHeading
        icon={ShieldCheck}
        title="Is this your account?"
        message="An account uses this email but never confirmed it. To keep its photos private, show us that it's yours."
      />
      <ChipGroup label="Proof" options={METHODS} value={method} isCentered onChange={setMethod} />
      {method === 'password' ? (
        <PasswordField
          control={form.control}
          name="password"
          label="Aglow password"
          isNew={false}
          onSubmitEditing={submit}
        />
      ) : (
        <>
          <FormField
            control={form.control}
            name="displayName"
            label="Your name in Aglow"
            validate={validateDisplayName}
            autoCapitalize="words"
            autoCorrect={false}
          />
          <BirthYearField
            control={form.control}
            name="birthYear"
            currentYear={currentYear}
            hint="An account allows three tries in all."
          />
        </>
      )}
      <FormStatus error={error} />
      <Button label="Open my account" isLoading={isPending} onPress={submit} />
      <View>
        <Button
          variant="text"
          label="Start a new account"
          isDisabled={isPending}
          onPress={() => setIsNewAccountChosen(true)}
        />
        {children}
      </View>
      <Dialog
        isVisible={isNewAccountChosen}
        icon={UserPlus}
        title="Start a new account?"
        message="Your email moves to a new, empty account. The other account keeps its scans and plans, and can no longer be opened with this email."
        confirmButton={{
          label: 'Use my email for a new account',
          isLoading: newAccount.isPending,
          onPress: newAccount.run,
        }}
        onCancel={() => setIsNewAccountChosen(false)}
      >
        <FormStatus error={newAccount.error} />
      </Dialog>
    </>
  );
}

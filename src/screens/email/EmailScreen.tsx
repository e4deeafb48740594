import Mail from 'lucide-react-native/icons/mail';
import { useState, type ReactElement } from 'react';

import { FormHeading } from '../../components/forms/FormHeading';
import { ScrollScreen } from '../../components/ScrollScreen';
import { StackHeader } from '../../components/StackHeader';
import { CodeFlow } from '../../containers/codes/CodeFlow';
import type { StackScreenProps } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { selectUser } from '../../store/session/slice';
import type { User } from '../../types/api';
import { ConfirmationStep } from './ConfirmationStep';

function getHeadingText(user: User | null): { title: string; message: string } {
  if (!user?.email) {
    return { title: 'Add an email', message: "We'll send it a code, to check that it's yours." };
  }
  return user.isEmailConfirmed
    ? {
        title: 'Change your email',
        message: `You'll sign in with ${user.email} until you enter the code that we send to the new one.`,
      }
    : {
        title: 'Confirm your email',
        message: "Check the spelling, and correct it if needed. We'll send it a code.",
      };
}

/** Confirms, changes or adds the account's email. */
export function EmailScreen({ navigation }: StackScreenProps<'Email'>): ReactElement {
  const [userOnOpen] = useState(useAppSelector(selectUser));
  return (
    <ScrollScreen header={<StackHeader onBack={navigation.goBack} />}>
      <CodeFlow
        purpose="confirmEmail"
        initialEmail={userOnOpen?.isEmailConfirmed ? '' : userOnOpen?.email ?? ''}
        // An open request for a confirmed address is left over from before its confirmation.
        shouldResume={({ email }) => !userOnOpen?.isEmailConfirmed || email !== userOnOpen.email}
        heading={<FormHeading icon={Mail} {...getHeadingText(userOnOpen)} />}
        renderCodeStep={(email, actions) => (
          <ConfirmationStep email={email} actions={actions} onConfirmed={navigation.goBack} />
        )}
      />
    </ScrollScreen>
  );
}

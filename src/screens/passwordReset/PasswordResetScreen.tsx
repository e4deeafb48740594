import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';

import { FormHeading } from '../../components/forms/FormHeading';
import { ScrollScreen } from '../../components/ScrollScreen';
import { StackHeader } from '../../components/StackHeader';
import { CodeFlow } from '../../containers/codes/CodeFlow';
import type { StackScreenProps } from '../../navigation/routes';
import { normaliseEmail } from '../../utils/accountRules';
import { CodeStep } from './CodeStep';

export function PasswordResetScreen({
  navigation,
  route,
}: StackScreenProps<'PasswordReset'>): ReactElement {
  const typedEmail = normaliseEmail(route.params.email);
  return (
    <ScrollScreen header={<StackHeader onBack={navigation.goBack} />}>
      <CodeFlow
        purpose="resetPassword"
        initialEmail={typedEmail}
        shouldResume={({ email }) => typedEmail === '' || typedEmail === email}
        heading={
          <FormHeading
            icon={KeyRound}
            title="Reset your password"
            message="We'll email you a code to set a new one."
          />
        }
        renderCodeStep={(email, actions) => <CodeStep email={email} actions={actions} />}
      />
    </ScrollScreen>
  );
}

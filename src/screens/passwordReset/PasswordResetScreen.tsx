import { useState, type ReactElement } from 'react';

import { ScrollScreen } from '../../components/ScrollScreen';
import { StackHeader } from '../../components/StackHeader';
import type { StackScreenProps } from '../../navigation/routes';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';

export function PasswordResetScreen({
  navigation,
  route,
}: StackScreenProps<'PasswordReset'>): ReactElement {
  const [email, setEmail] = useState(route.params.email);
  const [isCodeSent, setIsCodeSent] = useState(false);

  function showCodeStep(recipient: string): void {
    setEmail(recipient);
    setIsCodeSent(true);
  }

  return (
    <ScrollScreen header={<StackHeader onBack={navigation.goBack} />}>
      {isCodeSent ? (
        <CodeStep email={email} onChangeEmail={() => setIsCodeSent(false)} />
      ) : (
        <EmailStep initialEmail={email} onCodeSent={showCodeStep} />
      )}
    </ScrollScreen>
  );
}

import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { EmailField } from '../../components/forms/EmailField';
import { FormHeading } from '../../components/forms/FormHeading';
import { PasswordField } from '../../components/forms/PasswordField';
import { ScrollScreen } from '../../components/ScrollScreen';
import { StackHeader } from '../../components/StackHeader';
import { spacing } from '../../config/theme';
import { FormStatus } from '../../containers/FormStatus';
import { LegalLinks } from '../../containers/LegalLinks';
import { useFormSubmission, type FieldMessages } from '../../hooks/useFormSubmission';
import type { StackScreenProps } from '../../navigation/routes';
import { selectIsSigningIn, selectUnprovenIdentity } from '../../store/accounts/slice';
import { signIn, signUp, type Credentials } from '../../store/accounts/thunks';
import { selectIsAgeRefused } from '../../store/environment/slice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectSessionEndReason } from '../../store/session/slice';
import { INVALID_EMAIL_MESSAGE } from '../../utils/accountRules';
import { ExpiredSessionNotice } from './ExpiredSessionNotice';
import { PortraitRow } from './PortraitRow';
import { ProviderButtons } from './ProviderButtons';
import { ProviderOwnership } from './ProviderOwnership';

const SIGN_UP_TEXT = {
  title: 'Create your account',
  message: 'Your scans and plan stay private to you.',
  submitLabel: 'Create account',
  switchLabel: 'I have an account',
};
const SIGN_IN_TEXT = {
  title: 'Welcome back',
  message: 'Pick up where you left off.',
  submitLabel: 'Sign in',
  switchLabel: 'Create an account',
};

const FIELD_MESSAGES: FieldMessages<Credentials> = {
  email: {
    invalid: INVALID_EMAIL_MESSAGE,
    taken: 'That email already has an account. Sign in, or reset its password.',
  },
  password: { incorrect: "That email and password don't match." },
};

export function SignInScreen({ navigation, route }: StackScreenProps<'SignIn'>): ReactElement {
  const dispatch = useAppDispatch();
  const hasSessionExpired = useAppSelector(selectSessionEndReason) === 'expired';
  const isSigningIn = useAppSelector(selectIsSigningIn);
  const isAgeRefused = useAppSelector(selectIsAgeRefused);
  const unprovenIdentity = useAppSelector(selectUnprovenIdentity);
  const [isSignUp, setIsSignUp] = useState(route.params?.mode === 'signUp');
  const form = useForm<Credentials>({ defaultValues: { email: '', password: '' } });
  const { submit, isPending, error } = useFormSubmission(
    form,
    (credentials) => dispatch(isSignUp ? signUp(credentials) : signIn(credentials)),
    FIELD_MESSAGES,
  );
  const text = isSignUp ? SIGN_UP_TEXT : SIGN_IN_TEXT;

  function switchMode(): void {
    form.reset(form.getValues());
    setIsSignUp(!isSignUp);
  }

  if (unprovenIdentity) {
    return <ProviderOwnership provider={unprovenIdentity.provider} />;
  }
  return (
    <ScrollScreen
      header={
        // Only an earlier screen passes params; without them this is the stack's first screen.
        <StackHeader onBack={route.params ? navigation.goBack : undefined}>
          {!isAgeRefused && (
            <Chip label={text.switchLabel} isDisabled={isSigningIn} onPress={switchMode} />
          )}
        </StackHeader>
      }
    >
      {!hasSessionExpired && <PortraitRow />}
      <FormHeading title={text.title} message={text.message} />
      {hasSessionExpired && <ExpiredSessionNotice />}
      <EmailField
        control={form.control}
        name="email"
        readOnly={isSigningIn}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        readOnly={isSigningIn}
        label="Password"
        isNew={isSignUp}
        onSubmitEditing={submit}
      />
      {!isSignUp && (
        <Button
          variant="text"
          label="Forgot password?"
          isDisabled={isSigningIn}
          onPress={() => navigation.navigate('PasswordReset', { email: form.getValues('email') })}
          style={styles.forgotPassword}
        />
      )}
      <FormStatus error={error} />
      <Button
        label={text.submitLabel}
        isLoading={isPending}
        isDisabled={isSigningIn && !isPending}
        onPress={submit}
      />
      <ProviderButtons isDisabled={isSigningIn} />
      <View style={styles.legal}>
        <AppText variant="caption" color="textCaption" align="center">
          By continuing, you agree to our terms and accept that Aglow is not medical advice.
        </AppText>
        <LegalLinks />
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  forgotPassword: {
    alignSelf: 'flex-end',
    marginVertical: -spacing.small,
    paddingHorizontal: spacing.tiny,
  },
  legal: { flexGrow: 1, justifyContent: 'flex-end' },
});

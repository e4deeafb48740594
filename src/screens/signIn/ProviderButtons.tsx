import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { ProviderLogo } from '../../components/illustrations/ProviderLogo';
import { Notice } from '../../components/Notice';
import { Spinner } from '../../components/Spinner';
import { Touchable } from '../../components/Touchable';
import { colors, radii, sizes, spacing } from '../../config/theme';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import type { ProviderName } from '../../store/accounts/slice';
import { signInWithProvider } from '../../store/accounts/thunks';
import { useAppDispatch } from '../../store/hooks';
import { describeError } from '../../utils/errorMessages';
import { useIdentityProviders } from './useIdentityProviders';

const PROVIDER_LABELS: Record<ProviderName, string> = { apple: 'Apple', google: 'Google' };

function describeProviderError(error: unknown, name: ProviderName): string {
  const label = PROVIDER_LABELS[name];
  return describeError(error, {
    email_taken: 'That email already has an Aglow account. Sign in with your email instead.',
    invalid_identity: `We couldn't confirm your ${label} account. Please try again.`,
    provider_unavailable: `We can't reach ${label} right now. Please try again in a moment.`,
  });
}

export function ProviderButtons({ isDisabled }: { isDisabled: boolean }): ReactElement | null {
  const dispatch = useAppDispatch();
  const providers = useIdentityProviders();
  const [chosenName, setChosenName] = useState<ProviderName | null>(null);
  const { run, isPending, error } = useAsyncAction((name: ProviderName) => {
    setChosenName(name);
    return dispatch(signInWithProvider(name));
  });

  if (providers.length === 0) {
    return null;
  }
  return (
    <>
      <View style={styles.divider}>
        <View style={styles.line} />
        <AppText variant="caption" color="textCaption">
          or
        </AppText>
        <View style={styles.line} />
      </View>
      {error !== null && chosenName && (
        <Notice tone="error" message={describeProviderError(error, chosenName)} />
      )}
      {providers.map((name) => {
        const label = `Continue with ${PROVIDER_LABELS[name]}`;
        const isLoading = isPending && name === chosenName;
        return (
          <Touchable
            key={name}
            aria-label={label}
            aria-busy={isLoading}
            disabled={isDisabled || isPending}
            onPress={() => run(name)}
            style={styles.button}
          >
            {isLoading ? <Spinner color="onAccent" /> : <ProviderLogo name={name} />}
            <AppText variant="button" color="onAccent">
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({
  divider: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  line: { flex: 1, height: 1, backgroundColor: colors.track },
  // Both providers' brand rules ask for a white button on a dark screen.
  button: {
    minHeight: sizes.button - spacing.tiny,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
    borderRadius: radii.capsule,
    backgroundColor: colors.text,
  },
});

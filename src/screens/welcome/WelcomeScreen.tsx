import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../components/Button';
import { CheckRow } from '../../components/CheckRow';
import { Chip } from '../../components/Chip';
import { Logo } from '../../components/Logo';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { spacing } from '../../config/theme';
import type { PagerHandle } from '../../device/types';
import { useDevice } from '../../hooks/useDevice';
import type { StackScreenProps } from '../../navigation/routes';
import { acceptDisclaimer } from '../../store/accounts/thunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectSessionEndReason } from '../../store/session/slice';
import { toastDismissed, toastShown } from '../../store/toast/slice';
import { reportError } from '../../utils/reportError';
import { PageIndicator } from './PageIndicator';
import { SLIDES } from './slides';
import { WelcomeSlide } from './WelcomeSlide';

export function WelcomeScreen({ navigation }: StackScreenProps<'Welcome'>): ReactElement {
  const dispatch = useAppDispatch();
  const isAccountDeleted = useAppSelector(selectSessionEndReason) === 'deleted';
  const { PagerView } = useDevice();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.card);
  const pager = useRef<PagerHandle>(null);
  const [slideIndex, setSlideIndex] = useState(0);
  const [isAccepted, setIsAccepted] = useState(false);

  function openSignUp(): void {
    if (!isAccepted) {
      dispatch(toastShown({ tone: 'error', message: 'Tick the box below to continue.' }));
      return;
    }
    dispatch(toastDismissed());
    // If the write fails, the next launch only shows this screen again.
    dispatch(acceptDisclaimer()).catch(reportError);
    navigation.navigate('SignIn', { mode: 'signUp' });
  }

  return (
    <Screen>
      <View style={styles.header}>
        <Logo />
        <Chip label="Sign in" onPress={() => navigation.navigate('SignIn', { mode: 'signIn' })} />
      </View>
      <PagerView ref={pager} onPageChange={setSlideIndex} style={styles.pager}>
        {SLIDES.map((slide, index) => (
          <WelcomeSlide key={slide.title} slide={slide} isActive={index === slideIndex} />
        ))}
      </PagerView>
      <PageIndicator
        index={slideIndex}
        pageCount={SLIDES.length}
        onSelect={(index) => pager.current?.setPage(index)}
      />
      <View style={[styles.footer, { paddingBottom }]}>
        {isAccountDeleted && (
          <Notice
            tone="success"
            message="Your account was deleted, and its data is gone from this phone."
          />
        )}
        <CheckRow
          label="I understand Aglow is for self-improvement and is not medical advice."
          isChecked={isAccepted}
          onChange={setIsAccepted}
        />
        <Button label="Get started" onPress={openSignUp} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.small,
  },
  pager: { flex: 1 },
  footer: { gap: spacing.gap, paddingHorizontal: spacing.screen },
});

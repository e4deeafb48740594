import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../components/AppText';
import { Confetti } from '../components/Confetti';
import { EntryAnimation } from '../components/EntryAnimation';
import { Icon } from '../components/Icon';
import { colors, radii, spacing } from '../config/theme';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { toastDismissed } from '../store/toast/slice';

const TOAST_DURATION_MS = 4000;
const TOAST_ICONS = { success: CircleCheck, error: CircleAlert };

/** Shows the toast that `toastShown` put in the store. */
export function ToastHost(): ReactElement | null {
  const dispatch = useAppDispatch();
  const toast = useAppSelector((state) => state.toast.current);
  const top = useSafeAreaInsets().top + spacing.small;
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (toast) {
      const timer = setTimeout(() => dispatch(toastDismissed()), TOAST_DURATION_MS);
      return () => clearTimeout(timer);
    }
  }, [dispatch, toast]);

  if (!toast) {
    return null;
  }
  return (
    <View style={[styles.host, { top }]}>
      {toast.hasConfetti && <Confetti />}
      <EntryAnimation key={toast.message} offset={-16} style={styles.toast}>
        <Icon source={TOAST_ICONS[toast.tone]} color={toast.tone} />
        <AppText variant="chip" style={styles.message}>
          {toast.message}
        </AppText>
      </EntryAnimation>
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: spacing.screen,
    right: spacing.screen,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.card,
    paddingVertical: 14,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.track,
    backgroundColor: colors.tabBar,
    boxShadow: `0 8px 24px ${colors.scrim}`,
  },
  message: { flexShrink: 1 },
});

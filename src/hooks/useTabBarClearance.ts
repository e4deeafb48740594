import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '../config/theme';

// The inset on iOS has spare room above the home indicator. On Android, buttons can fill it.
const INSET_ADJUSTMENT = Platform.OS === 'android' ? spacing.tiny : -spacing.small;

/** Returns the distance from the screen's bottom edge to the floating tab bar. */
export function useTabBarOffset(): number {
  return Math.max(useSafeAreaInsets().bottom + INSET_ADJUSTMENT, spacing.gap);
}

/** Returns the bottom padding that keeps content clear of the floating tab bar. */
export function useTabBarClearance(): number {
  return useTabBarOffset() + sizes.tabBar + spacing.gap;
}

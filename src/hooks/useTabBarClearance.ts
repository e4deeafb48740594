import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '../config/theme';

/** Returns the distance from the screen's bottom edge to the floating tab bar. */
export function useTabBarOffset(): number {
  return Math.max(useSafeAreaInsets().bottom - spacing.small, spacing.gap);
}

/** Returns the bottom padding that keeps content clear of the floating tab bar. */
export function useTabBarClearance(): number {
  return useTabBarOffset() + sizes.tabBar + spacing.gap;
}

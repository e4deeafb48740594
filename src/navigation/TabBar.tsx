import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Flower2 from 'lucide-react-native/icons/flower-2';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../components/AppText';
import { GradientFill } from '../components/GradientFill';
import { Icon, type IconSource } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { colors, radii, sizes, spacing } from '../config/theme';
import { useDevice } from '../hooks/useDevice';
import { useTabBarOffset } from '../hooks/useTabBarClearance';
import type { TabParamList } from './routes';

const TAB_ICONS: Record<keyof TabParamList, IconSource> = {
  Today: Sun,
  Plan: CalendarDays,
  Yoga: Flower2,
  Coach: MessageCircle,
  Progress: ChartLine,
};

// Five labels share the bar's width.
const MAX_LABEL_SCALE = 1.15;

export function TabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const { haptics } = useDevice();
  const bottom = useTabBarOffset();
  return (
    <>
      <View style={[styles.fade, { height: bottom + sizes.tabBar / 2 }]}>
        <GradientFill name="fadeToBackground" direction="vertical" />
      </View>
      <View role="tablist" style={[styles.bar, { bottom }]}>
        {state.routes.map((route, index) => {
          const isSelected = index === state.index;
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={route.name}
              aria-selected={isSelected}
              onPress={() => {
                haptics.playLight();
                navigation.navigate(route.name);
              }}
              style={styles.tab}
            >
              <Icon
                source={TAB_ICONS[route.name as keyof TabParamList]}
                size={22}
                color={isSelected ? 'accent' : 'textSecondary'}
              />
              <AppText
                variant="caption"
                color={isSelected ? 'text' : 'textSecondary'}
                maxFontSizeMultiplier={MAX_LABEL_SCALE}
                numberOfLines={1}
                style={styles.label}
              >
                {route.name}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
  bar: {
    position: 'absolute',
    left: spacing.screen,
    right: spacing.screen,
    height: sizes.tabBar,
    flexDirection: 'row',
    paddingHorizontal: spacing.small,
    borderRadius: radii.capsule,
    borderWidth: 1,
    borderColor: colors.track,
    backgroundColor: colors.tabBar,
    boxShadow: `0 8px 24px ${colors.scrim}`,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
  label: { fontSize: 11 },
});

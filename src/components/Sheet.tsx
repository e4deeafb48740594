import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, durations, radii, spacing } from '../config/theme';
import { AppText } from './AppText';
import { EntryAnimation } from './EntryAnimation';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';

const SLIDE_DISTANCE = 80;

interface SheetProps {
  title: string;
  subtitle?: string;
  /** Shown before the title. */
  picture?: ReactNode;
  isVisible: boolean;
  onClose(): void;
  /** False when `children` is a list that scrolls by itself. */
  isScrollable?: boolean;
  children: ReactNode;
}

export function Sheet({
  title,
  subtitle,
  picture,
  isVisible,
  onClose,
  isScrollable = true,
  children,
}: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const contentStyle = [styles.content, { paddingBottom: Math.max(insets.bottom, spacing.screen) }];
  return (
    <Overlay
      label={title}
      isVisible={isVisible}
      onClose={onClose}
      style={[styles.layout, { paddingTop: insets.top + spacing.gap }]}
    >
      <EntryAnimation offset={SLIDE_DISTANCE} duration={durations.sheet} style={styles.sheet}>
        <View style={styles.header}>
          {picture}
          <View style={styles.title}>
            <AppText variant="heading" role="heading" numberOfLines={3}>
              {title}
            </AppText>
            {subtitle !== undefined && (
              <AppText variant="small" color="textSecondary">
                {subtitle}
              </AppText>
            )}
          </View>
          <IconButton icon={X} label="Close" onPress={() => onClose()} />
        </View>
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            tabIndex={0}
            contentContainerStyle={contentStyle}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[contentStyle, styles.shrinking]}>{children}</View>
        )}
      </EntryAnimation>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  layout: { justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.sheet,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.screen,
    paddingBottom: spacing.gap,
  },
  title: { flex: 1 },
  content: { gap: spacing.gap, paddingHorizontal: spacing.screen },
  shrinking: { flexShrink: 1 },
});

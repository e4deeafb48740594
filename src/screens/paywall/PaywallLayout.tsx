import Crown from 'lucide-react-native/icons/crown';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { Pill } from '../../components/Pill';
import { colors, spacing } from '../../config/theme';
import { PaywallHero } from './PaywallHero';

interface PaywallLayoutProps {
  title: string;
  footer: ReactNode;
  onClose(): void;
  children: ReactNode;
}

export function PaywallLayout({
  title,
  footer,
  onClose,
  children,
}: PaywallLayoutProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.screen}>
      <View style={[styles.header, { top: insets.top + spacing.gap }]}>
        <Pill
          label="Premium"
          icon={Crown}
          iconColor="gold"
          backgroundColor="background"
          style={styles.badge}
        />
        <IconButton icon={X} label="Close" variant="overlay" onPress={() => onClose()} />
      </View>
      <ScrollView tabIndex={0} bounces={false} contentContainerStyle={styles.scrollContent}>
        <PaywallHero />
        <View style={styles.content}>
          <AppText variant="title" role="heading">
            {title}
          </AppText>
          {children}
        </View>
      </ScrollView>
      <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, spacing.tiny) }]}>
        {footer}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    position: 'absolute',
    left: spacing.screen,
    right: spacing.screen,
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  badge: { borderWidth: 1, borderColor: colors.gold },
  scrollContent: { flexGrow: 1 },
  content: { gap: spacing.gap, paddingHorizontal: spacing.screen },
  footer: { gap: spacing.small, paddingHorizontal: spacing.screen, paddingTop: spacing.gap },
});

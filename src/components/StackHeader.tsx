import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../config/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface StackHeaderProps {
  title?: string;
  onBack?(): void;
  onClose?(): void;
  /** A control at the trailing edge. */
  children?: ReactNode;
}

export function StackHeader({ title, onBack, onClose, children }: StackHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        {onBack && <IconButton icon={ChevronLeft} label="Back" onPress={() => onBack()} />}
        {onClose && <IconButton icon={X} label="Close" onPress={() => onClose()} />}
      </View>
      {title !== undefined && (
        <AppText variant="section" role="heading" align="center" style={styles.title}>
          {title}
        </AppText>
      )}
      <View style={styles.side}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.small,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.gap,
    paddingBottom: spacing.small,
  },
  side: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
  title: { flex: 1 },
});

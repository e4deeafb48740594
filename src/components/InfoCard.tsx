import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../config/theme';
import { AppText } from './AppText';
import { Card } from './Card';
import type { IconSource } from './Icon';
import { IconBadge, type Tone } from './IconBadge';

interface InfoCardProps {
  icon: IconSource;
  tone?: Tone;
  title: string;
  message: string;
  /** A control at the trailing edge. */
  accessory?: ReactNode;
  /** Content below the text. */
  children?: ReactNode;
}

export function InfoCard({
  icon,
  tone,
  title,
  message,
  accessory,
  children,
}: InfoCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <IconBadge icon={icon} tone={tone} />
        <View style={styles.text}>
          <AppText variant="strong">{title}</AppText>
          <AppText variant="small" color="textSecondary">
            {message}
          </AppText>
        </View>
        {accessory}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.gap },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  text: { flex: 1, gap: 2 },
});

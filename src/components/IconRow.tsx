import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../config/theme';
import { AppText } from './AppText';
import type { IconSource } from './Icon';
import { IconBadge, type Tone } from './IconBadge';

export interface IconRowProps {
  icon: IconSource;
  tone?: Tone;
  title: string;
  message: string;
  /** A control at the trailing edge. */
  accessory?: ReactNode;
}

export function IconRow({ icon, tone, title, message, accessory }: IconRowProps): ReactElement {
  return (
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
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  text: { flex: 1, gap: 2 },
});

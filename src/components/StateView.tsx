import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../config/theme';
import { AppText } from './AppText';
import { EntryAnimation } from './EntryAnimation';
import type { IconSource } from './Icon';
import { IconBadge, type Tone } from './IconBadge';

interface StateViewProps {
  title: string;
  message: string;
  icon?: IconSource;
  tone?: Tone;
  /** A picture in place of the icon. */
  illustration?: ReactNode;
  /** The buttons for the next action. */
  children?: ReactNode;
}

/** An empty, error, offline or locked state, centred in the free space. */
export function StateView({
  title,
  message,
  icon,
  tone,
  illustration,
  children,
}: StateViewProps): ReactElement {
  return (
    <EntryAnimation style={styles.state}>
      <View style={styles.picture}>
        {illustration ?? (icon && <IconBadge icon={icon} tone={tone} size={84} />)}
      </View>
      <AppText variant="heading" role="heading" align="center">
        {title}
      </AppText>
      <AppText color="textSecondary" align="center" style={styles.message}>
        {message}
      </AppText>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </EntryAnimation>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.small,
    paddingVertical: spacing.card,
  },
  picture: { alignItems: 'center', marginBottom: spacing.gap },
  message: { paddingHorizontal: spacing.gap },
  actions: { gap: spacing.small, marginTop: spacing.card },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../config/theme';
import { AppText } from '../AppText';
import type { IconSource } from '../Icon';
import { IconBadge } from '../IconBadge';

interface FormHeadingProps {
  title: string;
  message: string;
  /** With an icon, the heading is centred below it. */
  icon?: IconSource;
}

export function FormHeading({ title, message, icon }: FormHeadingProps): ReactElement {
  const align = icon ? 'center' : undefined;
  return (
    <View style={styles.heading}>
      {icon && (
        <View style={styles.icon}>
          <IconBadge icon={icon} size={64} />
        </View>
      )}
      <AppText variant="title" role="heading" align={align}>
        {title}
      </AppText>
      <AppText color="textSecondary" align={align}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.tiny, marginVertical: spacing.tiny },
  icon: { alignItems: 'center', marginBottom: spacing.gap },
});

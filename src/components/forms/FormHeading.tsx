import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../config/theme';
import { AppText } from '../AppText';

export function FormHeading({ title, message }: { title: string; message: string }): ReactElement {
  return (
    <View style={styles.heading}>
      <AppText variant="title" role="heading">
        {title}
      </AppText>
      <AppText color="textSecondary">{message}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.tiny, marginVertical: spacing.tiny },
});

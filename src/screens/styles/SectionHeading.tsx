import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { spacing } from '../../config/theme';

export function SectionHeading({ title }: { title: string }): ReactElement {
  return (
    <AppText variant="section" role="heading" style={styles.heading}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.small },
});

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { spacing } from '../../config/theme';

export function SectionHeading({ children }: { children: string }): ReactElement {
  return (
    <AppText variant="section" role="heading" style={styles.heading}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.small },
});

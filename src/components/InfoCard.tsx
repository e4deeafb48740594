import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../config/theme';
import { Card } from './Card';
import { IconRow, type IconRowProps } from './IconRow';

interface InfoCardProps extends IconRowProps {
  /** Content below the text. */
  children?: ReactNode;
}

export function InfoCard({ children, ...rowProps }: InfoCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <IconRow {...rowProps} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.gap },
});

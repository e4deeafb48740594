import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, radii, spacing } from '../config/theme';
import { GradientFill } from './GradientFill';

interface CardProps extends ViewProps {
  /** The screen's one gradient-tinted card. */
  isLead?: boolean;
}

export function Card({ isLead = false, style, children, ...viewProps }: CardProps): ReactElement {
  return (
    <View style={[styles.card, isLead && styles.lead, style]} {...viewProps}>
      {isLead && <GradientFill name="leadCard" direction="diagonal" />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.card,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  lead: {
    borderRadius: radii.leadCard,
    borderColor: colors.accentBorder,
    backgroundColor: colors.transparent,
  },
});

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../config/theme';
import { AppText } from './AppText';
import { CheckMark } from './CheckMark';
import { Touchable } from './Touchable';

interface CheckRowProps {
  label: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
}

/** A labelled checkbox for an agreement. */
export function CheckRow({ label, isChecked, onChange }: CheckRowProps): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={styles.row}
    >
      <CheckMark isChecked={isChecked} shape="square" />
      <AppText variant="small" color="textSecondary" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
  },
  label: { flex: 1 },
});

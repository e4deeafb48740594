import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '../config/theme';
import { Chip } from './Chip';

interface ChipGroupProps<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  isCentered?: boolean;
  onChange(value: NoInfer<Value>): void;
}

/** A single-choice row of chips that scrolls to the screen's edges. */
export function ChipGroup<Value extends string>({
  label,
  options,
  value,
  isCentered = false,
  onChange,
}: ChipGroupProps<Value>): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroll}
      contentContainerStyle={isCentered && styles.centered}
    >
      <View role="radiogroup" aria-label={label} style={styles.row}>
        {options.map((option) => (
          <Chip
            key={option.value}
            role="radio"
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -spacing.screen,
    marginVertical: -spacing.tiny,
  },
  centered: { flexGrow: 1, justifyContent: 'center' },
  row: { flexDirection: 'row', gap: spacing.small, paddingHorizontal: spacing.screen },
});

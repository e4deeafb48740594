import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import type { IconSource } from '../../components/Icon';
import { spacing } from '../../config/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { ProfileValues } from './profileValues';

export interface Choice<Value extends string = string> {
  value: Value;
  label: string;
  icon?: IconSource;
}

interface ChoiceFieldProps {
  control: Control<ProfileValues>;
  name: 'hasHadBirthday' | 'goals';
  label: string;
  choices: Choice[];
  hint?: string;
  requiredMessage: string;
}

/** Wrapping chips: checkboxes when the field holds a list, and radio buttons otherwise. */
export function ChoiceField({
  control,
  name,
  label,
  choices,
  hint,
  requiredMessage,
}: ChoiceFieldProps): ReactElement {
  const { field, fieldState } = useController({
    control,
    name,
    rules: { required: requiredMessage },
  });
  const isMultiple = Array.isArray(field.value);
  const selectedValues: unknown[] = [field.value].flat();
  const error = fieldState.error?.message;
  const message = error ?? hint;
  useAnnouncement(error);

  function toggleValue(value: string): unknown[] {
    return selectedValues.includes(value)
      ? selectedValues.filter((selectedValue) => selectedValue !== value)
      : [...selectedValues, value];
  }

  return (
    <Card style={styles.field}>
      <AppText variant="strong">{label}</AppText>
      <View role={isMultiple ? 'group' : 'radiogroup'} aria-label={label} style={styles.choices}>
        {choices.map(({ value, ...chipProps }) => (
          <Chip
            key={value}
            role={isMultiple ? 'checkbox' : 'radio'}
            isSelected={selectedValues.includes(value)}
            onPress={() => field.onChange(isMultiple ? toggleValue(value) : value)}
            {...chipProps}
          />
        ))}
      </View>
      {message !== undefined && (
        <AppText variant="small" color={error ? 'error' : 'textCaption'}>
          {message}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.tiny, paddingVertical: spacing.gap },
  choices: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.small },
});

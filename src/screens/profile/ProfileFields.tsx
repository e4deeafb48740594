import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Droplets from 'lucide-react-native/icons/droplets';
import FlipHorizontal from 'lucide-react-native/icons/flip-horizontal-2';
import Moon from 'lucide-react-native/icons/moon';
import ScanFace from 'lucide-react-native/icons/scan-face';
import type { ReactElement, ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { FormField } from '../../components/forms/FormField';
import { spacing } from '../../config/theme';
import { useAppSelector } from '../../store/hooks';
import { selectUser } from '../../store/session/slice';
import type { Schemas } from '../../types/api';
import { validateDisplayName, validateOptionalName } from '../../utils/accountRules';
import { ChoiceField, type Choice } from './ChoiceField';
import type { ProfileValues } from './profileValues';
import { SkinTypeField } from './SkinTypeField';

const GOALS: Choice<Schemas['FocusArea']>[] = [
  { value: 'skin', label: 'Skin', icon: Droplets },
  { value: 'jawline', label: 'Jawline', icon: ScanFace },
  { value: 'puffiness', label: 'Puffiness', icon: Moon },
  { value: 'symmetry', label: 'Symmetry', icon: FlipHorizontal },
  { value: 'habits', label: 'Habits', icon: CalendarCheck },
];

interface ProfileFieldsProps {
  control: Control<ProfileValues>;
  /** The birth year, which only Profile Setup can change. */
  ageFields: ReactNode;
}

/** The form that Profile Setup and Edit Profile share. */
export function ProfileFields({ control, ageFields }: ProfileFieldsProps): ReactElement {
  // Apple rejects an app that requires a name after Sign in with Apple.
  const isNameOptional = useAppSelector(selectUser)?.hasPassword === false;
  return (
    <View style={styles.fields}>
      <FormField
        control={control}
        name="displayName"
        label="Name"
        validate={isNameOptional ? validateOptionalName : validateDisplayName}
        hint={isNameOptional ? 'Optional' : undefined}
        placeholder="What should we call you?"
        autoCapitalize="words"
        autoComplete="given-name"
        autoCorrect={false}
        enterKeyHint="done"
      />
      {ageFields}
      <SkinTypeField control={control} />
      <ChoiceField
        control={control}
        name="goals"
        label="Goals"
        choices={GOALS}
        hint="Pick as many as you like."
        requiredMessage="Pick at least one goal."
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { flexGrow: 1, gap: spacing.gap },
});

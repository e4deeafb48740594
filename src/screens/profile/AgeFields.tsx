import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';

import { BirthYearField } from '../../components/forms/BirthYearField';
import { isBirthdayDecisive } from '../../utils/accountRules';
import { ChoiceField, type Choice } from './ChoiceField';
import type { ProfileValues } from './profileValues';

const BIRTHDAY_ANSWERS: Choice[] = [
  { value: 'yes', label: 'Yes' },
  { value: 'no', label: 'Not yet' },
];

interface AgeFieldsProps {
  control: Control<ProfileValues>;
  currentYear: number;
}

export function AgeFields({ control, currentYear }: AgeFieldsProps): ReactElement {
  const birthYear = Number(useWatch({ control, name: 'birthYear' }));
  return (
    <>
      <BirthYearField
        control={control}
        name="birthYear"
        currentYear={currentYear}
        hint="So your plan suits your age. It can't be changed later."
      />
      {isBirthdayDecisive(birthYear, currentYear) && (
        <ChoiceField
          control={control}
          name="hasHadBirthday"
          label="Have you had your birthday this year?"
          choices={BIRTHDAY_ANSWERS}
          requiredMessage="Pick an answer."
        />
      )}
    </>
  );
}

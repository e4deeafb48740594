import LIMITS from '../../config/accountLimits.generated.json';
import type { FieldMessages } from '../../hooks/useFormSubmission';
import type { Schemas, User } from '../../types/api';
import { INVALID_BIRTH_YEAR_MESSAGE, isBlank } from '../../utils/accountRules';

export interface ProfileValues {
  displayName: string;
  birthYear: string;
  /** Asked only when the birth year cannot tell whether the member is old enough. */
  hasHadBirthday: 'yes' | 'no' | null;
  skinType: Schemas['SkinType'] | null;
  goals: Schemas['FocusArea'][];
}

export const PROFILE_FIELD_MESSAGES: FieldMessages<ProfileValues> = {
  displayName: { invalid: 'Use letters, numbers or symbols that we can show.' },
  birthYear: {
    invalid: INVALID_BIRTH_YEAR_MESSAGE,
    too_young: `Aglow is for ages ${LIMITS.minAge} and up.`,
  },
};

export function createProfileValues(user: User | null): ProfileValues {
  return {
    displayName: user?.displayName ?? '',
    birthYear: String(user?.birthYear ?? ''),
    hasHadBirthday: null,
    skinType: user?.skinType ?? null,
    goals: user?.goals ?? [],
  };
}

/** Returns the fields that a member can change at any time. */
export function getEditableFields(values: ProfileValues): Schemas['ProfileUpdate'] {
  const { displayName, skinType, goals } = values;
  return {
    displayName: isBlank(displayName) ? null : displayName,
    skinType: skinType ?? undefined,
    goals,
  };
}

/** Leaves out what the member did not edit, so that a change made on another phone stays. */
export function getChangedFields(
  values: ProfileValues,
  initialValues: ProfileValues,
): Schemas['ProfileUpdate'] {
  const initialFields: Record<string, unknown> = getEditableFields(initialValues);
  return Object.fromEntries(
    Object.entries(getEditableFields(values)).filter(
      ([name, value]) => JSON.stringify(value) !== JSON.stringify(initialFields[name]),
    ),
  );
}

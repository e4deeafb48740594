import Baby from 'lucide-react-native/icons/baby';
import Feather from 'lucide-react-native/icons/feather';
import Pill from 'lucide-react-native/icons/pill';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { SkinIllustration } from '../../components/illustrations/SkinIllustration';
import { PictureChoices } from '../../components/PictureChoices';
import { SwitchRow } from '../../components/SwitchRow';
import { spacing } from '../../config/theme';
import type { Schemas, User } from '../../types/api';

export type CareAnswers = Pick<
  User,
  'concern' | 'hasSensitiveSkin' | 'isPregnant' | 'usesPrescription'
>;

const CONCERNS: { value: Schemas['SkinConcern']; label: string }[] = [
  { value: 'spots', label: 'Spots' },
  { value: 'dark_marks', label: 'Dark marks' },
  { value: 'lines', label: 'Lines' },
  { value: 'dryness', label: 'Dryness' },
  { value: 'shaving', label: 'Shaving' },
  { value: 'upkeep', label: 'Just upkeep' },
];

const CHOICES = CONCERNS.map((concern) => ({
  ...concern,
  picture: <SkinIllustration name={concern.value} />,
}));

interface CareQuestionsProps {
  answers: CareAnswers;
  isMinor: boolean;
  onChange(changes: Partial<CareAnswers>): void;
}

export function CareQuestions({ answers, isMinor, onChange }: CareQuestionsProps): ReactElement {
  return (
    <>
      <AppText variant="title" role="heading">
        What matters most?
      </AppText>
      <PictureChoices
        label="Main concern"
        choices={CHOICES}
        value={answers.concern}
        onChange={(concern) => onChange({ concern })}
      />
      <AppText variant="label" color="textCaption" role="heading" style={styles.sectionTitle}>
        Turn on any that are true
      </AppText>
      <Card style={styles.rows}>
        <SwitchRow
          icon={Feather}
          label="My skin stings easily"
          description="We go slower, with gentler steps"
          isOn={answers.hasSensitiveSkin === true}
          onChange={(hasSensitiveSkin) => onChange({ hasSensitiveSkin })}
        />
        {!isMinor && (
          <SwitchRow
            icon={Baby}
            label="Pregnant, trying or breastfeeding"
            description="We leave out retinol and more"
            isOn={answers.isPregnant === true}
            onChange={(isPregnant) => onChange({ isPregnant })}
          />
        )}
        <SwitchRow
          icon={Pill}
          label="I use a prescribed treatment"
          description="We add no other active to it"
          isOn={answers.usesPrescription === true}
          onChange={(usesPrescription) => onChange({ usesPrescription })}
        />
      </Card>
      <AppText variant="caption" color="textCaption">
        You can change or clear these in Settings.
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  sectionTitle: { marginTop: spacing.tiny },
  rows: { paddingVertical: spacing.tiny },
});

import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { SkinIllustration } from '../../components/illustrations/SkinIllustration';
import { PictureChoices } from '../../components/PictureChoices';
import { Sheet } from '../../components/Sheet';
import { Touchable } from '../../components/Touchable';
import { radii, spacing } from '../../config/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { Schemas } from '../../types/api';
import type { ProfileValues } from './profileValues';

type SkinType = Schemas['SkinType'];

const SKIN_TYPES: { value: SkinType; label: string; hint: string }[] = [
  { value: 'dry', label: 'Dry', hint: 'Feels tight or looks flaky.' },
  { value: 'oily', label: 'Oily', hint: 'Shiny all over, cheeks too.' },
  { value: 'combination', label: 'Combination', hint: 'Shiny forehead and nose, drier cheeks.' },
  { value: 'normal', label: 'Normal', hint: 'Comfortable, with little shine.' },
  { value: 'unsure', label: 'Not sure', hint: "That's fine. We'll start gently." },
];

const CHOICES = SKIN_TYPES.map(({ value, label }) => ({
  value,
  label,
  picture: <SkinIllustration name={value} />,
}));

export function SkinTypeField({ control }: { control: Control<ProfileValues> }): ReactElement {
  const { field, fieldState } = useController({
    control,
    name: 'skinType',
    rules: { required: 'Pick a skin type, or Not sure.' },
  });
  const [isHelpVisible, setIsHelpVisible] = useState(false);
  const error = fieldState.error?.message;
  const hint = SKIN_TYPES.find(({ value }) => value === field.value)?.hint ?? 'Pick the closest.';
  useAnnouncement(error);

  function pickFromHelp(skinType: SkinType): void {
    field.onChange(skinType);
    setIsHelpVisible(false);
  }

  return (
    <View style={styles.field}>
      <View style={styles.header}>
        <AppText variant="strong">Skin type</AppText>
        <Button variant="text" label="Help me choose" onPress={() => setIsHelpVisible(true)} />
      </View>
      <PictureChoices
        label="Skin type"
        choices={CHOICES}
        value={field.value}
        onChange={field.onChange}
      />
      <AppText variant="small" color={error ? 'error' : 'textCaption'}>
        {error ?? hint}
      </AppText>
      <Sheet
        title="Find your skin type"
        isVisible={isHelpVisible}
        onClose={() => setIsHelpVisible(false)}
      >
        <AppText color="textSecondary">
          Think of your face an hour after washing, with nothing on it. Which is closest?
        </AppText>
        {SKIN_TYPES.map((skinType) => (
          <Touchable key={skinType.value} onPress={() => pickFromHelp(skinType.value)}>
            <Card style={styles.answer}>
              <View style={styles.picture}>
                <SkinIllustration name={skinType.value} />
              </View>
              <View style={styles.answerText}>
                <AppText variant="strong">{skinType.label}</AppText>
                <AppText variant="small" color="textSecondary">
                  {skinType.hint}
                </AppText>
              </View>
            </Card>
          </Touchable>
        ))}
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.small },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: -spacing.small,
  },
  answer: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap, padding: spacing.small },
  picture: { width: 64, borderRadius: radii.small, overflow: 'hidden' },
  answerText: { flex: 1 },
});

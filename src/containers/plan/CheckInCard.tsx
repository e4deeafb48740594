import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { spacing } from '../../config/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppSelector } from '../../store/hooks';
import { selectRunningPlan, selectTodayFeeling } from '../../store/planChanges/selectors';
import type { Schemas } from '../../types/api';
import { useChangePlan } from './useChangePlan';

const QUESTION = 'How does your skin feel?';
const FEELINGS: { value: Schemas['Feeling']; label: string; reply: string }[] = [
  { value: 'calm', label: 'Calm', reply: 'Good. Carry on as you are.' },
  { value: 'dry', label: 'Dry', reply: 'Use a second layer of moisturiser tonight and tomorrow.' },
  { value: 'stinging', label: 'Stinging', reply: 'We have switched you to three days of basics.' },
  {
    value: 'spotty',
    label: 'Spotty',
    reply: "Flares pass. Leave spots alone, and don't add products.",
  },
];

export function CheckInCard(): ReactElement | null {
  const changePlan = useChangePlan();
  const hasRunningPlan = useAppSelector((state) => selectRunningPlan(state) !== null);
  const feeling = useAppSelector(selectTodayFeeling);
  const reply = FEELINGS.find(({ value }) => value === feeling)?.reply;
  useAnnouncement(reply);
  if (!hasRunningPlan) {
    return null;
  }
  return (
    <Card style={styles.card}>
      <AppText variant="strong" role="heading">
        {QUESTION}
      </AppText>
      <View role="radiogroup" aria-label={QUESTION} style={styles.options}>
        {FEELINGS.map(({ value, label }) => (
          <Chip
            key={value}
            role="radio"
            label={label}
            isSelected={value === feeling}
            onPress={() => changePlan({ type: 'record_check_in', feeling: value })}
          />
        ))}
      </View>
      {reply !== undefined && (
        <AppText variant="small" color="textSecondary">
          {reply}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.tiny },
  options: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.small },
});

import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ExerciseThumbnail } from '../../components/illustrations/ExerciseThumbnail';
import { Touchable } from '../../components/Touchable';
import { radii, spacing } from '../../config/theme';
import { selectCanOfferPremium } from '../../store/chat/selectors';
import { useAppSelector } from '../../store/hooks';
import { selectIsPremium } from '../../store/session/slice';
import { formatExerciseDuration, getExercise } from '../../utils/exercises';

export function ExerciseLink({ exerciseId }: { exerciseId: string }): ReactElement | null {
  const navigation = useNavigation();
  const isPremium = useAppSelector(selectIsPremium);
  const canOfferPremium = useAppSelector(selectCanOfferPremium);
  const exercise = getExercise(exerciseId);
  // An old reply can hold a premium exercise after the subscription has ended.
  const isLocked = exercise?.premium && !isPremium;
  if (!exercise || (isLocked && !canOfferPremium)) {
    return null;
  }
  return (
    <Touchable
      aria-label={`${isLocked ? 'Unlock' : 'Start'} ${exercise.title}`}
      onPress={() =>
        isLocked
          ? navigation.navigate('Paywall', { reason: 'yoga' })
          : navigation.navigate('ExercisePlayer', { exerciseId })
      }
    >
      <Card style={styles.card}>
        <ExerciseThumbnail exerciseId={exerciseId} style={styles.thumbnail} />
        <View style={styles.text}>
          <AppText variant="strong">{exercise.title}</AppText>
          <AppText variant="caption" color="textSecondary">
            {formatExerciseDuration(exercise)}
          </AppText>
        </View>
        <Icon source={isLocked ? Lock : Play} color={isLocked ? 'gold' : 'accentText'} />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap, padding: spacing.small },
  thumbnail: { width: 48, height: 48, borderRadius: radii.small, overflow: 'hidden' },
  text: { flexGrow: 1, flexShrink: 1 },
});

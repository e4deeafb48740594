import { useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { ChipGroup } from '../../components/ChipGroup';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { spacing } from '../../config/theme';
import { useTabBarClearance } from '../../hooks/useTabBarClearance';
import { selectExerciseIdsDoneToday } from '../../store/exerciseLogs/selectors';
import { useAppSelector } from '../../store/hooks';
import { selectIsPremium } from '../../store/session/slice';
import {
  EXERCISES,
  isExerciseLocked,
  TARGET_LABELS,
  type Exercise,
  type ExerciseTarget,
} from '../../utils/exercises';
import { ExerciseCard } from './ExerciseCard';

type Filter = ExerciseTarget | 'all';

const TARGETS = Object.keys(TARGET_LABELS) as ExerciseTarget[];
const FILTER_OPTIONS: { value: Filter; label: string }[] = [
  { value: 'all', label: 'All' },
  ...TARGETS.map((target) => ({ value: target, label: TARGET_LABELS[target] })),
];

export function YogaScreen(): ReactElement {
  const navigation = useNavigation();
  const isPremium = useAppSelector(selectIsPremium);
  const idsDoneToday = useAppSelector(selectExerciseIdsDoneToday);
  const paddingBottom = useTabBarClearance();
  const [filter, setFilter] = useState<Filter>('all');

  const openExercise = useCallback(
    (exercise: Exercise) => {
      if (isExerciseLocked(exercise, isPremium)) {
        navigation.navigate('Paywall', { reason: 'yoga' });
      } else {
        navigation.navigate('ExercisePlayer', { exerciseId: exercise.id });
      }
    },
    [isPremium, navigation],
  );

  return (
    <Screen>
      <View style={styles.header}>
        <TabHeader overline="A few minutes a day" title="Face yoga" />
        <ChipGroup<Filter>
          label="Target"
          options={FILTER_OPTIONS}
          value={filter}
          onChange={setFilter}
        />
      </View>
      <FlatList
        // A new filter starts at the top of its list.
        key={filter}
        data={EXERCISES.filter(({ target }) => filter === 'all' || target === filter)}
        renderItem={({ item }) => (
          <ExerciseCard
            exercise={item}
            isLocked={isExerciseLocked(item, isPremium)}
            isDoneToday={idsDoneToday.includes(item.id)}
            onPress={openExercise}
          />
        )}
        numColumns={2}
        initialNumToRender={4}
        maxToRenderPerBatch={2}
        showsVerticalScrollIndicator={false}
        columnWrapperStyle={styles.row}
        contentContainerStyle={{ paddingBottom }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.gap, paddingHorizontal: spacing.screen, paddingVertical: spacing.gap },
  row: { paddingHorizontal: spacing.screen - spacing.gap / 2, paddingBottom: spacing.gap },
});

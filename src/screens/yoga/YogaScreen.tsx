import { useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { FlatList, ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { ChipGroup } from '../../components/ChipGroup';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { spacing } from '../../config/theme';
import { useTabBarClearance } from '../../hooks/useTabBarClearance';
import {
  selectExerciseIdsDoneToday,
  selectPractisedSeconds,
} from '../../store/exerciseLogs/selectors';
import { useAppSelector } from '../../store/hooks';
import { selectIsPremium } from '../../store/session/slice';
import { isExerciseLocked, TARGET_LABELS, type ExerciseTarget } from '../../utils/exercises';
import {
  EXERCISE_WORKOUTS,
  formatPractisedTime,
  ROUTINES,
  type Workout,
} from '../../utils/workouts';
import { WorkoutCard } from './WorkoutCard';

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
  const practisedSeconds = useAppSelector(selectPractisedSeconds);
  const paddingBottom = useTabBarClearance();
  const [filter, setFilter] = useState<Filter>('all');

  const openWorkout = useCallback(
    (workout: Workout) => {
      if (isExerciseLocked(workout, isPremium)) {
        navigation.navigate('Paywall', { reason: 'yoga' });
      } else {
        navigation.navigate('ExercisePlayer', { exerciseId: workout.id });
      }
    },
    [isPremium, navigation],
  );

  function matchesFilter({ target }: Workout): boolean {
    return filter === 'all' || target === filter;
  }

  function renderCard(workout: Workout): ReactElement {
    return (
      <WorkoutCard
        key={workout.id}
        workout={workout}
        isLocked={isExerciseLocked(workout, isPremium)}
        isDoneToday={idsDoneToday.includes(workout.id)}
        onPress={openWorkout}
      />
    );
  }

  const listHeader = (
    <View style={styles.listHeader}>
      <AppText variant="section" role="heading" style={styles.heading}>
        Routines
      </AppText>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.routines}
      >
        {ROUTINES.filter(matchesFilter).map(renderCard)}
      </ScrollView>
      <AppText variant="section" role="heading" style={styles.heading}>
        Exercises
      </AppText>
    </View>
  );
  const overline =
    practisedSeconds > 0
      ? `${formatPractisedTime(practisedSeconds)} practised so far`
      : 'A few minutes a day';

  return (
    <Screen>
      <View style={styles.header}>
        <TabHeader overline={overline} title="Face yoga" />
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
        data={EXERCISE_WORKOUTS.filter(matchesFilter)}
        renderItem={({ item }) => renderCard(item)}
        ListHeaderComponent={listHeader}
        numColumns={2}
        initialNumToRender={2}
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
  listHeader: { gap: spacing.gap, paddingBottom: spacing.gap },
  heading: { paddingHorizontal: spacing.screen },
  routines: { flexGrow: 1, gap: spacing.gap, paddingHorizontal: spacing.screen },
  row: { paddingHorizontal: spacing.screen - spacing.gap / 2, paddingBottom: spacing.gap },
});

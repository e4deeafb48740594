import { useNavigation } from '@react-navigation/native';
import Package from 'lucide-react-native/icons/package';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../components/Chip';
import { TabHeader } from '../../components/TabHeader';
import { spacing } from '../../config/theme';
import { NoPlanState } from '../../containers/NoPlanState';
import { NeedsCard } from '../../containers/plan/NeedsCard';
import { NextMonthCard } from '../../containers/plan/NextMonthCard';
import { RestoreState } from '../../containers/RestoreState';
import { ReportCard } from '../../containers/ReviewCards';
import { TabScreen } from '../../containers/TabScreen';
import { useAppSelector } from '../../store/hooks';
import { selectDayNumber, selectPlan } from '../../store/plans/selectors';
import { selectHasRestored } from '../../store/sync/slice';
import type { Plan } from '../../types/api';
import { formatMonth, PLAN_DAY_COUNT } from '../../utils/planProgress';
import { PathStop } from './PathStop';
import { WeekCard } from './WeekCard';

function WeekPath({ plan }: { plan: Plan }): ReactElement {
  const dayNumber = useAppSelector(selectDayNumber);
  const [expandedIndex, setExpandedIndex] = useState<number | null>(null);
  return (
    <View>
      {plan.weeks.map((week) => (
        <WeekCard
          key={week.index}
          plan={plan}
          week={week}
          isExpanded={week.index === expandedIndex}
          onExpandedChange={(isExpanded) => setExpandedIndex(isExpanded ? week.index : null)}
        />
      ))}
      <PathStop status={dayNumber > PLAN_DAY_COUNT ? 'current' : 'future'}>
        <View style={styles.lastStop}>
          {dayNumber >= PLAN_DAY_COUNT && <ReportCard />}
          <NextMonthCard plan={plan} />
        </View>
      </PathStop>
    </View>
  );
}

export function PlanScreen(): ReactElement {
  const navigation = useNavigation();
  const plan = useAppSelector(selectPlan);
  const dayNumber = useAppSelector(selectDayNumber);
  const hasRestored = useAppSelector(selectHasRestored);
  return (
    <TabScreen>
      <TabHeader
        overline={plan ? formatMonth(plan) : 'Four weeks, made for you'}
        title={plan?.title ?? 'Your 30-day plan'}
      >
        <Chip label="Shelf" icon={Package} onPress={() => navigation.navigate('Shelf')} />
      </TabHeader>
      {plan && <WeekPath key={`${plan.id}-${dayNumber}`} plan={plan} />}
      <NeedsCard />
      {!plan && !hasRestored && <RestoreState />}
      {!plan && hasRestored && (
        <NoPlanState
          preset="fade"
          title="No plan yet"
          message="One selfie gives you morning and night routines, week by week."
        />
      )}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  lastStop: { gap: spacing.gap },
});

import { useState, type ReactElement } from 'react';

import { TabHeader } from '../../components/TabHeader';
import { TabScreen } from '../../components/TabScreen';
import { NoPlanState } from '../../containers/NoPlanState';
import { RestoreState } from '../../containers/RestoreState';
import { useAppSelector } from '../../store/hooks';
import { selectDayNumber, selectPlan } from '../../store/plans/selectors';
import { selectHasRestored } from '../../store/sync/slice';
import type { Plan } from '../../types/api';
import { formatDate } from '../../utils/calendar';
import { getWeekIndex, PLAN_DAY_COUNT } from '../../utils/planProgress';
import { WeekCard } from './WeekCard';

function WeekList({ plan, dayNumber }: { plan: Plan; dayNumber: number }): ReactElement {
  const currentIndex = dayNumber > PLAN_DAY_COUNT ? null : getWeekIndex(dayNumber);
  // A new plan opens as an overview of all four weeks.
  const [expandedIndex, setExpandedIndex] = useState(dayNumber === 1 ? null : currentIndex);
  return (
    <>
      {plan.weeks.map((week) => (
        <WeekCard
          key={week.index}
          week={week}
          dayNumber={dayNumber}
          isExpanded={week.index === expandedIndex}
          onToggle={() => setExpandedIndex(week.index === expandedIndex ? null : week.index)}
        />
      ))}
    </>
  );
}

export function PlanScreen(): ReactElement {
  const plan = useAppSelector(selectPlan);
  const dayNumber = useAppSelector(selectDayNumber);
  const hasRestored = useAppSelector(selectHasRestored);
  const dates = plan && [plan.startDate, plan.endDate].map((date) => formatDate(date, 'd MMM'));
  return (
    <TabScreen>
      <TabHeader
        overline={dates?.join(' – ') ?? 'Four weeks, made for you'}
        title="Your 30-day plan"
      />
      {plan && <WeekList key={`${plan.id}-${dayNumber}`} plan={plan} dayNumber={dayNumber} />}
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

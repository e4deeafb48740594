import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Notice } from '../../components/Notice';
import { CareProfileCard } from '../../containers/CareProfileCard';
import { NextScanCard } from '../../containers/NextScanCard';
import { NeedsCard } from '../../containers/plan/NeedsCard';
import { NextMonthCard } from '../../containers/plan/NextMonthCard';
import { PlanPrompts } from '../../containers/plan/PlanPrompts';
import { ReportCard, WeekReviewCard } from '../../containers/ReviewCards';
import { useAppSelector } from '../../store/hooks';
import { selectMemberDate } from '../../store/plans/clock';
import { selectDayNumber } from '../../store/plans/selectors';
import { selectIsScanDue } from '../../store/usage/selectors';
import type { Plan } from '../../types/api';
import { isTickable, PLAN_DAY_COUNT } from '../../utils/planProgress';
import { FIRST_PREVIEW_DAY } from '../../utils/planPrompts';
import { DayCompletion } from './DayCompletion';
import { DayRoutines } from './DayRoutines';
import { DayStrip } from './DayStrip';
import { ReminderPrompt } from './ReminderPrompt';
import { StreakRescue } from './StreakRescue';
import { SyncStatus } from './SyncStatus';

// After this day the report is found on Plan and Progress only.
const LAST_REPORT_OFFER_DAY = 44;
// After this day the shopping list is found on Plan only.
const LAST_SHOPPING_DAY = 3;

/** Today for a member who has a plan, or the daily checklist that follows it. */
export function PlanDay({ plan }: { plan: Plan }): ReactElement {
  const today = useAppSelector(selectMemberDate);
  const isScanDue = useAppSelector(selectIsScanDue);
  const dayNumber = useAppSelector(selectDayNumber);
  const isReportNew = dayNumber >= PLAN_DAY_COUNT && dayNumber <= LAST_REPORT_OFFER_DAY;
  // What the next plan needs comes before any invitation to scan.
  const hasJustEnded = dayNumber === PLAN_DAY_COUNT + 1;
  const [date, setDate] = useState(today);
  return (
    <>
      <View>
        <DayStrip plan={plan} selectedDate={date} onSelect={setDate} />
        <DayCompletion date={date} />
      </View>
      <SyncStatus />
      {date === today && <StreakRescue onOpen={setDate} />}
      {!isTickable(date, today) && (
        <Notice message="You can tick a task on its day, or the day after." />
      )}
      {isReportNew && <ReportCard />}
      {hasJustEnded && <NextMonthCard plan={plan} />}
      <WeekReviewCard plan={plan} />
      {date === today && <PlanPrompts />}
      <DayRoutines key={date} date={date} />
      <CareProfileCard />
      {dayNumber <= LAST_SHOPPING_DAY && <NeedsCard />}
      {dayNumber >= FIRST_PREVIEW_DAY && !hasJustEnded && <NextMonthCard plan={plan} />}
      {dayNumber <= PLAN_DAY_COUNT && isScanDue && <NextScanCard />}
      <ReminderPrompt />
    </>
  );
}

import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { CheckInCard } from '../../containers/plan/CheckInCard';
import { selectIsInForeground } from '../../store/environment/slice';
import { useAppSelector } from '../../store/hooks';
import { selectHourOfMemberDay, selectMemberDate } from '../../store/plans/clock';
import { selectDueSlot, selectIsRoutineDone } from '../../store/plans/selectors';
import type { RootState } from '../../store/types';
import type { CalendarDate } from '../../utils/calendar';
import { FoldedRoutineCard, LeadRoutineCard, type RoutineSlot } from './RoutineCards';
import { YogaCard } from './YogaCard';

function selectOpenSlot(state: RootState, date: CalendarDate): RoutineSlot {
  if (date === selectMemberDate(state)) {
    return selectDueSlot(state);
  }
  return selectIsRoutineDone(state, date, 'morning') ? 'night' : 'morning';
}

/** Follows the open routine on each visit and each hour, but never in answer to a tick. */
function useLeadSlot(date: CalendarDate): RoutineSlot {
  const slot = useAppSelector((state) => selectOpenSlot(state, date));
  const hour = useAppSelector(selectHourOfMemberDay);
  const isInForeground = useAppSelector(selectIsInForeground);
  const visitKey = [hour, isInForeground, useIsFocused()].join();
  const [lead, setLead] = useState({ slot, visitKey });
  if (lead.visitKey !== visitKey) {
    setLead({ slot, visitKey });
  }
  return lead.slot;
}

/** The routine that is due, then the rest of the day, folded. */
export function DayRoutines({ date }: { date: CalendarDate }): ReactElement {
  const leadSlot = useLeadSlot(date);
  const isToday = useAppSelector(selectMemberDate) === date;
  return (
    <>
      <LeadRoutineCard date={date} slot={leadSlot} />
      {isToday && <CheckInCard />}
      {leadSlot === 'night' && <FoldedRoutineCard date={date} slot="morning" />}
      <YogaCard date={date} />
      {leadSlot === 'morning' && <FoldedRoutineCard date={date} slot="night" />}
    </>
  );
}

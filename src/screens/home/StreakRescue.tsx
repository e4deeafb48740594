import Flame from 'lucide-react-native/icons/flame';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useAppSelector } from '../../store/hooks';
import { selectMemberDate } from '../../store/plans/clock';
import { selectDayTotal, selectStreakDetails } from '../../store/plans/selectors';
import { addCalendarDays, type CalendarDate } from '../../utils/calendar';
import { countTicksToOnTrack } from '../../utils/streak';
import { formatCount } from '../../utils/text';

/** Says when the streak depends on finishing yesterday. */
export function StreakRescue({
  onOpen,
}: {
  onOpen(date: CalendarDate): void;
}): ReactElement | null {
  const yesterday = addCalendarDays(useAppSelector(selectMemberDate), -1);
  const dayCount = useAppSelector((state) => selectStreakDetails(state).atRiskCount);
  const tickCount = useAppSelector((state) =>
    countTicksToOnTrack(selectDayTotal(state, yesterday)),
  );
  if (dayCount === 0) {
    return null;
  }
  return (
    <Notice
      icon={Flame}
      tone="gold"
      message={`Yesterday needs ${formatCount(
        tickCount,
        'more tick',
      )} to keep your ${dayCount}-day streak.`}
    >
      <Button variant="text" label="Catch up" onPress={() => onOpen(yesterday)} />
    </Notice>
  );
}

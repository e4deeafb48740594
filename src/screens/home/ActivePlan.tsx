import { useState, type ReactElement } from 'react';

import { ChipGroup } from '../../components/ChipGroup';
import { NextScanCard } from '../../containers/NextScanCard';
import { useAppSelector } from '../../store/hooks';
import { selectIsScanDue } from '../../store/usage/selectors';
import { DayCard } from './DayCard';
import { DayChecklists } from './DayChecklists';
import { ReminderPrompt } from './ReminderPrompt';

const DAY_OPTIONS = [
  { value: 'today', label: 'Today' },
  { value: 'yesterday', label: 'Yesterday' },
] as const;

export function ActivePlan({ dayNumber }: { dayNumber: number }): ReactElement {
  const [dayName, setDayName] = useState<'today' | 'yesterday'>('today');
  const isScanDue = useAppSelector(selectIsScanDue);
  const day = dayName === 'today' ? dayNumber : dayNumber - 1;
  return (
    <>
      <DayCard day={day} />
      {isScanDue && <NextScanCard />}
      {dayNumber > 1 && (
        <ChipGroup label="Day" options={DAY_OPTIONS} value={dayName} onChange={setDayName} />
      )}
      <DayChecklists day={day} isToday={dayName === 'today'} />
      {!isScanDue && <NextScanCard />}
      <ReminderPrompt />
    </>
  );
}

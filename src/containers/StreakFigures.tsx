import type { ReactElement } from 'react';

import { AppText } from '../components/AppText';
import { createDayFigure, FigureTiles } from '../components/FigureTiles';
import { useAppSelector } from '../store/hooks';
import { selectStreakDetails } from '../store/plans/selectors';
import { selectPlanFigures } from '../store/plans/summary';
import type { Plan } from '../types/api';
import { ON_TRACK_PERCENTAGE } from '../utils/streak';
import { formatCount } from '../utils/text';

/** The streak, the best streak and the days on track of `plan`, with the rule behind them. */
export function StreakFigures({ plan }: { plan: Plan }): ReactElement {
  const streak = useAppSelector(selectStreakDetails);
  const figures = useAppSelector((state) => selectPlanFigures(state, plan));
  return (
    <>
      <FigureTiles
        figures={[
          createDayFigure('Streak', streak.current),
          createDayFigure('Best streak', streak.best),
          {
            label: 'On track',
            value: figures.onTrackDayCount,
            unit: `of ${formatCount(figures.elapsedDayCount, 'day')}`,
          },
        ]}
      />
      <AppText variant="small" color="textSecondary">
        A day is on track once you tick {ON_TRACK_PERCENTAGE}% of it, and you have until the end of
        the next day.
      </AppText>
    </>
  );
}

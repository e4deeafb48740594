import { useNavigation } from '@react-navigation/native';
import Award from 'lucide-react-native/icons/award';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';

import { Icon } from '../components/Icon';
import type { IconRowProps } from '../components/IconRow';
import { InfoCard } from '../components/InfoCard';
import { Touchable } from '../components/Touchable';
import { useAppSelector } from '../store/hooks';
import { selectReportedPlan } from '../store/plans/reportSelectors';
import { selectDayNumber } from '../store/plans/selectors';
import { selectPlanFigures } from '../store/plans/summary';
import type { Plan } from '../types/api';
import { getWeekIndex, PLAN_DAY_COUNT } from '../utils/planProgress';

// Today offers a week's review for this many days after the week.
const REVIEW_OFFER_DAY_COUNT = 2;

function ReviewLink({ onPress, ...content }: IconRowProps & { onPress(): void }): ReactElement {
  return (
    <Touchable aria-label={content.title} accessibilityHint={content.message} onPress={onPress}>
      <InfoCard {...content} accessory={<Icon source={ChevronRight} color="textCaption" />} />
    </Touchable>
  );
}

/** Opens the review of the week that has just ended. */
export function WeekReviewCard({ plan }: { plan: Plan }): ReactElement | null {
  const navigation = useNavigation();
  const dayNumber = useAppSelector(selectDayNumber);
  const weekIndex = getWeekIndex(dayNumber - REVIEW_OFFER_DAY_COUNT);
  const week = useAppSelector((state) =>
    weekIndex < getWeekIndex(dayNumber)
      ? selectPlanFigures(state, plan).weeks[weekIndex - 1]
      : null,
  );
  if (!week) {
    return null;
  }
  return (
    <ReviewLink
      icon={CalendarCheck}
      title={`Your week ${weekIndex} review`}
      message={`${week.onTrackDayCount} of ${week.dayCount} days on track`}
      onPress={() => navigation.navigate('WeekReview', { weekIndex })}
    />
  );
}

/** Opens the report of the latest plan that reached day 30. */
export function ReportCard(): ReactElement | null {
  const navigation = useNavigation();
  const plan = useAppSelector(selectReportedPlan);
  const dayCount = useAppSelector(
    (state) => plan && selectPlanFigures(state, plan).onTrackDayCount,
  );
  if (!plan) {
    return null;
  }
  return (
    <ReviewLink
      icon={Award}
      tone={dayCount ? 'gold' : 'neutral'}
      title="Your 30-day report"
      message={
        dayCount
          ? `${dayCount} of ${PLAN_DAY_COUNT} days on track. See what changed.`
          : 'See where things stand, and pick up when you like.'
      }
      onPress={() => navigation.navigate('Report')}
    />
  );
}

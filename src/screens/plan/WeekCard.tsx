import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Chevron } from '../../components/Chevron';
import { Collapsible } from '../../components/Collapsible';
import { Tag } from '../../components/Tag';
import { Touchable } from '../../components/Touchable';
import { sizes, spacing } from '../../config/theme';
import { DayDots } from '../../containers/DayDots';
import { useAppSelector } from '../../store/hooks';
import { selectDayNumber } from '../../store/plans/selectors';
import { selectPlanFigures } from '../../store/plans/summary';
import type { Plan, Schemas } from '../../types/api';
import { getDaysOfWeek } from '../../utils/planProgress';
import { MilestonePreview, Milestones } from './Milestones';
import { PathStop, type StopStatus } from './PathStop';
import { WeekDays } from './WeekDays';

function getWeekStatus(days: number[], dayNumber: number): StopStatus {
  if (days.includes(dayNumber)) {
    return 'current';
  }
  return days.every((day) => day < dayNumber) ? 'past' : 'future';
}

interface WeekCardProps {
  plan: Plan;
  week: Schemas['WeekResponse'];
  isExpanded: boolean;
  onExpandedChange(isExpanded: boolean): void;
}

/** The current week always shows its milestones. Expanding any week adds its daily tasks. */
export function WeekCard({
  plan,
  week,
  isExpanded,
  onExpandedChange,
}: WeekCardProps): ReactElement {
  const navigation = useNavigation();
  const days = getDaysOfWeek(week.index);
  const status = getWeekStatus(days, useAppSelector(selectDayNumber));
  const figures = useAppSelector((state) => selectPlanFigures(state, plan));
  const { onTrackDayCount = 0, percentage = 0 } = figures.weeks[week.index - 1] ?? {};
  const completion = `${onTrackDayCount} of ${days.length} days on track · ${percentage}%`;
  const statusText = { past: completion, current: 'This week', future: `From day ${days[0]}` }[
    status
  ];
  const isCurrent = status === 'current';

  const outline = (
    <View style={styles.section}>
      {week.summary ? (
        <AppText variant="small" color="textSecondary">
          {week.summary}
        </AppText>
      ) : null}
      <Milestones milestones={week.milestones} />
    </View>
  );

  return (
    <PathStop weekIndex={week.index} status={status}>
      <Card isLead={isCurrent} style={styles.card}>
        <View style={styles.header}>
          <Touchable
            aria-label={`Week ${week.index}: ${week.focus}. ${statusText}`}
            aria-expanded={isExpanded}
            onPress={() => onExpandedChange(!isExpanded)}
            style={styles.toggle}
          >
            <View style={styles.titles}>
              {isCurrent && (
                <AppText variant="label" color="accentText">
                  {statusText}
                </AppText>
              )}
              <AppText variant={isCurrent ? 'section' : 'strong'}>{week.focus}</AppText>
              {status === 'past' && (
                <AppText variant="caption" color="textSecondary">
                  {statusText}
                </AppText>
              )}
              {status === 'future' && !isExpanded && (
                <MilestonePreview milestones={week.milestones} />
              )}
            </View>
            {status !== 'past' && <Chevron isExpanded={isExpanded} />}
          </Touchable>
          {status === 'past' && (
            <Touchable
              aria-label={`Review week ${week.index}`}
              onPress={() => navigation.navigate('WeekReview', { weekIndex: week.index })}
              style={styles.review}
            >
              <Tag label="Review" tone="accent" />
            </Touchable>
          )}
        </View>
        {isCurrent && outline}
        <Collapsible isExpanded={isExpanded}>
          {!isCurrent && outline}
          <WeekDays plan={plan} days={days} />
        </Collapsible>
        {isCurrent && !isExpanded && (
          <Touchable
            aria-label={`${completion}. See daily tasks`}
            onPress={() => onExpandedChange(true)}
            style={styles.progress}
          >
            <DayDots
              days={figures.days.filter((_, index) => days.includes(index + 1))}
              firstDay={days[0]}
              columnCount={days.length}
            />
            <AppText variant="caption" color="textSecondary">
              {completion}
            </AppText>
          </Touchable>
        )}
      </Card>
    </PathStop>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  header: { flexDirection: 'row', gap: spacing.small, paddingHorizontal: spacing.card },
  toggle: {
    flex: 1,
    minHeight: sizes.tabBar,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingVertical: spacing.gap,
  },
  titles: { flex: 1 },
  review: { justifyContent: 'center' },
  section: { gap: spacing.gap, paddingHorizontal: spacing.card, paddingBottom: spacing.tiny },
  progress: { gap: spacing.small, padding: spacing.card, paddingTop: spacing.small },
});

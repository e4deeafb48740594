import { useNavigation } from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { TabHeader } from '../../components/TabHeader';
import { useAppSelector } from '../../store/hooks';
import { selectHourOfMemberDay, selectMemberDate } from '../../store/plans/clock';
import { selectDayNumber, selectPlan } from '../../store/plans/selectors';
import type { Plan } from '../../types/api';
import { formatDate } from '../../utils/calendar';
import { getWeekIndex, PLAN_DAY_COUNT } from '../../utils/planProgress';
import { StreakButton } from './StreakButton';

// With the default `dayStart`, these hours of the member's day are 12:00 and 17:00.
const MIDDAY_HOUR = 8;
const EVENING_GREETING_HOUR = 13;

function getGreeting(hourOfMemberDay: number): string {
  if (hourOfMemberDay < MIDDAY_HOUR) {
    return 'Good morning';
  }
  return hourOfMemberDay < EVENING_GREETING_HOUR ? 'Hello there' : 'Good evening';
}

function DayLine({ plan }: { plan: Plan | null }): ReactElement {
  const today = useAppSelector(selectMemberDate);
  const dayNumber = useAppSelector(selectDayNumber);
  const isUnderWay = plan !== null && dayNumber <= PLAN_DAY_COUNT;
  const theme = isUnderWay ? plan.weeks[getWeekIndex(dayNumber) - 1]?.focus : 'Daily checklist';
  return (
    <View style={styles.dayLine}>
      <AppText variant="small" color="textSecondary" role="heading">
        {isUnderWay ? `Day ${dayNumber} of ${PLAN_DAY_COUNT}` : formatDate(today, 'EEEE, d MMMM')}
      </AppText>
      {plan && (
        <AppText variant="small" color="textSecondary">
          · {theme}
        </AppText>
      )}
    </View>
  );
}

export function HomeTitle(): ReactElement {
  const navigation = useNavigation();
  const greeting = useAppSelector((state) => getGreeting(selectHourOfMemberDay(state)));
  const plan = useAppSelector(selectPlan);
  return (
    <View>
      <DayLine plan={plan} />
      <TabHeader title={greeting}>
        {plan && <StreakButton plan={plan} />}
        <IconButton
          icon={Settings}
          label="Settings"
          onPress={() => navigation.navigate('Settings')}
        />
      </TabHeader>
    </View>
  );
}

const styles = StyleSheet.create({
  dayLine: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 4, marginBottom: -2 },
});

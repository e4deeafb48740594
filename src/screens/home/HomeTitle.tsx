import { useNavigation } from '@react-navigation/native';
import Flame from 'lucide-react-native/icons/flame';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';

import { IconButton } from '../../components/IconButton';
import { Pill } from '../../components/Pill';
import { TabHeader } from '../../components/TabHeader';
import { selectHour, selectToday } from '../../store/environment/slice';
import { useAppSelector } from '../../store/hooks';
import { selectPlan, selectStreak } from '../../store/plans/selectors';
import { formatDate } from '../../utils/calendar';
import { formatCount } from '../../utils/text';

function getGreeting(hour: number): string {
  if (hour >= 4 && hour < 12) {
    return 'Good morning';
  }
  return hour >= 12 && hour < 18 ? 'Hello there' : 'Good evening';
}

export function HomeTitle(): ReactElement {
  const navigation = useNavigation();
  const today = useAppSelector(selectToday);
  const hour = useAppSelector(selectHour);
  const streak = useAppSelector(selectStreak);
  const hasPlan = useAppSelector((state) => selectPlan(state) !== null);
  return (
    <TabHeader overline={formatDate(today, 'EEEE, d MMMM')} title={getGreeting(hour)}>
      {hasPlan && (
        <Pill
          accessible
          role="img"
          aria-label={`Streak: ${formatCount(streak, 'day')}`}
          icon={Flame}
          iconColor={streak > 0 ? 'gold' : 'textCaption'}
          label={String(streak)}
        />
      )}
      <IconButton
        icon={Settings}
        label="Settings"
        onPress={() => navigation.navigate('Settings')}
      />
    </TabHeader>
  );
}

import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { GradientFill } from '../../components/GradientFill';
import { Icon } from '../../components/Icon';
import { IconBadge } from '../../components/IconBadge';
import { Touchable } from '../../components/Touchable';
import { colors, durations, radii, sizes, spacing } from '../../config/theme';
import { useAnimatedTarget } from '../../hooks/useAnimatedTarget';
import { useAppSelector } from '../../store/hooks';
import { selectWeekTotals } from '../../store/plans/selectors';
import type { Schemas } from '../../types/api';
import { formatCompletion, getDaysOfWeek } from '../../utils/planProgress';
import { Collapsible } from './Collapsible';
import { WeekDetails } from './WeekDetails';
import { WeekPreview } from './WeekPreview';

interface WeekCardProps {
  week: Schemas['WeekResponse'];
  dayNumber: number;
  isExpanded: boolean;
  onToggle(): void;
}

export function WeekCard({ week, dayNumber, isExpanded, onToggle }: WeekCardProps): ReactElement {
  const days = getDaysOfWeek(week.index);
  const isCurrent = days.includes(dayNumber);
  const isPast = days.every((day) => day < dayNumber);
  const overline = useAppSelector((state) => {
    const total = selectWeekTotals(state)[week.index - 1];
    if (isPast && total) {
      return `Week ${week.index} · ${formatCompletion(total)} done`;
    }
    return isCurrent ? `Week ${week.index} · This week` : `Week ${week.index}`;
  });
  const rotation = useAnimatedTarget(isExpanded ? 180 : 0, durations.entry);
  const chevronStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${rotation.get()}deg` }],
  }));

  return (
    <Card isLead={isCurrent} style={styles.card}>
      <Touchable
        aria-label={`${overline}: ${week.focus}`}
        aria-expanded={isExpanded}
        onPress={onToggle}
        style={styles.header}
      >
        {isPast ? (
          <IconBadge icon={Check} tone="success" />
        ) : (
          <View style={styles.number}>
            {isCurrent && <GradientFill direction="diagonal" />}
            <AppText variant="button" color={isCurrent ? 'onAccent' : 'text'}>
              {week.index}
            </AppText>
          </View>
        )}
        <View style={styles.titles}>
          <AppText
            variant={isCurrent ? 'label' : 'caption'}
            color={isCurrent ? 'accentText' : 'textSecondary'}
          >
            {overline}
          </AppText>
          <AppText variant={isCurrent ? 'section' : 'strong'}>{week.focus}</AppText>
        </View>
        <Animated.View style={chevronStyle}>
          <Icon source={ChevronDown} />
        </Animated.View>
      </Touchable>
      <Collapsible isExpanded={!isExpanded && !isPast}>
        <WeekPreview week={week} />
      </Collapsible>
      <Collapsible isExpanded={isExpanded}>
        <WeekDetails week={week} dayNumber={dayNumber} />
      </Collapsible>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap, padding: spacing.card },
  number: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.capsule,
    backgroundColor: colors.control,
    overflow: 'hidden',
  },
  titles: { flex: 1, gap: 2 },
});

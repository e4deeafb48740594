import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { ProgressRing } from '../../components/ProgressRing';
import { durations } from '../../config/theme';
import { useAnimatedTarget } from '../../hooks/useAnimatedTarget';
import { formatCompletion, getFraction, type TaskTotal } from '../../utils/planProgress';

export function CompletionRing({ total }: { total: TaskTotal }): ReactElement {
  const progress = useAnimatedTarget(getFraction(total), durations.entry, 0);
  const percentage = formatCompletion(total);
  return (
    <View accessible role="img" aria-label={`${percentage} of tasks done`}>
      <ProgressRing progress={progress} size={84}>
        <AppText variant="section" maxFontSizeMultiplier={1.2}>
          {percentage}
        </AppText>
      </ProgressRing>
    </View>
  );
}

import Flame from 'lucide-react-native/icons/flame';
import Plane from 'lucide-react-native/icons/plane';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Notice } from '../../components/Notice';
import { Pill } from '../../components/Pill';
import { Sheet } from '../../components/Sheet';
import { Touchable } from '../../components/Touchable';
import { sizes } from '../../config/theme';
import { StreakFigures } from '../../containers/StreakFigures';
import { useAppSelector } from '../../store/hooks';
import { selectStreak } from '../../store/plans/selectors';
import type { Plan } from '../../types/api';
import { formatCount } from '../../utils/text';

export function StreakButton({ plan }: { plan: Plan }): ReactElement {
  const streak = useAppSelector(selectStreak);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={`Streak: ${formatCount(streak, 'day')}`}
        onPress={() => setIsSheetOpen(true)}
        style={styles.target}
      >
        <Pill icon={Flame} iconColor={streak > 0 ? 'gold' : 'textCaption'} label={String(streak)} />
      </Touchable>
      {isSheetOpen && (
        <Sheet isVisible title="Your streak" onClose={() => setIsSheetOpen(false)}>
          <StreakFigures plan={plan} />
          <Notice
            icon={Plane}
            message="A new plan keeps your streak, and so does a day that you lose on a long flight."
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});

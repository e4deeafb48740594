import Leaf from 'lucide-react-native/icons/leaf';
import Moon from 'lucide-react-native/icons/moon';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { TONE_COLORS } from '../../components/IconBadge';
import { ExerciseThumbnail } from '../../components/illustrations/ExerciseThumbnail';
import { ProductIllustration } from '../../components/illustrations/ProductIllustration';
import { colors, sizes } from '../../config/theme';
import type { DatedTask } from '../../utils/routines';
import { useTaskContent } from './useTaskContent';

// The corner radius of a product's tile, as a fraction of its size.
const CORNER_FRACTION = 0.27;
const SKINCARE_SYMBOL = { icon: Sparkles, tone: 'accent' } as const;
const LIFESTYLE_SYMBOLS = {
  morning: { icon: Leaf, tone: 'success' },
  anytime: { icon: Leaf, tone: 'success' },
  night: { icon: Moon, tone: 'night' },
} as const;

interface TaskPictureProps {
  task: DatedTask;
  size?: number;
}

/** The task's product or exercise, or a symbol for a step that needs neither. */
export function TaskPicture({ task, size = sizes.touchTarget }: TaskPictureProps): ReactElement {
  const { exercise, habit } = useTaskContent(task);
  const tile = [styles.tile, { width: size, height: size, borderRadius: size * CORNER_FRACTION }];
  if (exercise) {
    return <ExerciseThumbnail exerciseId={exercise.id} style={tile} />;
  }
  if (habit?.productType) {
    return <ProductIllustration type={habit.productType} size={size} />;
  }
  const { icon, tone } = task.kind === 'lifestyle' ? LIFESTYLE_SYMBOLS[task.slot] : SKINCARE_SYMBOL;
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View style={[tile, styles.centred, { backgroundColor: colors[background] }]}>
      <Icon source={icon} color={foreground} size={size / 2} strokeWidth={1.6} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { overflow: 'hidden' },
  centred: { alignItems: 'center', justifyContent: 'center' },
});

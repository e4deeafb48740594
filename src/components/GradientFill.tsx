import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { gradients } from '../config/theme';
import { useDevice } from '../hooks/useDevice';

const START = { x: 0, y: 0 };
const END_POINTS = {
  horizontal: { x: 1, y: 0 },
  vertical: { x: 0, y: 1 },
  diagonal: { x: 1, y: 1 },
};

interface GradientFillProps {
  name?: keyof typeof gradients;
  direction?: keyof typeof END_POINTS;
}

/** Fills its parent, behind later siblings. Round the parent with `overflow: 'hidden'`. */
export function GradientFill({
  name = 'accent',
  direction = 'horizontal',
}: GradientFillProps): ReactElement {
  const { GradientView } = useDevice();
  return (
    <GradientView
      colors={gradients[name]}
      start={START}
      end={END_POINTS[direction]}
      style={styles.fill}
    />
  );
}

const styles = StyleSheet.create({
  fill: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, pointerEvents: 'none' },
});

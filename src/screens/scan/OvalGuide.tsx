import { memo } from 'react';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { colors } from '../../config/theme';

const OVAL_ASPECT_RATIO = 0.7;
const MAX_WIDTH_FRACTION = 0.78;
// Larger than any screen; the Svg clips it.
const COVERING_RECTANGLE = 'M0 0H9999V9999H0Z';

interface OvalGuideProps {
  /** The free space between the controls, relative to the screen. */
  area: LayoutRectangle | null;
  isReady: boolean;
}

function createOvalPath({ x, y, width, height }: LayoutRectangle): string {
  const radiusX = Math.min(width * MAX_WIDTH_FRACTION, height * OVAL_ASPECT_RATIO) / 2;
  const arc = `a${radiusX} ${radiusX / OVAL_ASPECT_RATIO} 0 1 0`;
  const start = `M${x + width / 2 - radiusX} ${y + height / 2}`;
  return `${start}${arc} ${2 * radiusX} 0${arc} ${-2 * radiusX} 0Z`;
}

/** Dims the camera picture outside the oval. */
export const OvalGuide = memo(function OvalDrawing({ area, isReady }: OvalGuideProps) {
  const ovalPath = area ? createOvalPath(area) : '';
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.guide]}>
      <Svg width="100%" height="100%">
        <Path d={COVERING_RECTANGLE + ovalPath} fill={colors.scrim} fillRule="evenodd" />
        {area && (
          <Path
            d={ovalPath}
            fill="none"
            stroke={isReady ? colors.success : colors.textSecondary}
            strokeWidth={isReady ? 4 : 3}
            strokeDasharray={isReady ? undefined : [2, 10]}
            strokeLinecap="round"
          />
        )}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  guide: { pointerEvents: 'none' },
});

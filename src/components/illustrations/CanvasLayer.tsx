import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import Svg from 'react-native-svg';

import { getViewBox } from './canvas';

interface CanvasLayerProps {
  style?: ComponentProps<typeof Animated.View>['style'];
  children: ReactNode;
}

/** A drawing of the whole canvas that fills its parent and moves or fades as one native view. */
export function CanvasLayer({ style, children }: CanvasLayerProps): ReactElement {
  return (
    <Animated.View style={[StyleSheet.absoluteFill, style]}>
      <Svg width="100%" height="100%" viewBox={getViewBox('bust')}>
        {children}
      </Svg>
    </Animated.View>
  );
}

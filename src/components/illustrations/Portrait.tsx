import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg from 'react-native-svg';

import { Backdrop, Body } from './Body';
import { getViewBox, type CropName } from './canvas';
import type { Expression } from './expression';
import { BackHair } from './Hair';
import { Head } from './Head';
import { LOOKS, type LookName } from './looks';

export type { LookName };

const FRIENDLY_EXPRESSION: Expression = { smile: 0.55 };

interface PortraitProps {
  look?: LookName;
  crop?: CropName;
  expression?: Expression;
  /** Gives the portrait its size; the drawing covers the box. */
  style?: StyleProp<ViewStyle>;
  /** SVG elements drawn over the portrait, in its 300 x 400 coordinates. */
  children?: ReactNode;
}

/** A decorative drawing of a person, hidden from screen readers. */
export const Portrait = memo(function PortraitDrawing({
  look: lookName = 'bun',
  crop = 'bust',
  expression = FRIENDLY_EXPRESSION,
  style,
  children,
}: PortraitProps): ReactElement {
  const look = LOOKS[lookName];
  return (
    <View aria-hidden style={[styles.frame, style]}>
      <Svg
        width="100%"
        height="100%"
        viewBox={getViewBox(crop)}
        preserveAspectRatio="xMidYMid slice"
        style={StyleSheet.absoluteFill}
      >
        <Backdrop look={look} />
        <BackHair look={look} />
        <Body look={look} />
        <Head look={look} expression={expression} />
        {children}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', pointerEvents: 'none' },
});

import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg from 'react-native-svg';

import { Backdrop, Body } from './Body';
import { getViewBox, type CropName } from './canvas';
import type { Expression } from './expression';
import { BackHair } from './Hair';
import { Head } from './Head';
import { PORTRAIT_PRESETS, type PortraitPreset, type PortraitPresetName } from './portraitPresets';

export type { PortraitPresetName };

const FRIENDLY_EXPRESSION: Expression = { smile: 0.55 };

interface PortraitProps {
  preset?: PortraitPresetName | PortraitPreset;
  crop?: CropName;
  expression?: Expression;
  /** Gives the portrait its size; the drawing covers the box. */
  style?: StyleProp<ViewStyle>;
  /** SVG elements drawn over the portrait, in its 300 x 400 coordinates. */
  children?: ReactNode;
}

/** A decorative drawing of a person, hidden from screen readers. */
export const Portrait = memo(function PortraitDrawing({
  preset: presetOrName = 'bun',
  crop = 'bust',
  expression = FRIENDLY_EXPRESSION,
  style,
  children,
}: PortraitProps): ReactElement {
  const preset = typeof presetOrName === 'string' ? PORTRAIT_PRESETS[presetOrName] : presetOrName;
  return (
    <View aria-hidden style={[styles.frame, style]}>
      <Svg
        width="100%"
        height="100%"
        viewBox={getViewBox(crop)}
        preserveAspectRatio="xMidYMid slice"
        style={StyleSheet.absoluteFill}
      >
        <Backdrop preset={preset} />
        <BackHair preset={preset} />
        <Body preset={preset} />
        <Head preset={preset} expression={expression} />
        {children}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', pointerEvents: 'none' },
});

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Ellipse, G, Path } from 'react-native-svg';

import type { Expression } from './expression';
import { Mirrored } from './Mirrored';
import { Portrait } from './Portrait';
import type { PortraitPresetName } from './portraitPresets';

function renderStrokes(path: string, color: string, width: number, opacity = 0.8): ReactElement {
  return (
    <Path
      d={path}
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeLinecap="round"
      opacity={opacity}
    />
  );
}

const SHINE_COLOR = '#FFFFFF';
const SPOTS = renderStrokes(
  'M101 212h.1M116 226h.1M104 236h.1M190 216h.1M200 231h.1M160 270h.1',
  '#D6403F',
  6,
);
const DARK_MARKS = renderStrokes(
  'M102 210h.1M117 222h.1M103 230h.1M186 214h.1M199 226h.1',
  '#3F2014',
  9,
  0.7,
);
const LINES = (
  <Mirrored>
    {renderStrokes(
      'M97 177l-11-5M96 182H84M97 187l-10 5M104 194q14 7 28 0M131 222q-15 12-13 34',
      '#A96F58',
      1.8,
    )}
  </Mirrored>
);
const FLAKES = (
  <Mirrored>
    {renderStrokes(
      'M96 210l6-3l5 3M110 219l6-3l5 3M98 226l6-3l5 3M108 236l6-3l5 3',
      '#D9B79F',
      1.4,
      0.6,
    )}
  </Mirrored>
);
const T_ZONE_SHINE = (
  <G fill={SHINE_COLOR} opacity={0.28}>
    <Ellipse cx={150} cy={138} rx={30} ry={7} />
    <Ellipse cx={150} cy={196} rx={4.5} ry={18} />
    <Ellipse cx={150} cy={274} rx={11} ry={4} />
  </G>
);
const FULL_SHINE = (
  <>
    {T_ZONE_SHINE}
    <Mirrored>
      <Ellipse cx={108} cy={210} rx={15} ry={8} fill={SHINE_COLOR} opacity={0.28} />
    </Mirrored>
  </>
);

interface SkinDrawing {
  preset: PortraitPresetName;
  marks?: ReactElement;
  expression?: Expression;
}

/** One drawing for each skin concern and each skin type. */
const SKIN_DRAWINGS = {
  spots: { preset: 'bun', marks: SPOTS },
  dark_marks: { preset: 'coils', marks: DARK_MARKS },
  lines: { preset: 'waves', marks: LINES },
  dryness: { preset: 'fade', marks: FLAKES },
  shaving: { preset: 'beard' },
  upkeep: { preset: 'headscarf', expression: { smile: 0.7, eyeClosure: 1 } },
  dry: { preset: 'fade', marks: FLAKES },
  oily: { preset: 'bun', marks: FULL_SHINE },
  combination: { preset: 'coils', marks: T_ZONE_SHINE },
  normal: { preset: 'bob' },
  unsure: { preset: 'glasses', expression: { browLift: 1, gaze: 1 } },
} satisfies Record<string, SkinDrawing>;

export function SkinIllustration({ name }: { name: keyof typeof SKIN_DRAWINGS }): ReactElement {
  const { preset, marks, expression }: SkinDrawing = SKIN_DRAWINGS[name];
  return (
    <Portrait preset={preset} crop="skin" expression={expression} style={styles.portrait}>
      {marks}
    </Portrait>
  );
}

const styles = StyleSheet.create({
  portrait: { width: '100%', aspectRatio: 1.2 },
});

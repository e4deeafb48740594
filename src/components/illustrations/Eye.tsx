import { useId, type ReactElement } from 'react';
import { Circle, ClipPath, Defs, G, Path } from 'react-native-svg';

import { MIRROR_TRANSFORM } from './canvas';
import type { Expression } from './expression';
import type { PortraitPreset } from './portraitPresets';

const LASH_COLOR = '#1E1211';

interface EyeProps {
  preset: PortraitPreset;
  expression: Expression;
  side: 'left' | 'right';
}

/** One eye with its brow. */
export function Eye({ preset, expression, side }: EyeProps): ReactElement {
  const clipId = useId();
  const { smile = 0, browLift = 0, eyeClosure = 0, gaze = 0, chinLift = 0 } = expression;
  const isSlender = preset.build === 'slender';
  const direction = side === 'left' ? 1 : -1;

  const lowerLidY = 187.5 - 4.5 * smile * (1 - eyeClosure);
  const openLidY = (isSlender ? 163 : 164.5) - 3 * browLift;
  const upperLid = `Q115 ${openLidY + (lowerLidY - openLidY) * eyeClosure} 132 179`;
  const opening = `M101 178${upperLid}Q116 ${lowerLidY} 101 178Z`;
  const irisX = 117 + 6.5 * gaze * direction;
  const irisY = 176 - 2 * chinLift;
  const browY = 159 - 8 * browLift;
  const browArch = browY - 3 * browLift;
  const brow = isSlender
    ? `M96 ${browY + 3}Q110 ${browArch - 12} 135 ${browY - 4}Q137 ${browY - 1} 134 ${
        browY + 0.5
      }Q112 ${browArch - 5} 96 ${browY + 3}Z`
    : `M96 ${browY + 3}Q106 ${browArch - 11} 135 ${browY - 5}Q138 ${browY - 1} 135 ${
        browY + 2
      }Q110 ${browArch - 2} 96 ${browY + 3}Z`;

  return (
    <G transform={side === 'right' ? MIRROR_TRANSFORM : undefined}>
      <Defs>
        <ClipPath id={clipId}>
          <Path d={opening} />
        </ClipPath>
      </Defs>
      <Path d={preset.browPath ?? brow} fill={preset.brows} />
      {eyeClosure < 1 && (
        <G clipPath={`url(#${clipId})`}>
          <Path d={opening} fill="#F6EDE6" />
          <Circle cx={irisX} cy={irisY} r={7.7} fill={preset.iris} />
          <Circle cx={irisX} cy={irisY} r={3.4} fill="#140C0B" />
          <Circle cx={irisX + 2.5 * direction} cy={irisY - 1.6} r={1.5} fill="#FFFFFF" />
        </G>
      )}
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path
          d={`${isSlender ? 'M97.5 176L' : 'M'}101 178${upperLid}`}
          stroke={LASH_COLOR}
          strokeWidth={isSlender ? 2.2 : 1.7}
        />
        <Path
          d={`M103 170.5Q117 ${160 - 4 * browLift} 131 173`}
          stroke={preset.skin.shadow}
          opacity={0.7 - 0.5 * eyeClosure}
        />
      </G>
    </G>
  );
}

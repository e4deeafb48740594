import { useId, type ReactElement } from 'react';
import { ClipPath, Defs, Ellipse, G, Path, RadialGradient, Stop } from 'react-native-svg';

import { MIRROR_TRANSFORM } from './canvas';
import { Beard, Ears, Freckles, Glasses } from './Details';
import type { Expression } from './expression';
import { Eye } from './Eye';
import { CrownHair, FrontHair } from './Hair';
import type { PortraitPreset } from './portraitPresets';
import { Mirrored } from './Mirrored';
import { Mouth } from './Mouth';

interface HeadProps {
  preset: PortraitPreset;
  expression: Expression;
}

function createFaceOutline(preset: PortraitPreset, expression: Expression): string {
  const { leftCheek = 0, rightCheek = 0, jawDrop = 0, chinLift = 0 } = expression;
  const jawWidth = (preset.build === 'broad' ? 5 : 0) + 2 * chinLift;
  const chinY = 288 + 10 * jawDrop - 13 * chinLift;
  const jawY = 255 + 4 * jawDrop - 6 * chinLift;

  /** Three cubic segments from the temple to the chin, as [distance from the midline, y]. */
  const createSide = (cheek: number) => {
    const bulge = cheek > 0 ? cheek : 0.45 * cheek;
    return [
      [71, 170],
      [71, 182],
      [70 + 3 * Math.max(0, bulge), 192],
      [69 + 7 * Math.max(0, bulge), 201],
      [66 + jawWidth / 2 + 16 * bulge, 221],
      [60 + jawWidth + 15 * bulge, 241],
      [49 + jawWidth + 8 * bulge, jawY + 4 * bulge],
      [34 + jawWidth + 5 * bulge, chinY - 13 + 2 * bulge],
      [16 + 2 * jawWidth, chinY],
    ] as const;
  };
  const leftPoints = createSide(leftCheek).map(([distance, y]) => `${150 - distance} ${y}`);
  const rightPoints = createSide(rightCheek).map(([distance, y]) => `${150 + distance} ${y}`);
  return `M150 90C105 90 79 122 ${leftPoints.join(' ')} 150 ${chinY} ${rightPoints
    .reverse()
    .join(' ')} 221 122 195 90 150 90Z`;
}

function renderSoftGradient(id: string, color: string, opacity: number): ReactElement {
  return (
    <RadialGradient id={id}>
      <Stop offset={0} stopColor={color} stopOpacity={opacity} />
      <Stop offset={1} stopColor={color} stopOpacity={0} />
    </RadialGradient>
  );
}

export function Head({ preset, expression }: HeadProps): ReactElement {
  const id = useId();
  const { skin, details } = preset;
  const { smile = 0, jawDrop = 0, chinLift = 0, leftCheek = 0, rightCheek = 0 } = expression;
  const outline = createFaceOutline(preset, expression);
  const shade = `url(#${id}shade)`;
  const highlight = `url(#${id}highlight)`;
  // A head that tips back shows its features higher and closer together.
  const pitchTransform = `matrix(1 0 0 ${1 - 0.07 * chinLift} 0 ${-1 * chinLift})`;

  const renderCheek = (fullness: number) => (
    <>
      <Ellipse
        cx={107 - 4 * fullness}
        cy={213 - 6 * smile + 10 * fullness}
        rx={26 + 4 * fullness}
        ry={21 + 5 * fullness}
        fill={`url(#${id}blush)`}
      />
      <Ellipse cx={104} cy={202} rx={16} ry={9} fill={highlight} opacity={0.3 + 0.5 * smile} />
      {fullness > 0 && (
        <G opacity={fullness}>
          <Ellipse cx={99} cy={224} rx={19} ry={19} fill={highlight} />
          <Path
            d="M126 232Q132 245 125 258"
            fill="none"
            stroke={skin.shadow}
            strokeWidth={1.4}
            strokeLinecap="round"
            opacity={0.55}
          />
        </G>
      )}
      {fullness < 0 && (
        <G opacity={-fullness}>
          <Ellipse cx={110} cy={237} rx={19} ry={24} fill={shade} />
          <Path
            d="M101 220Q119 232 119 254"
            fill="none"
            stroke={skin.shadow}
            strokeWidth={1.4}
            strokeLinecap="round"
            opacity={0.5}
          />
        </G>
      )}
    </>
  );

  return (
    <>
      <Defs>
        <RadialGradient id={`${id}skin`} cx="50%" cy="45%" r="62%" fx="50%" fy="45%">
          <Stop offset={0} stopColor={skin.light} />
          <Stop offset={0.65} stopColor={skin.base} />
          <Stop offset={1} stopColor={skin.edge} />
        </RadialGradient>
        {renderSoftGradient(`${id}blush`, skin.blush, 0.38)}
        {renderSoftGradient(`${id}shade`, skin.shadow, 0.42)}
        {renderSoftGradient(`${id}highlight`, '#FFE6CF', 0.34)}
        <ClipPath id={`${id}face`}>
          <Path d={outline} />
        </ClipPath>
      </Defs>
      <CrownHair preset={preset} />
      {!preset.hairStyle.coversEars && <Ears preset={preset} />}
      <Path d={outline} fill={`url(#${id}skin)`} />
      <G clipPath={`url(#${id}face)`}>
        <G transform={pitchTransform}>
          {renderCheek(leftCheek)}
          <G transform={MIRROR_TRANSFORM}>{renderCheek(rightCheek)}</G>
          <Ellipse cx={150} cy={134} rx={38} ry={20} fill={highlight} opacity={0.6} />
          <Ellipse cx={150} cy={263 + 14 * jawDrop} rx={19} ry={6} fill={shade} />
          {details.includes('beard') && <Beard preset={preset} jawDrop={jawDrop} />}
        </G>
      </G>
      <G transform={pitchTransform}>
        <Ellipse cx={150} cy={200} rx={7} ry={22} fill={highlight} />
        <Ellipse cx={150} cy={224} rx={15} ry={6} fill={shade} />
        <Mirrored>
          <Ellipse cx={118} cy={172} rx={26} ry={15} fill={shade} />
          <Ellipse cx={139} cy={201} rx={7} ry={24} fill={shade} />
          <Path
            d="M138 210Q131 218 139 222"
            fill="none"
            stroke={skin.shadow}
            strokeWidth={1.5}
            strokeLinecap="round"
            opacity={0.8}
          />
          <Ellipse cx={143.5} cy={221} rx={3.4} ry={1.7 + 0.6 * chinLift} fill={skin.shadow} />
        </Mirrored>
        {details.includes('freckles') && <Freckles preset={preset} />}
        <Eye preset={preset} expression={expression} side="left" />
        <Eye preset={preset} expression={expression} side="right" />
        <Mouth preset={preset} expression={expression} />
        {details.includes('glasses') && <Glasses />}
      </G>
      <G transform={`translate(0 ${-6 * chinLift})`}>
        <FrontHair preset={preset} />
      </G>
    </>
  );
}

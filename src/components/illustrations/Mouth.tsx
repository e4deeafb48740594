import { useId, type ReactElement } from 'react';
import { ClipPath, Defs, Ellipse, G, Path } from 'react-native-svg';

import type { Expression } from './expression';
import type { PortraitPreset } from './portraitPresets';
import { Mirrored } from './Mirrored';

export function Mouth({
  preset,
  expression,
}: {
  preset: PortraitPreset;
  expression: Expression;
}): ReactElement {
  const clipId = useId();
  const {
    smile = 0,
    grin = 0,
    jawDrop = 0,
    pucker = 0,
    leftCheek = 0,
    rightCheek = 0,
  } = expression;
  const lipThickness =
    (preset.build === 'slender' ? 9 : 7) + 2 * pucker - 2.5 * grin - 1.5 * smile - 2 * jawDrop;
  const halfWidth = 24.5 + 5 * smile + grin - 12 * pucker - 6 * jawDrop;
  const [left, right] = [150 - halfWidth, 150 + halfWidth];
  const cornerY = 242 - 5 * smile + 4 * pucker + 8 * jawDrop;
  const openingTop = 246 - 4.5 * grin - 5 * jawDrop;
  const openingBottom = 246 + 8 * grin + 17 * jawDrop;
  const handleOffset = halfWidth * (0.45 + 0.45 * pucker + 0.45 * jawDrop + 0.15 * grin);

  /** The two handles of a cubic curve from the left corner to the right, through `middleY`. */
  const getHandles = (middleY: number) => {
    const handleY = cornerY + ((middleY - cornerY) * 4) / 3;
    return [`${150 - handleOffset} ${handleY}`, `${150 + handleOffset} ${handleY}`];
  };
  const createCurve = (middleY: number) =>
    `M${left} ${cornerY}C${getHandles(middleY)} ${right} ${cornerY}`;
  const bowY = openingTop - lipThickness;
  const bowHandleY = bowY + 2 - jawDrop;
  const upperLipEdge = `Q${150 + handleOffset + 2} ${bowHandleY} 155 ${bowY}Q150 ${
    bowY + 3
  } 145 ${bowY}Q${148 - handleOffset} ${bowHandleY} ${left} ${cornerY}`;
  const openingLowerEdge = `C${getHandles(openingBottom).reverse()} ${left} ${cornerY}Z`;

  return (
    <G transform={`translate(${4 * (leftCheek - rightCheek)} 0)`}>
      <Defs>
        <ClipPath id={clipId}>
          <Path d={createCurve(openingTop) + openingLowerEdge} />
        </ClipPath>
      </Defs>
      <Path
        d={createCurve(openingBottom + lipThickness + 1.5) + upperLipEdge}
        fill={preset.lips.lower}
      />
      <Path d={createCurve(openingTop) + upperLipEdge} fill={preset.lips.upper} />
      <Ellipse
        cx={150}
        cy={openingBottom + lipThickness / 2}
        rx={halfWidth / 3.5}
        ry={1.4}
        fill="#FFFFFF"
        opacity={0.16}
      />
      {openingBottom > openingTop && (
        <G clipPath={`url(#${clipId})`}>
          <Ellipse cx={150} cy={250} rx={40} ry={24} fill="#4A1A20" />
          <Ellipse cx={150} cy={264} rx={13} ry={8} fill="#C9636B" />
          <Ellipse cx={150} cy={234} rx={34} ry={12 + 5.5 * grin} fill="#FBF5EF" />
        </G>
      )}
      <G fill="none" strokeLinecap="round">
        <Path d={createCurve(openingTop)} stroke={preset.lips.line} strokeWidth={1.2} />
        <Mirrored>
          <Path
            d={`M${left + 1} ${cornerY - 4}q-4 2-4 7`}
            stroke={preset.skin.shadow}
            strokeWidth={1.3}
            opacity={0.6 * smile}
          />
        </Mirrored>
      </G>
      <Ellipse
        cx={150}
        cy={246}
        rx={3.4}
        ry={2.6}
        fill={preset.lips.line}
        opacity={Math.max(0, 4 * pucker - 3)}
      />
    </G>
  );
}

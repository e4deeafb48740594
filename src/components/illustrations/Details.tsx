import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import type { PortraitPreset } from './portraitPresets';
import { Mirrored } from './Mirrored';

const GOLD = '#FFD27A';

export function Ears({ preset: { skin, details } }: { preset: PortraitPreset }): ReactElement {
  return (
    <Mirrored>
      <Ellipse cx={77} cy={192} rx={9} ry={20} fill={skin.edge} />
      <Path
        d="M77 181Q70 184 75 200"
        fill="none"
        stroke={skin.shadow}
        strokeWidth={1.5}
        strokeLinecap="round"
        opacity={0.6}
      />
      {details.includes('studs') && <Circle cx={77} cy={210} r={3} fill={GOLD} />}
      {details.includes('hoops') && (
        <Ellipse cx={76} cy={223} rx={8} ry={14} fill="none" stroke={GOLD} strokeWidth={2.4} />
      )}
    </Mirrored>
  );
}

export function Freckles({ preset }: { preset: PortraitPreset }): ReactElement {
  return (
    <Mirrored>
      <Path
        d="M104 200h.1M113 197h.1M122 201h.1M110 206h.1M119 209h.1M130 198h.1M128 206h.1M143 195h.1"
        stroke={preset.skin.shadow}
        strokeWidth={2}
        strokeLinecap="round"
        opacity={0.6}
      />
    </Mirrored>
  );
}

export function Glasses(): ReactElement {
  return (
    <G fill="none" stroke="#2B2226" strokeWidth={2.4} strokeLinecap="round">
      <Mirrored>
        <Rect x={93} y={162} width={48} height={36} rx={16} fill="#FFFFFF" fillOpacity={0.1} />
        <Path d="M93 175L79 172" />
      </Mirrored>
      <Path d="M141 176Q150 170 159 176" />
    </G>
  );
}

/** Extends past the jaw; the caller clips it to the face. */
export function Beard({
  preset,
  jawDrop,
}: {
  preset: PortraitPreset;
  jawDrop: number;
}): ReactElement {
  const chinY = 266 + 14 * jawDrop;
  return (
    <Path
      d={`M60 182H85C87 208 94 226 110 232C120 234 126 226 140 227Q150 229 160 227C174 226 180 234 190 232C206 226 213 208 215 182H240V320H60Z
        M150 236C134 234 118 236 118 246C118 258 132 ${chinY} 143 ${chinY}Q150 ${
        chinY - 6
      } 157 ${chinY}C168 ${chinY} 182 258 182 246C182 236 166 234 150 236Z`}
      fillRule="evenodd"
      fill={preset.hair.base}
      opacity={0.8}
    />
  );
}

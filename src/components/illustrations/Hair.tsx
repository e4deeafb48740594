import { Fragment, useId, type ReactElement } from 'react';
import { Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';

import type { HairDrawing } from './hair/HairDrawing';
import { Mirrored } from './Mirrored';
import type { PortraitPreset } from './portraitPresets';

interface HairProps {
  preset: PortraitPreset;
}

function HairLayer({ preset, path }: HairProps & { path?: string }): ReactElement | null {
  const Sides = preset.hairStyle.isMirrored ? Mirrored : Fragment;
  return path ? (
    <Sides>
      <Path d={path} fill={preset.hair.base} />
    </Sides>
  ) : null;
}

function FadedHair({ preset, path }: HairProps & { path: string }): ReactElement {
  const gradientId = useId();
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0.2} stopColor={preset.hair.base} stopOpacity={0.92} />
          <Stop offset={1} stopColor={preset.hair.base} stopOpacity={0.1} />
        </LinearGradient>
      </Defs>
      <Path d={path} fill={`url(#${gradientId})`} />
    </>
  );
}

function Braids({
  preset: { hair },
  path,
  width,
}: HairProps & NonNullable<HairDrawing['braids']>): ReactElement {
  return (
    <G fill="none">
      <Path d={path} stroke={hair.base} strokeWidth={width + 3} strokeLinecap="round" />
      <Path
        d={path}
        stroke={hair.highlight}
        strokeWidth={width - 1}
        strokeLinecap="round"
        opacity={0.85}
      />
      <Path d={path} stroke={hair.base} strokeWidth={width} strokeDasharray={[1.6, width * 0.7]} />
    </G>
  );
}

export function BackHair({ preset }: HairProps): ReactElement {
  return <HairLayer preset={preset} path={preset.hairStyle.back} />;
}

export function CrownHair({ preset }: HairProps): ReactElement {
  const { crown, faded } = preset.hairStyle;
  return (
    <>
      {/* The scalp, which shows through faded hair beyond the face's outline. */}
      {faded ? <Path d={faded} fill={preset.skin.edge} /> : null}
      <HairLayer preset={preset} path={crown} />
    </>
  );
}

export function FrontHair({ preset }: HairProps): ReactElement {
  const { faded, front, accent, braids, strands, isMirrored } = preset.hairStyle;
  const Sides = isMirrored ? Mirrored : Fragment;
  return (
    <>
      {faded ? <FadedHair preset={preset} path={faded} /> : null}
      <HairLayer preset={preset} path={front} />
      <Sides>
        {accent ? <Path d={accent} fill={preset.hair.highlight} /> : null}
        {braids && <Braids preset={preset} {...braids} />}
        {strands ? (
          <Path
            d={strands}
            fill="none"
            stroke={preset.hair.highlight}
            strokeWidth={1.8}
            strokeLinecap="round"
            opacity={0.8}
          />
        ) : null}
      </Sides>
    </>
  );
}

import { useId, type ReactElement } from 'react';
import { Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { CANVAS_HEIGHT, CANVAS_WIDTH } from './canvas';
import type { PortraitPreset } from './portraitPresets';
import { Mirrored } from './Mirrored';

const BODY_PATHS = {
  slender: {
    neck: 'M117 235V306Q112 328 60 340V400H240V340Q188 328 183 306V235Z',
    top: 'M8 400Q14 346 92 330Q150 388 208 330Q286 346 292 400Z',
    collar: 'M92 330Q150 388 208 330',
  },
  broad: {
    neck: 'M109 235V302Q106 320 66 334V400H234V334Q194 320 191 302V235Z',
    top: 'M-4 400Q0 340 100 319Q150 368 200 319Q300 340 304 400Z',
    collar: 'M99 321Q150 371 201 321',
  },
};

export function Backdrop({ preset }: { preset: PortraitPreset }): ReactElement {
  const gradientId = useId();
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={1} y2={1}>
          <Stop offset={0} stopColor={preset.backdrop[0]} />
          <Stop offset={1} stopColor={preset.backdrop[1]} />
        </LinearGradient>
      </Defs>
      <Rect width={CANVAS_WIDTH} height={CANVAS_HEIGHT} fill={`url(#${gradientId})`} />
    </>
  );
}

function ScarfDrape({ preset: { hair } }: { preset: PortraitPreset }): ReactElement {
  return (
    <>
      <Path
        d="M88 240Q96 296 66 330Q92 384 156 386Q214 378 234 330Q204 296 212 240Z"
        fill={hair.base}
      />
      <Path
        d="M92 270Q150 352 208 270Q196 326 150 330Q108 322 92 270Z"
        fill="#000000"
        opacity={0.12}
      />
      <G fill="none" stroke={hair.highlight} strokeWidth={2} strokeLinecap="round" opacity={0.7}>
        <Path d="M208 296Q176 346 98 340M218 322Q186 368 122 366" />
      </G>
    </>
  );
}

/** The neck and shoulders. */
export function Body({ preset }: { preset: PortraitPreset }): ReactElement {
  const gradientId = useId();
  const paths = BODY_PATHS[preset.build];
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0.2} stopColor={preset.skin.shadow} />
          <Stop offset={0.45} stopColor={preset.skin.edge} />
          <Stop offset={0.68} stopColor={preset.skin.base} />
        </LinearGradient>
      </Defs>
      <Path d={paths.neck} fill={`url(#${gradientId})`} />
      <Mirrored>
        <Path
          d="M114 334Q130 336 141 343"
          fill="none"
          stroke={preset.skin.shadow}
          strokeWidth={1.4}
          strokeLinecap="round"
          opacity={0.35}
        />
      </Mirrored>
      <Path d={paths.top} fill={preset.top} />
      <Path d={paths.collar} fill="none" stroke="#000000" strokeWidth={4} opacity={0.08} />
      {preset.hairStyle.coversNeck && <ScarfDrape preset={preset} />}
    </>
  );
}

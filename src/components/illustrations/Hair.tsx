import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import type { HairStyle, PortraitPreset } from './portraitPresets';

interface HairPaths {
  /** Behind the neck. */
  back?: string;
  /** Behind the face and in front of the neck. */
  crown?: string;
  /** In front of the face. */
  front: string;
  /** Highlight strokes, drawn last. */
  strands: string;
  coversEars?: boolean;
}

/** Returns a closed path of `curlCount` arcs around an ellipse centred on x = 150. */
function createCurlyOutline(
  centreY: number,
  radiusX: number,
  radiusY: number,
  curlCount: number,
): string {
  const points = Array.from({ length: curlCount + 1 }, (_, index) => {
    const angle = (2 * Math.PI * index) / curlCount;
    return `${150 + radiusX * Math.sin(angle)} ${centreY - radiusY * Math.cos(angle)}`;
  });
  const curlRadius = (3.9 * Math.max(radiusX, radiusY)) / curlCount;
  return `M${points.join(`A${curlRadius} ${curlRadius} 0 0 1 `)}Z`;
}

const HAIR_PATHS: Record<HairStyle, HairPaths> = {
  bun: {
    back: 'M117 58A33 30 0 1 1 183 58A33 30 0 1 1 117 58Z',
    crown: 'M67 145A83 82 0 1 1 233 145A83 82 0 1 1 67 145Z',
    front: 'M150 100Q100 104 80 174Q62 82 150 74Q238 82 220 174Q200 104 150 100Z',
    strands:
      'M144 90Q104 94 84 136M140 78Q104 80 82 110M156 90Q196 94 216 136M160 78Q196 80 218 110M128 62Q150 56 172 62M130 46Q146 34 166 42',
  },
  coils: {
    back: createCurlyOutline(142, 110, 100, 26),
    front:
      'M79 172Q64 84 150 78Q236 84 221 172Q213 162 214 150Q203 144 203 131Q190 129 186 117Q173 119 165 109Q154 115 143 108Q133 118 120 114Q114 127 101 128Q99 142 87 148Q88 162 79 172Z',
    strands:
      'M70 108q2-10 12-10M96 78q6-8 15-5M132 62q8-6 16-1M172 66q10-2 14 6M206 88q10 1 11 11M232 126q8 5 5 14M56 148q-2-10 7-14M116 96q6-7 14-4M160 88q9-4 15 3M192 106q8 0 10 8M58 184q-6-7-2-15M244 166q4 8-2 15',
  },
  waves: {
    back: 'M150 62C92 60 62 102 61 160C60 196 44 214 49 246C53 272 36 290 44 318C50 342 76 352 104 346H196C224 352 250 342 256 318C264 290 247 272 251 246C256 214 240 196 239 160C238 102 208 60 150 62Z',
    front:
      'M168 100C150 126 104 128 87 164C82 176 82 190 80 204C64 186 64 150 74 124C88 82 124 70 156 72C200 74 226 104 230 146C232 170 230 188 220 204C218 186 217 170 211 154C204 130 182 120 168 100Z',
    strands:
      'M160 90C140 112 96 112 78 154M150 78C122 84 92 96 78 124M176 88C196 104 220 120 224 164M68 196C58 226 70 246 62 276C58 292 56 306 64 322M82 252C88 276 74 296 82 320M232 196C242 226 230 246 238 276C242 292 244 306 236 322M218 252C212 276 226 296 218 320',
    coversEars: true,
  },
  bob: {
    back: 'M150 64C92 64 62 104 60 166C59 204 54 236 66 264C76 284 104 286 124 282H176C196 286 224 284 234 264C246 236 241 204 240 166C238 104 208 64 150 64Z',
    front:
      'M87 150C83 166 82 184 80 200C68 186 68 160 72 136C80 92 112 74 150 74C188 74 220 92 228 136C232 160 232 186 220 200C218 184 217 166 213 150Q200 141 184 139L181 126L179 138Q150 135 125 138L123 127L120 139Q100 141 87 150Z',
    strands:
      'M130 82Q104 94 96 128M150 84V118M170 82Q196 94 204 128M66 180Q62 230 76 264M234 180Q238 230 224 264',
    coversEars: true,
  },
  headscarf: {
    crown:
      'M150 62C94 62 63 106 63 168C63 236 92 304 150 310C208 304 237 236 237 168C237 106 206 62 150 62Z',
    front:
      'M150 110C118 114 92 136 83 176L81 200L70 190C62 120 96 72 150 72C204 72 238 120 230 190L219 200L217 176C208 136 182 114 150 110Z',
    strands:
      'M186 108C150 88 92 112 76 176M176 84C134 72 90 96 76 134M196 114Q218 138 224 176M74 222Q90 280 134 299M226 222Q210 280 166 299',
    coversEars: true,
  },
  quiff: {
    front:
      'M79 186C72 160 68 132 76 110C80 92 92 80 106 76C118 58 150 52 178 60C204 64 222 84 226 112C231 136 227 162 221 186L215 184C214 162 210 146 203 136C202 124 196 116 188 114C164 120 134 118 112 113C103 117 98 125 97 136C90 146 86 162 85 184Z',
    strands:
      'M112 100Q122 76 150 68M134 104Q146 82 174 74M160 105Q172 88 196 86M86 122Q88 102 100 90',
  },
  swept: {
    front:
      'M79 184C70 160 66 132 74 110C84 76 118 58 156 60C182 60 198 68 204 80C226 88 234 130 221 184L215 182C214 160 209 140 196 120C180 134 152 138 128 134L136 126C122 134 108 137 96 138C89 150 86 166 85 182Z',
    strands:
      'M190 92Q158 120 108 122M184 78Q140 78 96 112M186 108Q172 122 152 126M206 96Q220 116 219 146',
  },
  fade: {
    crown: createCurlyOutline(118, 70, 50, 30),
    front:
      'M79 182C74 156 74 130 82 110C94 84 122 76 150 76C178 76 206 84 218 110C226 130 226 156 221 182L216 180C215 162 212 150 204 142L201 121Q150 109 99 121L96 142C88 150 85 162 84 180Z',
    strands:
      'M102 100q3-5 9-4M124 86q4-4 10-2M150 80q5-3 10 1M176 88q6-1 9 4M196 102q5 0 7 5M134 102q4-4 10-2M162 100q5-3 10 1',
  },
};

export function areEarsVisible(preset: PortraitPreset): boolean {
  return !HAIR_PATHS[preset.hairStyle].coversEars;
}

export function BackHair({ preset }: { preset: PortraitPreset }): ReactElement | null {
  const { back } = HAIR_PATHS[preset.hairStyle];
  return back ? <Path d={back} fill={preset.hair.base} /> : null;
}

export function CrownHair({ preset }: { preset: PortraitPreset }): ReactElement | null {
  const { crown } = HAIR_PATHS[preset.hairStyle];
  return crown ? <Path d={crown} fill={preset.hair.base} /> : null;
}

export function FrontHair({ preset }: { preset: PortraitPreset }): ReactElement {
  const { front, strands } = HAIR_PATHS[preset.hairStyle];
  return (
    <>
      <Path d={front} fill={preset.hair.base} />
      <Path
        d={strands}
        fill="none"
        stroke={preset.hair.highlight}
        strokeWidth={1.8}
        strokeLinecap="round"
        opacity={0.8}
      />
    </>
  );
}

import { createCurlyHair } from './curls';
import { FADED_SIDES } from './fadedSides';
import type { HairDrawing } from './HairDrawing';

const CURL_SIZE = 19;

export const CURLY_TOP: HairDrawing = {
  faded: FADED_SIDES,
  ...createCurlyHair({
    outline: '85,120 82,100 88,80 101,63 120,52 140,47',
    hairline: '141,117 122,116 103,118',
    curlSize: CURL_SIZE,
  }),
};

export const CURLY_FRINGE: HairDrawing = {
  faded: FADED_SIDES,
  ...createCurlyHair({
    outline: '76,156 68,138 68,118 74,99 86,82 102,70 121,63 140,60',
    hairline: '141,140 123,136 105,137 91,146',
    curlSize: CURL_SIZE,
  }),
};

export const CURLY_BOB: HairDrawing = {
  back: 'M70 160H230V276Q150 292 70 276Z',
  ...createCurlyHair({
    outline: '80,284 58,276 42,258 36,236 40,212 52,174 60,134 72,100 94,76 118,65 140,62',
    hairline: '143,104 126,116 106,126 92,142 83,162 80,200 86,238 100,274',
    curlSize: CURL_SIZE,
  }),
  coversEars: true,
};

export const CURLY_SHAG: HairDrawing = {
  back: 'M80 160H220V300Q150 312 80 300Z',
  ...createCurlyHair({
    outline:
      '84,310 64,302 54,284 64,264 50,244 58,222 44,200 52,178 46,152 58,130 58,106 76,88 88,66 114,54 140,48',
    hairline: '141,140 126,130 110,142 94,144 84,166 80,202 88,240 100,272 102,298',
    curlSize: CURL_SIZE,
  }),
  coversEars: true,
};

export const LONG_CURLS: HairDrawing = {
  back: 'M70 160H230V350H70Z',
  ...createCurlyHair({
    outline: '74,378 54,364 40,330 36,290 42,232 52,174 60,134 72,100 94,76 118,65 140,62',
    hairline: '143,104 126,116 106,126 92,142 83,162 80,200 86,238 100,276 102,332 92,368',
    curlSize: CURL_SIZE,
  }),
  coversEars: true,
};

const PULLED_BACK =
  'M82 178C62 120 92 74 150 74C208 74 238 120 218 178C206 130 184 110 150 112C116 110 94 130 82 178Z';
const PULLED_BACK_STRANDS =
  'M82 148Q86 114 108 100M104 118Q112 106 124 100M218 148Q214 114 192 100M196 118Q188 106 176 100';

/** Returns hair that is smoothed upwards into `curls`. */
export function createUpdo(curls: ReturnType<typeof createCurlyHair>): HairDrawing {
  return {
    front: curls.front + PULLED_BACK,
    strands: curls.strands + PULLED_BACK_STRANDS,
  };
}

export const PINEAPPLE = createUpdo(
  createCurlyHair({
    outline: '88,92 76,76 78,56 94,40 116,30 140,26',
    hairline: '141,108 124,98 106,92',
    curlSize: CURL_SIZE,
  }),
);

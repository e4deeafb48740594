import { createCurlyHair } from './curls';
import { createUpdo } from './curlyHair';
import { FADED_SIDES } from './fadedSides';
import type { HairDrawing } from './HairDrawing';

const COIL_SIZE = 10;

export const HIGH_FADE: HairDrawing = {
  faded: FADED_SIDES,
  ...createCurlyHair({
    outline: '85,114 85,94 90,76 104,64 126,58 145,57',
    hairline: '146,116 100,118',
    curlSize: 8,
  }),
};

export const SHORT_TWISTS: HairDrawing = {
  isMirrored: true,
  front: 'M79 182C70 130 80 74 151 72V120L99 124L96 143C89 152 86 164 85 180Z',
  braids: {
    width: 8,
    path: 'M144 92Q141 116 143 138M134 92Q127 114 129 140M124 92Q113 112 114 137M114 92Q100 110 99 138M104 94Q86 110 84 142M94 96Q74 108 70 134M100 84Q80 84 68 104M112 78Q98 68 82 76M124 78Q118 64 104 62M135 80Q134 64 125 57M145 80Q146 66 143 56',
  },
};

export const ROUNDED_AFRO: HairDrawing = {
  crown: 'M70 150H230V226H70Z',
  ...createCurlyHair({
    outline: '72,232 52,212 38,184 33,152 37,120 50,90 70,66 96,49 122,41 145,38',
    hairline: '145,112 122,114 102,124 90,142 82,166 80,196 84,228',
    curlSize: COIL_SIZE,
  }),
  coversEars: true,
};

export const HIGH_PUFF: HairDrawing = {
  ...createUpdo(
    createCurlyHair({
      outline: '100,92 90,76 90,58 100,41 120,28 145,23',
      hairline: '145,76 120,80',
      curlSize: COIL_SIZE,
    }),
  ),
  accent: 'M100 90Q150 62 200 90L204 97Q150 72 96 97Z',
};

export const TWIST_BOB: HairDrawing = {
  isMirrored: true,
  back: 'M151 66C96 66 62 104 60 166L58 268Q100 282 151 278Z',
  front: 'M151 66C96 66 62 104 60 166L58 260L92 262C84 230 82 200 84 176C92 140 120 124 151 108Z',
  braids: {
    width: 9,
    path: 'M146 104C118 122 90 136 84 180Q82 230 95 278M146 92C108 106 78 128 73 180Q70 230 81 284M146 80C100 88 68 120 62 180Q58 230 67 280M144 68C90 70 58 112 51 180Q46 226 53 270',
  },
  coversEars: true,
};

export const BOX_BRAIDS: HairDrawing = {
  isMirrored: true,
  back: 'M151 66C96 66 62 104 60 166L56 350H151Z',
  front: 'M151 66C96 66 62 104 60 166L56 340H96C94 280 80 230 84 176C92 140 120 124 151 106Z',
  braids: {
    width: 6,
    path: 'M147 105C120 122 92 136 85 178C82 230 100 290 99 384M147 96C112 110 83 130 77 178C74 230 91 290 90 392M147 87C104 98 75 124 69 178C66 230 82 290 81 386M147 78C96 84 67 118 61 178C58 230 73 290 72 392M146 68C90 70 59 112 54 178C51 230 63 290 63 382M53 236Q53 300 54 372',
  },
  coversEars: true,
};

export const LOCS: HairDrawing = {
  isMirrored: true,
  back: 'M151 62C92 62 58 104 54 166L52 316H151Z',
  front: 'M151 62C92 62 58 104 56 166L80 178C88 150 94 126 112 118Q130 112 151 114Z',
  braids: {
    width: 11,
    path: 'M100 124C76 140 66 170 64 214S80 290 76 348M112 112C78 108 56 150 51 204S64 280 59 338M126 108C102 78 54 108 42 176S46 264 42 316M140 108C136 70 92 70 70 100M143 76C134 54 108 58 94 68M82 236C84 270 96 300 93 340M101 278Q108 300 106 322',
  },
};

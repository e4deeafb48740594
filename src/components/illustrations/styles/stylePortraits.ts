import type { CropName } from '../canvas';
import * as coily from '../hair/coilyHair';
import * as curly from '../hair/curlyHair';
import type { HairDrawing } from '../hair/HairDrawing';
import * as coverings from '../hair/headCoverings';
import { PORTRAIT_HAIR } from '../hair/portraitHair';
import * as straight from '../hair/straightHair';
import * as wavy from '../hair/wavyHair';
import { PORTRAIT_PRESETS, type PortraitPreset, type PortraitPresetName } from '../portraitPresets';
import { BEARD_DRAWINGS, type BeardDrawing } from './beards';
import { FRAME_DRAWINGS, type FrameDrawing } from './frames';

export interface StylePortrait {
  preset: PortraitPreset;
  crop?: CropName;
  beard?: BeardDrawing;
  frames?: FrameDrawing;
}

const BLACK = { base: '#171011', highlight: '#4A3632' };
const BROWN = { base: '#43291C', highlight: '#7A5236' };
const BLOND = { base: '#B98B4E', highlight: '#E6C388' };
const TEAL = { base: '#2F7F7A', highlight: '#63B5AC' };
const AMBER = { base: '#D9822B', highlight: '#FFC94D' };
const SAGE = { base: '#7F9C82', highlight: '#BDD3BA' };
const SAND = { base: '#C9A36B', highlight: '#F0D9AE' };
const NAVY = { base: '#27407A', highlight: '#5F7FC4' };

function createPortrait(
  presetName: PortraitPresetName,
  hairStyle: HairDrawing,
  overrides: Partial<PortraitPreset> = {},
): StylePortrait {
  const preset = PORTRAIT_PRESETS[presetName];
  const details = preset.details.filter((name) => name !== 'beard' && name !== 'glasses');
  return { preset: { ...preset, hairStyle, details, ...overrides } };
}

function createBrowPortrait(presetName: PortraitPresetName, browPath: string): StylePortrait {
  return { ...createPortrait(presetName, PORTRAIT_HAIR.bun, { browPath }), crop: 'brows' };
}

const FRAME_MODELS: PortraitPresetName[] = ['beard', 'glasses', 'coils', 'waves', 'bun'];

const FRAME_PORTRAITS = Object.entries(FRAME_DRAWINGS).map(([styleId, frames], index) => {
  const presetName = FRAME_MODELS[index % FRAME_MODELS.length] ?? 'bun';
  const { hairStyle } = PORTRAIT_PRESETS[presetName];
  return [styleId, { ...createPortrait(presetName, hairStyle), frames }] as const;
});

/** The drawing of each style of the catalogue, by its id. */
export const STYLE_PORTRAITS: Record<string, StylePortrait> = {
  quiff: createPortrait('beard', straight.QUIFF, { hair: BLACK }),
  'textured-crop': createPortrait('bob', straight.TEXTURED_CROP, { build: 'broad' }),
  pixie: createPortrait('waves', straight.PIXIE, { hair: BLOND, details: ['studs'] }),
  curtains: createPortrait('glasses', straight.CURTAINS),
  'fringed-bob': createPortrait('bob', PORTRAIT_HAIR.bob),
  'long-bob': createPortrait('coils', straight.LONG_BOB, { hair: BLACK }),
  'long-layers': createPortrait('headscarf', straight.LONG_LAYERS, { hair: BLACK }),
  'curtain-fringe': createPortrait('bun', straight.CURTAIN_FRINGE, { hair: BROWN }),

  'brushed-waves': createPortrait('glasses', wavy.BRUSHED_WAVES, { hair: BLOND }),
  'tousled-fringe': createPortrait('beard', wavy.TOUSLED_FRINGE, { hair: BLACK }),
  'wavy-bob': createPortrait('coils', wavy.WAVY_BOB, { hair: BROWN }),
  'wavy-shag': createPortrait('bob', wavy.WAVY_SHAG, { hair: BROWN }),
  'long-waves': createPortrait('waves', PORTRAIT_HAIR.waves),
  'half-up-knot': createPortrait('headscarf', wavy.HALF_UP_KNOT, { hair: BLACK, build: 'broad' }),

  'curly-top': createPortrait('beard', curly.CURLY_TOP, { hair: BLACK }),
  'curly-fringe': createPortrait('glasses', curly.CURLY_FRINGE),
  'curly-bob': createPortrait('headscarf', curly.CURLY_BOB, { hair: BROWN }),
  'curly-shag': createPortrait('waves', curly.CURLY_SHAG),
  'long-curls': createPortrait('bun', curly.LONG_CURLS, { hair: BLACK, build: 'broad' }),
  pineapple: createPortrait('coils', curly.PINEAPPLE, { hair: BROWN }),

  'high-fade': createPortrait('fade', coily.HIGH_FADE),
  'short-twists': createPortrait('coils', coily.SHORT_TWISTS, {
    hair: BLACK,
    build: 'broad',
    details: [],
  }),
  'rounded-afro': createPortrait('coils', coily.ROUNDED_AFRO),
  'high-puff': createPortrait('fade', coily.HIGH_PUFF, {
    hair: BLACK,
    build: 'slender',
    details: ['hoops'],
  }),
  'twist-bob': createPortrait('bun', coily.TWIST_BOB, { hair: BROWN }),
  'box-braids': createPortrait('coils', coily.BOX_BRAIDS, { hair: BLACK }),
  locs: createPortrait('fade', coily.LOCS, { hair: BLACK }),

  'rounded-hijab': createPortrait('headscarf', PORTRAIT_HAIR.headscarf),
  'peaked-hijab': createPortrait('coils', coverings.PEAKED_HIJAB, { hair: SAGE }),
  'draped-scarf': createPortrait('bun', coverings.DRAPED_SCARF, { hair: SAND }),
  'high-head-wrap': createPortrait('fade', coverings.HIGH_HEAD_WRAP, {
    hair: AMBER,
    build: 'slender',
    details: ['hoops'],
  }),
  'knotted-turban': createPortrait('bob', coverings.KNOTTED_TURBAN, { hair: TEAL }),
  dastar: createPortrait('headscarf', coverings.DASTAR, {
    hair: NAVY,
    build: 'broad',
    backdrop: PORTRAIT_PRESETS.coils.backdrop,
  }),

  stubble: { ...createPortrait('glasses', PORTRAIT_HAIR.swept), beard: BEARD_DRAWINGS.stubble },
  'boxed-beard': { ...createPortrait('fade', coily.HIGH_FADE), beard: BEARD_DRAWINGS.boxed },
  'tapered-beard': {
    ...createPortrait('beard', PORTRAIT_HAIR.quiff),
    beard: BEARD_DRAWINGS.tapered,
  },
  'full-beard': {
    ...createPortrait('waves', wavy.BRUSHED_WAVES, { build: 'broad' }),
    beard: BEARD_DRAWINGS.full,
  },
  'short-rounded-beard': {
    ...createPortrait('headscarf', curly.CURLY_TOP, { hair: BLACK, build: 'broad' }),
    beard: BEARD_DRAWINGS.rounded,
  },
  moustache: {
    ...createPortrait('beard', wavy.TOUSLED_FRINGE, { hair: BLACK }),
    beard: BEARD_DRAWINGS.moustache,
  },
  goatee: {
    ...createPortrait('bob', straight.TEXTURED_CROP, { build: 'broad' }),
    beard: BEARD_DRAWINGS.goatee,
  },

  'angled-brows': createBrowPortrait(
    'bun',
    'M95 162Q100 152 108 147Q122 147 135 151Q138 154 135 157Q121 153 109 152Z',
  ),
  'soft-arch-brows': createBrowPortrait(
    'waves',
    'M95 163C101 143 116 144 135 153Q137 157 134 159C118 151 105 148 95 163Z',
  ),
  'rounded-brows': createBrowPortrait(
    'coils',
    'M95 163Q110 140 135 154Q137 158 134 159Q112 148 95 163Z',
  ),
  'straight-brows': createBrowPortrait(
    'bob',
    'M94 159Q99 153 108 153L135 153Q138 157 135 160L108 159Z',
  ),
  'lifted-brows': createBrowPortrait(
    'beard',
    'M88 153Q102 144 116 147Q127 148 135 151Q138 155 135 158Q110 150 88 153Z',
  ),
  'full-brows': createBrowPortrait(
    'glasses',
    'M89 163Q100 146 116 148L137 151Q140 157 136 162Q110 154 89 163Z',
  ),

  ...Object.fromEntries(FRAME_PORTRAITS),
};

import type { HairDrawing } from './hair/HairDrawing';
import { PORTRAIT_HAIR } from './hair/portraitHair';

export interface SkinTone {
  light: string;
  base: string;
  edge: string;
  shadow: string;
  blush: string;
}

export interface PortraitPreset {
  backdrop: readonly [start: string, end: string];
  skin: SkinTone;
  lips: { upper: string; lower: string; line: string };
  hairStyle: HairDrawing;
  /** The colours of the hair, or of the headscarf. */
  hair: { base: string; highlight: string };
  brows: string;
  /** The left brow, in place of the one that follows the expression. */
  browPath?: string;
  iris: string;
  top: string;
  /** `broad` has a wider jaw and neck, heavier brows and thinner lips. */
  build: 'slender' | 'broad';
  details: readonly ('studs' | 'hoops' | 'freckles' | 'beard' | 'glasses')[];
}

const PRESET_DEFINITIONS = {
  bun: {
    backdrop: ['#6B3F58', '#2B2030'],
    skin: {
      light: '#E0A983',
      base: '#CF9169',
      edge: '#B4744F',
      shadow: '#8F573A',
      blush: '#E5736F',
    },
    lips: { upper: '#A9484C', lower: '#C45F60', line: '#74292F' },
    hairStyle: PORTRAIT_HAIR.bun,
    hair: { base: '#261819', highlight: '#4A3030' },
    brows: '#2A1A19',
    iris: '#4A2A1B',
    top: '#F4E9E1',
    build: 'slender',
    details: ['studs'],
  },
  coils: {
    backdrop: ['#C9745A', '#6A3040'],
    skin: {
      light: '#A16A48',
      base: '#8A5536',
      edge: '#6E4029',
      shadow: '#4C2919',
      blush: '#C4524A',
    },
    lips: { upper: '#73302F', lower: '#9E4A48', line: '#45181A' },
    hairStyle: PORTRAIT_HAIR.coils,
    hair: { base: '#1C1213', highlight: '#3B2725' },
    brows: '#1A0F0F',
    iris: '#3A1F14',
    top: '#FFC94D',
    build: 'slender',
    details: ['hoops'],
  },
  beard: {
    backdrop: ['#4F6A78', '#232C3C'],
    skin: {
      light: '#D19C72',
      base: '#BD845A',
      edge: '#A06943',
      shadow: '#7C4A2E',
      blush: '#CF7358',
    },
    lips: { upper: '#98524A', lower: '#B56E60', line: '#612D29' },
    hairStyle: PORTRAIT_HAIR.quiff,
    hair: { base: '#241917', highlight: '#47322B' },
    brows: '#241917',
    iris: '#43281A',
    top: '#E9DFD3',
    build: 'broad',
    details: ['beard'],
  },
  waves: {
    backdrop: ['#55705F', '#222F2E'],
    skin: {
      light: '#FDE6D6',
      base: '#F6D2BC',
      edge: '#E6B49B',
      shadow: '#C48C74',
      blush: '#F2807C',
    },
    lips: { upper: '#CF6A6C', lower: '#E58684', line: '#9E4549' },
    hairStyle: PORTRAIT_HAIR.waves,
    hair: { base: '#9A4624', highlight: '#C46B38' },
    brows: '#84452A',
    iris: '#4F7A62',
    top: '#F7EFE6',
    build: 'slender',
    details: ['freckles'],
  },
  headscarf: {
    backdrop: ['#5B4A86', '#272240'],
    skin: {
      light: '#E6B691',
      base: '#D6A078',
      edge: '#BC835D',
      shadow: '#96603F',
      blush: '#E5736F',
    },
    lips: { upper: '#AC5352', lower: '#C76C68', line: '#7A3133' },
    hairStyle: PORTRAIT_HAIR.headscarf,
    hair: { base: '#C9788A', highlight: '#E6A3AE' },
    brows: '#2E1C19',
    iris: '#5A3820',
    top: '#F4E9E1',
    build: 'slender',
    details: [],
  },
  fade: {
    backdrop: ['#A5617E', '#4A2C4C'],
    skin: {
      light: '#825238',
      base: '#6B4029',
      edge: '#54301E',
      shadow: '#371D11',
      blush: '#9C4A38',
    },
    lips: { upper: '#52291F', lower: '#834A3E', line: '#2C1210' },
    hairStyle: PORTRAIT_HAIR.fade,
    hair: { base: '#150E0E', highlight: '#30221F' },
    brows: '#120B0B',
    iris: '#2E190F',
    top: '#F4E9E1',
    build: 'broad',
    details: [],
  },
  bob: {
    backdrop: ['#B5656F', '#542C42'],
    skin: {
      light: '#F8DCC0',
      base: '#EFC8A5',
      edge: '#DBAA85',
      shadow: '#B78361',
      blush: '#F0827A',
    },
    lips: { upper: '#C25659', lower: '#DC7370', line: '#8F3439' },
    hairStyle: PORTRAIT_HAIR.bob,
    hair: { base: '#1B171E', highlight: '#3E3645' },
    brows: '#2B2226',
    iris: '#38231A',
    top: '#B79CFF',
    build: 'slender',
    details: [],
  },
  glasses: {
    backdrop: ['#5A5C92', '#262642'],
    skin: {
      light: '#F7D7BF',
      base: '#EDC1A3',
      edge: '#D8A283',
      shadow: '#B27A5D',
      blush: '#EA8A78',
    },
    lips: { upper: '#BC7468', lower: '#D48E80', line: '#8C4A43' },
    hairStyle: PORTRAIT_HAIR.swept,
    hair: { base: '#6B472B', highlight: '#96693F' },
    brows: '#5C3C25',
    iris: '#4D6F8A',
    top: '#E8896A',
    build: 'broad',
    details: ['glasses'],
  },
} as const satisfies Record<string, PortraitPreset>;

export type PortraitPresetName = keyof typeof PRESET_DEFINITIONS;

export const PORTRAIT_PRESETS: Record<PortraitPresetName, PortraitPreset> = PRESET_DEFINITIONS;

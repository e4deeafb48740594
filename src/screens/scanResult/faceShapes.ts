import type { Schemas } from '../../types/api';

interface FaceShapeGuide {
  label: string;
  description: string;
  hair: string;
  beard: string;
  glasses: string;
}

export const FACE_SHAPES: Record<Schemas['FaceShape'], FaceShapeGuide> = {
  oval: {
    label: 'Oval face',
    description: 'A little longer than it is wide, narrowing gently to a rounded chin.',
    hair: 'Most cuts work. Try soft layers, a side parting, or curls and braids worn back.',
    beard: 'Stubble or a short, even beard follows your outline well.',
    glasses: 'Square or rectangular frames, about as wide as your cheekbones.',
  },
  round: {
    label: 'Round face',
    description: 'About as long as it is wide, with full cheeks and a curved jaw.',
    hair: 'Height on top, long layers or a high puff adds length.',
    beard: 'Short at the sides and a little longer at the chin.',
    glasses: 'Angular or cat-eye frames contrast with your curves.',
  },
  square: {
    label: 'Square face',
    description: 'Forehead, cheeks and jaw of a similar width, with clear corners at the jaw.',
    hair: 'Waves, coils or a side-swept fringe add softness. A close crop shows off the angles.',
    beard: 'Stubble, or a beard rounded at the chin.',
    glasses: 'Round or oval frames with a thin rim.',
  },
  heart: {
    label: 'Heart face',
    description: 'Widest at the forehead, tapering to a narrower chin.',
    hair: 'A chin-length bob, a curtain fringe or medium length with texture.',
    beard: 'A fuller beard adds width around the chin.',
    glasses: 'Light, rimless or aviator frames that widen towards the bottom.',
  },
  oblong: {
    label: 'Oblong face',
    description: 'Clearly longer than it is wide, with fairly straight sides.',
    hair: 'A fringe, or waves and curls with volume at the sides.',
    beard: 'Fuller on the cheeks and short at the chin.',
    glasses: 'Tall or oversized frames with a bold top line.',
  },
  diamond: {
    label: 'Diamond face',
    description: 'Widest at the cheekbones, with a narrower forehead and chin.',
    hair: 'A textured fringe, chin-length layers, or hair tucked behind the ears.',
    beard: 'Full along the jaw and trimmed close on the cheeks.',
    glasses: 'Browline, oval or cat-eye frames echo your cheekbones.',
  },
  triangle: {
    label: 'Triangle face',
    description: 'Widest at the jaw, narrowing towards the forehead.',
    hair: 'Volume at the crown and temples, such as short layers, a quiff or a rounded afro.',
    beard: 'Light stubble, or a beard kept close at the sides.',
    glasses: 'Frames with a strong top edge, such as browline or cat-eye.',
  },
};

export interface FrameDrawing {
  /** The left lens, around the portrait's eye at (117, 177). */
  lens: string;
  /** The left half of the bridge. */
  bridge: string;
  /** A heavier rim along the top of the lens. */
  topRim?: string;
  /** Where the arm leaves the lens. */
  hinge: { x: number; y: number };
  color: string;
  rimWidth: number;
}

const BLACK = '#1F1A1C';
const TORTOISESHELL = '#5A2F1A';
const STEEL = '#4B4F58';
const GOLD = '#D9A94E';

export const FRAME_DRAWINGS: Record<string, FrameDrawing> = {
  'rectangle-frames': {
    lens: 'M94 163H136Q142 163 142 169L140 188Q139 194 133 194H97Q91 194 90 188L88 169Q88 163 94 163Z',
    bridge: 'M142 172Q146 169 150 169',
    hinge: { x: 88, y: 169 },
    color: BLACK,
    rimWidth: 3.6,
  },
  'soft-square-frames': {
    lens: 'M98 159H131Q142 159 142 170L140 190Q138 205 124 205H104Q91 205 89 191L87 170Q87 159 98 159Z',
    bridge: 'M142 172Q146 168 150 168',
    hinge: { x: 87, y: 168 },
    color: TORTOISESHELL,
    rimWidth: 4,
  },
  'round-frames': {
    lens: 'M91 180A25 24 0 1 1 141 180A25 24 0 1 1 91 180Z',
    bridge: 'M140 174Q145 169 150 169',
    hinge: { x: 91, y: 175 },
    color: GOLD,
    rimWidth: 2,
  },
  'oval-frames': {
    lens: 'M89 179A26 17 0 1 1 141 179A26 17 0 1 1 89 179Z',
    bridge: 'M140 175Q145 171 150 171',
    hinge: { x: 89, y: 176 },
    color: TORTOISESHELL,
    rimWidth: 2.4,
  },
  'cat-eye-frames': {
    lens: 'M86 160C104 160 132 162 141 172C142 188 130 198 114 198C98 198 89 184 86 160Z',
    bridge: 'M141 174Q146 170 150 170',
    topRim: 'M79 154C100 158 132 158 143 171L140 174C128 165 104 164 92 167L88 178Z',
    hinge: { x: 86, y: 166 },
    color: '#7A1F35',
    rimWidth: 3,
  },
  'browline-frames': {
    lens: 'M89 166H141C142 186 134 199 115 199C98 199 89 188 89 166Z',
    bridge: 'M141 172Q146 169 150 169',
    topRim: 'M84 162Q114 157 138 162Q144 165 142 176Q139 167 130 167H100Q91 167 90 177L84 170Z',
    hinge: { x: 86, y: 166 },
    color: BLACK,
    rimWidth: 1.4,
  },
  'aviator-frames': {
    lens: 'M112 161C128 161 141 163 141 175C141 190 124 207 107 207C94 207 88 194 88 180C88 166 96 161 112 161Z',
    bridge: 'M141 173Q146 170 150 170M128 162H150',
    hinge: { x: 89, y: 173 },
    color: STEEL,
    rimWidth: 1.8,
  },
};

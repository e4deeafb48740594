import type { Schemas } from '../../src/types/api';

/** `text` lists "x,y" pairs in thousandths of the photo's size. */
function parsePoints(text: string): Schemas['Point'][] {
  return text.split(' ').map((pair) => {
    const [x = 0, y = 0] = pair.split(',').map(Number);
    return { x: x / 1000, y: y / 1000 };
  });
}

const JAW_LINE = parsePoints(
  '282,556 319,628 377,672 431,699 502,712 574,700 627,674 684,630 723,559',
);

/** An abridged analysis of the drawn portrait. */
export const PORTRAIT_GEOMETRY: Schemas['FaceGeometry'] = {
  photoWidth: 768,
  photoHeight: 1024,
  leftEye: { x: 0.393, y: 0.447 },
  rightEye: { x: 0.61, y: 0.447 },
  faceOutline: [
    ...JAW_LINE,
    ...parsePoints('740,452 706,357 621,320 499,312 379,319 300,354 268,448'),
  ],
  jawLine: JAW_LINE,
  midline: parsePoints('499,312 502,712'),
  skinZones: [
    {
      name: 'left_cheek',
      clarity: 70,
      outline: parsePoints('285,484 418,500 417,553 349,572 288,518'),
    },
    {
      name: 'right_cheek',
      clarity: 74,
      outline: parsePoints('720,487 584,501 585,553 654,574 716,521'),
    },
  ],
};

import type { Schemas } from '../../src/types/api';

/** `text` is "x,y" in thousandths of the photo's size. */
function parsePoint(text: string): Schemas['Point'] {
  const [x = 0, y = 0] = text.split(',').map(Number);
  return { x: x / 1000, y: y / 1000 };
}

function parsePoints(text: string): Schemas['Point'][] {
  return text.split(' ').map(parsePoint);
}

function parseMirroredPair(leftText: string): Schemas['PointPair'] {
  const left = parsePoint(leftText);
  return { left, right: { x: 1 - left.x, y: left.y } };
}

function parseMarks(
  kind: Schemas['MarkKind'],
  zone: Schemas['SkinZoneName'],
  text: string,
): Schemas['Mark'][] {
  return parsePoints(text).map((centre) => ({ kind, zone, centre, radius: 0.008 }));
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
      name: 'forehead',
      clarity: 72,
      outline: parsePoints('499,312 390,325 355,380 500,390 644,380 610,325'),
    },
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

export const PORTRAIT_LANDMARKS: Schemas['FaceLandmarks'] = {
  noseBridge: parsePoint('500,433'),
  chin: parsePoint('500,710'),
  brows: parseMirroredPair('355,380'),
  outerEyeCorners: parseMirroredPair('342,444'),
  nostrils: parseMirroredPair('433,538'),
  mouthCorners: parseMirroredPair('417,607'),
  temples: parseMirroredPair('262,451'),
  jawAngles: parseMirroredPair('319,629'),
};

export const PORTRAIT_MARKS = [
  ...parseMarks('red_spot', 'left_cheek', '335,515 372,532 348,552'),
  ...parseMarks('red_spot', 'right_cheek', '640,520 668,544'),
  ...parseMarks('dark_mark', 'forehead', '540,345'),
];

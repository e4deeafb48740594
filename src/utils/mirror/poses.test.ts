import { createFace, createPair, SMILING_FACE } from '../../../dev/testing/mirrorReadings';
import type { FaceReading } from '../../device/cameraTypes';
import { EXERCISE_WORKOUTS } from '../workouts';
import { measureFace } from './faceMeasurements';
import { hasPose, isPoseShown, MOVEMENT_POSES, type Pose } from './poses';

const POSES = [...new Set(Object.values(MOVEMENT_POSES))];

function findShownPoses(face: FaceReading, restingFace = createFace()) {
  return POSES.filter((pose) => isPoseShown(pose, measureFace(face), measureFace(restingFace)));
}

test.each<[Pose, Partial<FaceReading>]>([
  ['smile', SMILING_FACE],
  ['smile', { mouthCorners: createPair(80, 382) }],
  ['smile', { mouthCorners: createPair(83, 390), nostrils: createPair(52, 350) }],
  ['smile', { mouthCorners: createPair(82, 385), innerLips: createPair(0, 385) }],
  ['smile', { smileProbability: 0.9 }],
  ['pucker', { mouthCorners: createPair(64, 390) }],
  [
    'openMouth',
    {
      innerLips: [
        { x: 240, y: 375 },
        { x: 240, y: 405 },
      ],
    },
  ],
  ['puffedCheeks', { cheeks: createPair(204, 390) }],
  ['raisedBrows', { brows: createPair(110, 238) }],
  ['closedEyes', { eyeOpenness: 0.1 }],
  [
    'headTilt',
    {
      eyes: [
        { x: 192, y: 267 },
        { x: 288, y: 293 },
      ],
    },
  ],
  ['chinLift', { pitchDegrees: 15 }],
])('only %s is shown by its own change (case %#)', (pose, change) => {
  expect(findShownPoses(createFace(change))).toEqual([pose]);
});

test('a resting face shows no pose', () => {
  expect(findShownPoses(createFace())).toEqual([]);
});

test('a mouth that is wide at rest is no smile', () => {
  expect(findShownPoses(SMILING_FACE, SMILING_FACE)).toEqual([]);
});

test('moving towards the camera shows no pose', () => {
  const nearFace = createFace({
    eyes: createPair(150, 280),
    brows: createPair(165, 227.5),
    nostrils: createPair(75, 385),
    mouthCorners: createPair(120, 445),
    innerLips: createPair(0, 445),
    cheeks: createPair(285, 445),
  });
  expect(findShownPoses(nearFace)).toEqual([]);
});

test('the curve that a nod gives the mouth is no smile', () => {
  const noddingFace = createFace({ mouthCorners: createPair(80, 382), pitchDegrees: -20 });
  expect(findShownPoses(noddingFace)).toEqual([]);
});

test('the order of the eyes is no head tilt', () => {
  const [left, right] = createFace().eyes;
  expect(findShownPoses(createFace({ eyes: [right, left] }))).toEqual([]);
});

test('a face that is turned away is not judged', () => {
  expect(findShownPoses({ ...SMILING_FACE, yawDegrees: 35 })).toEqual([]);
});

describe('exercises with a confirmed movement', () => {
  const exercises = EXERCISE_WORKOUTS.filter(hasPose);

  test('number at least ten', () => {
    expect(exercises.length).toBeGreaterThanOrEqual(10);
  });

  test('include a free one', () => {
    expect(exercises).toContainEqual(expect.objectContaining({ premium: false }));
  });
});

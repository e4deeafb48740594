import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G } from 'react-native-svg';

import { MovementGuide } from '../../../components/illustrations/MovementGuide';
import { MOVEMENTS } from '../../../components/illustrations/movements';
import type { FaceReading, MirrorReading } from '../../../device/cameraTypes';
import type { Movement } from '../../../utils/exercises';
import { getEyeAxis, getMidpoint } from '../../../utils/mirror/faceMeasurements';

// The drawn portrait's geometry, in the canvas units that the guides use.
const CANVAS_EYE_MIDPOINT = { x: 150, y: 178 };
const CANVAS_EYE_DISTANCE = 67;
const CANVAS_EYES_TO_CHIN = 110;

/** Returns the SVG transform that puts the portrait's eyes and chin on those of `face`. */
function getGuideTransform(face: FaceReading): string {
  const origin = getMidpoint(face.eyes);
  const eyeAxis = getEyeAxis(face);
  const matrix = [
    eyeAxis.x / CANVAS_EYE_DISTANCE,
    eyeAxis.y / CANVAS_EYE_DISTANCE,
    (face.chin.x - origin.x) / CANVAS_EYES_TO_CHIN,
    (face.chin.y - origin.y) / CANVAS_EYES_TO_CHIN,
    origin.x,
    origin.y,
  ];
  return `matrix(${matrix.join(
    ' ',
  )}) translate(${-CANVAS_EYE_MIDPOINT.x} ${-CANVAS_EYE_MIDPOINT.y})`;
}

interface FaceGuideProps {
  movement: Movement;
  face: FaceReading;
  frameSize: MirrorReading['frameSize'];
}

/** The movement's arrows on the member's face. It covers its parent, as the camera view does. */
export function FaceGuide({ movement, face, frameSize }: FaceGuideProps): ReactElement {
  return (
    <View aria-hidden testID="face-guide" style={StyleSheet.absoluteFill}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${frameSize.width} ${frameSize.height}`}
        preserveAspectRatio="xMidYMid slice"
      >
        <G transform={getGuideTransform(face)}>
          <MovementGuide drawing={MOVEMENTS[movement]} />
        </G>
      </Svg>
    </View>
  );
}

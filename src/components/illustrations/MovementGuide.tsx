import type { ReactElement, ReactNode } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { Mirrored } from './Mirrored';
import { CIRCLE_RADIUS, getCurvePoint, TAP_COUNT } from './motion';
import { type Curve, type MovementDrawing, type Point } from './movements';

const TAP_POSITIONS = Array.from({ length: TAP_COUNT }, (_, index) => index / (TAP_COUNT - 1));

/** A white line over a faint dark one, so that it shows on every skin tone. */
function GuideLine({ d, isDotted = false }: { d: string; isDotted?: boolean }): ReactElement {
  return (
    <G
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round"
      strokeDasharray={isDotted ? [0.5, 7.5] : undefined}
    >
      <Path d={d} stroke="#4A2030" strokeWidth={6} opacity={0.38} />
      <Path d={d} stroke="#FFFFFF" strokeWidth={3.6} />
    </G>
  );
}

function ArrowHead({ origin, tip }: { origin: Point; tip: Point }): ReactElement {
  const degrees = (Math.atan2(tip[1] - origin[1], tip[0] - origin[0]) * 180) / Math.PI;
  return (
    <G transform={`translate(${tip[0]} ${tip[1]}) rotate(${degrees})`}>
      <GuideLine d="M-5 -6L2 0L-5 6" />
    </G>
  );
}

function Arrow({ curve: [start, control, end] }: { curve: Curve }): ReactElement {
  return (
    <>
      <GuideLine d={`M${start}Q${control} ${end}`} isDotted />
      <ArrowHead origin={control} tip={end} />
    </>
  );
}

function CircularArrow({ centre: [x, y] }: { centre: Point }): ReactElement {
  const top: Point = [x, y - CIRCLE_RADIUS];
  return (
    <>
      <GuideLine
        d={`M${x - CIRCLE_RADIUS} ${y}A${CIRCLE_RADIUS} ${CIRCLE_RADIUS} 0 1 0 ${top}`}
        isDotted
      />
      <ArrowHead origin={[x + 8, top[1] + 1]} tip={top} />
    </>
  );
}

function TouchPoint({ centre: [x, y], radius }: { centre: Point; radius: number }): ReactElement {
  return (
    <Circle
      cx={x}
      cy={y}
      r={radius}
      fill="#FFFFFF"
      fillOpacity={0.28}
      stroke="#FFFFFF"
      strokeWidth={1.8}
    />
  );
}

function LeftGuide({ drawing: { gesture, arrow } }: { drawing: MovementDrawing }): ReactNode {
  switch (gesture?.kind) {
    case 'glide':
    case 'push':
      return <Arrow curve={gesture.curve} />;
    case 'tap':
      return TAP_POSITIONS.map((position) => (
        <TouchPoint key={position} centre={getCurvePoint(gesture.curve, position)} radius={7.5} />
      ));
    case 'circle':
      return <CircularArrow centre={gesture.centre} />;
    case 'press':
      return <TouchPoint centre={gesture.centre} radius={13} />;
    default:
      return arrow ? <Arrow curve={arrow} /> : null;
  }
}

/** The arrows and touch points of a movement, in canvas coordinates. */
export function MovementGuide({ drawing }: { drawing: MovementDrawing }): ReactElement {
  return (
    <Mirrored>
      <LeftGuide drawing={drawing} />
    </Mirrored>
  );
}

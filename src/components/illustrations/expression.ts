/** Each value runs from 0 (at rest) to 1 unless noted. Left and right are the viewer's. */
export interface Expression {
  smile?: number;
  /** Parts the lips to show the teeth. */
  grin?: number;
  jawDrop?: number;
  pucker?: number;
  /** -1 is drawn in and 1 is filled with air. */
  leftCheek?: number;
  rightCheek?: number;
  browLift?: number;
  eyeClosure?: number;
  /** -1 looks left and 1 looks right. */
  gaze?: number;
  /** -1 lowers the chin and 1 lifts it. */
  chinLift?: number;
}

/** Returns `expression` at `intensity`, where 0 is the resting face and 1 is `expression`. */
export function scaleExpression(expression: Expression, intensity: number): Expression {
  return Object.fromEntries(
    Object.entries(expression).map(([name, value]) => [name, value * intensity]),
  );
}

export function mirrorExpression(expression: Expression): Expression {
  const { leftCheek = 0, rightCheek = 0, gaze = 0 } = expression;
  return { ...expression, leftCheek: rightCheek, rightCheek: leftCheek, gaze: -gaze };
}

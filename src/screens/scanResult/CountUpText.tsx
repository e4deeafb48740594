import { useEffect, useState, type ReactElement } from 'react';
import { Easing, useReducedMotion } from 'react-native-reanimated';

import { AppText, type AppTextProps } from '../../components/AppText';

const COUNT_UP_DURATION_MS = 700;
const STEP_INTERVAL_MS = 35;
const applyEasing = Easing.inOut(Easing.quad);

/** Counts from 0 to `value`. The control around it carries the final value in its label. */
export function CountUpText({
  value,
  ...textProps
}: AppTextProps & { value: number }): ReactElement {
  const [count, setCount] = useState(useReducedMotion() ? value : 0);
  const isFinished = count === value;

  useEffect(() => {
    if (isFinished) {
      return undefined;
    }
    const startTime = Date.now();
    const timer = setInterval(() => {
      const progress = Math.min(1, (Date.now() - startTime) / COUNT_UP_DURATION_MS);
      setCount(Math.round(value * applyEasing(progress)));
    }, STEP_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isFinished, value]);

  return <AppText {...textProps}>{count}</AppText>;
}

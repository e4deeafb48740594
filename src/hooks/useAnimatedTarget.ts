import { useEffect } from 'react';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

/** Returns a shared value that eases to `target`. Reanimated skips it under "reduce motion". */
export function useAnimatedTarget(
  target: number,
  duration: number,
  initialValue = target,
): SharedValue<number> {
  const value = useSharedValue(initialValue);
  useEffect(() => {
    value.set(withTiming(target, { duration }));
  }, [value, target, duration]);
  return value;
}

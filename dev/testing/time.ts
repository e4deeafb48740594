import { act } from '@testing-library/react-native';

/** Fakes the clock and the timers until the test ends. */
export function startFakeClock(isoTime: string) {
  jest.useFakeTimers({
    now: new Date(isoTime),
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
}

export function advanceClock(milliseconds: number) {
  return act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

afterEach(() => {
  jest.useRealTimers();
});

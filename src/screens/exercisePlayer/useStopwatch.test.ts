import { act, renderHook } from '@testing-library/react-native';

import { useStopwatch } from './useStopwatch';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function advanceTimers(milliseconds: number) {
  act(() => jest.advanceTimersByTime(milliseconds));
}

test('a late timer loses no time', () => {
  const { result } = renderHook(useStopwatch);
  const lateReading = performance.now() + 7500;
  const clock = jest.spyOn(performance, 'now').mockReturnValue(lateReading);

  advanceTimers(1000);
  clock.mockRestore();

  expect(result.current.elapsedMs).toBe(7500);
});

test("changing the phone's date does not change the elapsed time", () => {
  const { result } = renderHook(useStopwatch);

  jest.setSystemTime(Date.now() + 3_600_000);
  advanceTimers(1000);

  expect(result.current.elapsedMs).toBe(1000);
});

test('time spent paused is not counted', () => {
  const { result } = renderHook(useStopwatch);
  advanceTimers(400);

  act(() => result.current.pause());
  advanceTimers(60_000);
  act(() => result.current.resume());
  advanceTimers(600);

  expect(result.current.elapsedMs).toBe(1000);
});

test('seeking while paused stays paused', () => {
  const { result } = renderHook(useStopwatch);

  act(() => result.current.pause());
  act(() => result.current.seek(20_000));
  advanceTimers(5000);

  expect(result.current).toMatchObject({ elapsedMs: 20_000, isRunning: false });
});

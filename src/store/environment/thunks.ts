import { AppState } from 'react-native';

import type { Unsubscribe } from '../../device/types';
import { getUtcOffsetMinutes, getWallClock } from '../../utils/calendar';
import { resolveTimeZone } from '../../utils/timeZones';
import type { AppThunk } from '../types';
import { connectivityChanged, foregroundChanged, localTimeRead } from './slice';

const MINUTE_MS = 60_000;

export function updateLocalTime(): AppThunk<void> {
  return (dispatch, _getState, { device }) => {
    const now = Date.now();
    const timeZone = resolveTimeZone(device.locale.getTimeZone(), now);
    const { date, clockTime } = getWallClock(now, timeZone);
    const utcOffset = getUtcOffsetMinutes(now, timeZone);
    dispatch(localTimeRead({ today: date, clockTime, timeZone, utcOffset }));
  };
}

/** Keeps the local time, the connectivity and the foreground state current. */
export function watchEnvironment(): AppThunk<Unsubscribe> {
  return (dispatch, _getState, { device }) => {
    let timer: ReturnType<typeof setTimeout>;
    function updateEachMinute(): void {
      dispatch(updateLocalTime());
      timer = setTimeout(updateEachMinute, MINUTE_MS - (Date.now() % MINUTE_MS));
    }
    updateEachMinute();

    const unsubscribeFromNetwork = device.network.subscribe((isOnline) =>
      dispatch(connectivityChanged(isOnline)),
    );
    const appStateSubscription = AppState.addEventListener('change', (status) => {
      dispatch(updateLocalTime());
      dispatch(foregroundChanged(status === 'active'));
    });
    return () => {
      clearTimeout(timer);
      unsubscribeFromNetwork();
      appStateSubscription.remove();
    };
  };
}

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { CalendarDate } from '../../utils/calendar';

interface LocalTime {
  today: CalendarDate;
  /** "HH:MM" */
  clockTime: string;
  timeZone: string;
  /** In minutes. */
  utcOffset: number;
}

interface EnvironmentState extends LocalTime {
  isOnline: boolean;
  isInForeground: boolean;
}

// `updateLocalTime` replaces the time fields before the first screen renders.
const initialState: EnvironmentState = {
  today: '1970-01-01',
  clockTime: '00:00',
  timeZone: 'UTC',
  utcOffset: 0,
  isOnline: true,
  isInForeground: true,
};

export const environmentSlice = createSlice({
  name: 'environment',
  initialState,
  reducers: {
    localTimeRead(state, action: PayloadAction<LocalTime>) {
      Object.assign(state, action.payload);
    },
    connectivityChanged(state, action: PayloadAction<boolean>) {
      state.isOnline = action.payload;
    },
    foregroundChanged(state, action: PayloadAction<boolean>) {
      state.isInForeground = action.payload;
    },
  },
  selectors: {
    selectToday: (state) => state.today,
    selectHour: (state) => Number(state.clockTime.slice(0, 2)),
    selectTimeZone: (state) => state.timeZone,
    selectIsOnline: (state) => state.isOnline,
    selectIsInForeground: (state) => state.isInForeground,
  },
});

export const { localTimeRead, connectivityChanged, foregroundChanged } = environmentSlice.actions;
export const { selectToday, selectHour, selectTimeZone, selectIsOnline, selectIsInForeground } =
  environmentSlice.selectors;

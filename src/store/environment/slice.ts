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
  /** Until this year, the phone sets up no new account, because it refused a child. */
  ageRefusedUntilYear: number;
}

// `updateLocalTime` replaces the time fields before the first screen renders.
const initialState: EnvironmentState = {
  today: '1970-01-01',
  clockTime: '00:00',
  timeZone: 'UTC',
  utcOffset: 0,
  isOnline: true,
  isInForeground: true,
  ageRefusedUntilYear: 0,
};

function getYear({ today }: EnvironmentState): number {
  return Number(today.slice(0, 4));
}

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
    ageRefused(state, action: PayloadAction<number>) {
      state.ageRefusedUntilYear = action.payload;
    },
  },
  selectors: {
    selectCurrentYear: getYear,
    selectIsAgeRefused: (state) => getYear(state) < state.ageRefusedUntilYear,
    selectToday: (state) => state.today,
    selectTimeZone: (state) => state.timeZone,
    selectIsOnline: (state) => state.isOnline,
    selectIsInForeground: (state) => state.isInForeground,
  },
});

export const { ageRefused, localTimeRead, connectivityChanged, foregroundChanged } =
  environmentSlice.actions;
export const {
  selectCurrentYear,
  selectIsAgeRefused,
  selectToday,
  selectTimeZone,
  selectIsOnline,
  selectIsInForeground,
} = environmentSlice.selectors;

import { createSlice } from '@reduxjs/toolkit';
import { startOfMinute } from 'date-fns/startOfMinute';
import { dayOf } from '../../../utils/days';
import { refreshTimeZone } from '../../../utils/zones';

function readClock() {
  refreshTimeZone();
  const now = startOfMinute(Date.now());
  return { now: now.getTime(), today: dayOf(now), zoneOffset: now.getTimezoneOffset() };
}

/** The app's one clock. It ticks each minute and on the return from the background. */
const clockSlice = createSlice({
  name: 'clock',
  initialState: readClock,
  reducers: {
    clockTicked: {
      prepare: () => ({ payload: readClock() }),
      reducer: (state, { payload }) => payload,
    },
  },
  selectors: {
    selectNow: (state) => state.now,
    selectToday: (state) => state.today,
    selectZoneOffset: (state) => state.zoneOffset,
  },
});

export const { clockTicked } = clockSlice.actions;
export const { selectNow, selectToday, selectZoneOffset } = clockSlice.selectors;
export default clockSlice;

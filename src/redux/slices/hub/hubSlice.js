import { createSlice } from '@reduxjs/toolkit';
import { isWakingTime } from '../../../domain/hub/hub';
import { selectNow } from '../clock/clockSlice';
import { selectFamily } from '../family/family';
import { selectSettings } from '../settings/settings';

/** What the device refused, as a message by subject: `wakeLock` or `backlight`. */
const hubSlice = createSlice({
  name: 'hub',
  initialState: { wakeLock: null, backlight: null },
  reducers: {
    deviceAnswered(state, { payload: { subject, refusal } }) {
      state[subject] = refusal;
    },
  },
});

/** Calls the device and keeps its refusal for Settings. Resolves with the result, or with false. */
export const askDevice = (subject, call) => async (dispatch) => {
  const answer = (refusal) => dispatch(hubSlice.actions.deviceAnswered({ subject, refusal }));
  try {
    const result = await call();
    answer(null);
    return result;
  } catch (error) {
    answer(error.message);
    return false;
  }
};

export const selectHubRefusals = (state) => state.hub;

export const selectIsHub = (state) => selectSettings(state).hubMode && Boolean(selectFamily(state));

export const selectIsBedtime = (state) =>
  selectIsHub(state) && !isWakingTime(selectNow(state), selectFamily(state));

export default hubSlice;

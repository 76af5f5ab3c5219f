import { createSlice } from '@reduxjs/toolkit';
import { calendar } from '../../../api/calendar';
import { reminders } from '../../../api/reminders';

const ADAPTERS = { event: calendar, reminder: reminders };

/** Per kind of store: "unknown" until checked, then what the adapter's `checkAccess` gives. */
const accessSlice = createSlice({
  name: 'access',
  initialState: { event: 'unknown', reminder: 'unknown' },
  reducers: {
    accessFound(state, { payload: { kind, access } }) {
      state[kind] = access;
    },
  },
  selectors: {
    selectAccess: (state, kind) => state[kind],
    selectLacksAccess: (state, kind) => !['unknown', 'granted'].includes(state[kind]),
    selectWasRefused: (state, kind) => ['refused', 'denied'].includes(state[kind]),
  },
});

export const { accessFound } = accessSlice.actions;
export const { selectAccess, selectLacksAccess, selectWasRefused } = accessSlice.selectors;

/** Whether a kind of entry is kept by the app itself, on this device only. */
export const isBuiltIn = (kind) => ADAPTERS[kind].traits.isBuiltIn;

const askStore = (call) => (kind) => async (dispatch) => {
  const access = await ADAPTERS[kind][call]();
  dispatch(accessFound({ kind, access }));
  return access === 'granted';
};

/** Each resolves with whether access is granted. Only `requestAccess` can prompt the user. */
export const checkAccess = askStore('checkAccess');
export const requestAccess = askStore('requestAccess');

export default accessSlice;

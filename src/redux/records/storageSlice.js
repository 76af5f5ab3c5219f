import { createAction, createSlice } from '@reduxjs/toolkit';
import { isStorageFull } from '../../api/storage';

/** Asks for all records to be read again. */
export const loadRequested = createAction('storage/loadRequested');
export const saveRequested = createAction('storage/saveRequested');

/** Whether a read's problem means that whole records exist which the app cannot see now. */
export const isOutOfReach = (problem) => problem === 'unavailable' || problem === 'newer';

const storageSlice = createSlice({
  name: 'storage',
  initialState: {
    isLoaded: false,
    isPending: false,
    /** "live", or in a browser "elsewhere" or "waiting" while another tab has the storage. */
    tab: 'live',
    readProblems: {},
    saveError: null,
    isFull: false,
    timesRoomWasMade: 0,
  },
  reducers: {
    tabChanged(state, { payload }) {
      state.tab = payload;
      // Another tab may have changed anything, so nothing is settled until the next load.
      state.isPending = true;
    },
    transactionStarted(state) {
      state.isPending = true;
    },
    loadFinished(state, { payload: { problems, isPending } }) {
      state.isLoaded = true;
      state.isPending = isPending;
      for (const [type, problem] of Object.entries(problems)) {
        if (problem) state.readProblems[type] = problem;
        else delete state.readProblems[type];
      }
    },
    roomMade(state) {
      state.timesRoomWasMade += 1;
    },
    saveFinished(state, { payload: failure }) {
      state.saveError = failure?.message ?? null;
      state.isFull = isStorageFull(failure);
    },
  },
  selectors: {
    selectIsLoaded: (state) => state.isLoaded,
    /** Loaded, and with no transaction pending. Only then may records leave the device. */
    selectIsSettled: (state) => state.isLoaded && !state.isPending && state.tab === 'live',
    selectTab: (state) => state.tab,
    selectTimesRoomWasMade: (state) => state.timesRoomWasMade,
    selectIsFull: (state) => state.isFull,
    selectReadProblems: (state) => state.readProblems,
    selectSaveError: (state) => state.saveError,
  },
});

export const { transactionStarted, loadFinished, roomMade, saveFinished, tabChanged } =
  storageSlice.actions;
export const {
  selectIsFull,
  selectIsLoaded,
  selectIsSettled,
  selectReadProblems,
  selectSaveError,
  selectTab,
  selectTimesRoomWasMade,
} = storageSlice.selectors;
export default storageSlice;

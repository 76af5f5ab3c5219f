import { createAction, createSlice } from '@reduxjs/toolkit';
import { isStorageFull } from '../../api/storage';

/** Asks for these record types to be read again, or for all of them. */
export const loadRequested = createAction('storage/loadRequested');
export const saveRequested = createAction('storage/saveRequested');

/** Whether a read's problem means that whole records exist which the app cannot see now. */
export const isOutOfReach = (problem) => problem === 'unavailable' || problem === 'newer';

const storageSlice = createSlice({
  name: 'storage',
  initialState: {
    isLoaded: false,
    isPending: false,
    readProblems: {},
    saveError: null,
    isFull: false,
  },
  reducers: {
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
    saveFinished(state, { payload: failure }) {
      state.saveError = failure?.message ?? null;
      state.isFull = isStorageFull(failure);
    },
  },
  selectors: {
    selectIsLoaded: (state) => state.isLoaded,
    /** Loaded, and with no transaction pending. Only then may records leave the device. */
    selectIsSettled: (state) => state.isLoaded && !state.isPending,
    selectIsFull: (state) => state.isFull,
    selectReadProblems: (state) => state.readProblems,
    selectSaveError: (state) => state.saveError,
  },
});

export const { transactionStarted, loadFinished, saveFinished } = storageSlice.actions;
export const {
  selectIsFull,
  selectIsLoaded,
  selectIsSettled,
  selectReadProblems,
  selectSaveError,
} = storageSlice.selectors;
export default storageSlice;

import { createAction, createSlice } from '@reduxjs/toolkit';

/** Asks for these record types to be read again, or for all of them. */
export const loadRequested = createAction('storage/loadRequested');
export const saveRequested = createAction('storage/saveRequested');

/** Whether a read's problem means that whole records exist which the app cannot see now. */
export const isOutOfReach = (problem) => problem === 'unavailable' || problem === 'newer';

const storageSlice = createSlice({
  name: 'storage',
  initialState: { isLoaded: false, readProblems: {}, saveError: null },
  reducers: {
    loadFinished(state, { payload: problems }) {
      state.isLoaded = true;
      for (const [type, problem] of Object.entries(problems)) {
        if (problem) state.readProblems[type] = problem;
        else delete state.readProblems[type];
      }
    },
    saveFinished(state, { payload: errorMessage }) {
      state.saveError = errorMessage;
    },
  },
  selectors: {
    selectIsLoaded: (state) => state.isLoaded,
    selectReadProblems: (state) => state.readProblems,
    selectSaveError: (state) => state.saveError,
  },
});

export const { loadFinished, saveFinished } = storageSlice.actions;
export const { selectIsLoaded, selectReadProblems, selectSaveError } = storageSlice.selectors;
export default storageSlice;

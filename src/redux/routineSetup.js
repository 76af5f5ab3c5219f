import boardSlice from './slices/boardSlice';

export const SLICES = [boardSlice];
export const LISTENERS = [];
export { addSampleRoutines as addSample } from './slices/routineTicks';

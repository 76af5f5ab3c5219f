export const SLICES = [];
export const LISTENERS = [];
export const addSample = () => () => {};

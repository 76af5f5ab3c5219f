export const SLICES = [];
export const LISTENERS = [];

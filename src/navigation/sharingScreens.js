export const SHEETS = {};

export const TABS = [];
export const SHEETS = {};

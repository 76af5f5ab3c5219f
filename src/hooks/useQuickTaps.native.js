/** A phone presses a control as the finger lifts, with no help. */
export const useQuickTaps = () => {};

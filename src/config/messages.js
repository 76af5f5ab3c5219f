/** What every helper says of text that it cannot read. */
export const NOT_UNDERSTOOD = "Couldn't understand, please fill in manually";

/** How long a toast shows, and so how long its Undo is on offer. */
export const TOAST_MS = 8000;

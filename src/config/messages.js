/** What every helper says of text that it cannot read. */
export const NOT_UNDERSTOOD = "Couldn't understand, please fill in manually";

/** How long a toast shows, and so how long its Undo is on offer. */
export const TOAST_MS = 8000;

/** What a list or board keeps free at its end, so that all of it can be scrolled clear of a toast. */
export const MESSAGE_ROOM = 68;

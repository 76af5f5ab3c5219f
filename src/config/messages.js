/** What every helper says of text that it cannot read. */
export const NOT_UNDERSTOOD = "Couldn't understand, please fill in manually";

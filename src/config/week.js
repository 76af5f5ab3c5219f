/** The minutes that fill the hour grid before it is scrolled. */
export const DAYTIME = { start: 6 * 60, end: 22 * 60 };

/** The minutes that show beyond each end of the daytime, so that its hours' labels are whole. */
export const DAYTIME_MARGIN = 15;

export const BADGE_SIZE = 16;

/** The weeks that are kept drawn, counted from the one on screen. People mostly page forwards. */
export const WEEKS_DRAWN = [-1, 0, 1, 2];

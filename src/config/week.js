/** The minutes that fill the hour grid before it is scrolled. */
export const DAYTIME = { start: 6 * 60, end: 22 * 60 };

/** The minutes that show beyond each end of the daytime, so that its hours' labels are whole. */
export const DAYTIME_MARGIN = 15;

export const BADGE_SIZE = 16;

/** A row of the list. The time's width and the line heights grow with the text size. */
export const LIST_ROW = {
  timeWidth: 54,
  barWidth: 5,
  markWidth: 22,
  namesShare: 0.28,
  paddingY: 6,
  lineHeights: { title: 21, note: 17 },
};

/** The weeks that are kept drawn, counted from the one on screen. People mostly page forwards. */
export const WEEKS_DRAWN = [-1, 0, 1, 2];

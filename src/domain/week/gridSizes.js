import { DAYTIME, DAYTIME_MARGIN } from '../../config/week';

const LEAST_HOUR_HEIGHT = 29;
const BANNER_HEIGHT = 25;
const TABLET = { gutter: 44, header: 56 };
const PHONE = { gutter: 26, header: 44 };

/** On a board larger than this, the text grows with it. */
const USUAL_WIDTH = 1400;
const USUAL_HEIGHT = 690;
const LARGEST_TEXT_SCALE = 2;

/**
 * The sizes, in points, at which a board shows the whole daytime under one row of banners, unless
 * that makes it too small to read. They are the same in every week.
 */
export function gridSizes({ width, height }, { isTablet, fontScale }) {
  const { gutter, header } = isTablet ? TABLET : PHONE;
  const screenScale = Math.max(1, Math.min(width / USUAL_WIDTH, height / USUAL_HEIGHT));
  const textScale = screenScale * Math.max(1, Math.min(fontScale, LARGEST_TEXT_SCALE));
  const headHeight = (header + BANNER_HEIGHT + 2) * textScale;
  const minutes = DAYTIME.end - DAYTIME.start + 2 * DAYTIME_MARGIN;
  const hoursHeight = height - headHeight;
  return {
    textScale,
    height,
    hoursHeight,
    headerHeight: header * textScale,
    bannerHeight: BANNER_HEIGHT * textScale,
    gutterWidth: gutter * textScale,
    pageWidth: width - gutter * textScale,
    minuteHeight: Math.max(hoursHeight / minutes, (LEAST_HOUR_HEIGHT * textScale) / 60),
  };
}

const LARGEST_ZOOM = 1.4;

/** How much everything grows in a box that is larger than the `usual` one. */
export const zoomOf = ({ width, height }, usual) =>
  Math.max(1, Math.min(width / usual.width, height / usual.height, LARGEST_ZOOM));

import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSelector } from 'react-redux';
import { EVERYONE } from '../../domain/family/members';
import { dayColumns } from '../../domain/week/dayGeometry';
import { ALL_LANE } from '../../domain/week/dayLayout';
import { useIsTablet, useTheme } from '../../hooks/useTheme';
import { selectMembers } from '../../redux/slices/family/family';
import { selectHour12 } from '../../redux/slices/settings/settings';
import { selectChosenMember, selectWideIndex } from '../../redux/slices/week/weekSlice';
import { inkOf } from '../../utils/color';
import { useWeekActions } from './useWeekActions';

/** The minutes that fill the grid before it is scrolled: 06:00 to 22:00 and room for their labels. */
export const DAYTIME = { start: 6 * 60 - 15, end: 22 * 60 + 15 };

const LEAST_HOUR_HEIGHT = 32;
const LARGEST_TEXT_SCALE = 2;
const TABLET = { gutter: 50, header: 56, wideShare: 0.4 };
const PHONE = { gutter: 30, header: 44, wideShare: 0.44 };
/** On a screen wider than this, the text grows with it. */
const USUAL_WIDTH = 1400;

/** Everything that a week needs to draw itself in a board of this size, apart from its events. */
export function useWeekView({ width, height }) {
  const theme = useTheme();
  const isTablet = useIsTablet();
  const { fontScale } = useWindowDimensions();
  const members = useSelector(selectMembers);
  const chosen = useSelector(selectChosenMember);
  const wideIndex = useSelector((state) => (chosen ? null : selectWideIndex(state)));
  const hour12 = useSelector(selectHour12);
  const actions = useWeekActions();

  return useMemo(() => {
    const sizes = isTablet ? TABLET : PHONE;
    const textScale = Math.min(fontScale * Math.max(1, width / USUAL_WIDTH), LARGEST_TEXT_SCALE);
    const headerHeight = sizes.header * textScale;
    const bannerHeight = 27 * textScale;
    const gutterWidth = sizes.gutter * textScale;
    const fitting = (height - headerHeight - bannerHeight) / (DAYTIME.end - DAYTIME.start);
    const everybody = isTablet ? [...members, EVERYONE] : [{ id: ALL_LANE }];
    return {
      theme,
      members,
      chosen,
      hour12,
      actions,
      textScale,
      wideIndex,
      headerHeight,
      bannerHeight,
      gutterWidth,
      pageWidth: width - gutterWidth,
      minuteHeight: Math.max(fitting, (LEAST_HOUR_HEIGHT * textScale) / 60),
      columns: dayColumns(width - gutterWidth, wideIndex, sizes.wideShare),
      lanes: (chosen ? [chosen] : everybody).map((lane) => ({
        ...lane,
        ink: lane.color && inkOf(lane.color, theme),
      })),
    };
  }, [width, height, theme, isTablet, fontScale, members, chosen, wideIndex, hour12, actions]);
}

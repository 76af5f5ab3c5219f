import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import { EVERYONE } from '../../domain/family/members';
import { dayColumns } from '../../domain/week/columns';
import { gridSizes } from '../../domain/week/gridSizes';
import { useInitials } from '../../hooks/useInitials';
import { useIsTablet, useTheme } from '../../hooks/useTheme';
import { selectMembers } from '../../redux/slices/family/family';
import { selectHour12 } from '../../redux/slices/settings/settings';
import { selectBanners } from '../../redux/slices/week/weekSelectors';
import {
  selectChosenMember,
  selectShownWeek,
  selectTodayIndex,
  selectWidenedIndex,
} from '../../redux/slices/week/weekSlice';
import { inkOf, lineOf, tintOf } from '../../utils/color';
import { useWeekActions } from './useWeekActions';

const selectChoices = (state) => ({
  members: selectMembers(state),
  chosen: selectChosenMember(state),
  hour12: selectHour12(state),
  widenedIndex: selectWidenedIndex(state),
  todayIndex: selectTodayIndex(state),
  // One row is always kept, so that most turns leave the hours where they are.
  bannerRows: Math.max(1, selectBanners(state, selectShownWeek(state)).rows),
});

const paletteOf = (people, theme) =>
  Object.fromEntries(
    people.map(({ id, color }) => [
      id,
      {
        fill: color,
        line: lineOf(color, theme),
        ink: inkOf(color, theme),
        tint: tintOf(color, theme),
      },
    ]),
  );

/** Everything that the grid needs to draw a week in a board of this size, apart from its events. */
export function useGridView(size) {
  const theme = useTheme();
  const isTablet = useIsTablet();
  const { fontScale } = useWindowDimensions();
  const choices = useSelector(selectChoices, shallowEqual);
  const initialsOf = useInitials();
  const actions = useWeekActions();

  return useMemo(() => {
    const { members, chosen, bannerRows } = choices;
    const everybody = [...members, EVERYONE];
    const sizes = gridSizes(size, { isTablet, fontScale, bannerRows });
    return {
      ...choices,
      ...sizes,
      columns: dayColumns(true, { ...choices, ...sizes }),
      isTablet,
      theme,
      actions,
      initialsOf,
      people: chosen ? [chosen] : everybody,
      hasColumns: isTablet || Boolean(chosen),
      palette: paletteOf(everybody, theme),
    };
  }, [size, theme, isTablet, fontScale, choices, initialsOf, actions]);
}

import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import { EVERYONE } from '../../domain/family/members';
import { cardSizes } from '../../domain/week/cards';
import { dayColumns } from '../../domain/week/columns';
import { gridSizes } from '../../domain/week/gridSizes';
import { useInitials } from '../../hooks/useInitials';
import { useIsTablet, useTheme } from '../../hooks/useTheme';
import { selectMembers } from '../../redux/slices/family/family';
import { selectHour12 } from '../../redux/slices/settings/settings';
import {
  selectChosenMember,
  selectTodayIndex,
  selectWidenedIndex,
} from '../../redux/slices/week/weekSlice';
import { inkOf, lineOf, mix, tintOf } from '../../utils/color';
import { useWeekActions } from './useWeekActions';

const selectChoices = (state) => ({
  members: selectMembers(state),
  chosen: selectChosenMember(state),
  hour12: selectHour12(state),
  widenedIndex: selectWidenedIndex(state),
  todayIndex: selectTodayIndex(state),
});

const paletteOf = (people, theme) =>
  Object.fromEntries(
    people.map(({ id, color }) => {
      const tint = mix(color, tintOf(color, theme), 0.03);
      const banner = mix(color, tint, 0.12);
      return [id, { line: lineOf(color, theme), ink: inkOf(color, theme), tint, banner }];
    }),
  );

/** Everything that the grid needs to draw a week in a board of this size. It is the same for every week. */
export function useGridView(size) {
  const theme = useTheme();
  const isTablet = useIsTablet();
  const { fontScale, scale: pixelRatio, width, height } = useWindowDimensions();
  const isUpright = height > width;
  const choices = useSelector(selectChoices, shallowEqual);
  const initialsOf = useInitials();
  const actions = useWeekActions();

  return useMemo(() => {
    const { members, chosen } = choices;
    const everybody = [...members, EVERYONE];
    const sizes = gridSizes(size, { isTablet, fontScale });
    return {
      ...choices,
      ...sizes,
      columns: dayColumns({ ...choices, ...sizes, isUpright }),
      cardSizes: cardSizes(sizes.textScale, pixelRatio),
      people: chosen ? [chosen] : everybody,
      hasColumns: isTablet && !chosen,
      palette: paletteOf(everybody, theme),
      isTablet,
      theme,
      actions,
      initialsOf,
    };
  }, [size, theme, isTablet, isUpright, fontScale, pixelRatio, choices, initialsOf, actions]);
}

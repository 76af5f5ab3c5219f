import { useSelector } from 'react-redux';
import { useTheme } from '../../hooks/useTheme';
import { selectDoneCount } from '../../redux/slices/routines/routineSelectors';
import { inkOf } from '../../utils/color';

/** How many of a column's tasks for today are `done`, their `total`, and the `color` to show it in. */
export const useProgress = ({ owner, due }) => ({
  done: useSelector((state) => selectDoneCount(state, due)),
  total: due.length,
  color: inkOf(owner.color, useTheme()),
});

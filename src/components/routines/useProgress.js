import { useDeferredValue } from 'react';
import { useSelector } from 'react-redux';
import { useTheme } from '../../hooks/useTheme';
import { selectDoneCount } from '../../redux/slices/routines/routineSelectors';
import { inkOf } from '../../utils/color';

/**
 * How many of a column's tasks for today are `done`, their `total`, and the `color` to show that
 * in. The count is deferred, so that the ticked card does not wait for it to be laid out.
 */
export const useProgress = ({ owner, due }) => ({
  done: useDeferredValue(useSelector((state) => selectDoneCount(state, due))),
  total: due.length,
  color: inkOf(owner.color, useTheme()),
});

import { createContext, useEffect, useLayoutEffect, useMemo, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useAfterPaint } from '../../hooks/useAfterPaint';
import { weekReached } from '../../redux/slices/calendar/calendarSlice';
import { selectShownWeek } from '../../redux/slices/week/weekSlice';
import { daysBetween, shiftDay } from '../../utils/days';

const SLOTS = 3;

export const PagesContext = createContext([]);

/**
 * Provides the week on screen and its neighbours, which are drawn ahead so that turning to one only slides
 * it in. The next neighbour is drawn after that is painted, in the slot that fell free.
 */
const Pages = ({ view, onShow, children }) => {
  const week = useSelector(selectShownWeek);
  const dispatch = useDispatch();
  const [firstWeek] = useState(week);
  const shown = daysBetween(firstWeek, week) / 7;
  const ahead = useAfterPaint(useMemo(() => ({ shown, view }), [shown, view]));
  const centre = ahead?.shown;

  useLayoutEffect(() => onShow(shown), [onShow, shown]);

  useEffect(() => {
    if (centre !== undefined) dispatch(weekReached());
  }, [centre, dispatch]);

  const numbers = Math.abs(centre - shown) <= 1 ? [centre - 1, centre, centre + 1] : [shown];
  const pages = numbers
    .map((number) => ({
      number,
      slot: ((number % SLOTS) + SLOTS) % SLOTS,
      week: shiftDay(firstWeek, number * 7),
      isShown: number === shown,
      view: number === shown ? view : ahead.view,
    }))
    .sort((a, b) => a.slot - b.slot);
  return <PagesContext value={pages}>{children}</PagesContext>;
};

export default Pages;

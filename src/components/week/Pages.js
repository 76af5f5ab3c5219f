import {
  createContext,
  useDeferredValue,
  useEffect,
  useLayoutEffect,
  useMemo,
  useState,
} from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { WEEKS_DRAWN } from '../../config/week';
import { weekReached } from '../../redux/slices/calendar/calendarSlice';
import { selectShownWeek } from '../../redux/slices/week/weekSlice';
import { daysBetween, shiftDay } from '../../utils/days';

const SLOTS = WEEKS_DRAWN.length;

const slotOf = (number) => ((number % SLOTS) + SLOTS) % SLOTS;

export const PagesContext = createContext([]);

/**
 * Provides the week on screen and its neighbours. A swipe runs off the JavaScript thread, so they
 * must be there before it starts. They are drawn in the background, each in the slot that fell free.
 */
const Pages = ({ view, onShow, children }) => {
  const week = useSelector(selectShownWeek);
  const dispatch = useDispatch();
  const [firstWeek] = useState(week);
  // Rounded, since the week's first day can change in Settings.
  const shown = Math.round(daysBetween(firstWeek, week) / 7);
  const settled = useDeferredValue(
    useMemo(() => ({ shown, view }), [shown, view]),
    null,
  );
  const settledWeek = settled && shiftDay(week, 7 * (settled.shown - shown));

  useLayoutEffect(() => onShow(shown), [onShow, shown]);

  useEffect(() => {
    if (settledWeek) dispatch(weekReached());
  }, [settledWeek, dispatch]);

  const neighbours = (settled ? WEEKS_DRAWN : [])
    .map((step) => settled.shown + step)
    .filter((number) => slotOf(number) !== slotOf(shown));
  const pages = [shown, ...neighbours]
    .map((number) => ({
      number,
      slot: slotOf(number),
      week: shiftDay(week, 7 * (number - shown)),
      isShown: number === shown,
      view: number === shown ? view : settled.view,
    }))
    .sort((a, b) => a.slot - b.slot);
  return <PagesContext value={pages}>{children}</PagesContext>;
};

export default Pages;

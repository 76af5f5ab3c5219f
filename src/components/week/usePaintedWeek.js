import { useSelector } from 'react-redux';
import { useAfterPaint } from '../../hooks/useAfterPaint';
import { selectShownWeek } from '../../redux/slices/week/weekSlice';

/** The week on screen, for what may follow a turn once that is painted. */
export function usePaintedWeek() {
  const week = useSelector(selectShownWeek);
  return useAfterPaint(week) ?? week;
}

import { weakMapMemoize } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';
import { dayColumns } from '../../domain/week/columns';
import { placeDay } from '../../domain/week/placeDay';
import { selectDaysOfWeek } from '../../redux/slices/week/weekSelectors';

const columnsFor = weakMapMemoize((view, hasToday) => dayColumns(hasToday, view));
const place = weakMapMemoize(placeDay);

/**
 * A week's `columns` and its placed `days`, worked out once for its head, its body and its hints.
 * A day that has not changed keeps its identity.
 */
export function usePlacedWeek(week, view) {
  const agendas = useSelector((state) => selectDaysOfWeek(state, week));
  const hasToday = agendas.some((agenda) => agenda.isToday);
  const columns = columnsFor(view, hasToday);
  return { columns, days: agendas.map((agenda, index) => place(agenda, columns[index], view)) };
}

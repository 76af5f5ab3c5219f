import { weakMapMemoize } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';
import { placeDay } from '../../domain/week/dayGeometry';
import { layoutDay } from '../../domain/week/dayLayout';
import { selectDaysOfWeek } from '../../redux/slices/week/weekDays';

const place = weakMapMemoize((agenda, view, index) => {
  const column = view.columns[index];
  const layout = layoutDay(
    agenda,
    view.lanes.map((lane) => lane.id),
  );
  return {
    agenda,
    column,
    ...placeDay(layout, agenda.meals, column.width, index === view.wideIndex),
  };
});

export const placeDays = (agendas, view) =>
  agendas.map((agenda, index) => place(agenda, view, index));

/**
 * Each day's `agenda`, `column`, `lanes` and `meals`, worked out once for its header, its body and
 * its hints. A day that has not changed keeps its identity.
 */
export const usePlacedDays = (week, view) =>
  placeDays(
    useSelector((state) => selectDaysOfWeek(state, week)),
    view,
  );

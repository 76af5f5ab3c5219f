import { weakMapMemoize } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';
import { placeDay } from '../../domain/week/placeDay';
import { selectDaysOfWeek } from '../../redux/slices/week/weekSelectors';

const placeOnce = weakMapMemoize(placeDay);

const placeWeek = weakMapMemoize((agendas, view) => ({
  days: agendas.map((agenda, index) => placeOnce(agenda, view.columns[index], view)),
}));

/** A week's placed `days`, worked out once for all who read them. A day that has not changed keeps its identity. */
export const placedWeekOf = (state, week, view) => placeWeek(selectDaysOfWeek(state, week), view);

export const usePlacedWeek = (week, view) =>
  useSelector((state) => placedWeekOf(state, week, view));

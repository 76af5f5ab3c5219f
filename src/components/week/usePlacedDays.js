import { weakMapMemoize } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';
import { placeDay } from '../../domain/week/dayGeometry';
import { layoutDay } from '../../domain/week/dayLayout';
import { selectAgenda } from '../../redux/slices/eventSelectors';
import { selectMealsOfDay } from '../../redux/slices/mealSelectors';

const place = weakMapMemoize((agenda, meals, view, index) => {
  const layout = layoutDay(
    agenda,
    view.lanes.map((lane) => lane.id),
  );
  return {
    agenda,
    ...placeDay(layout, meals, view.columns[index].width, index === view.wideIndex),
  };
});

/** A day's `agenda`, `lanes` and `meals`, worked out once for its header, its body and its hints. */
export const usePlacedDay = (day, index, view) =>
  useSelector((state) =>
    place(selectAgenda(state, day), selectMealsOfDay(state, day), view, index),
  );

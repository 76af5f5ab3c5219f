import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { agendaOf } from '../../../domain/calendar/events';
import { keepUnchanged } from '../../../utils/collections';
import { daysFrom } from '../../../utils/days';
import { selectToday } from '../clock/clockSlice';
import { selectWeekAgenda } from '../calendar/eventSelectors';
import { selectMealFinder } from '../meals/mealSelectors';

/** More than the weeks that are drawn at one time. */
const WEEKS_KEPT = 6;

const daysSelector = lruMemoize(
  (week) => {
    let days = [];
    return createSelector(
      [(state) => selectWeekAgenda(state, week), selectMealFinder, selectToday],
      ({ events }, mealsOf, today) => {
        const next = daysFrom(week, 7).map((day) => ({
          ...agendaOf(events, day, 1),
          meals: mealsOf(day),
          isToday: day === today,
        }));
        return (days = keepUnchanged(days, next, ({ day }) => day));
      },
    );
  },
  { maxSize: WEEKS_KEPT },
);

/**
 * The agenda of each day of a week, with its `meals` and whether it `isToday`. A day keeps its
 * identity until it changes, which is why an edit redraws only the days that it touches.
 */
export const selectDaysOfWeek = (state, week) => daysSelector(week)(state);

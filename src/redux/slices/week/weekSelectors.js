import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { conflictsWithin } from '../../../domain/calendar/conflicts';
import { agendaOf } from '../../../domain/calendar/events';
import { layoutBanners } from '../../../domain/week/banners';
import { daysFrom } from '../../../utils/days';
import { byStart } from '../../../utils/intervals';
import { BY_CONTENT, perDate } from '../../memoize';
import { selectAgenda, selectEventsAround } from '../calendar/eventSelectors';
import { selectToday } from '../clock/clockSlice';
import { selectMealFinder } from '../meals/mealSelectors';
import { selectChosenMember, selectDrops, selectShownWeek } from './weekSlice';

const weekAgendaSelector = (week) => (state) => selectAgenda(state, week, 7);

export const selectShownAgenda = (state) => selectAgenda(state, selectShownWeek(state), 7);

/** A dropped event stays where it was dropped while it is saved. */
const withDrops = ({ events }, drops) =>
  Object.keys(drops).length === 0
    ? events
    : events.map((one) => (drops[one.key] ? { ...one, ...drops[one.key] } : one)).sort(byStart);

/**
 * The agenda of each day of a week, with its `meals` and whether it `isToday`. A day keeps its
 * identity until it changes, which is why an edit redraws only the days that it touches.
 */
export const selectDaysOfWeek = perDate((week) => {
  const makers = daysFrom(week, 7).map((day) =>
    lruMemoize(
      (events, mealsOf, today) => ({
        ...agendaOf(events, day, 1),
        meals: mealsOf(day),
        isToday: day === today,
      }),
      BY_CONTENT.memoizeOptions,
    ),
  );
  const selectWeekEvents = createSelector([weekAgendaSelector(week), selectDrops], withDrops);
  return createSelector(
    [selectWeekEvents, selectMealFinder, selectToday],
    (...inputs) => makers.map((make) => make(...inputs)),
    BY_CONTENT,
  );
});

export const selectBanners = perDate((week) =>
  createSelector([weekAgendaSelector(week), selectChosenMember], layoutBanners, BY_CONTENT),
);

/** The height of a week's scrolling part. A second and third row of banners shorten it. */
export function selectHoursHeight(state, week, { hoursHeight, bannerHeight }) {
  const { rows } = selectBanners(state, week);
  return hoursHeight - Math.max(0, rows - 1) * bannerHeight;
}

const selectConflictsOfWeek = perDate((week) =>
  createSelector(
    [(state) => selectEventsAround(state, week, 7), weekAgendaSelector(week), selectChosenMember],
    (events, range, chosen) =>
      conflictsWithin(events, range).filter(({ memberId }) => !chosen || chosen.id === memberId),
  ),
);

/** The conflicts behind the badges on screen. */
export const selectShownConflicts = (state) => selectConflictsOfWeek(state, selectShownWeek(state));

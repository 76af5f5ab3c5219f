import { createSlice } from '@reduxjs/toolkit';
import { hasChangedIdentity, identityOf } from '../../../domain/calendar/calendarLinks';
import { dateOfMeal, mealIdOf } from '../../../domain/meals/plan';
import { nextStamp } from '../../../domain/records/stamps';
import { tidy } from '../../../utils/text';
import { records } from '../../records';
import { selectCalendars, showCalendar } from '../calendar/calendarLinks';
import { selectToday } from '../clock/clockSlice';
import { changeFamily, selectFamily } from '../family/family';
import { selectMeal } from './mealSelectors';
import { selectSettings, settingsChanged } from '../settings/settings';

const mealsSlice = createSlice({
  name: 'meals',
  initialState: { calendarError: null, todayRequests: 0 },
  reducers: {
    mealWriteFinished(state, { payload: errorMessage }) {
      state.calendarError = errorMessage;
    },
    /** Makes the Meals tab scroll to today. */
    todaysMealsRequested(state) {
      state.todayRequests += 1;
    },
  },
  selectors: {
    selectMealCalendarError: (state) => state.calendarError,
    selectTodayRequests: (state) => state.todayRequests,
  },
});

export const { mealWriteFinished, todaysMealsRequested } = mealsSlice.actions;
export const { selectMealCalendarError, selectTodayRequests } = mealsSlice.selectors;

export const selectMealCalendarId = (state) => selectFamily(state)?.mealCalendarId ?? null;

/** The meal calendar, if the device has it and it is still the one that was chosen. */
export const selectMealCalendar = (state) =>
  selectCalendars(state).find(
    (one) =>
      one.id === selectMealCalendarId(state) &&
      !hasChangedIdentity(one, selectSettings(state).knownCalendars),
  );

/** Stamps the change later than the shown meal, even if another device's clock is ahead. */
const replaceMeal = (date, slot, fields) => (dispatch, getState) => {
  const shown = selectMeal(getState(), date, slot);
  const updatedAt = nextStamp(shown && { updatedAt: shown.stamp }, Date.now());
  dispatch(records.mealPlan.saved({ ...fields, id: mealIdOf(date, slot), updatedAt }));
};

/** Fills a slot. `text` is stored with a recipe too, and shows if the recipe is deleted. */
export const planMeal =
  ({ date, slot, text, recipeId = null }) =>
  (dispatch, getState) => {
    const familyId = selectFamily(getState()).id;
    const meal = { familyId, date, slot, recipeId, text: tidy(text), calendarEventId: null };
    dispatch(replaceMeal(date, slot, meal));
  };

export const clearMeal = (date, slot) => replaceMeal(date, slot, { deleted: true });

/** Clears the stored event ids of these meals, so that missing events are created again. */
export const forgetEvents = (meals) =>
  records.mealPlan.saved(meals.map(({ id }) => ({ id, calendarEventId: null })));

export const selectUpcomingMeals = (state) =>
  records.mealPlan.selectAll(state).filter((meal) => dateOfMeal(meal) >= selectToday(state));

/**
 * Sends the meals from today on to another calendar, or with null to none. They go from the
 * former one, unless it `leavesEvents` there for the devices that share it.
 */
export const chooseMealCalendar =
  (id, { leavesEvents = false } = {}) =>
  (dispatch, getState) => {
    const state = getState();
    if (id === selectMealCalendarId(state)) return;
    const former = !leavesEvents && selectMealCalendar(state);
    dispatch(
      settingsChanged({
        mealCalendarChosenAt: new Date().toISOString(),
        formerMealCalendars: {
          ...selectSettings(state).formerMealCalendars,
          ...(former && { [former.id]: identityOf(former) }),
        },
      }),
    );
    if (id) dispatch(showCalendar(id));
    dispatch(changeFamily({ mealCalendarId: id }));
    dispatch(forgetEvents(selectUpcomingMeals(state)));
  };

export default mealsSlice;

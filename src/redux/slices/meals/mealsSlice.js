import { createSlice } from '@reduxjs/toolkit';
import { identityOf } from '../../../domain/calendar/calendarLinks';
import { dateOfMeal, mealIdOf } from '../../../domain/meals/plan';
import { nextStamp } from '../../../domain/records/stamps';
import { tidy } from '../../../utils/text';
import { records } from '../../records';
import { selectShownCalendars } from '../calendar/calendarLinks';
import { selectToday } from '../clock/clockSlice';
import { changeFamily, selectFamily } from '../family/family';
import { selectMeal } from './mealSelectors';
import { selectSettings, settingsChanged } from '../settings/settings';

const mealsSlice = createSlice({
  name: 'meals',
  initialState: { calendarError: null },
  reducers: {
    mealWriteFinished(state, { payload: errorMessage }) {
      state.calendarError = errorMessage;
    },
  },
  selectors: { selectMealCalendarError: (state) => state.calendarError },
});

export const { mealWriteFinished } = mealsSlice.actions;
export const { selectMealCalendarError } = mealsSlice.selectors;

export const selectMealCalendarId = (state) => selectFamily(state)?.mealCalendarId ?? null;

/** The meal calendar, if the device has it and it is still the one that was chosen. */
export const selectMealCalendar = (state) =>
  selectShownCalendars(state).find((one) => one.id === selectMealCalendarId(state));

/** Fills a slot. `text` is kept beside a recipe too, for the day when the recipe is gone. */
export const planMeal =
  ({ date, slot, text, recipeId = null }) =>
  (dispatch, getState) => {
    // The stamp must outdo that of the meal on screen, even if another device's clock made it.
    const shown = selectMeal(getState(), date, slot);
    const updatedAt = nextStamp(shown && { updatedAt: shown.stamp }, Date.now());
    const action = records.mealPlan.saved({
      id: mealIdOf(date, slot),
      familyId: selectFamily(getState()).id,
      date,
      slot,
      recipeId,
      text: tidy(text),
      calendarEventId: null,
      updatedAt,
    });
    dispatch({ ...action, meta: { now: Date.parse(updatedAt) } });
  };

export const clearMeal = (date, slot) => (dispatch) => {
  // A meal that only another device's event tells of has no record to leave a tombstone.
  dispatch(planMeal({ date, slot, text: '' }));
  dispatch(records.mealPlan.removed(mealIdOf(date, slot)));
};

/** Marks these records of the plan as being owed an event. */
export const forgetEvents = (meals) =>
  records.mealPlan.saved(meals.map(({ id }) => ({ id, calendarEventId: null })));

/** Sends the meals from today on to another calendar, or with null to none. */
export const chooseMealCalendar = (id) => (dispatch, getState) => {
  const state = getState();
  if (id === selectMealCalendarId(state)) return;
  const former = selectMealCalendar(state);
  const upcoming = records.mealPlan
    .selectAll(state)
    .filter((meal) => dateOfMeal(meal) >= selectToday(state));
  dispatch(
    settingsChanged({
      mealCalendarChosenAt: new Date().toISOString(),
      formerMealCalendars: {
        ...selectSettings(state).formerMealCalendars,
        ...(former && { [former.id]: identityOf(former) }),
      },
    }),
  );
  dispatch(changeFamily({ mealCalendarId: id }));
  dispatch(forgetEvents(upcoming));
};

export default mealsSlice;

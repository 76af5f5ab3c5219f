import { calendar } from '../../../api/calendar';
import { readSnapshot, recover } from '../../../api/storage';
import { rangesAround } from '../../../domain/meals/mealEvents';
import { mealEventsById } from '../../../domain/meals/plan';
import { familyOf, mealsNotIn } from '../../../domain/records/everything';
import { recordsKeptInline, undoneRecords } from '../../../domain/records/snapshots';
import { records } from '../../records';
import { runTransaction, whenSaved } from '../../records/persistence';
import { roomMade, saveRequested } from '../../records/storageSlice';
import { forgetEvents, selectMealCalendar } from '../meals/mealsSlice';

/** `{ name, way }` of the last merge, replace or restore, while it can be undone. */
export const selectSnapshot = (state) => records.replacedFamily.selectOne(state, 'replacedFamily');

export const deleteSnapshot = () => async (dispatch) => {
  dispatch(records.replacedFamily.removed('replacedFamily'));
  await dispatch(whenSaved());
  await recover();
  dispatch(roomMade());
  dispatch(saveRequested());
};

async function readKept(held) {
  const [replaced] = held.replacedFamily;
  if (!replaced) throw new Error('This was undone already.');
  const { snapshot } = replaced;
  const kept = snapshot ? await readSnapshot(snapshot) : recordsKeptInline(replaced, held);
  if (Object.values(kept).every((list) => list.length === 0)) {
    throw new Error(`The copy of ${replaced.name} could not be read.`);
  }
  return kept;
}

/** Deletes these meals' events, which would otherwise outrank the older plan that returns. */
const withdrawMeals = (calendarId, meals) => async (dispatch) => {
  const events = mealEventsById(await calendar.listEntries([calendarId], rangesAround(meals)));
  // Should the Undo fail, they are written again.
  dispatch(forgetEvents(meals));
  for (const meal of meals) {
    for (const { stamp, entry } of events.get(meal.id) ?? []) {
      if (Date.parse(stamp) <= Date.parse(meal.updatedAt)) await calendar.deleteEntry(entry);
    }
  }
};

/** Goes back to before the last merge, replace or restore. */
export const restoreSnapshot = () => (dispatch, getState) =>
  dispatch(
    runTransaction(async (held) => {
      const kept = await readKept(held);
      const mealCalendar = selectMealCalendar(getState());
      if (mealCalendar && mealCalendar.id === familyOf(kept)?.mealCalendarId) {
        await dispatch(withdrawMeals(mealCalendar.id, mealsNotIn(kept.mealPlan, held.mealPlan)));
      }
      return { records: undoneRecords(held, kept) };
    }),
  );

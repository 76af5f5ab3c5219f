// Merging, replacing and restoring, and the snapshot that lets the last of them be undone.
import { calendar } from '../../../api/calendar';
import {
  readSnapshot,
  recover,
  returnToSnapshot,
  writeInPlace,
  writeTransaction,
} from '../../../api/storage';
import { isDue, rangesAround } from '../../../domain/meals/mealEvents';
import { mealEventsById } from '../../../domain/meals/plan';
import { droppedMeals, familyOf } from '../../../domain/records/everything';
import {
  changesForUndo,
  needsSnapshot,
  recordsKeptInline,
} from '../../../domain/records/snapshots';
import { records } from '../../records';
import { readEverything } from '../../records/everything';
import { runTransaction, whenSaved } from '../../records/persistence';
import { roomMade, saveRequested } from '../../records/storageSlice';
import { selectToday } from '../clock/clockSlice';
import { forgetEvents, selectMealCalendar } from '../meals/mealsSlice';
import { selectSettings } from '../settings/settings';

/** `{ name, way }` of the last merge, replace or restore, while it can be undone. */
export const selectSnapshot = (state) => records.replacedFamily.selectOne(state, 'replacedFamily');

export const deleteSnapshot = () => async (dispatch) => {
  dispatch(records.replacedFamily.removed('replacedFamily'));
  await dispatch(whenSaved());
  await recover();
  dispatch(roomMade());
  dispatch(saveRequested());
};

/**
 * Deletes the events of the `meals` that the `next` records drop, since they would show in place
 * of the new plan. Resolves with whether there were any.
 */
const deleteMealEvents = (meals, next) => async (dispatch, getState) => {
  const calendarId = selectMealCalendar(getState())?.id;
  const dropped = droppedMeals(meals, next.mealPlan);
  if (!calendarId || calendarId !== familyOf(next)?.mealCalendarId || dropped.length === 0) {
    return false;
  }
  const events = mealEventsById(await calendar.listEntries([calendarId], rangesAround(dropped)));
  // Should the change fail, they are written again.
  dispatch(forgetEvents(dropped));
  for (const meal of dropped) {
    for (const { stamp, entry } of events.get(meal.id) ?? []) {
      if (Date.parse(stamp) <= Date.parse(meal.updatedAt)) await calendar.deleteEntry(entry);
    }
  }
  return true;
};

/**
 * `plan(everything)` gives the new `records` by type, and what Undo must know of them as `undo`.
 * `withoutUndo` is for when there is no room for a snapshot.
 */
export const replaceFamily =
  (way, plan, { withoutUndo = false } = {}) =>
  (dispatch, getState) =>
    dispatch(
      runTransaction(async (save) => {
        const state = getState();
        const held = await readEverything(state);
        let change = plan(held);
        // Older meals keep their events, because Undo would not write those again.
        const due = held.mealPlan.filter(
          isDue(selectToday(state), selectSettings(state).mealCalendarChosenAt),
        );
        if (await dispatch(deleteMealEvents(due, change.records))) {
          change = plan(await readEverything(getState()));
        }

        if (withoutUndo) return writeInPlace({ ...change.records, replacedFamily: [] });
        if (!needsSnapshot(held, change.records)) return writeTransaction(change.records);
        await save();
        const name = familyOf(held)?.name ?? 'The earlier family';
        return writeTransaction(change.records, { way, name, ...change.undo });
      }),
    );

/** Goes back to before the last merge, replace or restore. */
export const restoreSnapshot = () => (dispatch, getState) =>
  dispatch(
    runTransaction(async () => {
      const replaced = selectSnapshot(getState());
      if (!replaced) throw new Error('This was undone already.');
      const { snapshot } = replaced;
      const kept = snapshot ? await readSnapshot(snapshot) : recordsKeptInline(replaced);
      if (Object.values(kept).every((list) => list.length === 0)) {
        throw new Error(`The copy of ${replaced.name} could not be read.`);
      }
      await dispatch(deleteMealEvents(records.mealPlan.selectAll(getState()), kept));

      const changes = changesForUndo(await readEverything(getState()), kept, Date.now());
      return snapshot
        ? returnToSnapshot(snapshot, changes)
        : writeTransaction({ ...kept, ...changes });
    }),
  );

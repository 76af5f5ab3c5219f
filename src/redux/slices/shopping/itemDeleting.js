// A deleted reminder cannot be made again with its alarms and repeat rule. So an item is only
// hidden at first, and deleted from its list once its Undo has lapsed.
import { reminders } from '../../../api/reminders';
import { TOAST_MS } from '../../../config/messages';
import { groupBy } from '../../../utils/collections';
import { records } from '../../records';
import {
  deleteFailed,
  itemsDeleted,
  selectHasListed,
  selectUndoableItems,
  shoppingReadRequested,
  undoEnded,
  undoOffered,
} from './shoppingSlice';

/** The toast comes a moment after the delete, and its Undo must work to the last. */
const UNDO_MS = TOAST_MS + 500;

const { saved, removed, selectAll, selectOne } = records.deletedItems;

/** Hides an item. Returns all that its Undo covers: those deleted just before it are included. */
export const deleteItem =
  ({ id, listId }) =>
  (dispatch, getState) => {
    dispatch(saved({ id, listId }));
    dispatch(undoOffered(id));
    return selectUndoableItems(getState());
  };

export const undoDeletes = (items) => (dispatch) => {
  dispatch(removed(items.map(({ id }) => id)));
  dispatch(undoEnded());
};

const deleteFromList = (listId, isUnwanted) => async (dispatch) => {
  try {
    dispatch(itemsDeleted(await reminders.deleteReminders(listId, isUnwanted)));
  } finally {
    dispatch(shoppingReadRequested());
  }
};

export const deleteCheckedItems = (listId) => (dispatch, getState) =>
  dispatch(deleteFromList(listId, ({ id, completed }) => completed && !selectOne(getState(), id)));

/** Deletes the hidden items from their lists. Those that cannot be deleted show again. */
const finishDeletes = () => async (dispatch, getState) => {
  dispatch(undoEnded());
  for (const [listId, items] of groupBy(selectAll(getState()), (item) => item.listId)) {
    const ids = items.map(({ id }) => id);
    try {
      await dispatch(deleteFromList(listId, ({ id }) => ids.includes(id)));
    } catch (error) {
      dispatch(deleteFailed(error.message));
    }
    dispatch(removed(ids));
  }
};

export function finishLapsedDeletes({ dispatch }, listen) {
  listen({
    actionCreator: saved,
    async effect(action, { cancelActiveListeners, delay }) {
      // Each delete starts the wait again, for all of them.
      cancelActiveListeners();
      await delay(UNDO_MS);
      dispatch(finishDeletes());
    },
  });
  // Those that were pending when the app last stopped.
  listen({
    predicate: (action, state, previous) => selectHasListed(state) && !selectHasListed(previous),
    effect: () => dispatch(finishDeletes()),
  });
}

// A deleted reminder cannot be made again with its alarms and repeat rule. So an item is only
// hidden at first, and deleted from its list once its Undo has lapsed.
import { reminders } from '../../../api/reminders';
import { TOAST_MS } from '../../../config/messages';
import { records } from '../../records';
import {
  deleteFailed,
  itemsDeleted,
  selectHasListed,
  selectItem,
  shoppingReadRequested,
} from './shoppingSlice';

/** The toast comes a moment after the delete, and its Undo must work to the last. */
const UNDO_MS = TOAST_MS + 500;

const { saved, removed, selectAll, selectOne } = records.deletedItems;

export const deleteItem = ({ id, listId }) => saved({ id, listId });

export const undoDelete = (item) => (dispatch, getState) => {
  dispatch(removed(item.id));
  if (!selectItem(getState(), item.id)) {
    throw new Error(`“${item.title}” cannot be shown again: it or its list has gone since.`);
  }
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

const finishDelete = (item) => async (dispatch) => {
  try {
    await dispatch(deleteFromList(item.listId, ({ id }) => id === item.id));
  } catch (error) {
    dispatch(deleteFailed(error.message));
  }
  dispatch(removed(item.id));
};

export function finishLapsedDeletes({ dispatch, getState }, listen) {
  listen({
    actionCreator: saved,
    async effect({ payload: [item] }, { condition }) {
      const isUndone = await condition((action, state) => !selectOne(state, item.id), UNDO_MS);
      if (!isUndone) dispatch(finishDelete(item));
    },
  });
  // Those that were pending when the app last stopped.
  listen({
    predicate: (action, state, previous) => selectHasListed(state) && !selectHasListed(previous),
    effect: () => selectAll(getState()).forEach((item) => dispatch(finishDelete(item))),
  });
}

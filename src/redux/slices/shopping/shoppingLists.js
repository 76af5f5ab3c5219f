import { isAnyOf } from '@reduxjs/toolkit';
import { reminders } from '../../../api/reminders';
import { toItem } from '../../../domain/shopping/items';
import { coalesced } from '../../../utils/async';
import { toggled, without } from '../../../utils/collections';
import { tidy } from '../../../utils/text';
import { loadFinished, selectIsLoaded } from '../../records/storageSlice';
import { checkAccess, selectAccess } from '../access/accessSlice';
import { clockTicked } from '../clock/clockSlice';
import { settingsChanged } from '../settings/settings';
import {
  listChosen,
  listsRead,
  listsReadFailed,
  saveItem,
  selectLinkedListIds,
  shoppingReadRequested,
} from './shoppingSlice';

/** Reads the names of all lists, and the items of the linked ones. */
export const readLists = () => async (dispatch, getState) => {
  if (!(await dispatch(checkAccess('reminder')))) return;
  const lists = await reminders.listCollections();
  const listIds = selectLinkedListIds(getState());
  const items = (await reminders.listReminders(listIds)).map(toItem);
  dispatch(listsRead({ lists, listIds, items }));
};

// A save may have failed for a revoked permission or a deletion elsewhere, which a read shows.
const isReadTrigger = isAnyOf(clockTicked, shoppingReadRequested, loadFinished, saveItem.rejected);

/** The stores announce no changes, so the lists are read again whenever they may have changed. */
export function keepListsRead({ dispatch }, listen) {
  listen({
    predicate: (action, state, previous) =>
      selectIsLoaded(state) &&
      (isReadTrigger(action) ||
        selectLinkedListIds(state) !== selectLinkedListIds(previous) ||
        selectAccess(state, 'reminder') !== selectAccess(previous, 'reminder')),
    effect: coalesced(() =>
      dispatch(readLists()).catch((error) => dispatch(listsReadFailed(error.message))),
    ),
  });
}

export const toggleListLink = (id) => (dispatch, getState) =>
  dispatch(settingsChanged({ linkedListIds: toggled(selectLinkedListIds(getState()), id) }));

/** Creates a list in the store, links it and shows it. Resolves with its id. */
export const createList = (title) => async (dispatch) => {
  const { id } = await reminders.createCollection(tidy(title));
  dispatch(toggleListLink(id));
  dispatch(listChosen(id));
  return id;
};

export const renameList = (id, title) => async (dispatch) => {
  await reminders.renameCollection(id, title);
  dispatch(shoppingReadRequested());
};

export const deleteList = (id) => async (dispatch, getState) => {
  await reminders.deleteCollection(id);
  dispatch(settingsChanged({ linkedListIds: without(selectLinkedListIds(getState()), id) }));
  dispatch(shoppingReadRequested());
};

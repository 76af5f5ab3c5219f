import { reminders } from '../../../api/reminders';
import { toItem } from '../../../domain/shopping/items';
import { toggled, without } from '../../../utils/collections';
import { tidy } from '../../../utils/text';
import { checkAccess } from '../access/accessSlice';
import { settingsChanged } from '../settings/settings';
import { listChosen, listsRead, selectLinkedListIds, shoppingReadRequested } from './shoppingSlice';

/** Reads the names of all lists, and the items of the linked ones. */
export const readLists = () => async (dispatch, getState) => {
  if (!(await dispatch(checkAccess('reminder')))) return;
  const lists = await reminders.listCollections();
  const listIds = selectLinkedListIds(getState());
  const items = (await reminders.listReminders(listIds)).map(toItem);
  dispatch(listsRead({ lists, listIds, items }));
};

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

import { reminders } from '../../../api/reminders';
import { LIMITS } from '../../../config/limits';
import { toItem } from '../../../domain/shopping/items';
import { toggled } from '../../../utils/collections';
import { lineProblem, tidy } from '../../../utils/text';
import { checkAccess } from '../access/accessSlice';
import { settingsChanged } from '../settings/settings';
import { listChosen, listsRead, selectLinkedListIds } from './shoppingSlice';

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
  const problem = lineProblem('The name', title, LIMITS.title);
  if (problem) throw new Error(problem);
  const { id } = await reminders.createCollection(tidy(title));
  dispatch(toggleListLink(id));
  dispatch(listChosen(id));
  return id;
};

import { createSelector, nanoid } from '@reduxjs/toolkit';
import { assistant } from '../../../api/assistant';
import { reminders } from '../../../api/reminders';
import { combineDuplicates, openAmong, titleWithAmount } from '../../../domain/shopping/duplicates';
import {
  NO_CATEGORY,
  toItem,
  toReminderChanges,
  toReminderDetails,
} from '../../../domain/shopping/items';
import { comparable } from '../../../utils/text';
import { selectFavorites } from '../favorites/favorites';
import { selectAssistantOn } from '../settings/settings';
import { readLists } from './shoppingLists';
import {
  changeEnded,
  changeStarted,
  selectItemsOfList,
  shoppingReadRequested,
} from './shoppingSlice';

export const selectSuggestedCategory = (state, title) =>
  selectAssistantOn(state) ? assistant.categoryOf(title) : NO_CATEGORY;

const selectStarredTitles = createSelector(
  (state) => selectFavorites(state, 'item'),
  (favorites) => new Set(favorites.map(({ label }) => comparable(label))),
);

export const selectIsStarred = (state, item) => selectStarredTitles(state).has(item.plainTitle);

/** Shows an item while `write` saves it and resolves with its reminder. A failure rolls it back. */
const showWhileSaving = (item, write) => async (dispatch) => {
  const changeId = nanoid();
  dispatch(changeStarted({ changeId, item }));
  try {
    dispatch(changeEnded({ changeId, saved: toItem(await write()) }));
  } catch (error) {
    dispatch(changeEnded({ changeId }));
    // The cause may be a revoked permission or a deletion elsewhere, which a read shows.
    dispatch(shoppingReadRequested());
    throw error;
  }
};

/** `fields` are the `title` and `category`. */
export const addItem = (listId, fields) => (dispatch) => {
  const details = toReminderDetails(fields);
  const item = {
    ...toItem({ ...details, id: nanoid(), listId, completed: false }),
    isUnsaved: true,
  };
  return dispatch(showWhileSaving(item, () => reminders.createReminder(listId, details)));
};

export const addUnlessOpen = (listId, item) => (dispatch, getState) => {
  const isOpen = openAmong(selectItemsOfList(getState(), listId));
  if (isOpen(item)) throw new Error(`“${item.title}” is already on the list.`);
  return dispatch(addItem(listId, item));
};

/** Changes any of `title`, `category`, `note` and `completed`. */
export const changeItem = (item, changes) =>
  showWhileSaving({ ...item, ...changes }, () =>
    reminders.updateReminder(item, (reminder) => toReminderChanges(reminder, changes)),
  );

/** Adds items in order until one fails. Resolves with the `count` added, and that `error`. */
export const addItems = (listId, items) => async (dispatch) => {
  const outcome = { count: 0, error: null };
  try {
    for (const item of items) {
      await reminders.createReminder(listId, toReminderDetails(item));
      outcome.count += 1;
    }
  } catch (error) {
    outcome.error = error;
  }
  dispatch(shoppingReadRequested());
  return outcome;
};

/** Like `addItems`, for a recipe's ingredients. Those that are open on the list are `skipped`. */
export const addIngredients = (listId, recipe) => async (dispatch, getState) => {
  // Somebody else may have added one since the last read.
  await dispatch(readLists());
  const wanted = combineDuplicates(
    recipe.ingredients.map(({ name, qty }) => {
      const item = { title: name, note: qty ?? '' };
      return { ...item, category: selectSuggestedCategory(getState(), titleWithAmount(item)) };
    }),
  );
  const skipped = wanted.filter(openAmong(selectItemsOfList(getState(), listId)));
  const missing = wanted.filter((item) => !skipped.includes(item));
  return { ...(await dispatch(addItems(listId, missing))), skipped };
};

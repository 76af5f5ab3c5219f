import { createSelector, nanoid } from '@reduxjs/toolkit';
import { assistant } from '../../../api/assistant';
import { reminders } from '../../../api/reminders';
import { combineDuplicates, openAmong, titleWithAmount } from '../../../domain/shopping/duplicates';
import { NO_CATEGORY, toFavorite, toItem, toReminderDetails } from '../../../domain/shopping/items';
import { comparable } from '../../../utils/text';
import { records } from '../../records';
import { selectFavorites } from '../favorites/favorites';
import { selectAssistantOn } from '../settings/settings';
import { readLists } from './shoppingLists';
import { saveItem, selectItemsOfList, shoppingReadRequested } from './shoppingSlice';

export const selectSuggestedCategory = (state, title) =>
  selectAssistantOn(state) ? assistant.categoryOf(title) : NO_CATEGORY;

const selectFavoritesByTitle = createSelector(
  (state) => selectFavorites(state, 'item'),
  (favorites) => new Map(favorites.map((one) => [comparable(one.label), one])),
);

export const selectIsStarred = (state, item) => selectFavoritesByTitle(state).has(item.plainTitle);

/** `fields` are the `title` and `category`. */
export const addItem = (listId, fields) => (dispatch) => {
  const details = toReminderDetails(fields);
  const item = toItem({ ...details, id: nanoid(), listId, completed: false });
  return dispatch(saveItem({ item: { ...item, isUnsaved: true }, details })).unwrap();
};

export const addUnlessOpen = (listId, item) => (dispatch, getState) => {
  const isOpen = openAmong(selectItemsOfList(getState(), listId));
  if (isOpen(item)) throw new Error(`“${item.title}” is already on the list.`);
  return dispatch(addItem(listId, item));
};

/** Changes any of `title`, `category`, `note` and `completed`. Its favourite follows a new category. */
export const changeItem = (item, changes) => async (dispatch, getState) => {
  const saved = await dispatch(saveItem({ item: { ...item, ...changes }, changes })).unwrap();
  const favorite = changes.category && selectFavoritesByTitle(getState()).get(saved.plainTitle);
  if (favorite) dispatch(records.favorites.saved({ id: favorite.id, ...toFavorite(saved) }));
};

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

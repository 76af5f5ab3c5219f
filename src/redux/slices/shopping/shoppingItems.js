import { createSelector, nanoid } from '@reduxjs/toolkit';
import { assistant } from '../../../api/assistant';
import { reminders } from '../../../api/reminders';
import { withoutDuplicates } from '../../../domain/shopping/duplicates';
import {
  NO_CATEGORY,
  toItem,
  toReminderDetails,
  withCategory,
} from '../../../domain/shopping/items';
import { afterPaint } from '../../../utils/afterPaint';
import { comparable, tidy } from '../../../utils/text';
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

/** Shows a change at once. `write` resolves with it as saved; if it fails, it is rolled back. */
const showAhead = (change, write) => async (dispatch) => {
  const changeId = nanoid();
  dispatch(changeStarted({ ...change, changeId }));
  // The built-in store works on this thread, so the change is drawn first.
  await new Promise(afterPaint);
  try {
    dispatch(changeEnded({ changeId, saved: await write() }));
  } catch (error) {
    dispatch(changeEnded({ changeId }));
    // The cause may be a revoked permission or a deletion elsewhere, which a read shows.
    dispatch(shoppingReadRequested());
    throw error;
  }
};

const asChange = (reminder) => ({ id: reminder.id, item: toItem(reminder) });

/** Adds an item from a reminder's own fields, such as those that `deleteItem` resolves with. */
export function createItem(listId, details) {
  const { id, item } = asChange({ notes: '', ...details, id: nanoid(), listId });
  return showAhead({ id, item: { ...item, isUnsaved: true } }, () =>
    reminders.createReminder(listId, details).then(asChange),
  );
}

/** `item` is `{ title, category }`. */
export const addItem = (listId, item) => (dispatch) =>
  dispatch(createItem(listId, toReminderDetails(item)));

export const addUnlessOpen = (listId, item) => (dispatch, getState) => {
  if (withoutDuplicates([item], selectItemsOfList(getState(), listId)).length === 0) {
    throw new Error(`“${item.title}” is already on the list.`);
  }
  return dispatch(addItem(listId, item));
};

/** Changes any of `title`, `category` and `completed`. */
export function changeItem(item, changes) {
  const { category, ...fields } = changes;
  if (fields.title) fields.title = tidy(fields.title);
  const changesFor = ({ notes }) =>
    category ? { ...fields, notes: withCategory(notes, category) } : fields;
  return showAhead({ id: item.id, item: { ...item, ...changes } }, () =>
    reminders.updateReminder(item, changesFor).then(asChange),
  );
}

/** Resolves with the fields that bring the item back, unless it was gone already. */
export const deleteItem =
  ({ id, listId }) =>
  async (dispatch) => {
    let details;
    await dispatch(
      showAhead({ id }, async () => {
        [details] = await reminders.deleteReminders(listId, (reminder) => reminder.id === id);
        return { id };
      }),
    );
    return details;
  };

export const deleteCheckedItems = (listId) => (dispatch) =>
  reminders
    .deleteReminders(listId, (reminder) => reminder.completed)
    .finally(() => dispatch(shoppingReadRequested()));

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

/** Like `addItems`, for those of a recipe's ingredients that are not open on the list. */
export const addIngredients = (listId, recipe) => async (dispatch, getState) => {
  // Somebody else may have added one since the last read.
  await dispatch(readLists());
  const wanted = recipe.ingredients.map(({ name, qty }) => ({
    title: name,
    note: qty ?? '',
    category: selectSuggestedCategory(getState(), name),
  }));
  const missing = withoutDuplicates(wanted, selectItemsOfList(getState(), listId));
  return dispatch(addItems(listId, missing));
};

import {
  createAction,
  createAsyncThunk,
  createSelector,
  createSlice,
  original,
} from '@reduxjs/toolkit';
import { reminders } from '../../../api/reminders';
import { inListOrder, linesOf, toItem, toReminderChanges } from '../../../domain/shopping/items';
import { isSame, keepUnchanged } from '../../../utils/collections';
import { BY_CONTENT } from '../../memoize';
import { records } from '../../records';
import { accessFound } from '../access/accessSlice';
import { selectSettings, settingsChanged } from '../settings/settings';

export const shoppingReadRequested = createAction('shopping/readRequested');

/** Creates a reminder from `details`, or applies `changes` to one. Meanwhile the list shows `item`. */
export const saveItem = createAsyncThunk(
  'shopping/saveItem',
  async ({ item, details, changes }, { rejectWithValue }) => {
    const written = details
      ? reminders.createReminder(item.listId, details)
      : reminders.updateReminder(item, (reminder) => toReminderChanges(reminder, changes));
    // Passed as a value, the error keeps its class, by which callers tell a full storage.
    return written.then(toItem, rejectWithValue);
  },
);

const NONE = [];

/**
 * `lists` is null until read. `items` are what the store holds, and `unsaved` are the changes shown
 * ahead of it, each `{ requestId, item }`. `justCheckedIds` keep their places until the list is left.
 * `undoableIds` are the deleted items that the current Undo would bring back.
 */
const initialState = {
  lists: null,
  items: NONE,
  readListIds: NONE,
  unsaved: NONE,
  justCheckedIds: NONE,
  undoableIds: NONE,
  error: null,
  deleteError: null,
};

const idOf = (item) => item.id;

// Frozen at the top, hundreds of items are spared Immer's walk through each of them.
function withItem(items, item) {
  const next = items.filter((other) => other.id !== item.id);
  const place = next.findIndex((other) => inListOrder(item, other) < 0);
  next.splice(place < 0 ? next.length : place, 0, item);
  return Object.freeze(next);
}

const shoppingSlice = createSlice({
  name: 'shopping',
  initialState,
  reducers: {
    listsRead(state, { payload: { lists, listIds, items } }) {
      const before = original(state);
      if (!isSame(before.lists, lists)) state.lists = lists;
      if (!isSame(before.readListIds, listIds)) state.readListIds = listIds;
      state.items = Object.freeze(keepUnchanged(before.items, [...items].sort(inListOrder), idOf));
      state.error = null;
    },
    listsReadFailed(state, { payload }) {
      state.error = payload;
    },
    itemsDeleted(state, { payload }) {
      const ids = new Set(payload);
      state.items = Object.freeze(original(state).items.filter((item) => !ids.has(item.id)));
    },
    deleteFailed(state, { payload }) {
      state.deleteError = payload;
    },
    deleteErrorSeen(state) {
      state.deleteError = null;
    },
    undoOffered(state, { payload: id }) {
      state.undoableIds.push(id);
    },
    undoEnded(state) {
      state.undoableIds = NONE;
    },
    listLeft(state) {
      state.justCheckedIds = NONE;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(accessFound, (state, { payload: { kind, access } }) =>
        kind === 'reminder' && access !== 'granted' ? initialState : state,
      )
      .addAsyncThunk(saveItem, {
        pending(state, { meta: { requestId, arg } }) {
          state.unsaved.push({ requestId, item: arg.item });
          if (arg.item.completed) state.justCheckedIds.push(arg.item.id);
        },
        fulfilled(state, { payload }) {
          state.items = withItem(original(state).items, payload);
        },
        settled(state, { meta }) {
          state.unsaved = original(state).unsaved.filter((one) => one.requestId !== meta.requestId);
        },
      }),
});

export const {
  listsRead,
  listsReadFailed,
  itemsDeleted,
  deleteFailed,
  deleteErrorSeen,
  undoOffered,
  undoEnded,
  listLeft,
} = shoppingSlice.actions;

export const listChosen = (id) => settingsChanged({ chosenListId: id });

export const selectShoppingError = (state) => state.shopping.error;
export const selectDeleteError = (state) => state.shopping.deleteError;
export const selectLists = (state) => state.shopping.lists ?? NONE;
export const selectLinkedListIds = (state) => selectSettings(state).linkedListIds;

export const selectUndoableItems = ({ shopping: { items, undoableIds } }) =>
  undoableIds.flatMap((id) => items.find((item) => item.id === id) ?? []);

export const selectHasListed = (state) => state.shopping.lists !== null;

/** The linked lists in their order. One counts once it is read, so it is never wrongly empty. */
export const selectLinkedLists = createSelector(
  [selectLists, selectLinkedListIds, (state) => state.shopping.readListIds],
  (lists, ids, readIds) =>
    ids.flatMap((id) => lists.filter((list) => list.id === id && readIds.includes(id))),
);

export function selectShownList(state) {
  const lists = selectLinkedLists(state);
  return lists.find((list) => list.id === selectSettings(state).chosenListId) ?? lists[0];
}

/** The items of all linked lists in their order, as they will be once every change is saved. */
export const selectItems = createSelector(
  [
    (state) => state.shopping.items,
    (state) => state.shopping.unsaved,
    records.deletedItems.selectAll,
  ],
  (items, unsaved, deleted) =>
    unsaved
      .map((change) => change.item)
      .reduce(withItem, items)
      .filter((item) => !deleted.some(({ id }) => id === item.id)),
  // A save that went as shown then changes nothing.
  BY_CONTENT,
);

const selectItemsById = createSelector(
  selectItems,
  (items) => new Map(items.map((item) => [item.id, item])),
);

export const selectItem = (state, id) => selectItemsById(state).get(id);

export const selectItemsOfList = createSelector(
  [selectItems, (state, listId) => listId],
  (items, listId) => items.filter((item) => item.listId === listId),
);

/** Checking an item off leaves the lines as they are, so only its own row is drawn again. */
export const selectLines = createSelector(
  [selectItemsOfList, (state) => state.shopping.justCheckedIds],
  linesOf,
  BY_CONTENT,
);

/** What is still to buy, list by list. */
export const selectOpenItems = createSelector([selectLinkedLists, selectItems], (lists, items) =>
  lists.flatMap((list) => items.filter((item) => item.listId === list.id && !item.completed)),
);

export default shoppingSlice;

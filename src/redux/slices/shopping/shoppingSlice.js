import { createAction, createSelector, createSlice, original } from '@reduxjs/toolkit';
import { inListOrder, linesOf } from '../../../domain/shopping/items';
import { isSame, keepUnchanged } from '../../../utils/collections';
import { BY_CONTENT } from '../../memoize';
import { records } from '../../records';
import { accessFound } from '../access/accessSlice';
import { selectSettings } from '../settings/settings';

export const shoppingReadRequested = createAction('shopping/readRequested');

const NONE = [];

/**
 * `lists` is null until read. `items` are what the store holds, and `unsaved` are the changes shown
 * ahead of it, each `{ changeId, item }`. `justCheckedIds` keep their places until the list is left.
 */
const initialState = {
  lists: null,
  items: NONE,
  readListIds: NONE,
  unsaved: NONE,
  justCheckedIds: NONE,
  chosenListId: null,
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
    changeStarted(state, { payload }) {
      state.unsaved.push(payload);
      if (payload.item.completed) state.justCheckedIds.push(payload.item.id);
    },
    /** `saved` is the item as the store made it. Without one, the change is rolled back. */
    changeEnded(state, { payload: { changeId, saved } }) {
      const { items, unsaved } = original(state);
      state.unsaved = unsaved.filter((change) => change.changeId !== changeId);
      if (saved) state.items = withItem(items, saved);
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
    listChosen(state, { payload }) {
      state.chosenListId = payload;
    },
    listLeft(state) {
      state.justCheckedIds = NONE;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(accessFound, (state, { payload: { kind, access } }) =>
      kind === 'reminder' && access !== 'granted' ? initialState : state,
    ),
});

export const {
  listsRead,
  listsReadFailed,
  changeStarted,
  changeEnded,
  itemsDeleted,
  deleteFailed,
  deleteErrorSeen,
  listChosen,
  listLeft,
} = shoppingSlice.actions;

export const selectShoppingError = (state) => state.shopping.error;
export const selectDeleteError = (state) => state.shopping.deleteError;
export const selectLists = (state) => state.shopping.lists ?? NONE;
export const selectLinkedListIds = (state) => selectSettings(state).linkedListIds;

export const selectHasListed = (state) => state.shopping.lists !== null;

/** The linked lists in their order. One counts once it is read, so it is never wrongly empty. */
export const selectLinkedLists = createSelector(
  [selectLists, selectLinkedListIds, (state) => state.shopping.readListIds],
  (lists, ids, readIds) =>
    ids.flatMap((id) => lists.filter((list) => list.id === id && readIds.includes(id))),
);

export function selectShownList(state) {
  const lists = selectLinkedLists(state);
  return lists.find((list) => list.id === state.shopping.chosenListId) ?? lists[0];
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

// The stores announce no changes, so the lists are read again whenever they may have changed.
import { isAnyOf } from '@reduxjs/toolkit';
import { coalesced } from '../utils/async';
import { selectAccess } from './slices/accessSlice';
import { clockTicked } from './slices/clockSlice';
import { readLists } from './slices/shoppingLists';
import {
  listsReadFailed,
  selectLinkedListIds,
  shoppingReadRequested,
} from './slices/shoppingSlice';
import { loadFinished, selectIsLoaded } from './slices/storageSlice';

const isReadTrigger = isAnyOf(clockTicked, shoppingReadRequested, loadFinished);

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

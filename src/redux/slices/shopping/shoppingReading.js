// The stores announce no changes, so the lists are read again whenever they may have changed.
import { isAnyOf } from '@reduxjs/toolkit';
import { coalesced } from '../../../utils/async';
import { selectAccess } from '../access/accessSlice';
import { clockTicked } from '../clock/clockSlice';
import { readLists } from './shoppingLists';
import { listsReadFailed, selectLinkedListIds, shoppingReadRequested } from './shoppingSlice';
import { loadFinished, selectIsLoaded } from '../../records/storageSlice';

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

import { createSelector, nanoid } from '@reduxjs/toolkit';
import { groupBy } from '../../../utils/collections';
import { comparable, tidy } from '../../../utils/text';
import { records } from '../../records';
import { selectFamily } from '../family/family';

const selectOfKind = (state, kind, label) =>
  records.favorites
    .selectAll(state)
    .filter((one) => one.kind === kind && comparable(one.label) === comparable(label));

/** The favourites of a kind, "item" or "event", by label. One starred on two devices shows once. */
export const selectFavorites = createSelector(
  [records.favorites.selectAll, (state, kind) => kind],
  (favorites, kind) => {
    const ofKind = favorites.filter((one) => one.kind === kind);
    return [...groupBy(ofKind, (one) => comparable(one.label)).values()]
      .map(([first]) => first)
      .sort((a, b) => a.label.localeCompare(b.label));
  },
);

export const selectFavorite = (state, kind, label) => selectOfKind(state, kind, label)[0];

export const toggleFavorite =
  ({ kind, label, payload }) =>
  (dispatch, getState) => {
    const starred = selectOfKind(getState(), kind, label);
    if (starred.length > 0) return dispatch(records.favorites.removed(starred.map(({ id }) => id)));
    const familyId = selectFamily(getState()).id;
    return dispatch(
      records.favorites.saved({ id: nanoid(), familyId, kind, label: tidy(label), payload }),
    );
  };

import { createSelector, nanoid } from '@reduxjs/toolkit';
import { occasionOf } from '../../../domain/calendar/eventDrafts';
import { groupBy, isSame } from '../../../utils/collections';
import { comparable, tidy } from '../../../utils/text';
import { records } from '../../records';
import { selectFamily, selectMemberAliases } from '../family/family';

/** An item goes by its name. Events of one name differ if their members or their times do. */
function isSameFavorite(a, b, aliases) {
  if (a.kind !== b.kind || comparable(a.label) !== comparable(b.label)) return false;
  if (a.kind !== 'event') return true;
  const [first, second] = [occasionOf(a, aliases), occasionOf(b, aliases)];
  return !first || !second || isSame(first, second);
}

const selectMatches = (state, favorite) =>
  records.favorites
    .selectAll(state)
    .filter((one) => isSameFavorite(one, favorite, selectMemberAliases(state)));

/** The favourites of a kind, "item" or "event", by label. One starred on two devices shows once. */
export const selectFavorites = createSelector(
  [records.favorites.selectAll, selectMemberAliases, (state, kind) => kind],
  (favorites, aliases, kind) => {
    const ofKind = favorites.filter((one) => one.kind === kind);
    return [...groupBy(ofKind, (one) => comparable(one.label)).values()]
      .flatMap((namesakes) =>
        namesakes.filter(
          (one) => one === namesakes.find((other) => isSameFavorite(other, one, aliases)),
        ),
      )
      .sort((a, b) => a.label.localeCompare(b.label));
  },
);

export const selectIsFavorite = (state, favorite) => selectMatches(state, favorite).length > 0;

export const toggleFavorite =
  ({ kind, label, payload }) =>
  (dispatch, getState) => {
    const starred = selectMatches(getState(), { kind, label, payload });
    if (starred.length > 0) return dispatch(records.favorites.removed(starred.map(({ id }) => id)));
    const familyId = selectFamily(getState()).id;
    return dispatch(
      records.favorites.saved({ id: nanoid(), familyId, kind, label: tidy(label), payload }),
    );
  };

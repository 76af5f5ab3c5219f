// A tag is this device's record of an event's members. For a read-only event it is the only one.
// For any other it backs up the marker, which an edit in another app can remove.
import { records } from '../../records';
import { selectCalendars } from './calendarLinks';

const BACKUPS_KEPT = 1000;

/** The oldest backups past the limit. Those of the weeks in view are spared. */
function surplusTagIds(state) {
  const tags = records.eventTags.selectAll(state);
  if (tags.length < BACKUPS_KEPT) return [];
  const writable = selectCalendars(state).filter((calendar) => calendar.isWritable);
  const idsInView = new Set(state.calendar.entries.map((entry) => entry.id));
  return tags
    .filter((tag) => writable.some(({ id }) => id === tag.calendarId))
    .map((tag) => tag.eventId)
    .filter((id) => !idsInView.has(id))
    .slice(0, -BACKUPS_KEPT);
}

export const saveTag =
  ({ id, calendarId }, memberIds) =>
  (dispatch, getState) => {
    dispatch(records.eventTags.removed(surplusTagIds(getState())));
    dispatch(records.eventTags.saved({ eventId: id, calendarId, memberIds }));
  };

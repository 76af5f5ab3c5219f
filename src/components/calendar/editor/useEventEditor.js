import { useState } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { suggestCalendar } from '../../../domain/calendar/calendarLinks';
import { fieldsOfFavorite } from '../../../domain/calendar/eventFavorites';
import {
  formOf,
  formProblems,
  lockedMemberIds,
  newForm,
  timeFields,
} from '../../../domain/calendar/eventForm';
import { useAsk } from '../../../hooks/useFeedback';
import { useForm } from '../../../hooks/useForm';
import { selectOwners, selectTargetCalendars } from '../../../redux/slices/calendar/calendarLinks';
import { selectNow } from '../../../redux/slices/clock/clockSlice';
import {
  createEvent,
  deleteEvent,
  rightsFor,
  updateEvent,
} from '../../../redux/slices/calendar/eventEditing';
import { selectMemberAliases } from '../../../redux/slices/family/family';
import { unique } from '../../../utils/collections';

/** The editor's state and commands, for an existing `event` or a new one in `slot`. */
export function useEventEditor(event, slot) {
  const dispatch = useDispatch();
  const store = useStore();
  const ask = useAsk();
  const targets = useSelector(selectTargetCalendars);
  const owners = useSelector(selectOwners);
  const [isDraft, setIsDraft] = useState(false);
  const form = useForm(
    () => (event ? formOf(event) : newForm(slot, selectNow(store.getState()))),
    (values) => formProblems(values, event && formOf(event)),
  );
  const { values } = form;

  // Until the user picks a calendar, it follows the members.
  const calendarId = values.calendarId ?? suggestCalendar(targets, owners, values.memberIds)?.id;
  const lockedIds = lockedMemberIds(values, calendarId, event, owners);

  function create() {
    if (!calendarId) throw new Error('Choose a calendar that can take the event.');
    return dispatch(createEvent(values, calendarId));
  }

  return {
    form,
    isDraft,
    calendarId,
    lockedIds,
    memberIds: unique([...lockedIds, ...values.memberIds]),
    rights: rightsFor(event),
    save: () =>
      form.saveWith(event ? () => dispatch(updateEvent(event, values, form.changes)) : create),
    saveAsNew: () => form.saveWith(create),

    async remove() {
      const isSure = await ask({
        title: `Delete “${event.title}”?`,
        message: `${event.repeats ? 'Only this occurrence' : 'It'} is deleted from the calendar, for everyone who shares it.`,
        choices: [{ label: 'Delete', kind: 'danger' }],
      });
      if (isSure) form.finishWith(() => dispatch(deleteEvent(event)));
    },

    fillFromDraft({ title, memberIds, ...times }) {
      form.change({ title, ...timeFields(times), ...(memberIds.length > 0 && { memberIds }) });
      setIsDraft(true);
    },

    fillFromFavorite(favorite) {
      const place = { day: values.startDay, minutes: slot.minutes };
      form.change(fieldsOfFavorite(favorite, place, selectMemberAliases(store.getState())));
    },
  };
}

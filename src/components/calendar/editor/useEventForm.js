import { useRef } from 'react';
import { useSelector, useStore } from 'react-redux';
import { suggestCalendar } from '../../../domain/calendar/calendarLinks';
import { chosenBySlot } from '../../../domain/calendar/eventDrafts';
import {
  formOf,
  formProblems,
  lockedMemberIds,
  newForm,
  withField,
} from '../../../domain/calendar/eventForm';
import { useForm } from '../../../hooks/useForm';
import { selectOwners, selectTargetCalendars } from '../../../redux/slices/calendar/calendarLinks';
import { selectNow } from '../../../redux/slices/clock/clockSlice';
import { changedFields, unique } from '../../../utils/collections';

/** The form for an existing `event` or a new one in `slot`, and what follows from its values. */
export function useEventForm(event, slot) {
  const store = useStore();
  const targets = useSelector(selectTargetCalendars);
  const owners = useSelector(selectOwners);
  const chosen = useRef(chosenBySlot(slot));
  const original = event && formOf(event);
  const form = useForm(
    () => original ?? { ...newForm(slot, selectNow(store.getState())), sentence: '' },
    (values) => formProblems(values, original),
  );
  const { values } = form;

  // Until the user picks a calendar, it follows the members.
  const calendarId = values.calendarId ?? suggestCalendar(targets, owners, values.memberIds)?.id;
  const calendarIds = event?.copies?.map((copy) => copy.calendarId) ?? [calendarId];
  const lockedIds = lockedMemberIds(values, calendarIds, owners);

  return {
    ...form,
    original,
    calendarId,
    calendarIds,
    lockedIds,
    memberIds: unique([...lockedIds, ...values.memberIds]),
    /** The fields that the user set by hand, which a favourite or a sentence leaves alone. */
    getChosen: () => chosen.current,
    /** Sets one field by hand. */
    choose(field) {
      chosen.current = { ...chosen.current, ...field };
      form.change(changedFields(values, withField(values, field, original)));
    },
  };
}

import { useNavigation } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useSelector, useStore } from 'react-redux';
import { assistant } from '../../../api/assistant';
import { GoneError } from '../../../api/collections';
import { NOT_UNDERSTOOD } from '../../../config/messages';
import { suggestCalendar } from '../../../domain/calendar/calendarLinks';
import {
  chosenBySlot,
  fieldsOfFavorite,
  fieldsOfSentence,
} from '../../../domain/calendar/eventDrafts';
import {
  editedFields,
  formOf,
  formProblems,
  lockedMemberIds,
  newForm,
  withField,
} from '../../../domain/calendar/eventForm';
import { dateInWords } from '../../../domain/calendar/eventText';
import { withWeekStart } from '../../../domain/calendar/recurrence';
import { namesOf, peopleOf } from '../../../domain/family/members';
import { useAttempt, useToast } from '../../../hooks/useFeedback';
import { useForm } from '../../../hooks/useForm';
import { selectOwners, selectTargetCalendars } from '../../../redux/slices/calendar/calendarLinks';
import {
  editInCalendarApp,
  removeEvent,
  rightsFor,
  saveEvent,
} from '../../../redux/slices/calendar/eventEditing';
import { selectRuleWeekStart } from '../../../redux/slices/calendar/eventSelectors';
import { selectNow, selectToday } from '../../../redux/slices/clock/clockSlice';
import { selectMemberAliases, selectMembers } from '../../../redux/slices/family/family';
import { selectWeekStartsOn } from '../../../redux/slices/settings/settings';
import {
  selectChosenMember,
  selectShownWeek,
  showDay,
  widenOverlap,
} from '../../../redux/slices/week/weekSlice';
import { unique } from '../../../utils/collections';
import { dayOf, rangeOfDays } from '../../../utils/days';
import { touches } from '../../../utils/intervals';
import { tidy } from '../../../utils/text';

/** The Event Editor's `form` and its commands, for an existing `event` or a new one in `slot`. */
export function useEventEditor(event, slot, isOverToday) {
  const { dispatch, getState } = useStore();
  const { navigate } = useNavigation();
  const attempt = useAttempt();
  const toast = useToast();
  const calendars = useSelector(selectTargetCalendars);
  const owners = useSelector(selectOwners);
  const [original] = useState(() => event && formOf(event));
  const form = useForm(
    () => original ?? { ...newForm(slot, selectNow(getState())), sentence: '' },
    (values) => formProblems(values, original),
  );
  // The fields that the user set by hand, which a favourite or a sentence leaves alone.
  const chosen = useRef(chosenBySlot(slot));
  const [isDraft, setIsDraft] = useState(false);
  const [refusal, setRefusal] = useState(null);

  const { values, change, ask } = form;
  const isRefused = refusal !== null && values.sentence === refusal.sentence;
  // Until the user picks a calendar, it follows the members.
  const calendarId = values.calendarId ?? suggestCalendar(calendars, owners, values.memberIds)?.id;
  const calendarIds = event?.copies?.map((copy) => copy.calendarId) ?? [calendarId];
  const lockedIds = lockedMemberIds(values, calendarIds, owners);
  const memberIds = unique([...lockedIds, ...values.memberIds]);

  /** Sets one field by hand. */
  const choose = useCallback(
    (field) => {
      chosen.current = { ...chosen.current, ...field };
      change((current) => withField(current, field, original));
    },
    [change, original],
  );

  function fillFromSentence() {
    const { sentence } = values;
    const context = {
      now: Date.now(),
      day: chosen.current.startDay ?? form.initial.startDay,
      title: tidy(chosen.current.title ?? ''),
      members: selectMembers(getState()),
      weekStartsOn: selectWeekStartsOn(getState()),
    };
    const draft = assistant.parseEvent(sentence, context);
    if (draft) {
      const rule = withWeekStart(draft.rule, selectRuleWeekStart(getState()));
      change({ ...fieldsOfSentence({ ...draft, rule }, values, chosen.current), sentence: '' });
      setIsDraft(true);
    } else {
      const cause = assistant.causeOfRefusal(sentence, context);
      setRefusal({ sentence, message: cause ? `${NOT_UNDERSTOOD}. ${cause}` : NOT_UNDERSTOOD });
    }
  }

  function fillFromFavorite(favorite) {
    const links = { aliases: selectMemberAliases(getState()), calendars, owners };
    // A favourite from another device may be unreadable.
    attempt(() => change(fieldsOfFavorite(favorite, values, chosen.current, links)));
  }

  /** Offers Undo where there is one, and Show if the entry is not on the screen beneath. */
  function announce({ entry, summary, undo }) {
    const today = selectToday(getState());
    const shown = isOverToday ? rangeOfDays(today) : rangeOfDays(selectShownWeek(getState()), 7);
    const chip = isOverToday ? undefined : selectChosenMember(getState());
    const isForOthers = chip && !memberIds.includes(chip.id);
    const isInView = touches(entry, shown) && !isForOthers;
    if (isInView && !undo) return;
    const day = dayOf(entry.start);
    function show() {
      dispatch(showDay(day));
      navigate('Tabs', { screen: 'Week' }, { pop: true });
    }
    const names = namesOf(peopleOf(memberIds, selectMembers(getState())));
    toast(
      undo ? summary : `Saved for ${isForOthers ? `${names} on ` : ''}${dateInWords(day, today)}`,
      undo && { label: 'Undo', onPress: () => attempt(undo) },
      !isInView && { label: 'Show', onPress: show },
    );
  }

  const saveTo = (target, fields) =>
    form.saveWith(async () => {
      const edit = { form: { ...values, calendarId, ...fields }, original };
      const saved = await dispatch(saveEvent(target, edit, { ask }));
      if (!saved) return false;
      dispatch(widenOverlap(saved.entry));
      announce(saved);
      if (saved.lacksRepeat) await attempt(editInCalendarApp(saved.entry));
      return true;
    });

  function save() {
    if (values.sentence?.trim() && !isRefused) fillFromSentence();
    else if (editedFields(values, original).length > 0) saveTo(event);
    else form.finishWith(() => {});
  }

  // The form does not hold a private event's words, so it cannot take that one's place.
  const canSaveAsNew = form.error instanceof GoneError && Boolean(event) && !event.isPrivate;
  // The rest of a series is still there when one of its events has gone.
  const saveAsNew = () => saveTo(undefined, event.repeats && { rule: null });

  return {
    form: {
      values,
      problems: { ...form.problems, sentence: isRefused ? refusal.message : undefined },
      rights: rightsFor(event),
      calendarId,
      calendarIds,
      lockedIds,
      memberIds,
      isDraft,
      choose,
    },
    isBusy: form.isBusy,
    error: form.error,
    typeSentence: (sentence) => change({ sentence }),
    fillFromSentence,
    fillFromFavorite,
    save,
    errorAction: canSaveAsNew ? { label: 'Save as a new event', onPress: saveAsNew } : undefined,
    remove: () => form.finishWith(() => dispatch(removeEvent(event, { ask }))),
  };
}

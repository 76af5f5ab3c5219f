import { useRef } from 'react';
import { useDispatch, useStore } from 'react-redux';
import { copiesOf } from '../../../domain/calendar/copies';
import {
  chooseTargets,
  DELETING_JOB,
  REPEAT_ELSEWHERE,
  savingJob,
} from '../../../domain/calendar/eventQuestions';
import { onFirstDay } from '../../../domain/calendar/repeatForm';
import { useAsk, useAttempt } from '../../../hooks/useFeedback';
import { selectShownCalendars } from '../../../redux/slices/calendar/calendarLinks';
import {
  canSaveSeries,
  createEvent,
  deleteEvent,
  editInCalendarApp,
  scopesToDelete,
  scopesToSave,
  updateEvent,
} from '../../../redux/slices/calendar/eventEditing';
import { calendarName } from './calendarName';
import { useSavedToast } from './useSavedToast';

/** The editor's commands that write to the calendar, with the questions that come first. */
export function useEventWrites({ event, form, rights, isOverToday }) {
  const dispatch = useDispatch();
  const store = useStore();
  const ask = useAsk();
  const attempt = useAttempt();
  const toastSaved = useSavedToast(isOverToday);
  // When one of several copies fails, the next try leaves out those that were written.
  const writtenKeys = useRef([]);

  function askForTargets(job, scopesOf) {
    const calendars = selectShownCalendars(store.getState());
    const options = copiesOf(event)
      .filter((copy) => !writtenKeys.current.includes(copy.key))
      .map((copy) => ({
        copy,
        calendarName: calendarName(calendars, copy.calendarId),
        scopes: scopesOf(copy),
      }));
    return chooseTargets(job, event, options, ask);
  }

  async function writeEach(targets, write) {
    let result;
    for (const target of targets) {
      result = await dispatch(write(target)).catch((cause) => {
        if (writtenKeys.current.length === 0) throw cause;
        throw new Error(`Done, except in ${target.calendarName}: ${cause.message}`, { cause });
      });
      writtenKeys.current.push(target.copy.key);
    }
    return result;
  }

  async function create(values) {
    if (!form.calendarId) throw new Error('Choose a calendar that can take the event.');
    const entry = await dispatch(createEvent(values, form.calendarId));
    toastSaved(entry);
    return entry;
  }

  async function saveAsNew() {
    // The rest of a series is still there when one of its events has gone.
    const values = event?.repeats ? { ...form.values, rule: null } : form.values;
    if (!form.check()) return;
    if (!values.rule || canSaveSeries(values)) form.finishWith(() => create(values));
    else if (await ask(REPEAT_ELSEWHERE)) {
      const firstEvent = { ...onFirstDay(values), rule: null };
      form.finishWith(async () => attempt(editInCalendarApp(await create(firstEvent))));
    }
  }

  async function saveChanges() {
    if (!form.check()) return;
    const edit = { form: form.values, original: form.original };
    const job = savingJob(event, rights, Object.keys(form.changes));
    const targets = await askForTargets(job, (copy) => scopesToSave(store.getState(), copy, edit));
    if (!targets) return;
    form.finishWith(async () => {
      if (targets.length === 0) throw new Error('Save these changes one at a time.');
      toastSaved(await writeEach(targets, ({ copy, scope }) => updateEvent(copy, edit, scope)));
    });
  }

  function save() {
    if (!event) saveAsNew();
    else if (Object.keys(form.changes).length > 0) saveChanges();
    else form.finishWith(() => {});
  }

  async function remove() {
    const targets = await askForTargets(DELETING_JOB, scopesToDelete);
    if (!targets) return;
    form.finishWith(() => writeEach(targets, ({ copy, scope }) => deleteEvent(copy, scope)));
  }

  return { save, saveAsNew, remove };
}

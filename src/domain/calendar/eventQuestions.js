// Before an event is changed or deleted, the user says in which calendars, and how far along its
// series. A `candidate` is `{ copy, calendarName, scopes }`, where `scopes` are those that are safe.
import { listed } from '../../utils/text';
import { announcedScope, otherWeekdaysNote } from './editingRights';

const SCOPE_LABELS = { this: 'This event', following: 'This and following', all: 'All events' };

/** The editor shows one copy's notes and location, so saving to all could replace others unseen. */
function overwriteWarning(event, edited) {
  const differing = ['location', 'notes'].filter(
    (name) =>
      edited.includes(name) &&
      event.copies?.some((copy) => copy[name] && copy[name] !== event[name]),
  );
  return differing.length > 0 && `They differ in their ${listed(differing)}, which this replaces.`;
}

/** For saving the `edited` fields. A `scope` that the editor has announced is not asked for. */
export const saveQuestion = (event, rights, edited) => ({
  verb: 'Change',
  kind: 'primary',
  warning: overwriteWarning(event, edited),
  scope: announcedScope(event, rights),
});

export const DELETE_QUESTION = {
  verb: 'Delete',
  kind: 'danger',
  needsConfirming: true,
  warning: 'It is deleted from the calendar, for everyone who shares it.',
};

/** For a series that the store cannot make. */
export const REPEAT_ELSEWHERE = {
  title: 'Repeat it in the calendar app?',
  message:
    'On this device, only the calendar app can repeat an all-day event. The first one is saved now, and you set its repeat there.',
  choices: [{ label: 'Save and open' }],
};

const calendarsOf = (candidates) => listed(candidates.map((one) => one.calendarName));

function whichCopies(candidates, possible) {
  const others = candidates.filter((one) => !possible.includes(one));
  const all = others.length > 0 ? `In ${calendarsOf(possible)}` : 'In all calendars';
  return {
    notes: [
      `It is in ${calendarsOf(candidates)}.`,
      others.length > 0 && `In ${calendarsOf(others)} it cannot be changed from here.`,
    ],
    choices: [
      ...possible.map((one) => ({ label: `Only in ${one.calendarName}`, value: [one] })),
      ...(possible.length > 1 ? [{ label: all, value: possible }] : []),
    ],
  };
}

const whichDates = ({ copy, scopes }) => ({
  notes: ['This event repeats.', otherWeekdaysNote(copy)],
  choices: scopes.map((scope) => ({ label: SCOPE_LABELS[scope], value: scope })),
});

/**
 * Puts as much of a `question` as the event needs. Resolves with the chosen candidates, each with
 * its `scope`; with none if none is safe; or with null if the user cancels.
 */
export async function chooseTargets(question, event, candidates, ask) {
  let isConfirmed = !question.needsConfirming;
  function put({ notes = [], choices }) {
    isConfirmed = true;
    return ask({
      title: `${question.verb} “${event.title}”?`,
      message: [...notes, question.warning].filter(Boolean).join(' '),
      choices: choices.map((choice) => ({ ...choice, kind: question.kind })),
    });
  }

  const possible = candidates.filter(({ scopes }) => scopes.length > 0);
  if (possible.length === 0) return [];
  const chosen = candidates.length > 1 ? await put(whichCopies(candidates, possible)) : possible;
  if (!chosen) return null;

  const targets = [];
  let { scope } = question;
  for (const one of chosen) {
    const isSeries = one.copy.repeats && one.copy.isWritable;
    if (isSeries && !one.scopes.includes(scope)) scope = await put(whichDates(one));
    if (isSeries && !scope) return null;
    targets.push({ ...one, scope: isSeries ? scope : 'this' });
  }
  return isConfirmed || (await put({ choices: [{ label: question.verb }] })) ? targets : null;
}

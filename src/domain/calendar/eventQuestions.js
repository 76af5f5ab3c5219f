// Before an event is changed or deleted, the user says in which calendars, and how far along its
// series. A `candidate` is `{ copy, calendarName, scopes }`, where `scopes` are those that are safe.
// Its `followingWarning` names the later changes that "This and following" would replace.
import { capitalised, listed, tidy } from '../../utils/text';
import { namesOf, peopleOf } from '../family/members';
import { announcedScope, otherWeekdaysNote } from './editingRights';
import { editedFields, includesAny } from './eventForm';
import { daysAndTimes } from './eventText';
import { TIME_FIELDS, timesOf } from './eventTimes';

const SCOPE_LABELS = { this: 'This event', following: 'This and following', all: 'All events' };

const FIELD_NAMES = { title: 'title', memberIds: 'members', location: 'location', notes: 'notes' };

const TO_DO = { move: 'move', give: 'give', change: 'change' };
const DONE = { move: 'moved', give: 'gave', change: 'changed' };

/** The members who take an event from others, or from Everyone. None if they only join it. */
function takerIds(event, { form, original }) {
  const isTaken =
    event.memberIds.length === 0 || original.memberIds.some((id) => !form.memberIds.includes(id));
  return isTaken ? form.memberIds.filter((id) => !original.memberIds.includes(id)) : [];
}

/** "Gave “Swim” to Tom, and moved it to Thu 17 Jun, 16:00 – 17:00". */
export function describeEdit(event, edit, { members, hour12 }, verbs = DONE) {
  const { form, original } = edit;
  const edited = editedFields(form, original);
  const names = edited.flatMap((name) => FIELD_NAMES[name] ?? []);
  const takers = takerIds(event, edit);
  const title = `“${tidy(form.title)}”`;
  const clauses = [];
  if (names.join() === 'members' && takers.length > 0) {
    clauses.push(`${verbs.give} ${title} to ${namesOf(peopleOf(takers, members))}`);
  } else if (names.length > 0) clauses.push(`${verbs.change} the ${listed(names)} of ${title}`);
  if (includesAny(edited, TIME_FIELDS)) {
    const verb = includesAny(edited, ['startDay', 'startMinutes']) ? verbs.move : verbs.change;
    const when = daysAndTimes(timesOf(form), hour12);
    clauses.push(`${verb} ${clauses.length > 0 ? 'it' : title} to ${when}`);
  }
  return capitalised(clauses.join(', and '));
}

/** The editor shows one copy's notes and location, so saving to all could replace others unseen. */
function overwriteWarning(event, { form, original }) {
  const edited = editedFields(form, original);
  const differing = ['location', 'notes'].filter(
    (name) =>
      edited.includes(name) &&
      event.copies?.some((copy) => copy[name] && copy[name] !== event[name]),
  );
  return differing.length > 0 && `They differ in their ${listed(differing)}, which this replaces.`;
}

/** For the editor's save. A `scope` that the editor has announced is not asked for. */
export const saveQuestion = (event, rights, edit) => ({
  verb: 'Change',
  kind: 'primary',
  warning: overwriteWarning(event, edit),
  scope: announcedScope(event, rights),
});

/** For a move or a hand-over, which is for one date alone. */
export function rearrangeQuestion(event, edit, wording, { asksFirst, hasGuests }) {
  const action = describeEdit(event, edit, wording, TO_DO);
  return {
    title: `${action}?`,
    verb: action.split(' ')[0],
    kind: 'primary',
    needsConfirming: asksFirst || hasGuests,
    warning: hasGuests && 'It has guests, who may be told of the change.',
    scope: 'this',
  };
}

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

const whichDates = ({ copy, scopes, followingWarning }) => ({
  notes: ['This event repeats.', otherWeekdaysNote(copy), followingWarning],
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
      title: question.title ?? `${question.verb} “${event.title}”?`,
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
    const isAnswered =
      one.scopes.includes(scope) && !(scope === 'following' && one.followingWarning);
    if (isSeries && !isAnswered) scope = await put(whichDates(one));
    if (isSeries && !scope) return null;
    targets.push({ ...one, scope: isSeries ? scope : 'this' });
  }
  return isConfirmed || (await put({ choices: [{ label: question.verb }] })) ? targets : null;
}

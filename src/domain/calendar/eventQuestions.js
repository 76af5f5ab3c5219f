// Before an event is changed or deleted, the user says in which calendars, and how far along its
// series. An `option` is `{ copy, calendarName, scopes }`, where `scopes` are those that are safe.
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

/** The job of saving the `edited` fields. A scope that the editor has announced is not asked for. */
export const savingJob = (event, rights, edited) => ({
  verb: 'Change',
  kind: 'primary',
  effect: overwriteWarning(event, edited),
  announcedScope: announcedScope(event, rights),
});

export const DELETING_JOB = {
  verb: 'Delete',
  kind: 'danger',
  needsConfirming: true,
  effect: 'It is deleted from the calendar, for everyone who shares it.',
};

/** For a series that the store cannot make. */
export const REPEAT_ELSEWHERE = {
  title: 'Repeat it in the calendar app?',
  message:
    'On this device, only the calendar app can repeat an all-day event. The first one is saved now, and you set its repeat there.',
  choices: [{ label: 'Save and open' }],
};

const namesOf = (options) => listed(options.map((option) => option.calendarName));

function copyQuestion(options, possible) {
  const others = options.filter((option) => !possible.includes(option));
  const all = others.length > 0 ? `In ${namesOf(possible)}` : 'In all calendars';
  return {
    notes: [
      `It is in ${namesOf(options)}.`,
      others.length > 0 && `In ${namesOf(others)} it cannot be changed from here.`,
    ],
    choices: [
      ...possible.map((option) => ({ label: `Only in ${option.calendarName}`, value: [option] })),
      ...(possible.length > 1 ? [{ label: all, value: possible }] : []),
    ],
  };
}

const scopeQuestion = ({ copy, scopes }) => ({
  notes: ['This event repeats.', otherWeekdaysNote(copy)],
  choices: scopes.map((scope) => ({ label: SCOPE_LABELS[scope], value: scope })),
});

/**
 * Asks the questions that a job needs. Resolves with the chosen options, each with its `scope`; with
 * none if the job is safe in none; or with null if the user cancels.
 */
export async function chooseTargets(job, event, options, ask) {
  const put = ({ notes = [], choices }) =>
    ask({
      title: `${job.verb} “${event.title}”?`,
      message: [...notes, job.effect].filter(Boolean).join(' '),
      choices: choices.map((choice) => ({ ...choice, kind: job.kind })),
    });

  let chosen = options.filter(({ scopes }) => scopes.length > 0);
  if (chosen.length === 0) return [];
  if (options.length > 1) chosen = await put(copyQuestion(options, chosen));
  else if (job.needsConfirming && !event.repeats) {
    chosen = await put({ choices: [{ label: job.verb, value: chosen }] });
  }
  if (!chosen) return null;

  const targets = [];
  let answer = job.announcedScope;
  for (const option of chosen) {
    const isSeries = option.copy.repeats && option.copy.isWritable;
    if (isSeries && !option.scopes.includes(answer)) answer = await put(scopeQuestion(option));
    if (isSeries && !answer) return null;
    targets.push({ ...option, scope: isSeries ? answer : 'this' });
  }
  return targets;
}

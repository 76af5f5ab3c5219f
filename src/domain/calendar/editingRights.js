// What the editor offers for an event, given what its store can do safely.
import { listed } from '../../utils/text';
import { weekdayName } from '../../utils/weekdays';
import { copiesOf } from './copies';
import { allowedScopes } from './seriesScopes';

const NEW_EVENT = {
  text: true,
  times: true,
  allDay: true,
  rule: true,
  calendar: true,
  remove: false,
};

/** Which parts of an event, or of a new one, can be changed in at least one of its copies. */
export function editingRights(event, traits) {
  if (!event) return NEW_EVENT;
  const allowed = copiesOf(event)
    .filter((copy) => copy.isWritable)
    .map((copy) => allowedScopes(copy, traits));
  const may = (change) => allowed.some((scopes) => scopes[change].length > 0);
  return {
    text: may('text') && !event.isPrivate,
    times: may('times'),
    allDay: may('allDay'),
    rule: may('rule'),
    calendar: may('calendar') && !event.copies,
    remove: may('remove'),
    isReadOnly: allowed.length === 0,
    isWholeSeries: may('text') && allowed.every(({ text }) => text.join() === 'all'),
    needsCalendarApp: allowed.length > 0 && !(may('times') && may('remove')),
  };
}

function copyMoveRefusal(copy, title, traits) {
  if (!copy.isWritable) {
    const message = `“${title}” is in a read-only calendar, so it cannot be moved.`;
    return { message, offersCalendarApp: false };
  }
  if (copy.isInvited) {
    const message = `“${title}” is someone else’s invitation, so only they can move it.`;
    return { message, offersCalendarApp: true };
  }
  if (allowedScopes(copy, traits).times.includes('this')) return null;
  const message = `On this device, only the calendar app can change one date of “${title}”.`;
  return { message, offersCalendarApp: true };
}

/** Why none of an event's copies can be moved or handed over for one date, or null if one can. */
export const moveRefusal = (event, traits) =>
  copiesOf(event).every((copy) => copyMoveRefusal(copy, event.title, traits))
    ? copyMoveRefusal(event, event.title, traits)
    : null;

const pluralDays = (weekdays) => listed(weekdays.map((weekday) => `${weekdayName(weekday)}s`));

/** For a store that keeps each weekday of a rule as a series of its own. */
export const otherWeekdaysNote = ({ rule }) =>
  rule?.otherWeekdays &&
  `This is the series of the ${pluralDays(rule.weekdays)}; the ${pluralDays(rule.otherWeekdays)} stay as they are.`;

function seriesNotes(event, rights) {
  if (rights.isWholeSeries) {
    const jobs = rights.remove ? 'Skip one, or change the time,' : 'Move or delete it';
    return [
      `A change here is for all events of the series. ${jobs} in the calendar app.`,
      otherWeekdaysNote(event),
    ];
  }
  if (!event.isDetached) return [];
  return [
    'This event differs from its series, so a change here affects only this one.',
    rights.needsCalendarApp && 'Delete it in the calendar app.',
  ];
}

/** The scope that the editor has told the user of already, so that saving need not ask. */
export function announcedScope(event, rights) {
  if (rights.isWholeSeries) return 'all';
  return event.isDetached ? 'this' : undefined;
}

/** Why the editor offers less than usual for an event. It is empty if it offers everything. */
export const explainLimits = (event, rights) =>
  [
    event.isPrivate && 'This event is private, so its title, location and notes are hidden here.',
    rights.isReadOnly &&
      'This calendar is read-only. You can still choose the members; that is kept on this device.',
    ...seriesNotes(event, rights),
  ]
    .filter(Boolean)
    .join(' ');

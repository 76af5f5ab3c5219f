// A favourite or a sentence fills a new event's form. `chosen` holds the fields that the user set
// by hand, and those stay. What an earlier favourite or sentence filled in goes.
import { unique } from '../../utils/collections';
import { formatMinutes } from '../../utils/format';
import { comparable } from '../../utils/text';
import { namesOf, peopleOf } from '../family/members';
import { identityOf, suitsMembers } from './calendarLinks';
import { knownMemberIds } from './events';
import { lengthOf, spanFields, timeFields, withEndDaySettled } from './eventTimes';
import { ruleStartingOn } from './repeatForm';

/** What tapping a slot in the Week has chosen already. */
export const chosenBySlot = ({ minutes, memberId }) => ({
  startMinutes: minutes,
  memberIds: memberId ? [memberId] : undefined,
});

/** The notes stay out of a favourite, because favourites are shared with other devices. */
export const favoriteOf = (form, memberIds, calendar) => ({
  kind: 'event',
  label: form.title,
  payload: JSON.stringify({
    memberIds,
    allDay: form.allDay,
    startMinutes: form.startMinutes,
    length: lengthOf(form),
    location: form.location,
    // A calendar's id means nothing on another device.
    calendar: calendar && identityOf(calendar),
  }),
});

/**
 * Whose a favourite event is and when, which tells it from others of its name. Null for one from
 * another device that cannot be read, which then goes by its name alone.
 */
export function occasionOf(favorite, aliases) {
  try {
    const { memberIds, allDay, startMinutes } = JSON.parse(favorite.payload);
    return {
      memberIds: unique(knownMemberIds(memberIds, aliases)).sort(),
      startMinutes: allDay ? null : startMinutes,
    };
  } catch {
    return null;
  }
}

/** What a favourite is called among `favorites`. Namesakes add whose they are, and when. */
export function favoriteName(favorite, favorites, { aliases, members, hour12 }) {
  const namesakes = favorites.filter((one) => comparable(one.label) === comparable(favorite.label));
  const occasion = namesakes.length > 1 && occasionOf(favorite, aliases);
  if (!occasion) return favorite.label;
  const { memberIds, startMinutes } = occasion;
  const time = Number.isFinite(startMinutes) ? formatMinutes(startMinutes, hour12) : 'all day';
  return `${favorite.label} (${namesOf(peopleOf(memberIds, members))}, ${time})`;
}

function timesOfFavorite(usual, form, chosen) {
  if ('endMinutes' in chosen || 'endDay' in chosen) return {};
  const hasChosenTime = chosen.startMinutes !== undefined && !usual.allDay;
  const startMinutes = hasChosenTime ? chosen.startMinutes : usual.startMinutes;
  return {
    allDay: chosen.allDay ?? usual.allDay,
    ...withEndDaySettled(spanFields(form.startDay, startMinutes, usual.length)),
  };
}

/** `calendars` are those that can take the event, and `owners` their members. */
export function fieldsOfFavorite(favorite, form, chosen, { aliases, calendars, owners }) {
  const usual = JSON.parse(favorite.payload);
  const memberIds = chosen.memberIds?.length
    ? chosen.memberIds
    : knownMemberIds(usual.memberIds, aliases);
  const calendar = calendars.find(
    (one) => identityOf(one) === usual.calendar && suitsMembers(one, owners, memberIds),
  );
  return {
    title: favorite.label,
    memberIds,
    location: chosen.location || (usual.location ?? ''),
    calendarId: chosen.calendarId ?? calendar?.id ?? null,
    rule: chosen.rule ? form.rule : null,
    ...timesOfFavorite(usual, form, chosen),
  };
}

/** A sentence that names one day and nothing of its time leaves a time that was set by hand. */
function timesOfSentence(draft, form, chosen) {
  const times = timeFields(draft);
  const hasChosenEnd = 'endMinutes' in chosen;
  const hasChosenTime = !chosen.allDay && (chosen.startMinutes !== undefined || hasChosenEnd);
  if (draft.saysTime || !hasChosenTime || times.endDay > times.startDay) return times;
  const length = lengthOf(hasChosenEnd ? form : times);
  const span = spanFields(times.startDay, chosen.startMinutes ?? form.startMinutes, length);
  return withEndDaySettled({ allDay: false, ...span });
}

/** `draft` is what a sentence was read as. What it names outranks what was chosen. */
export function fieldsOfSentence(draft, form, chosen) {
  const times = timesOfSentence(draft, form, chosen);
  const chosenRule = chosen.rule ? ruleStartingOn(form, times.startDay) : null;
  return {
    title: draft.title,
    memberIds: draft.memberIds.length > 0 ? draft.memberIds : (chosen.memberIds ?? []),
    location: chosen.location ?? '',
    calendarId: chosen.calendarId ?? null,
    rule: draft.rule ?? chosenRule,
    ...times,
  };
}

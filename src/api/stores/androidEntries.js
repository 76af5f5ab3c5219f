// On Android expo-calendar tells only a rule's frequency, interval and end, so a rule is known in
// full only if this device made it. In Turkish it loses the frequency of a daily rule, and
// reads a plain daily one as no rule at all.
import { ALL_DAY_ENCODINGS } from '../../domain/calendar/allDay';
import { isRuleDay, nthRuleDay } from '../../domain/calendar/recurrence';
import { readEntry } from '../../domain/calendar/storedEvents';
import { asCustom, readPattern } from '../../domain/calendar/storedRules';
import { groupBy } from '../../utils/collections';
import { dayOf } from '../../utils/days';
import { readRecords } from '../storage';

const UNKNOWN_SERIES = { repeats: true, rule: asCustom({ interval: 1, until: null }) };

/** The rule that this device gave the entry's series, if the entry still fits it. */
function madeRule({ calendarId, start, allDay, rule }, made) {
  if (made?.calendarId !== calendarId || allDay) return null;
  const [firstDay, day] = [dayOf(Date.parse(made.startDate)), dayOf(start)];
  const pattern = readPattern(made, firstDay);
  const fits =
    (rule.frequency ?? 'daily') === made.frequency &&
    rule.interval === made.interval &&
    isRuleDay(pattern, firstDay, day);
  if (!fits) return null;
  const { otherWeekdays } = made;
  return { ...pattern, ...(otherWeekdays.length > 0 && { otherWeekdays }) };
}

function readAndroidRule(entry, { occurrence }, made) {
  const rule = madeRule(entry, made);
  if (!rule) return asCustom(entry.rule);
  const firstDay = dayOf(Date.parse(made.startDate));
  return { ...rule, until: occurrence ? nthRuleDay(rule, firstDay, occurrence) : entry.rule.until };
}

export async function entryReader({ id: calendarId }, events) {
  const { records } = await readRecords('madeSeries');
  const madeById = new Map(records.map((made) => [made.id, made]));
  const eventsById = groupBy(events, (event) => event.id);
  return (event) => {
    const entry = readEntry(event, calendarId, ALL_DAY_ENCODINGS.utc);
    if (entry.rule) {
      return {
        ...entry,
        rule: readAndroidRule(entry, event.recurrenceRule, madeById.get(entry.id)),
      };
    }
    return eventsById.get(entry.id).length > 1 ? { ...entry, ...UNKNOWN_SERIES } : entry;
  };
}

/** An entry that looks single is an occurrence if its stored event has other dates. */
export async function inspectEntry(api, { event, entry }) {
  if (entry.repeats) return entry;
  const stored = await api.ExpoCalendarEvent.get(entry.id);
  const isSingle = stored.startDate === event.startDate && stored.endDate === event.endDate;
  return isSingle ? entry : { ...entry, ...UNKNOWN_SERIES };
}

// Whatever is asked of any store, it is done exactly or refused. Every date that the user did not
// touch is as it was, or was named in the question.
import fc from 'fast-check';
import { CALENDAR_STORES, eventInA } from '../../test/calendarStores';
import { device } from '../../test/device';
import { markedMemberIds, notesWithMembers, splitMarker } from '../domain/calendar/markers';
import { withWeekStart } from '../domain/calendar/recurrence';
import { changedFields, toggled } from '../utils/collections';
import { dayOf, daysBetween, instantOf, rangeOfDays, shiftDay } from '../utils/days';
import { DAY_MS } from '../utils/zones';

/** Each zone with a Saturday that comes a week before its clocks change. */
const HOMES = [
  ['Europe/London', '2027-03-20'],
  ['Europe/London', '2027-10-23'],
  ['America/New_York', '2027-03-06'],
  ['America/Santiago', '2027-08-28'],
  ['Australia/Sydney', '2027-09-25'],
  ['Asia/Kathmandu', '2027-03-20'],
];
const LOCALES = ['en', 'tr', 'ar-EG', 'fa', 'mr', 'my'];
const DAYS_CHECKED = 29;
const UNTOUCHED = { alarms: [{ relativeOffset: -15 }], reply: 'accepted', availability: 'free' };

const often = (value, ...others) => fc.constantFrom(...others.map(() => value), ...others);

const texts = {
  title: fc.constantFrom('Swim', 'Çay 🍵', 'Dentist'),
  location: fc.constantFrom('', 'Pool', 'High Street 1\nLeeds'),
};
const NOTES = ['', '<p>Bring <b>kit</b></p>', '[Meal: Vegetarian]'];
const anEvent = fc.record({
  ...texts,
  notes: fc.constantFrom(...NOTES, 'A\r\n[family: ana]'),
  hours: fc.constantFrom([10, 11], [20, 25], [20, 26]),
  ends: fc.boolean(),
  pattern: fc.constantFrom(
    { frequency: 'weekly' },
    { frequency: 'weekly', daysOfTheWeek: [{ dayOfTheWeek: 1 }, { dayOfTheWeek: 7 }] },
    { frequency: 'weekly', daysOfTheWeek: [{ dayOfTheWeek: 4 }, { dayOfTheWeek: 7 }] },
    { frequency: 'daily' },
    { frequency: 'daily', interval: 3 },
    null,
  ),
});
const anEdit = fc.record({
  zone: often(null, 'Europe/Istanbul', 'Pacific/Auckland'),
  pick: fc.nat(11),
  scope: fc.constantFrom('following', 'following', 'following', 'this', 'this', 'all'),
  isDelete: fc.constantFrom(false, false, false, false, false, true),
  texts: fc.record({ ...texts, note: fc.constantFrom(...NOTES) }, { requiredKeys: [] }),
  member: often(null, 'ana', 'tom'),
  hours: often(null, 'all day', [10, 12], [9, 11], [18, 24]),
  days: fc.constantFrom(0, 0, 0, 0, 0, 0, 1, -1, 7),
  repeat: often(null, 'never', 'interval'),
});

/** What the family sees of an entry, apart from its times. */
function detailsOf({ title, location, notes }) {
  const marker = splitMarker(notes);
  return { title, location, note: marker.text, members: markedMemberIds(marker) ?? [] };
}

function timesFor({ hours, days }, entry) {
  const day = shiftDay(dayOf(entry.start), days);
  if (hours === 'all day') return { ...rangeOfDays(day), allDay: true };
  const [start, end] = (hours ?? [14, 15]).map((hour) => instantOf(day, hour * 60));
  return { start, end, allDay: false };
}

/** As in the editor, only what differs is sent, and a new repeat goes from this date on. */
function changesFor(edit, entry, scope) {
  const { note, members, ...plain } = { ...detailsOf(entry), ...edit.texts };
  const changes = changedFields(entry, { ...entry, ...plain });
  if (edit.member || note !== detailsOf(entry).note) {
    changes.notes = notesWithMembers(note, edit.member ? toggled(members, edit.member) : members);
  }
  const times = timesFor(edit, entry);
  const isMoved = times.start !== entry.start || times.end !== entry.end;
  if ((edit.hours || edit.days) && isMoved) Object.assign(changes, times);
  if (scope !== 'following' || edit.days) return changes;
  if (edit.repeat === 'never') changes.rule = null;
  if (edit.repeat === 'interval' && entry.rule?.weekdays) {
    changes.rule = withWeekStart({ ...entry.rule, interval: 3 - entry.rule.interval });
  }
  return changes;
}

const lineOf = ({ start, end, allDay, title, notes, location }) =>
  JSON.stringify([new Date(start), new Date(end), allDay, title, notes, location]);
const linesOf = (entries) => entries.map(lineOf).sort();

const clockIn = (timeZone, instant) =>
  new Date(instant).toLocaleTimeString('en-GB', { timeZone, timeStyle: 'short' });

/** Whether a later date has kept what was not edited, and what was its own, and taken the rest. */
function hasFollowed(after, before, target, edited) {
  const [own, former, wanted, got] = [before, target, edited, after].map(detailsOf);
  const textsHold = ['title', 'location', 'note'].every((name) => {
    const takesEdit = wanted[name] !== former[name] && own[name] === former[name];
    // A date's own text can be the same as that of another part of its series.
    const mayEither = before.isDetached && wanted[name] !== former[name];
    return (
      got[name] === (takesEdit ? wanted : own)[name] ||
      (mayEither && [own[name], wanted[name]].includes(got[name]))
    );
  });
  const membersHold = ['ana', 'tom'].every((id) => {
    const [had, wants, has, gets] = [former, wanted, own, got].map(({ members }) =>
      members.includes(id),
    );
    return gets === (had === wants ? has : wants) || (before.isDetached && gets === has);
  });
  const keepsTimes = after.start === before.start && after.end === before.end;
  if (edited.start === target.start && edited.end === target.end)
    return textsHold && membersHold && keepsTimes;
  const timesHold =
    edited.start === target.start && edited.allDay === target.allDay
      ? after.start === before.start
      : Math.abs(after.start - before.start) <= DAY_MS + DAY_MS / 24 &&
        after.allDay === edited.allDay &&
        (after.allDay ||
          clockIn(after.zone, after.start) === clockIn(after.zone, edited.start) ||
          clockIn(after.zone, after.start) !== clockIn(after.zone, after.start - DAY_MS));
  return textsHold && membersHold && (timesHold || (before.isDetached && keepsTimes));
}

describe.each(CALENDAR_STORES)('the $name store', ({ adapter, fill, list, stored }) => {
  /** Only the built-in store knows the parts of a split series as one. */
  async function read(firstDay) {
    const entries = await list(shiftDay(firstDay, -10), DAYS_CHECKED + 30);
    const records = stored();
    return entries.map((entry) => {
      const record = records.find(({ id }) => id === entry.id);
      return { ...entry, origin: record.origin, zone: record.timeZone, ends: record.ends };
    });
  }
  const isSameSeries = (a, b) =>
    a.id === b.id || (adapter.traits.isBuiltIn && a.repeats && a.origin === b.origin);

  /** Resolves with the kinds of edit that the store carried out. */
  async function checkEdit(edit, firstDay) {
    const before = await read(firstDay);
    const checked = before.filter(({ start }) => dayOf(start) <= shiftDay(firstDay, DAYS_CHECKED));
    if (checked.length === 0) return [];
    const target = checked[edit.pick % checked.length];
    const scope = target.repeats ? edit.scope : 'this';
    const changes = edit.isDelete ? {} : changesFor(edit, target, scope);
    const named = scope === 'following' ? await adapter.replacedChanges(target, () => changes) : [];
    const [{ reason }] = await Promise.allSettled([
      edit.isDelete
        ? adapter.deleteEntry(target, scope)
        : adapter.updateEntry(target, () => changes, scope),
    ]);
    const after = await read(firstDay);
    if (reason) {
      expect(reason.message).toMatch('in the calendar app');
      expect(target.repeats).toBe(true);
      expect(after).toEqual(before);
      return ['refused'];
    }

    const edited = { ...target, ...changes };
    if (scope !== 'following') {
      const isReached = (one) => (scope === 'all' ? isSameSeries(one, target) : one === target);
      const expected = before.flatMap((one) =>
        isReached(one) ? (edit.isDelete ? [] : { ...one, ...changes }) : one,
      );
      expect(linesOf(after)).toEqual(linesOf(expected));
      return [scope];
    }

    const later = before.filter(
      (one) => one !== target && isSameSeries(one, target) && one.start >= target.start,
    );
    const others = before.filter((one) => one !== target && !later.includes(one));
    const isNamed = ({ start }) =>
      named.some(
        ({ day, andFollowing }) =>
          day === dayOf(start) || (andFollowing && day <= shiftDay(dayOf(start), 1)),
      );
    const rest = [...after];
    const take = (entry) => {
      const at = rest.findIndex(
        (one) => one.origin === entry.origin && lineOf(one) === lineOf(entry),
      );
      return at >= 0 && rest.splice(at, 1);
    };
    // A date that was moved across or beside this one may count as earlier or as later.
    const hasCrossed = (one) =>
      isSameSeries(one, target) &&
      (one.originalStart < target.originalStart !== one.start < target.start ||
        (one.id !== target.id && dayOf(one.start) === dayOf(target.start)));
    expect(
      linesOf(
        others.filter(
          (one) => !take(one) && !hasCrossed(one) && !(isSameSeries(one, target) && isNamed(one)),
        ),
      ),
    ).toEqual([]);
    if (!edit.isDelete) expect(take(edited) ? 'saved' : lineOf(edited)).toBe('saved');
    if (edit.isDelete || changes.rule === null) {
      const left = later.filter(
        (one) => !hasCrossed(one) && one.originalStart > target.originalStart,
      );
      expect(linesOf(left.filter(take))).toEqual([]);
    }
    if (edit.isDelete) return ['delete'];

    const isMoved = dayOf(edited.start) !== dayOf(target.start);
    const mustStay = (one) => {
      if (isNamed(one) || hasCrossed(one) || !checked.includes(one)) return false;
      if (one.isDetached || !('rule' in changes)) return true;
      return changes.rule !== null && daysBetween(dayOf(target.start), dayOf(one.start)) % 14 === 0;
    };
    const lost = later
      .filter(mustStay)
      .filter((one) =>
        isMoved
          ? one.isDetached && !rest.some((other) => other.isDetached && other.origin === one.origin)
          : !rest.some(
              (other) => other.origin === one.origin && hasFollowed(other, one, target, edited),
            ),
      );
    expect(linesOf(lost)).toEqual([]);
    if (target.ends && !isMoved && !('rule' in changes)) expect(after).toHaveLength(before.length);
    return [
      'following',
      edit.zone && 'another zone',
      'rule' in changes && edit.repeat,
      named.length > 0 && 'named',
    ];
  }

  test('an earlier time does not bring back a date that another app cut off', async () => {
    const recurrenceRule = {
      frequency: 'daily',
      interval: 3,
      endDate: '2027-06-18T08:59:59.000Z',
    };
    fill([eventInA('Swim', { recurrenceRule })]);
    const edit = { pick: 0, scope: 'following', texts: {}, hours: [9, 11], days: 0 };
    await checkEdit(edit, '2027-06-15');
    expect(await read('2027-06-15')).toHaveLength(1);
  });

  test('after any edits, what was asked for reads back, and the rest is as it was or was named', async () => {
    const done = [];
    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom(...HOMES),
        fc.constantFrom(...LOCALES),
        fc.array(anEvent, { minLength: 1, maxLength: 2 }),
        fc.array(anEdit, { minLength: 2, maxLength: 6 }),
        async ([home, day], locale, events, edits) => {
          setTimeZone(home);
          device.locale = locale;
          const dateAt = (hour) => new Date(instantOf(day, hour * 60)).toISOString();
          const toStored = ({ hours, pattern, ...fields }, origin) =>
            eventInA(`event ${origin}`, {
              ...UNTOUCHED,
              ...fields,
              origin,
              timeZone: home,
              startDate: dateAt(hours[0]),
              endDate: dateAt(hours[1]),
              recurrenceRule: pattern && {
                ...pattern,
                ...(fields.ends && { endDate: dateAt(24 * 22) }),
              },
            });
          fill(events.map(toStored));
          expect((await list(day)).map(detailsOf)).toEqual(
            expect.arrayContaining(events.map(detailsOf)),
          );
          for (const edit of edits) {
            setTimeZone(edit.zone ?? home);
            done.push(...(await checkEdit(edit, day)));
          }
          for (const event of stored()) expect(event).toMatchObject(UNTOUCHED);
        },
      ),
      { numRuns: 100 },
    );
    const kinds = adapter.traits.editsOneOccurrence
      ? ['this', 'following', 'delete', 'never', 'interval', 'another zone', 'named']
      : ['this', 'all', 'refused'];
    const rare = kinds.filter((kind) => done.filter((one) => one === kind).length < 3);
    expect(rare).toEqual([]);
  });
});

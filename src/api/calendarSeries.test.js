// What every store promises for series, as far as its traits go.
import { CALENDAR_STORES, eventInA, failAtStep, timesOn, whenOf } from '../../test/calendarStores';
import { describeReplaced } from '../domain/calendar/repeatText';
import { dayOf, rangeOfDays, shiftDay } from '../utils/days';

const every = (frequency, fields) => ({ frequency, interval: 1, until: null, ...fields });
const weekly = (weekdays, fields) => every('weekly', { weekdays, ...fields });
const TERM = weekly([4], { until: '2027-11-18' });

describe.each(CALENDAR_STORES)('the $name store', ({ adapter, fill, list, stored }) => {
  const {
    editsOneOccurrence,
    repeatsAllDay,
    seriesPerWeekday,
    setsWeekStart,
    switchesAllDayInSeries,
  } = adapter.traits;

  const create = (rule, day = '2027-10-07', times = timesOn(day, '16:00', '17:00')) =>
    adapter.createEntry('a', { title: 'Swim', notes: '[family: cleo]', ...times, rule });
  const createAllDay = (rule, day) => create(rule, day, { ...rangeOfDays(day), allDay: true });
  const on = async (day) => (await list(day))[0];
  const change = async (day, changes, scope) =>
    adapter.updateEntry(await on(day), () => changes, scope);
  const remove = async (day, scope) => adapter.deleteEntry(await on(day), scope);
  const autumn = () => list('2027-10-01', 92);
  const daysOf = (entries) => entries.map(({ start }) => dayOf(start).slice(5)).join(' ');

  beforeEach(() => void fill());

  test.each([
    ['daily', every('daily', { until: '2027-10-09' }), '10-07 10-08 10-09'],
    ['Sundays', weekly([7], { until: '2027-10-17' }), '10-10 10-17'],
    ['Mon and Thu', weekly([1, 4], { until: '2027-10-18' }), '10-07 10-11 10-14 10-18'],
    ['Mon and Thu for a day', weekly([1, 4], { until: '2027-10-07' }), '10-07'],
    [
      'every two weeks',
      weekly([1, 4], { interval: 2, until: '2027-11-01' }),
      '10-07 10-18 10-21 11-01',
    ],
    ['monthly', every('monthly'), '10-07 11-07 12-07'],
  ])('repeats: %s', async (name, rule, days) => {
    const first = await create(rule);
    const entries = await autumn();
    expect(daysOf(entries)).toBe(days);
    expect(first.key).toBe(entries[0].key);
    for (const entry of entries) expect(whenOf(entry)).toMatch(/16:00-17:00$/);
  });

  test('counts a fortnight from Sunday, or refuses to', async () => {
    const creating = create(weekly([4, 7], { interval: 2, weekStart: 7 }), '2027-06-13');
    await (setsWeekStart ? creating : expect(creating).rejects.toThrow('calendar app'));
    expect(daysOf(await list('2027-06-13', 21))).toBe(
      setsWeekStart ? '06-13 06-17 06-27 07-01' : '',
    );
  });

  test('skips the months and the years that lack the date', async () => {
    const rule = every('monthly', { until: '2027-05-31' });
    await create(rule, '2027-01-31');
    await create(every('yearly'), '2028-02-29');
    expect(daysOf(await list('2027-01-01', 365))).toBe('01-31 03-31 05-31');
    expect((await on('2027-03-31')).rule).toEqual(rule);
    expect(await list('2029-01-01', 365)).toEqual([]);
    expect(daysOf(await list('2032-01-01', 365))).toBe('02-29');
  });

  test('writes a real series, and reads its rule back', async () => {
    await create(weekly([4, 7]));
    expect(stored()).toHaveLength(seriesPerWeekday ? 2 : 1);
    const rule = seriesPerWeekday ? weekly([7], { otherWeekdays: [4] }) : weekly([4, 7]);
    expect(await on('2027-10-17')).toMatchObject({ repeats: true, isDetached: false, rule });
  });

  test('refuses a series without a date', async () => {
    await expect(create(weekly([1], { until: '2027-10-10' }))).rejects.toThrow('ends before');
    expect(stored()).toEqual([]);
  });

  test('keeps a series to the clock of the zone where it was made', async () => {
    await create(TERM);
    setTimeZone('America/New_York');
    expect((await list('2027-10-28', 15)).map(whenOf)).toEqual([
      '28 Oct 11:00-12:00',
      '4 Nov 12:00-13:00',
      '11 Nov 11:00-12:00',
    ]);
  });

  test('ends a series early, and deletes it whole from its first date', async () => {
    await create(TERM);
    await remove('2027-10-21', 'following');
    expect(daysOf(await autumn())).toBe('10-07 10-14');
    await remove('2027-10-07', 'following');
    expect(stored()).toEqual([]);
  });

  test.each([
    ['every third week', { frequency: 'weekly', interval: 3 }],
    ['ten times', { frequency: 'weekly', occurrence: 10 }],
    [
      'third Tuesdays',
      { frequency: 'monthly', daysOfTheWeek: [{ dayOfTheWeek: 3, weekNumber: 3 }] },
    ],
  ])('never rewrites a rule made elsewhere: %s', async (name, recurrenceRule) => {
    fill([eventInA('Club', { recurrenceRule })]);
    expect((await on('2027-06-15')).rule.isCustom).toBe(true);
    for (const changes of [{ rule: TERM }, timesOn('2027-06-16', '10:00', '11:00')]) {
      await expect(change('2027-06-15', changes, 'following')).rejects.toThrow('calendar app');
    }
    await change('2027-06-15', { title: 'Chess' }, editsOneOccurrence ? 'following' : 'all');
    expect(stored()).toEqual([expect.objectContaining({ title: 'Chess', recurrenceRule })]);
  });

  /** Each prepares the calendar, and resolves with the write. */
  const onTerm = (write) => async () => {
    await create(TERM);
    return write;
  };
  const writes = {
    'creating a series': () => () => create(weekly([1, 4, 6], { until: '2027-11-18' })),
    'ending a series': onTerm(() => remove('2027-10-21', 'following')),
    'deleting a series': onTerm(() => remove('2027-10-07', 'following')),
  };

  if (editsOneOccurrence) {
    const later = (day) => timesOn(day, '17:00', '18:00');
    Object.assign(writes, {
      'skipping one': onTerm(() => remove('2027-10-21', 'this')),
      'moving one': onTerm(() => change('2027-10-21', later('2027-10-21'), 'this')),
      'moving the rest': onTerm(() => change('2027-10-21', later('2027-10-21'), 'following')),
      'giving all-day ones a time': async () => {
        const [rule, scope] = switchesAllDayInSeries ? [TERM, 'following'] : [null, 'this'];
        await createAllDay(rule, '2027-10-21');
        return () => change('2027-10-21', { title: 'Gala', ...later('2027-10-22') }, scope);
      },
      'stopping the repeat': onTerm(() => change('2027-10-21', { rule: null }, 'following')),
    });

    test('a term: one week skipped, one moved, later from half-term, and ended early', async () => {
      await create(TERM);
      await remove('2027-10-14', 'this');
      const { snapshot, ...moved } = await change(
        '2027-10-21',
        timesOn('2027-10-22', '09:00', '10:00'),
        'this',
      );
      expect(await on('2027-10-22')).toEqual(moved);
      const changed = await change('2027-10-28', later('2027-10-28'), 'following');
      expect(await on('2027-10-28')).toEqual(changed);
      await remove('2027-11-11', 'following');

      const entries = await autumn();
      expect(entries.map(whenOf)).toEqual([
        '7 Oct 16:00-17:00',
        '22 Oct 09:00-10:00',
        '28 Oct 17:00-18:00',
        '4 Nov 17:00-18:00',
      ]);
      for (const { notes } of entries) expect(notes).toBe('[family: cleo]');
    });

    test.each([
      ['another weekday', later('2027-11-05'), '10-28 11-05 11-12 11-19'],
      ['another rule', { rule: weekly([6], { until: '2027-11-13' }) }, '10-28 11-06 11-13'],
      ['a later end', { rule: { ...TERM, until: '2027-11-25' } }, '10-28 11-04 11-11 11-18 11-25'],
      ['no rule', { rule: null }, '10-28 11-04'],
      ['no rule and another day', { rule: null, ...later('2027-11-06') }, '10-28 11-06'],
    ])('gives this and the following %s', async (name, changes, days) => {
      await create(TERM, '2027-10-28');
      await change('2027-11-04', changes, 'following');
      expect(daysOf(await autumn())).toBe(days);
    });

    test.each([
      ['to the next day', '10-14', '10-15', '10-11 10-15 10-18 10-22'],
      ['to the day before', '10-14', '10-13', '10-11 10-13 10-18 10-20'],
      ['past the other', '10-11', '10-15', '10-14 10-15 10-21 10-22'],
      ['onto the other', '10-11', '10-14', '10-14 10-21'],
    ])('moving one of two weekdays %s loses no date', async (name, from, to, days) => {
      await create(weekly([1, 4], { until: '2027-10-21' }), '2027-10-11');
      await change(`2027-${from}`, later(`2027-${to}`), 'following');
      expect(daysOf(await autumn())).toBe(days);
    });

    test('does not move the following back past a date, which would then be there twice', async () => {
      await create(weekly([1, 4]), '2027-10-11');
      const moving = change('2027-10-14', later('2027-10-10'), 'following');
      await expect(moving).rejects.toThrow('calendar app');
    });

    test('moving one weekday of a fortnight leaves the other in its weeks, or is refused', async () => {
      await create(weekly([1, 4], { interval: 2, until: '2027-10-28' }), '2027-10-11');
      const moving = change('2027-10-11', later('2027-10-10'), 'following');
      await (setsWeekStart ? moving : expect(moving).rejects.toThrow('calendar app'));
      expect(daysOf(await autumn())).toBe(
        setsWeekStart ? '10-10 10-14 10-24 10-28' : '10-11 10-14 10-25 10-28',
      );
    });

    test.each([
      ['this', '10-07 10-14 10-21', [false, true, false]],
      ['following', '10-07 10-14 10-21', [false, true, true]],
    ])(
      'switches All day for %s, or leaves that to the calendar app',
      async (scope, days, flags) => {
        await create(weekly([4], { until: '2027-10-21' }));
        const switching = change(
          '2027-10-14',
          { ...rangeOfDays('2027-10-14'), allDay: true },
          scope,
        );
        await (switchesAllDayInSeries
          ? switching
          : expect(switching).rejects.toThrow('calendar app'));
        const entries = await autumn();
        expect(daysOf(entries)).toBe(days);
        expect(entries.map(({ allDay }) => allDay)).toEqual(
          flags.map((flag) => flag && switchesAllDayInSeries),
        );
      },
    );

    test('a date that is moved onto another is a second event, and goes alone', async () => {
      await create(weekly([4], { until: '2027-10-21' }));
      const { snapshot, ...moved } = await change(
        '2027-10-14',
        timesOn('2027-10-21', '16:00', '17:00'),
        'this',
      );
      expect(await list('2027-10-21')).toEqual([
        expect.objectContaining({ rule: expect.anything() }),
        moved,
      ]);
      await adapter.deleteEntry(moved, 'this');
      expect(await autumn()).toMatchObject([{ isDetached: false }, { isDetached: false }]);
    });

    test('names the changed dates that another interval drops', async () => {
      await create(TERM);
      await change('2027-10-21', { notes: 'Goggles' }, 'this');
      await change('2027-11-04', timesOn('2027-11-06', '16:00', '17:00'), 'this');
      const replacedBy = async (changes) =>
        describeReplaced(
          await adapter.replacedChanges(await on('2027-10-14'), () => changes),
          '2027-10-01',
        );
      expect(await replacedBy({ rule: { ...TERM, interval: 2 } })).toBe(
        '“This and following” replaces what was changed for 21 October and 6 November.',
      );
      expect(await replacedBy({ title: 'Dive' })).toBe('');
    });

    test('a new time from another zone leaves the series on its own clock', async () => {
      await create(weekly([4], { until: '2027-12-02' }), '2027-06-03');
      setTimeZone('Europe/Istanbul');
      await change('2027-08-05', timesOn('2027-08-05', '18:30', '19:30'), 'following');
      setTimeZone('Europe/London');
      expect((await list('2027-11-25', 30)).map(whenOf)).toEqual([
        '25 Nov 16:30-17:30',
        '2 Dec 16:30-17:30',
      ]);
    });

    const night = (day, from, to) => ({
      start: Date.parse(`${day}T${from}`),
      end: Date.parse(`${shiftDay(day, 1)}T${to}`),
      allDay: false,
    });
    test.each([
      ['a new title', () => ({ title: 'Shift' }), '20 Mar 20:00-02:00'],
      ['a later start', () => night('2027-03-13', '21:00', '03:00'), '20 Mar 21:00-02:00'],
      ['a move', () => night('2027-03-13', '20:30', '03:30'), '20 Mar 20:30-02:30'],
    ])(
      '%s from the night of a clock change spares the later nights',
      async (name, changes, when) => {
        setTimeZone('America/New_York');
        await create(weekly([6]), '2027-03-06', night('2027-03-06', '20:00', '02:00'));
        await change('2027-03-13', changes(), 'following');
        expect(whenOf(await on('2027-03-20'))).toBe(when);
      },
    );

    test('takes back a change of one date', async () => {
      await create(TERM);
      const before = (await autumn()).map(whenOf);
      const { snapshot } = await change('2027-10-14', later('2027-10-15'), 'this');
      await adapter.restoreEntry(snapshot);
      expect((await autumn()).map(whenOf)).toEqual(before);
    });

    test('keeps the last date of a rule that ends at its last start', async () => {
      const endDate = new Date('2027-06-22T10:00').toISOString();
      fill([eventInA('Club', { recurrenceRule: { frequency: 'weekly', endDate } })]);
      await change('2027-06-15', later('2027-06-15'), 'following');
      expect(daysOf(await list('2027-06-15', 30))).toBe('06-15 06-22');
    });

    test('makes a single event repeat', async () => {
      await create(null, '2027-11-04');
      await change('2027-11-04', { rule: TERM });
      expect(daysOf(await autumn())).toBe('11-04 11-11 11-18');
    });
  } else {
    writes['renaming a series'] = onTerm(() => change('2027-10-21', { title: 'Gala' }, 'all'));

    test('leaves skipping and moving to the calendar app', async () => {
      await create(TERM);
      const before = stored();
      await expect(remove('2027-10-14', 'this')).rejects.toThrow('calendar app');
      for (const scope of ['this', 'following', 'all']) {
        const moving = change('2027-10-14', timesOn('2027-10-14', '17:00', '18:00'), scope);
        await expect(moving).rejects.toThrow('calendar app');
      }
      expect(stored()).toEqual(before);
    });
  }

  test.each(['Pacific/Auckland', 'America/Los_Angeles'])(
    'keeps an all-day series to its days in %s, or refuses it',
    async (zone) => {
      setTimeZone(zone);
      const rule = every('daily', { until: '2027-10-09' });
      const creating = createAllDay(rule, '2027-10-08');
      await (repeatsAllDay ? creating : expect(creating).rejects.toThrow('calendar app'));
      const days = repeatsAllDay ? ['2027-10-08', '2027-10-09'] : [];
      expect(await autumn()).toMatchObject(days.map((day) => ({ ...rangeOfDays(day), rule })));
    },
  );

  test.each(Object.keys(writes))('a failure at any step of %s changes nothing', async (name) => {
    const shown = async () => (await autumn()).map((entry) => `${entry.title} ${whenOf(entry)}`);
    const write = await writes[name]();
    const before = await shown();
    for (let step = 1; ; step++) {
      const wasReached = failAtStep(step);
      const [{ status }] = await Promise.allSettled([write()]);
      if (!wasReached()) break;
      expect([step, status, await shown()]).toEqual([step, 'rejected', before]);
    }
    expect(await shown()).not.toEqual(before);
  });
});

import fc from 'fast-check';
import { describeDraft, table } from '../../../test/labelled/drafts';
import { causeOfRefusal, parseEvent } from './parseEvent';

const members = ['Zoë', 'Max', 'May', 'Mum', 'Dad', 'Will'].map((name) => ({ id: name, name }));

const OPTIONS = { now: new Date(2027, 5, 9, 10), members, dayFirst: true };

/** Reads the text on Wednesday 9 June 2027 at 10:00. */
const parse = (text, options) => parseEvent(text, { ...OPTIONS, ...options });

const DAYS = table(`
  swim practice Thursday 4pm => swim practice | 10 Jun 16:00-17:00
  bins tmrw => bins | 10 Jun before 11 Jun
  vet the day after tomorrow => vet | 11 Jun before 12 Jun
  haircut this Friday => haircut | 11 Jun before 12 Jun
  haircut next Friday => haircut | 18 Jun before 19 Jun
  haircut Monday next week => haircut | 14 Jun before 15 Jun
  panto Christmas Eve 2pm => panto | 24 Dec 14:00-15:00
  haircut a week on Friday => haircut | 18 Jun before 19 Jun
  jabs in 3 days => jabs | 12 Jun before 13 Jun
  jabs in two weeks at 9am => jabs | 23 Jun 9:00-10:00
  yoga Wednesday 9am => yoga | 16 Jun 9:00-10:00
  yoga Wednesday 6pm => yoga | 9 Jun 18:00-19:00
  MOT on the 14th => MOT | 14 Jun before 15 Jun
  MOT 18th between 9 and 11 => MOT | 18 Jun 9:00-11:00
  MOT on the 31st => MOT | 31 Jul before 1 Aug
  rent 1st of next month => rent | 1 Jul before 2 Jul
  term starts Sept 3rd => term starts | 3 Sep before 4 Sep
  gala Monday 14th of June, 2027 at 2 => gala | 14 Jun 14:00-15:00
  gala 2027-07-01 18:00 => gala | 1 Jul 18:00-19:00
  gala 2027-07-01T18:00 => gala | 1 Jul 18:00-19:00
  gala 3/4 => gala | 3 Apr 2028 before 4 Apr 2028
  leap party 29 Feb => leap party | 29 Feb 2028 before 1 Mar 2028
  camp 14-16 June => camp | 14 Jun before 17 Jun
  camp 14–16 August => camp | 14 Aug before 17 Aug
  camp June 14-16 => camp | 14 Jun before 17 Jun
  camp from 28 Dec to 2 Jan => camp | 28 Dec before 3 Jan 2028
  camp Mon-Fri next week => camp | 14 Jun before 19 Jun
  camp Saturday and Sunday => camp | 12 Jun before 14 Jun
  camp this weekend => camp | 12 Jun before 14 Jun
  camp Friday for 3 days => camp | 11 Jun before 14 Jun
  camp Fri 6pm to Sun 4pm => camp | 11 Jun 18:00-13 Jun 16:00
  fair twenty-fourth of May => fair | 24 May 2028 before 25 May 2028
  fair July thirtieth => fair | 30 Jul before 31 Jul
  fair on the thirteenth at 2 => fair | 13 Jun 14:00-15:00
  builders until Friday => builders | 9 Jun before 12 Jun
`);

const TIMES = table(`
  piano half past 4 => piano | 9 Jun 16:30-17:30
  piano Friday quarter to five => piano | 11 Jun 16:45-17:45
  piano Friday at ten to four => piano | 11 Jun 15:50-16:50
  piano Friday 4-5:30pm => piano | 11 Jun 16:00-17:30
  piano Friday 11-1pm => piano | 11 Jun 11:00-13:00
  piano Friday from 9 to 11 => piano | 11 Jun 9:00-11:00
  piano Friday between 2 and 4 => piano | 11 Jun 14:00-16:00
  piano at 4 on Friday until 6 => piano | 11 Jun 16:00-18:00
  piano Friday 06:30 => piano | 11 Jun 6:30-7:30
  piano Friday 1630 => piano | 11 Jun 16:30-17:30
  piano Friday 4 p.m. for 45 mins => piano | 11 Jun 16:00-16:45
  piano Friday 4pm 1h30 => piano | 11 Jun 16:00-17:30
  piano Friday noon for an hour and a half => piano | 11 Jun 12:00-13:30
  piano Friday morning at 7 => piano | 11 Jun 7:00-8:00
  piano tonight at 8 => piano | 9 Jun 20:00-21:00
  piano today at 8 => piano | 9 Jun 20:00-21:00
  piano Friday 4pm for 1/2 hour => piano | 11 Jun 16:00-16:30
  piano 9am => piano | 10 Jun 9:00-10:00
  piano in half an hour => piano | 9 Jun 10:30-11:30
  piano 6 this evening => piano | 9 Jun 18:00-19:00
  disco Fri 8 till late => disco | 11 Jun 20:00-21:00
  dinner Friday at 8 => dinner | 11 Jun 20:00-21:00
  party Sat 10pm-1am => party | 12 Jun 22:00-13 Jun 1:00
  taxi Friday night at 1am => taxi | 12 Jun 1:00-2:00
  piano fri10am => piano | 11 Jun 10:00-11:00
  piano Friday 3;30 => piano | 11 Jun 15:30-16:30
  piano Friday at 3 30 => piano | 11 Jun 15:30-16:30
  school finishes at 1.15 on Friday => school finishes | 11 Jun 13:15-14:15
  mass Friday 12 noon St Ann's => mass St Ann's | 11 Jun 12:00-13:00
  shift Friday 8-8 => shift | 11 Jun 8:00-20:00
  work Friday 7-3 => work | 11 Jun 7:00-15:00
  night shift Friday 8-8 => night shift | 11 Jun 20:00-12 Jun 8:00
  Friday 4 swimming => swimming | 11 Jun 16:00-17:00
  feed 1 at night => feed | 10 Jun 1:00-2:00
  school concert Friday 9:30 => school concert | 11 Jun 9:30-10:30
  pick up Jo from sleepover Saturday at 10 => pick up Jo from sleepover | 12 Jun 10:00-11:00
  dinner money Friday at 9 => dinner money | 11 Jun 9:00-10:00
  book dinner Friday at 9 => book dinner | 11 Jun 9:00-10:00
  family dinner with Jo Friday at 8 => family dinner with Jo | 11 Jun 20:00-21:00
  school run Friday 3:15 => school run | 11 Jun 15:15-16:15
  school run Friday 7:45 => school run | 11 Jun 7:45-8:45
  dentist Thursday afternoon => dentist (afternoon) | 10 Jun before 11 Jun
  taxi Friday midnight => taxi | 12 Jun 0:00-1:00
`);

const TITLES = table(`
  Year 4 assembly Friday 9am => Year 4 assembly | 11 Jun 9:00-10:00
  Year 5-6 disco Friday => Year 5-6 disco | 11 Jun before 12 Jun
  U10 football sat 10 => U10 football | 12 Jun 10:00-11:00
  5k run Sunday => 5k run | 13 Jun before 14 Jun
  meeting in room 12 tomorrow 3pm => meeting in room 12 | 10 Jun 15:00-16:00
  party at 12 Oak Road Saturday => party at 12 Oak Road | 12 Jun before 13 Jun
  pay £3.50 for the trip by Friday => pay £3.50 for the trip | 11 Jun before 12 Jun
  buy sun cream Friday => buy sun cream | 11 Jun before 12 Jun
  update sat nav tomorrow => update sat nav | 10 Jun before 11 Jun
  Sunday lunch at 1 => Sunday lunch | 13 Jun 13:00-14:00
  can you add a haircut Friday => haircut | 11 Jun before 12 Jun
  coffee morning Friday 10am => coffee morning | 11 Jun 10:00-11:00
  dentist, Friday, 3pm, bring forms => dentist, bring forms | 11 Jun 15:00-16:00
  🎂 CAFÉ TRIP (FRIDAY\u00a04–5PM) => 🎂 CAFÉ TRIP | 11 Jun 16:00-17:00
`);

const NAMES = table(`
  Zoe’s dentist tues 3.30 => dentist | 15 Jun 15:30-16:30 | Zoë
  Max and Zoe swimming Friday => swimming | 11 Jun before 12 Jun | Zoë | Max
  haircut for Max on Friday => haircut | 11 Jun before 12 Jun | Max
  Max has judo Friday => judo | 11 Jun before 12 Jun | Max
  pick up Max at 3 => pick up Max | 9 Jun 15:00-16:00 | Max
  Max's 7th birthday June 14 => Max's 7th birthday | 14 Jun before 15 Jun | Max
  ring Harry's mum Friday => ring Harry's mum | 11 Jun before 12 Jun
  bus Friday for Max's trip => bus for Max's trip | 11 Jun before 12 Jun | Max
  Dad away Friday => Dad away | 11 Jun before 12 Jun | Dad
  May ballet Friday 4pm => ballet | 11 Jun 16:00-17:00 | May
  ballet May 4-5pm => ballet | 9 Jun 16:00-17:00 | May
  ballet 4 May => ballet | 4 May 2028 before 5 May 2028
  plumber will be here Friday => plumber will be here | 11 Jun before 12 Jun
`);

const REPEATS = table(`
  swim every Thursday 4pm => swim | 10 Jun 16:00-17:00 | weekly Thu
  Max judo Mondays 5 => judo | 14 Jun 17:00-18:00 | weekly Mon | Max
  yoga every Wednesday 9am => yoga | 16 Jun 9:00-10:00 | weekly Wed
  choir Tuesday evenings at 8 => choir | 15 Jun 20:00-21:00 | weekly Tue
  school run weekdays 8:15 => school run | 10 Jun 8:15-9:15 | weekly Mon Tue Wed Thu Fri
  club every Mon, Wed-Fri 3-4 => club | 9 Jun 15:00-16:00 | weekly Mon Wed Thu Fri
  work every Sat-Mon => work | 12 Jun before 13 Jun | weekly Mon Sat Sun
  piano weekly on Tue & Thu at 4 => piano | 10 Jun 16:00-17:00 | weekly Tue Thu
  bins every other Friday => bins | 11 Jun before 12 Jun | weekly/2 Fri
  cleaner fortnightly from 22 June 9am => cleaner | 22 Jun 9:00-10:00 | weekly/2 Tue
  swim every Thursday 4-5 until 20 July => swim | 10 Jun 16:00-17:00 | weekly Thu until 20 Jul
  swim Thursday 4pm until 20 July => swim | 10 Jun 16:00-17:00 | weekly Thu until 20 Jul
  Swim Thursday 4pm until March => Swim | 10 Jun 16:00-17:00 | weekly Thu until 31 Mar 2028
  swim Thursday 4pm for 6 weeks => swim | 10 Jun 16:00-17:00 | weekly Thu until 21 Jul
  swim Thursdays 4pm from September => swim | 2 Sep 16:00-17:00 | weekly Thu
  flute Monday's 4.30 starts 21 June => flute | 21 Jun 16:30-17:30 | weekly Mon
  swim Thursdays in July 4-5 => swim | 1 Jul 16:00-17:00 | weekly Thu until 31 Jul
  swim Thursdays 4pm 6 Sep to 17 Dec => swim | 9 Sep 16:00-17:00 | weekly Thu until 17 Dec
  tablets every night at 8 for 5 days => tablets | 9 Jun 20:00-21:00 | daily until 13 Jun
  camp 2-6 August 9-3 daily => camp | 2 Aug 9:00-15:00 | daily until 6 Aug
  camp 2-6 August 9-3 => camp | 2 Aug 9:00-15:00 | daily until 6 Aug
  camp every day next week => camp | 14 Jun before 15 Jun | daily until 20 Jun
  rent 1st of every month => rent | 1 Jul before 2 Jul | monthly
  Gran's birthday every Aug 30 => Gran's birthday | 30 Aug before 31 Aug | yearly
`);

const READABLE = [...DAYS, ...TIMES, ...TITLES, ...NAMES, ...REPEATS];

test.each(READABLE)('reads "%s"', (text, expected) => {
  expect(describeDraft(parse(text))).toBe(expected);
});

test.each([
  '',
  'dentist',
  'Friday at 4pm',
  'Max Friday 4pm',
  'buy sun cream',
  'dentist 31 June',
  'dentist 13/13',
  'dentist Friday 25:00',
  'dentist Friday 13pm',
  'dentist Friday 4:75',
  'dentist Friday 14 June',
  'dentist today tomorrow',
  'dentist Monday or Tuesday',
  'dentist Monday and Thursday 4pm',
  'dentist Friday 3pm 5pm',
  'dentist Friday morning 4pm',
  'dentist Friday 4-5pm for 2 hours',
  'Dad away next week',
  'school Mon-Fri 9-3',
  'dentist next month 3pm',
  'dentist Firday 3pm',
  'camp 16-14 June',
  'football Saturdy 10am',
  'camp Friday to Sundy',
  'vet tomorow week or so',
  'gala 14 Agust 3pm',
  'gala on the 14th of Jully',
  'dentist a week after tomorrow 3pm',
  'pack the day before 20 June',
  'dentist Friday after half term',
  'dentist Friday in July 3pm',
  'dentist Friday 3 or 4pm',
  'dentist Friday at 3 20',
  'dentist moved from Tuesday to Thursday',
  'call Friday 3pm EST',
  'Friday 4 cakes',
  'Dad away Friday until Christmas',
  'cinema Friday at 8',
  'flight Friday 6:30',
  'fair last Friday of June',
])('does not guess at "%s"', (text) => {
  expect(parse(text)).toBeNull();
});

test.each([
  'swim every 3 weeks Thursday 4pm',
  'swim every second Thursday 4pm',
  'swim biweekly Thursday 4pm',
  'swim evry Thursday 4pm',
  'swim twice a week from Thursday',
  'tablets twice daily from Thursday',
  'water plants every other day',
  'club first Monday of every month 7pm',
  'pay day last day of every month 9am',
  'swim Mondays 4pm and Thursdays 5pm',
  'swim every Thursday 4pm except 24 June',
  'swim every day except Sunday',
  'swim Thursdays 4pm in term time',
  'swim Thursday 4pm until half term',
  'swim Thursday until 20 July',
  'swim every Thursday 4pm until 31 June',
  'swim every Monday 4pm until 11 June',
  'swim Thursday 4pm x6',
  'swim Thursday 4pm this term',
  'swim every Thursday from Easter',
  'rent montly 1 July',
  'Dad away Friday 6pm until 20 July',
  'taxi every Friday midnight',
])('refuses the repeat in "%s"', (text) => {
  expect(parse(text)).toBeNull();
});

test.each([
  ['Dad gym Monday 6:30', 'Add am or pm to the time.'],
  ['cinema Friday at 8', 'Add am or pm to the time.'],
  ['Max Friday 4pm', 'Say what the event is.'],
  [`${'swim '.repeat(90)}Friday 4pm`, 'A sentence can have at most 400 characters.'],
  ['dentist Monday or Tuesday', undefined],
])('the cause of refusing "%s" is %j', (text, cause) => {
  expect(parse(text)).toBeNull();
  expect(causeOfRefusal(text, OPTIONS)).toBe(cause);
});

test('the form’s title serves only a sentence that has none', () => {
  expect(parse('Max Friday 4pm', { title: 'Swim' })).toMatchObject({
    title: 'Swim',
    memberIds: ['Max'],
  });
  expect(parse('piano Friday 4pm', { title: 'Swim' }).title).toBe('piano');
});

test('a rule has the fields that the editor takes, and a single event has none', () => {
  expect(parse('swim every other Sun and Mon until 20 July').rule).toEqual({
    frequency: 'weekly',
    interval: 2,
    weekdays: [1, 7],
    until: '2027-07-20',
  });
  expect(parse('walk daily').rule).toEqual({ frequency: 'daily', interval: 1, until: null });
  expect(parse('swim Thursday').rule).toBeNull();
});

test('a sentence with a repeat in it is never a single event', () => {
  const repeats = fc.constantFrom(
    ...`every week, every 3 weeks, weekly, fortnightly, each month, every other day, on Mondays,
      twice a week, every year, weekdays, quarterly, every term, daily`.split(/,\s+/),
  );
  let series = 0;
  fc.assert(
    fc.property(fc.constantFrom(...READABLE), repeats, fc.boolean(), ([text], repeat, isFirst) => {
      const draft = parse(isFirst ? `${repeat} ${text}` : `${text} ${repeat}`);
      expect(draft?.rule).not.toBeNull();
      if (draft) series += 1;
    }),
    { seed: 1, numRuns: 1000 },
  );
  expect(series).toBeGreaterThan(200);
});

test.each([
  ['dentist 9am', 'dentist | 18 Jun 9:00-10:00'],
  ['piano weekly 4pm', 'piano | 18 Jun 16:00-17:00 | weekly Fri'],
  ['dentist tomorrow 3pm', 'dentist | 10 Jun 15:00-16:00'],
])('the form’s day serves only a sentence that names none: "%s"', (text, expected) => {
  expect(describeDraft(parse(text, { day: '2027-06-18' }))).toBe(expected);
});

test('3/4 follows the date order, and 25/12 needs none', () => {
  expect(describeDraft(parse('gala 3/4', { dayFirst: false }))).toMatch('| 4 Mar 2028');
  expect(describeDraft(parse('gala 25/12', { dayFirst: false }))).toMatch('| 25 Dec');
});

test.each([
  ['en-GB', '| 3 Apr'],
  ['en-US', '| 4 Mar'],
])('the date order defaults to that of a device in %s', (locale, expected) => {
  const { DateTimeFormat } = Intl;
  const spy = jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation((_, options) => new DateTimeFormat(locale, options));
  const draft = parse('gala 3/4', { dayFirst: undefined });
  spy.mockRestore();
  expect(describeDraft(draft)).toMatch(expected);
});

test('"next Sunday" depends on the first day of the week', () => {
  expect(describeDraft(parse('gala next Sunday'))).toMatch('| 20 Jun');
  expect(describeDraft(parse('gala next Sunday', { weekStartsOn: 0 }))).toMatch('| 13 Jun');
});

test('days and times follow the wall clock when the clocks change', () => {
  setTimeZone('America/New_York');
  const now = new Date(2027, 2, 13, 23, 30).getTime();
  const { start, end } = parse('fair tomorrow', { now });
  expect([start, end]).toEqual([new Date('2027-03-14T05:00Z'), new Date('2027-03-15T04:00Z')]);
  expect(parse('fair in 2 days 9am', { now }).start).toEqual(new Date('2027-03-15T13:00Z'));
  expect(parse('fair tomorrow 2:30am', { now })).toBeNull();
});

test('letter case and spacing change nothing but the title’s case', () => {
  const gaps = fc.constantFrom('  ', '\u00a0', '\t', '\u202f', ' \n');
  fc.assert(
    fc.property(fc.constantFrom(...READABLE), gaps, ([text, expected], gap) => {
      const variant = gap + text.toUpperCase().replace(/ /g, gap) + gap;
      expect(describeDraft(parse(variant)).toUpperCase()).toBe(expected.toUpperCase());
    }),
  );
});

test('any text gives null, or a titled event that ends after it starts', () => {
  const words = fc.constantFrom(...READABLE.flatMap(([text]) => text.split(' ')));
  const jumble = fc.array(words, { maxLength: 9 }).map((parts) => parts.join(' '));
  const stutter = fc.tuple(words, fc.nat(200)).map(([word, count]) => `${word} `.repeat(count));
  let read = 0;
  fc.assert(
    fc.property(fc.oneof(jumble, stutter, fc.string({ unit: 'binary' })), (text) => {
      const draft = parse(text);
      expect(draft === null || (draft.title !== '' && draft.end > draft.start)).toBe(true);
      if (draft) read += 1;
    }),
    { seed: 1, numRuns: 3000 },
  );
  expect(read).toBeGreaterThan(100);
});

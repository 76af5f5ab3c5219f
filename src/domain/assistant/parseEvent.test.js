import { format } from 'date-fns/format';
import fc from 'fast-check';
import { parseEvent } from './parseEvent';

const members = ['Zoë', 'Max', 'May', 'Mum', 'Dad', 'Will'].map((name) => ({ id: name, name }));

/** Reads the text on Wednesday 9 June 2027 at 10:00. */
const parse = (text, options) =>
  parseEvent(text, { now: new Date(2027, 5, 9, 10), members, dayFirst: true, ...options });

function described(draft) {
  if (!draft) return null;
  const { title, start, end, allDay, memberIds } = draft;
  const day = (date) => format(date, date.getFullYear() === 2027 ? 'd MMM' : 'd MMM yyyy');
  const endDay = day(end) === day(start) ? '' : `${day(end)} `;
  const when = allDay
    ? `${day(start)} before ${day(end)}`
    : `${day(start)} ${format(start, 'H:mm')}-${endDay}${format(end, 'H:mm')}`;
  return [title, when, ...memberIds].join(' | ');
}

const table = (rows) =>
  rows
    .trim()
    .split('\n')
    .map((row) => row.trim().split(' => '));

const DAYS = table(`
  swim practice Thursday 4pm => swim practice | 10 Jun 16:00-17:00
  bins tmrw => bins | 10 Jun before 11 Jun
  vet the day after tomorrow => vet | 11 Jun before 12 Jun
  haircut this Friday => haircut | 11 Jun before 12 Jun
  haircut next Friday => haircut | 18 Jun before 19 Jun
  haircut Monday next week => haircut | 14 Jun before 15 Jun
  haircut next week => haircut | 16 Jun before 17 Jun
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
  Dad away Friday => Dad away | 11 Jun before 12 Jun | Dad
  May ballet Friday 4pm => ballet | 11 Jun 16:00-17:00 | May
  ballet May 4-5pm => ballet | 9 Jun 16:00-17:00 | May
  ballet 4 May => ballet | 4 May 2028 before 5 May 2028
  plumber will be here Friday => plumber will be here | 11 Jun before 12 Jun
`);

const READABLE = [...DAYS, ...TIMES, ...TITLES, ...NAMES];

test.each(READABLE)('reads "%s"', (text, expected) => {
  expect(described(parse(text))).toBe(expected);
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
  'dentist next month 3pm',
  'dentist Firday 3pm',
  'camp 16-14 June',
  'judo every Monday 5pm',
  'judo Mondays 5pm',
  'fair last Friday of June',
])('does not guess at "%s"', (text) => {
  expect(parse(text)).toBeNull();
});

test('3/4 follows the date order, and 25/12 needs none', () => {
  expect(described(parse('gala 3/4', { dayFirst: false }))).toMatch('| 4 Mar 2028');
  expect(described(parse('gala 25/12', { dayFirst: false }))).toMatch('| 25 Dec');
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
  expect(described(draft)).toMatch(expected);
});

test('"next Sunday" depends on the first day of the week', () => {
  expect(described(parse('gala next Sunday'))).toMatch('| 20 Jun');
  expect(described(parse('gala next Sunday', { weekStartsOn: 0 }))).toMatch('| 13 Jun');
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
      expect(described(parse(variant)).toUpperCase()).toBe(expected.toUpperCase());
    }),
  );
});

test('any text gives null, or a titled event that ends after it starts', () => {
  const words = fc.constantFrom(...READABLE.flatMap(([text]) => text.split(' ')));
  const jumble = fc.array(words, { maxLength: 9 }).map((parts) => parts.join(' '));
  const stutter = fc.tuple(words, fc.nat(200)).map(([word, count]) => `${word} `.repeat(count));
  fc.assert(
    fc.property(fc.oneof(jumble, stutter, fc.string({ unit: 'binary' })), (text) => {
      const draft = parse(text);
      expect(draft === null || (draft.title !== '' && draft.end > draft.start)).toBe(true);
    }),
    { numRuns: 3000 },
  );
});

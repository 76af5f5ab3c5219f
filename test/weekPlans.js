// Weeks of a made-up family, in the form of schoolWeek.json, and the records that store one.
const LIFTS_WEEK = require('./liftsWeek.json');
const SCHOOL_WEEK = require('./schoolWeek.json');

const NAMES = ['Priya', 'Daniel', 'Isabella', 'Sam', 'Noah', 'Freya', 'Ravi', 'Mo'];
const COLORS = '#C2452D #2563A8 #7A47B8 #17796B #B02A6B #9A5B00 #4D7A1F #4A5568'.split(' ');

const TITLES =
  `Breakfast club, Violin lesson, Karate, Choir, Chess club, Cubs, Brownies, Tennis coaching,
  Eye test, Vet, Yoga, Spanish class, Physio, Flu jab, Library, Coding club, Rugby training, Street dance,
  After-school club, Tea at Nana’s, Plumber, Call the bank, Boiler service, Speech therapy, Art class,
  Trampolining, Collect parcel, Guitar practice, School concert, Governors’ meeting, Coffee with Jo,
  Basketball, Reading with Dad, Doctor’s appointment, Climbing wall, Food delivery`.split(/,\s+/);

const DINNERS = ['Lasagne', 'Fish pie', 'Veggie burgers', 'Risotto', 'Sausages and mash', 'Soup'];

/** A function that gives seeded whole numbers below a limit. */
function seededNumbers(seed) {
  let state = Math.imul(seed, 0x9e3779b1);
  return (limit) => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return Math.floor((state / 2 ** 32) * limit);
  };
}

/** An event of mostly 15 to 60 minutes, more often than not after school. */
function ordinaryEvent(below) {
  const from = below(10) < 6 ? 15 * 60 + 15 * below(14) : 7 * 60 + 15 * below(52);
  const length = [15, 20, 30, 30, 30, 45, 45, 60, 60, 60, 90, 120][below(12)];
  return { title: TITLES[below(TITLES.length)], from, to: from + length };
}

const clock = (minutes) => new Date(minutes * 60_000).toISOString().slice(11, 16);

/** Two to six members with 25 to 50 events. */
function ordinaryWeek(seed) {
  const below = seededNumbers(seed);
  const members = NAMES.slice(0, 2 + below(5));
  const anyone = () => members[below(members.length)];
  const whose = () => [[], [anyone(), anyone()]][below(9)] ?? [anyone()];
  const events = Array.from({ length: 25 + below(26) }, () => {
    const { title, from, to } = ordinaryEvent(below);
    return [below(7), clock(from), clock(to), title, whose()];
  });
  const allDay = Array.from({ length: below(4) }, () => below(6)).map((day) => [
    day,
    day + below(2),
    'Away',
    whose(),
  ]);
  const dinners = Array.from({ length: 7 }, () => DINNERS[below(DINNERS.length)]);
  return { members, children: members.slice(2), allDay, dinners, events };
}

/** An ordinary week in which an adult comes to half of the children's events, and one works weekdays. */
function weekWithLifts(seed) {
  const week = ordinaryWeek(seed);
  const below = seededNumbers(-seed);
  const members = NAMES.slice(0, Math.max(3, week.members.length));
  const children = members.slice(2);
  const events = week.events.map(([day, from, to, title, names]) => {
    const isChilds = names.length > 0 && names.every((name) => children.includes(name));
    return [day, from, to, title, isChilds && below(2) ? [members[below(2)], ...names] : names];
  });
  const worker = members[below(2)];
  const shifts = [0, 1, 2, 3, 4].map((day) => [day, '08:30', '17:30', 'Ward shift', [worker]]);
  return { ...week, members, children, events: [...events, ...shifts] };
}

/** A week of so many events, shared evenly among so many members. */
function crowdedWeek(count, memberCount) {
  const below = seededNumbers(count);
  const members = NAMES.slice(0, memberCount);
  const events = Array.from({ length: count }, (_, index) => {
    const { title, from, to } = ordinaryEvent(below);
    return [below(7), clock(from), clock(to), title, [members[index % memberCount]]];
  });
  return { members, children: members.slice(2), events };
}

/** The records of a week's plan, from Monday 14 June 2027 in London. */
function recordsOfPlan({ members, children = [], allDay = [], dinners = [], events }) {
  const dateOf = (day) => `2027-06-${14 + day}`;
  const idOf = (name) => name.toLowerCase();
  const entry = (title, names, start, end, isAllDay) => ({
    calendarId: 'home',
    title,
    notes: names.length > 0 ? `[family: ${names.map(idOf).join(', ')}]` : '',
    startDate: new Date(start).toISOString(),
    endDate: new Date(end).toISOString(),
    allDay: isAllDay,
  });
  return {
    members: members.map((name, index) => ({
      id: idOf(name),
      name,
      color: COLORS[index],
      isChild: children.includes(name),
      sortIndex: index,
    })),
    mealPlan: dinners.map((text, day) => ({
      id: `${dateOf(day)}:dinner`,
      date: dateOf(day),
      slot: 'dinner',
      text,
    })),
    events: [
      ...events.map(([day, from, to, title, names]) =>
        entry(title, names, `${dateOf(day)}T${from}+01:00`, `${dateOf(day)}T${to}+01:00`, false),
      ),
      ...allDay.map(([first, last, title, names]) =>
        entry(title, names, dateOf(first), dateOf(last + 1), true),
      ),
    ].map((event, index) => ({ id: `event-${index}`, ...event })),
  };
}

module.exports = {
  LIFTS_WEEK,
  SCHOOL_WEEK,
  crowdedWeek,
  ordinaryEvent,
  ordinaryWeek,
  recordsOfPlan,
  seededNumbers,
  weekWithLifts,
};

// The invented family behind "Try a sample family".
import { MEMBER_COLORS } from '../../config/theme';
import {
  daysFrom,
  fromClockText,
  instantOf,
  isoWeekdayOf,
  rangeOfDays,
  shiftDay,
} from '../../utils/days';
import { notesWithMembers } from '../calendar/markers';
import { SORT_GAP } from '../family/members';

export const SAMPLE_FAMILY = { id: 'sample-family', name: 'The Parkers' };

export const SAMPLE_MEMBERS = [
  { name: 'Maya', isChild: false },
  { name: 'Tom', isChild: false },
  { name: 'Zoe', isChild: true, picture: '🦊' },
  { name: 'Leo', isChild: true, picture: '🦖' },
].map((member, index) => ({
  ...member,
  id: `sample-${member.name.toLowerCase()}`,
  familyId: SAMPLE_FAMILY.id,
  color: MEMBER_COLORS[index].hex,
  sortIndex: (index + 1) * SORT_GAP,
}));

const [MAYA, TOM, ZOE, LEO] = SAMPLE_MEMBERS.map((member) => member.id);

const [MON, TUE, WED, THU, FRI, SAT, SUN] = [1, 2, 3, 4, 5, 6, 7];

/** Weekdays, title, times or a number of whole days, members, and a place. */
const EVERY_WEEK = [
  [[MON, TUE], 'School run', '08:15-08:45', [MAYA, ZOE, LEO]],
  [[WED, THU, FRI], 'School run', '08:15-08:45', [TOM, ZOE, LEO]],
  [[MON, TUE, THU], 'Clinic shift', '09:00-14:30', [MAYA], 'Park Road'],
  [[MON], 'Swimming lesson', '16:00-16:30', [MAYA, LEO], 'Leisure centre'],
  [[MON], 'Netball practice', '16:00-17:00', [ZOE]],
  [[TUE], 'Piano lesson', '16:00-16:30', [ZOE]],
  [[TUE], 'Football training', '17:00-18:00', [MAYA, LEO], 'Mill Field'],
  [[WED], 'Drama club', '15:30-17:00', [ZOE], 'School hall'],
  [[WED], 'Beavers', '17:15-18:15', [TOM, LEO]],
  [[THU], 'Recycling bins', 1, []],
  [[THU], 'Five-a-side', '20:00-21:00', [TOM], 'Leisure centre'],
  [[FRI], 'Movie night', '19:15-21:00', []],
  [[SAT], 'Football match', '09:30-10:30', [TOM, LEO], 'Mill Field'],
  [[SAT], 'Ballet', '10:00-10:45', [MAYA, ZOE]],
  [[SUN], 'Family swim', '09:30-10:30', [], 'Leisure centre'],
];

const THIS_WEEK = [
  [[MON], 'Conference', 2, [TOM]],
  [[WED], 'Pyjama day', 1, [LEO]],
  [[WED], 'Dentist', '10:00-11:00', [MAYA], 'High Street'],
  [[WED], 'Team call', '10:30-11:30', [MAYA]],
  [[WED], 'Design review', '13:00-15:00', [TOM], 'Studio'],
  [[WED], 'Book club', '19:30-21:00', [MAYA]],
  [[THU], 'Orthodontist', '11:00-11:30', [TOM, ZOE]],
  [[THU], 'Gymnastics', '16:00-17:00', [MAYA, ZOE], 'Sports hall'],
  [[THU], 'Yoga', '16:30-17:30', [MAYA]],
  [[FRI], 'Grandpa visiting', 2, []],
  [[FRI], 'Class assembly', '09:15-09:45', [MAYA, LEO]],
  [[FRI], 'Playdate with Oscar', '15:30-17:00', [LEO]],
  [[SAT], 'Amelia’s party', '14:00-16:00', [TOM, ZOE], 'Ice rink'],
  [[SUN], 'Bike ride', '14:30-16:30', [TOM, ZOE, LEO]],
];

const NEXT_WEEK = [
  [[TUE], 'Hearing test', '11:00-11:30', [TOM, LEO]],
  [[WED], 'School trip', 1, [ZOE]],
  [[WED], 'Car service', '09:30-11:00', [MAYA]],
  [[THU], 'Parents’ evening', '17:00-17:20', [MAYA, ZOE], 'Class 2'],
  [[FRI], 'Haircut', '12:00-12:30', [TOM]],
  [[SAT], 'Dinner with the neighbours', '19:30-22:00', [MAYA, TOM]],
];

function timesOf(day, when) {
  if (typeof when === 'number') return { allDay: true, ...rangeOfDays(day, when) };
  const [start, end] = when.split('-').map((time) => instantOf(day, fromClockText(time)));
  return { allDay: false, start, end };
}

/** A plan's entry on the first of its days in the week. */
function toEntry(week, [weekdays, title, when, memberIds, location = '']) {
  const day = daysFrom(week, 7).find((one) => weekdays.includes(isoWeekdayOf(one)));
  const notes = notesWithMembers('', memberIds.length > 0 ? memberIds : null);
  return { title, notes, location, ...timesOf(day, when) };
}

/** The weekly activities as series from the week of `weekStart` on, and two weeks of other events. */
export const sampleEvents = (weekStart) => [
  ...EVERY_WEEK.map((plan) => ({
    ...toEntry(weekStart, plan),
    rule: { frequency: 'weekly', interval: 1, weekdays: plan[0], until: null },
  })),
  ...THIS_WEEK.map((plan) => toEntry(weekStart, plan)),
  ...NEXT_WEEK.map((plan) => toEntry(shiftDay(weekStart, 7), plan)),
];

// The invented family behind "Try a sample family".
import { MEMBER_COLORS } from '../../config/theme';
import { daysBetween, fromClockText, instantOf, rangeOfDays, shiftDay } from '../../utils/days';
import { notesWithMembers } from '../calendar/markers';
import { SORT_GAP } from '../family/members';

export const SAMPLE_FAMILY = { id: 'sample-family', name: 'The Parkers' };

export const SAMPLE_MEMBERS = ['Maya', 'Tom', 'Zoe', 'Leo'].map((name, index) => ({
  id: `sample-${name.toLowerCase()}`,
  familyId: SAMPLE_FAMILY.id,
  name,
  color: MEMBER_COLORS[index].hex,
  isChild: index >= 2,
  sortIndex: (index + 1) * SORT_GAP,
}));

const [MAYA, TOM, ZOE, LEO] = SAMPLE_MEMBERS.map((member) => member.id);

/** Title, times or a number of whole days, and members. */
const TODAY = [
  ['Pyjama day', 1, LEO],
  ['School run', '08:00-09:00', TOM],
  ['Dentist', '10:00-11:00', MAYA],
  ['Team call', '10:30-11:30', MAYA],
  ['Design review', '14:00-16:00', TOM],
  ['Drama club', '15:30-17:00', ZOE],
  ['Swim practice', '16:00-17:00', MAYA, LEO],
  ['Board games', '19:30-21:00'],
];

const USUAL_WEEK = [
  [
    ['Conference', 2, TOM],
    ['Clinic shift', '09:00-12:00', MAYA],
    ['Playdate', '15:00-16:30', LEO],
    ['Football', '16:00-17:30', ZOE],
  ],
  [
    ['Clinic shift', '09:00-15:00', MAYA],
    ['Client lunch', '13:00-15:00', TOM],
    ['Piano', '17:00-18:00', ZOE],
  ],
  [
    ['Gym', '08:00-09:00', TOM],
    ['Swim practice', '16:00-18:00', MAYA, LEO],
  ],
  [
    ['Clinic shift', '09:00-15:00', MAYA],
    ['Football', '16:00-17:30', ZOE],
    ['Tutor', '17:00-18:15', ZOE],
    ['Choir', '19:30-21:30', TOM],
  ],
  [
    ['Grandpa visiting', 3],
    ['Car service', '09:00-11:00', TOM],
    ['Library', '14:00-15:30', LEO],
    ['Movie night', '19:15-21:15'],
  ],
  [
    ['Match', '09:30-11:30', TOM, ZOE],
    ['Birthday party', '14:00-16:30', LEO],
  ],
  [
    ['Run', '08:00-09:30', MAYA],
    ['Visit Grandma', '14:00-17:00'],
  ],
];

function toEntry(day, [title, when, ...memberIds]) {
  const notes = notesWithMembers('', memberIds.length > 0 ? memberIds : null);
  if (typeof when === 'number') return { title, notes, allDay: true, ...rangeOfDays(day, when) };
  const [start, end] = when.split('-').map((time) => instantOf(day, fromClockText(time)));
  return { title, notes, allDay: false, start, end };
}

/** Entries for the week from `weekStart` and the one after it, with a full day today. */
export function sampleEvents(weekStart, today) {
  const todayIndex = daysBetween(weekStart, today);
  return [...USUAL_WEEK, ...USUAL_WEEK].flatMap((usual, index) =>
    (index === todayIndex ? TODAY : usual).map((plan) => toEntry(shiftDay(weekStart, index), plan)),
  );
}

// Events and views for the tests of the week's rules.
import fc from 'fast-check';
import { EVERYONE } from '../src/domain/family/members';
import { cardSizes } from '../src/domain/week/cards';
import { instantOf, MINUTE } from '../src/utils/days';
import { byStart } from '../src/utils/intervals';

export const MEMBERS = ['Ana', 'Ben', 'Cleo', 'Dev', 'Eleanor', 'Finn', 'Grandmother', 'Hal'].map(
  (name, index) => ({ id: name[0].toLowerCase(), name, isChild: index >= 2 }),
);

const TITLES = [
  'Run',
  'Piano lesson',
  'Nursery pick-up',
  'Orthodontist',
  'Dinner with the neighbours',
  '🎂 Zoë',
  'ШАХМАТЫ',
  'ピアノのレッスン',
  'Elternsprechtagsvorbereitung',
];

export const eventAt = (start, end, fields) => ({
  title: 'Gym',
  start: +new Date(start),
  end: +new Date(end),
  memberIds: ['a'],
  conflict: false,
  ...fields,
});

export const viewWith = ({
  members = MEMBERS.slice(0, 4),
  textScale = 1,
  pixelRatio = 2,
  ...fields
} = {}) => ({
  members,
  people: fields.chosen ? [fields.chosen] : [...members, EVERYONE],
  hasColumns: !fields.chosen,
  minuteHeight: 0.6,
  textScale,
  cardSizes: cardSizes(textScale, pixelRatio),
  ...fields,
});

/** Up to `most` events, which start on a day or within `spread` minutes of it. */
export const anyEvents = (day, longestMinutes, most, spread = 200) =>
  fc
    .array(
      fc.record({
        from: fc.noBias(fc.integer({ min: -spread, max: 1440 + spread })),
        length: fc.nat(longestMinutes),
        title: fc.constantFrom(...TITLES),
        location: fc.constantFrom('', 'Town hall'),
        memberIds: fc.subarray(
          MEMBERS.map(({ id }) => id),
          { maxLength: 3 },
        ),
      }),
      { maxLength: most, size: 'max' },
    )
    .map((plans) =>
      plans
        .map(({ from, length, ...fields }, index) => {
          const start = instantOf(day) + from * MINUTE;
          return eventAt(start, start + length * MINUTE, { key: `event ${index}`, ...fields });
        })
        .sort(byStart),
    );

import fc from 'fast-check';
import { touches } from '../../utils/intervals';
import {
  clashesOf,
  conflictsFor,
  conflictsWithin,
  flagConflicts,
  listConflicts,
  withOverlapping,
} from './conflicts';

const anyEvents = fc.array(
  fc
    .record({
      start: fc.nat(40),
      length: fc.nat(12),
      allDay: fc.nat(5).map((value) => value === 0),
      memberIds: fc.subarray(['a', 'b', 'c']),
    })
    .map(({ length, ...event }) => ({ ...event, end: event.start + length })),
  { maxLength: 25 },
);

const conflictBySpec = (a, b) =>
  a !== b &&
  !a.allDay &&
  !b.allDay &&
  a.memberIds.some((id) => b.memberIds.includes(id)) &&
  a.start < b.end &&
  b.start < a.end;

test('the flags equal the rule tried on every pair', () => {
  fc.assert(
    fc.property(anyEvents, (events) => {
      const flagsFor = (person) =>
        flagConflicts(events).map((event) => Boolean(conflictsFor(event, person)));
      const isAs = (event) => event.memberIds.includes('a');
      expect(flagsFor()).toEqual(events.map((a) => events.some((b) => conflictBySpec(a, b))));
      expect(flagsFor({ id: 'a' })).toEqual(
        events.map((a) => isAs(a) && events.filter(isAs).some((b) => conflictBySpec(a, b))),
      );
    }),
    { numRuns: 1000 },
  );
});

test('a draft clashes with just the events that it would conflict with', () => {
  fc.assert(
    fc.property(anyEvents, ([draft, ...others]) => {
      expect(clashesOf(draft, others)).toEqual(
        others.filter((other) => conflictBySpec(draft, other)),
      );
    }),
  );
});

test('an interval has as many conflicts as touch it, wherever their other events lie', () => {
  const range = { start: 15, end: 25 };
  fc.assert(
    fc.property(anyEvents, (events) => {
      const touching = listConflicts(events).filter((conflict) =>
        conflict.events.some((event) => touches(event, range)),
      );
      expect(conflictsWithin(flagConflicts(events), range)).toHaveLength(touching.length);
    }),
    { numRuns: 1000 },
  );
});

test('an interval’s flags and conflicts need only its events and those that overlap them', () => {
  const range = { start: 15, end: 25 };
  function outcomeOf(events) {
    const flagged = flagConflicts(events);
    const within = flagged.filter((event) => touches(event, range));
    return {
      flags: within.map(({ doubleBookedIds }) => [...(doubleBookedIds ?? [])].sort()),
      count: conflictsWithin(flagged, range).length,
    };
  }
  fc.assert(
    fc.property(anyEvents, (events) => {
      expect(outcomeOf(withOverlapping(events, range))).toEqual(outcomeOf(events));
    }),
    { numRuns: 1000 },
  );
});

test('a chain of overlaps is one conflict per member', () => {
  const event = (start, end, ...memberIds) => ({ start, end, memberIds });
  const events = [event(0, 2, 'a'), event(1, 4, 'a', 'b'), event(3, 5, 'a'), event(4, 6, 'b')];
  expect(listConflicts(events)).toEqual([{ memberId: 'a', events: events.slice(0, 3) }]);
});

import { FAMILY } from '../../../test/household';
import { recipe } from '../../../test/invitations';
import { releasedText } from '../../../test/released';
import { bySharedType, living } from '../records/everything';
import { readRecord } from '../records/recordTypes';
import { tombstoneOf } from '../records/stamps';
import { mergeData } from '../sharing/merge';
import { readBackup } from './backupFile';
import { outlastingDeletions, planRestoring } from './restoring';

const [DELETED_AT, NOW] = [Date.parse('2027-06-10'), Date.parse('2027-06-15')];

const stored = { ...FAMILY, recipes: [recipe(1), recipe(2)] };
const backup = bySharedType((type) => (stored[type] ?? []).map((one) => readRecord(type, one)));
const [ana, ...others] = backup.members;
const [flan, pie] = backup.recipes;

test('what was deleted since outlasts its deletion, also when it is restored twice', () => {
  const held = { ...backup, recipes: [tombstoneOf(flan, DELETED_AT), pie] };
  const once = outlastingDeletions(held, backup, NOW);
  expect(once.bringsBack).toEqual({ recipes: [flan] });
  const twice = outlastingDeletions(once.records, backup, NOW + 1);
  for (const { records } of [once, twice]) {
    expect(living(mergeData(records, held).recipes)).toHaveLength(2);
    expect(records.recipes[1]).toBe(pie);
  }
});

test('a member who was merged into another stays merged, and hands on their calendars', () => {
  const anna = { ...ana, id: 'anna', name: 'Anna', calendarIds: [] };
  const merged = { ...tombstoneOf(ana, DELETED_AT), mergedInto: 'anna' };
  const held = { ...backup, members: [merged, ...others, anna] };
  const { records, bringsBack } = outlastingDeletions(held, backup, NOW);
  expect(records.members).toEqual([merged, ...others, { ...anna, calendarIds: ana.calendarIds }]);
  expect(bringsBack).toEqual({});
});

test('a backup of version 1.1.0 shows the calendars that were shown then', () => {
  const { records } = readBackup(releasedText('1.1.0/family-copy.txt'));
  const empty = { ...mergeData(), eventTags: [] };
  const [{ shownCalendarIds }] = planRestoring(empty, records, { isBuiltIn: () => true, now: NOW })
    .records.settings;
  const shown = records.calendars.filter(({ id }) => shownCalendarIds.includes(id));
  expect(shown.map(({ title }) => title)).toEqual(['Family', 'Work']);
});

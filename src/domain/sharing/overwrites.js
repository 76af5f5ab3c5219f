// Names what a merge overwrites, by comparing the records before and after it.
import { changedFields } from '../../utils/collections';
import { fromClockText } from '../../utils/days';
import { formatDay, formatMinutes } from '../../utils/format';
import { comparable } from '../../utils/text';
import { familyOf, isSameFamily, living } from '../records/everything';
import { FAMILY_TYPES } from '../records/recordTypes';

const NOUNS = {
  members: 'member',
  routineTasks: 'task',
  recipes: 'recipe',
  favorites: 'favourite',
};
const UNNAMED_FIELDS = ['updatedAt', 'stamps', 'familyId', 'sortIndex'];

/** `[before, after]` for each living record that is still there, if only as a tombstone. */
function pairsOf(type, from, to) {
  const byId = new Map(to[type].map((record) => [record.id, record]));
  return living(from[type])
    .map((record) => [record, byId.get(record.id)])
    .filter(([, after]) => after && !after.mergedInto);
}

function familyLines(before, after, hour12) {
  const time = (text) => formatMinutes(fromClockText(text), hour12);
  const delay = (seconds) => (seconds % 60 === 0 ? `${seconds / 60} min` : `${seconds} s`);
  const facts = {
    'The family name changes': ({ name }) => name,
    'Waking hours change': ({ wakeStart, wakeEnd }) => `${time(wakeStart)} – ${time(wakeEnd)}`,
    'The dim delay changes': ({ dimAfterSec }) => delay(dimAfterSec),
  };
  return Object.entries(facts)
    .filter(([, tell]) => tell(before) !== tell(after))
    .map(([change, tell]) => `${change} from ${tell(before)} to ${tell(after)}`);
}

const nameOf = (record) => record.name ?? record.title ?? record.label;

function fateOf(type, before, after) {
  if (after.deleted) return 'is deleted';
  if (nameOf(before) !== nameOf(after)) return `becomes ${nameOf(after)}`;
  const ignored = [...UNNAMED_FIELDS, ...FAMILY_TYPES[type].localFields];
  const changed = Object.keys(changedFields(before, after));
  return changed.some((name) => !ignored.includes(name)) ? 'is changed' : null;
}

const recordLines = (type, from, to) =>
  pairsOf(type, from, to).flatMap(([before, after]) => {
    const fate = fateOf(type, before, after);
    return fate ? `The ${NOUNS[type]} ${nameOf(before)} ${fate}` : [];
  });

const dishOf = (meal, { recipes }) =>
  recipes.find(({ id }) => id === meal.recipeId)?.name ?? meal.text ?? '';

const slotOf = ({ date, slot }) => `${formatDay(date)}, ${slot}`;

const mealLines = (from, to) =>
  pairsOf('mealPlan', from, to).flatMap(([before, after]) => {
    const [was, is] = [dishOf(before, from), dishOf(after, to)];
    if (comparable(was) === comparable(is)) return [];
    const fate = after.deleted ? `${was} is cleared` : `${is} replaces ${was}`;
    return `${slotOf(before)}: ${fate}`;
  });

/** "The member Leo", "Thursday 17 June, dinner: Pie" and so on, for `some` of a family's `records`. */
export const describeRecords = (some, records) => [
  ...Object.keys(NOUNS).flatMap((type) =>
    (some[type] ?? []).map((record) => `The ${NOUNS[type]} ${nameOf(record)}`),
  ),
  ...(some.mealPlan ?? []).map((meal) => `${slotOf(meal)}: ${dishOf(meal, records)}`),
];

/** A line for each thing that `merged` overwrites: here, and in another family's meal plan. */
export const describeOverwrites = (held, invited, merged, hour12) => [
  ...(familyOf(held) ? familyLines(familyOf(held), familyOf(merged), hour12) : []),
  ...Object.keys(NOUNS).flatMap((type) => recordLines(type, held, merged)),
  ...mealLines(held, merged),
  ...(isSameFamily(held, invited) ? [] : mealLines(invited, merged)),
];

import { dayColumns, hasRoomForCaptions, NO_DAY } from './columns';

/** A letter a day: wide, captioned or slim. */
function forms(pageWidth, { hasToday = true, ...choices } = {}) {
  const view = { pageWidth, textScale: 1, todayIndex: 2, widenedIndex: null, ...choices };
  const letterOf = ({ width }) => (hasRoomForCaptions(width, view) ? 'c' : 's');
  return dayColumns(hasToday, view)
    .map((column) => (column.isWide ? 'W' : letterOf(column)))
    .join('');
}

test.each([
  ['a tablet on its side', 1112, {}, 'ccWcccc'],
  ['another week', 1112, { hasToday: false }, 'ccccccc'],
  ['one member', 1112, { chosen: {} }, 'ccccccc'],
  ['today narrowed', 1112, { widenedIndex: NO_DAY }, 'ccccccc'],
  ['text at 200%', 1068, { textScale: 2 }, 'ssWssss'],
  ['an upright tablet', 752, {}, 'ccccccc'],
  ['Friday widened on an upright tablet', 752, { widenedIndex: 4 }, 'ssssWss'],
  ['a phone, in any week', 352, { hasToday: false, widenedIndex: NO_DAY }, 'ssWssss'],
])('%s', (name, width, choices, expected) => {
  expect(forms(width, choices)).toBe(expected);
});

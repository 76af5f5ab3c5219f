import { dayColumns } from './columns';

const columnsAt = (pageWidth, choices) =>
  dayColumns({ pageWidth, textScale: 1, todayIndex: 2, widenedIndex: null, ...choices });

/** The first letter of each day's form, as a capital for the day that is wider than the rest. */
const forms = (...screen) =>
  columnsAt(...screen)
    .map(({ isWide, form }) => (isWide ? form[0].toUpperCase() : form[0]))
    .join('');

test.each([
  ['a tablet on its side', 1112, {}, 'ccWcccc'],
  ['a small tablet on its side', 956, {}, 'ccWcccc'],
  ['Friday widened', 1112, { widenedIndex: 4 }, 'ccccWcc'],
  ['one member', 1112, { chosen: {} }, 'wwwwwww'],
  ['text at 200%', 1068, { textScale: 2 }, 'ssWssss'],
  ['an upright tablet', 752, { isUpright: true }, 'ccccccc'],
  ['a large upright tablet', 956, { isUpright: true }, 'ccccccc'],
  ['Friday widened on an upright tablet', 752, { isUpright: true, widenedIndex: 4 }, 'ssssWss'],
  ['a phone', 352, { isUpright: true }, 'ssWssss'],
  ['one member on a phone', 352, { isUpright: true, chosen: {} }, 'ssWssss'],
])('%s', (name, width, choices, expected) => {
  expect(forms(width, choices)).toBe(expected);
});

test('the wide day takes 40%, or less where the others need the room', () => {
  expect(columnsAt(1112)[2].width / 1112).toBeCloseTo(0.4);
  expect(columnsAt(980)[0].width).toBeCloseTo(104);
});

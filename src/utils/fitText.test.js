import { fitText, textWidth } from './fitText';

const SIZES = [14, 12];
const fit = (text, width, height) => fitText(text, { width, height }, SIZES);

test('a title takes the largest size at which it is whole', () => {
  expect(fit('Swim practice', 120, 20)).toMatchObject({ size: 14, lines: 1, isWhole: true });
  expect(fit('Swim practice', 60, 40)).toMatchObject({ size: 14, lines: 2, isWhole: true });
  expect(fit('Swim practice', 85, 20)).toMatchObject({ size: 12, lines: 1, isWhole: true });
});

test('it is not whole if a word is broken or a line has no room', () => {
  expect(fit('Orthodontist', 60, 100)).toMatchObject({ size: 12, lines: 2, isWhole: false });
  expect(fit('Gym', 100, 8)).toMatchObject({ lines: 1, isWhole: false });
});

test('a word is parted at its hyphens only if it is longer than a line', () => {
  expect(fit('Nursery pick-up', 95, 40).width).toBe(textWidth('Nursery', 14));
  expect(fit('Parent-teacher', 60, 40)).toMatchObject({ lines: 2, isWhole: true });
});

test('accents take no room, emoji take plenty, and line ends are spaces', () => {
  expect(textWidth('Zoë', 12)).toBe(textWidth('Zoe', 12));
  expect(textWidth('🎂', 12)).toBeGreaterThan(textWidth('W', 12));
  expect(fit('Swim\r\n  practice', 120, 20)).toEqual(fit('Swim practice', 120, 20));
});

import { drawnSize, fitText, longestWordWidth, textWidth } from './fitText';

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

test('on request, the lines end at a word that is too long, for an ellipsis to cut it', () => {
  const room = { width: 60, cutsLongWords: true };
  expect(fitText('Orthodontist in town', room, [12])).toMatchObject({ lines: 1, isWhole: false });
  expect(fitText('See the orthodontist', room, [12])).toMatchObject({ lines: 2, isWhole: false });
});

test('other alphabets get at least the room that they are drawn in', () => {
  // In Nunito Bold these letters are over 5.6 em wide.
  expect(textWidth('ШАХМАТЫ', 12)).toBeGreaterThan(5.6 * 12);
  expect(textWidth('ΧΟΡΟΣ', 12)).toBeGreaterThan(textWidth('XOPOE', 12));
  expect(fit('ピアノのレッスン', 80, 60)).toMatchObject({ isWhole: true });
  expect(longestWordWidth('ピアノ', 12)).toBe(textWidth('ピ', 12));
});

test('a size is rounded up to whole pixels, as Android draws it', () => {
  expect([drawnSize(12, 2), drawnSize(13, 1.5)]).toEqual([12, 20 / 1.5]);
});

import { fitText } from './fitText';

const SIZES = [14, 12, 10];

test('a title takes the largest size at which it is whole', () => {
  expect(fitText('Swim practice', 120, 20, SIZES)).toMatchObject({
    size: 14,
    lines: 1,
    isWhole: true,
  });
  expect(fitText('Swim practice', 60, 40, SIZES)).toMatchObject({
    size: 14,
    lines: 2,
    isWhole: true,
  });
  expect(fitText('Swim practice', 70, 20, SIZES)).toMatchObject({
    size: 10,
    lines: 1,
    isWhole: true,
  });
});

test('a word that is too long is cut on one line, in a box of any height', () => {
  expect(fitText('Orthodontist', 30, 100, SIZES)).toMatchObject({
    size: 10,
    lines: 1,
    isWhole: false,
  });
  expect(fitText('Gym', 100, 8, SIZES)).toMatchObject({ size: 8, lineHeight: 8, lines: 1 });
});

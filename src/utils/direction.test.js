import { leftToRight } from './direction';

test.each([
  ['Zoë is double-booked', 'Zoë is double-booked'],
  ['נועה is double-booked', '|נועה| is double-booked'],
  ['“חוג כיתה 3 א” moved to 16:00.', '“|חוג כיתה 3 א|” moved to 16:00.'],
  ['ليلى, عمر and Tom', '|ليلى|, |عمر| and Tom'],
])('%s keeps its order', (sentence, marked) => {
  expect(leftToRight(sentence).replaceAll('\u200e', '|')).toBe(marked);
});

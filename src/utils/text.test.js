import { comparable, lineProblem, tidy } from './text';

test.each(['', ' \n', '\u200b', '\u200d\ufe0f', '\u2060 \u200e', '\u3164', '\u00ad'])(
  'a line of only %j is empty',
  (text) => expect(lineProblem('The title', text, 40)).toBe('The title cannot be empty.'),
);

test('a zero-width space makes no difference, while an emoji keeps its joiners', () => {
  expect(comparable('\u200bMilk \u200b')).toBe(comparable('milk'));
  expect(tidy(' 👨‍👩‍👧 day ')).toBe('👨‍👩‍👧 day');
});

import fc from 'fast-check';
import { markedMemberIds, notesWithMembers, splitMarker } from './markers';

const FRAGMENTS = [
  '[family: x]',
  '[meal: 2027-06-14 dinner]',
  '[sync: 1]',
  '\n',
  '\r\n',
  '\r',
  '<br>',
  '<p>',
  '>',
  ' ',
  '&nbsp;',
  '[',
  ']',
  '[family:',
];

const anyNotes = fc
  .array(fc.oneof(fc.constantFrom(...FRAGMENTS), fc.string({ unit: 'grapheme', maxLength: 6 })), {
    maxLength: 8,
  })
  .map((parts) => parts.join(''));

const anyIds = fc.option(fc.uniqueArray(fc.stringMatching(/^[\w-]{1,10}$/), { maxLength: 4 }));

test('members survive a round trip without changing the user’s notes', () => {
  fc.assert(
    fc.property(anyNotes, anyIds, (text, ids) => {
      const marker = splitMarker(notesWithMembers(text, ids));
      expect(marker.text).toBe(text);
      expect(markedMemberIds(marker) ?? []).toEqual(ids ?? []);
      expect([null, 'family']).toContain(marker.name);
    }),
    { numRuns: 3000 },
  );
});

test.each([
  ['Bring socks<br>[family:&nbsp;a,&nbsp;b]', 'Bring socks'],
  ['<p>Bring socks</p><p>[family: a, b]</p>', '<p>Bring socks</p><p></p>'],
  [
    '<html-blob>Bring socks<br />[family: a, <wbr>b]&nbsp;</html-blob>',
    '<html-blob>Bring socks&nbsp;</html-blob>',
  ],
  ['Bring socks\r\n[Family: a,b] \r\n', 'Bring socks\r \r\n'],
  ['Bring socks\n[family: a, b]\nand a towel', 'Bring socks\nand a towel'],
])('the marker is found in %j', (notes, text) => {
  const marker = splitMarker(notes);
  expect([marker.text, markedMemberIds(marker)]).toEqual([text, ['a', 'b']]);
});

test('a marker inside a sentence is only text', () => {
  expect(splitMarker('Ask about [family: a] later').name).toBeNull();
});

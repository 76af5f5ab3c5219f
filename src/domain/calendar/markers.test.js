import fc from 'fast-check';
import { markedMemberIds, notesWithMembers, splitMarker } from './markers';

const FRAGMENTS = [
  '[family: x]',
  '[meal: 2027-06-14 dinner]',
  '[sync: 1 family V1StGXR8_Z]',
  '[family: bring cake]',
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
  ['Bring socks\r\n[family: a, b] \r\n', 'Bring socks\r \r\n'],
  ['Bring socks\n[family: a, b]\nand a towel', 'Bring socks\nand a towel'],
])('the marker is found in %j', (notes, text) => {
  const marker = splitMarker(notes);
  expect([marker.text, markedMemberIds(marker)]).toEqual([text, ['a', 'b']]);
});

test.each([
  ['family', '[family: ]'],
  ['family', '[family: V1StGXR8_Z, sample-zoe, café!]'],
  ['family', '[family: a]\n[meal: vegetarian]'],
  ['meal', '[meal: 2027-06-15 dinner 2027-06-14T08:00:00.000Z 1970-01-01T00:00:00.000Z x_Y-12]'],
  ['sync', '[sync: 1 V1StGXR8_Z5jdHi6B-myT Uakgb_J5m9]\nPlease leave it be.'],
  ['sync', '[sync: 7 sample-family Uakgb_J5m9 more to come]'],
])('a %s marker is recognised in %j', (name, notes) => {
  expect(splitMarker(notes).name).toBe(name);
});

test.each([
  'Ask about [family: a] later',
  '[Family: bring cake]',
  '[Family: Smith]',
  '[family: bring cake]',
  '[Meal: Vegetarian]',
  '[meal: vegetarian]',
  '[meal: 2027-06-15 dinner at Gran’s]',
  '[Sync: weekly]',
  '[sync: 2 times weekly]',
])('%j is the user’s text', (text) => {
  expect(splitMarker(text)).toEqual({ text, name: null, value: '' });
});

import fc from 'fast-check';
import { isHtml, textOfHtml } from './htmlNotes';

test.each([
  ['<p>Bring <b>kit</b></p>', 'Bring kit'],
  ['One<br>Two<BR />\r\nThree<br><br>Four', 'One\nTwo\nThree\n\nFour'],
  ['<div dir="ltr">Pack:</div><ul><li>hat</li>\n<li>towel</li></ul>', 'Pack:\n• hat\n• towel'],
  ['<p>Tom &amp; Jo&#39;s&nbsp;&#x1F382; &amp;lt; &odd;</p>', "Tom & Jo's 🎂 &lt; &odd;"],
  ['<a href="https://example.com/?a=1&amp;b=2">Map</a>', 'Map (https://example.com/?a=1&b=2)'],
  ['<a href="https://example.com">https://example.com</a>', 'https://example.com'],
  [
    '<html><head><style>p {}</style></head><body><!-- x --><p>Hi<o:p></o:p></p></body></html>',
    'Hi',
  ],
  ['Ask <head teacher><br>by Friday', 'Ask <head teacher>\nby Friday'],
  ['Use <br> here. <!-- gate code 4711', 'Use \n here. <!-- gate code 4711'],
  ['One<br><style> two', 'One\n<style> two'],
  ['<table><tr><td>Room</td><td>4</td></tr></table>', 'Room 4'],
  ['<p>Kit <TBC>, ask <a@example.com></p>', 'Kit <TBC>, ask <a@example.com>'],
])('%j reads as %j', (html, text) => {
  expect(isHtml(html)).toBe(true);
  expect(textOfHtml(html)).toBe(text);
});

test.each([
  'Kit <TBC>',
  'Plan <B>',
  'Ann <a@example.com>, Brian <br@example.com>',
  'Join <https://example.com/a?b=1>',
  'Ages <5 and >2',
])('%j is not HTML', (notes) => {
  expect(isHtml(notes)).toBe(false);
});

test('any line comes back from the HTML that a calendar service makes of it', () => {
  const lines = fc.string({
    unit: fc.constantFrom('<', '>', '&', 'b', '/', 'amp;', 'br', ' ', 'é'),
  });
  fc.assert(
    fc.property(lines, (line) => {
      const escaped = line.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;');
      expect(textOfHtml(`<p>${escaped}</p>`)).toBe(line.trim());
    }),
  );
});

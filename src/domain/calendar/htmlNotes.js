// Google and Outlook keep an event's notes as HTML, and nothing in the entry says so. Only the tags
// that they write count as markup, so "Kit <TBC>" and "<ann@example.com>" stay as they are.

const BLOCKS = 'p|div|li|ul|ol|tr|table|h[1-6]|blockquote|pre|hr';
const INLINE =
  'a|b|i|u|s|em|strong|strike|span|font|small|sub|sup|code|center|img|wbr|td|th|tbody|thead|o:p|html|html-blob|body|meta';

const TAG_END = '(?:\\s+[\\w:-]+\\s*=[^<>]*|\\s*/?)>';

const tagsOf = (names) => `</?(?:${names})${TAG_END}`;

const SIGN_OF_HTML = new RegExp(`${tagsOf('br')}|</(?:${BLOCKS}|${INLINE})>`, 'i');
// One that is never closed runs to the end, and is kept as text.
const UNSEEN = new RegExp(
  `<!--[^]*?(?:-->|($))|<!doctype[^<>]*>|<(head|style|script)${TAG_END}[^]*?(?:</\\2>|($))`,
  'gi',
);
const LINK = /<a\s[^<>]*?href="(http[^"<>]*)"[^<>]*>([^<>]*)<\/a>/gi;
const LINE_BREAK = new RegExp(`${tagsOf('br')}\\r?\\n?`, 'gi');
const BLOCK_EDGES = new RegExp(`(?:${tagsOf(BLOCKS)}\\s*)+`, 'gi');
const INLINE_TAG = new RegExp(tagsOf(INLINE), 'gi');
const ENTITY = /&(?:#(\d{1,6})|#x([\da-f]{1,5})|(amp|lt|gt|quot|apos|nbsp));/gi;

const NAMED_CHARACTERS = { amp: '&', lt: '<', gt: '>', quot: '"', apos: "'", nbsp: ' ' };

const characterOf = (entity, decimal, hex, name) =>
  name
    ? NAMED_CHARACTERS[name.toLowerCase()]
    : String.fromCodePoint(decimal ? Number(decimal) : parseInt(hex, 16));

/** "<" and an invisible word joiner, which no app takes for the start of a tag. */
const TYPED_BRACKET = '<\u2060';

export const isHtml = (notes) => SIGN_OF_HTML.test(notes);

/** The text of notes in HTML. A link keeps its address, which editing the text would lose. */
export const textOfHtml = (html) =>
  html
    .replace(UNSEEN, (part, openComment, tag, openTag) =>
      (openComment ?? openTag) === '' ? part : '',
    )
    .replace(LINK, (link, address, words) => (words === address ? words : `${words} (${address})`))
    .replace(/<\/t[dh]>(?=<t[dh])/gi, ' ')
    .replace(INLINE_TAG, '')
    .replace(BLOCK_EDGES, (tags) => (/<li/i.test(tags) ? '\n• ' : '\n'))
    .replace(LINE_BREAK, '\n')
    .replace(ENTITY, characterOf)
    .replace(/\n{3,}/g, '\n\n')
    .trim();

/** Typed notes as they are stored, so that they read back as typed even if they look like HTML. */
export const escapeNotes = (text) =>
  isHtml(text) || text.includes(TYPED_BRACKET) ? text.replaceAll('<', TYPED_BRACKET) : text;

export const unescapeNotes = (text) => text.replaceAll(TYPED_BRACKET, '<');

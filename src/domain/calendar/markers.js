// The app recognises its own entries in a calendar by one line in their notes. Calendar services
// may wrap notes in HTML, so a line can also begin or end at a tag.

/** What follows the colon in each marker. Bracketed text in any other form is the user's. */
const FORMS = {
  // An event's members: [family: id1, id2]
  family: /^ ([^\s,]+(, [^\s,]+)*)?$/,
  // A planned meal: [meal: date slot stamp …]
  meal: /^ \d{4}-\d\d-\d\d (breakfast|lunch|dinner)( \d{4}-\d\d-\d\dT.*)?$/,
  // A carrier of family data: [sync: version familyId deviceId …]
  sync: /^ \d+ \S+ [\w-]{10}( .*)?$/,
};

const BRACKETED_LINE =
  /(?:^|\n|<br\s?\/?>|(?<=>))(?: |\u00a0|&nbsp;){0,8}\[(family|meal|sync):([^[\]\n]*)\](?=(?: |\u00a0|&nbsp;)*(?:$|[\r\n<]))/g;

const withoutMarkup = (text) => text.replace(/<[^<>]*>/g, '').replace(/&nbsp;|\u00a0/g, ' ');

/** Splits notes into the user's `text` and the last marker's `name` and `value`, if any. */
export function splitMarker(notes) {
  const lines = notes.includes('[') ? [...notes.matchAll(BRACKETED_LINE)] : [];
  for (const match of lines.reverse()) {
    const [line, name, content] = match;
    const value = withoutMarkup(content);
    if (FORMS[name].test(value)) {
      const text = notes.slice(0, match.index) + notes.slice(match.index + line.length);
      return { text, name, value: value.trim() };
    }
  }
  return { text: notes, name: null, value: '' };
}

export const isMealOrCarrier = ({ name }) => name === 'meal' || name === 'sync';

export const joinMarker = (text, name, value) => `${text}${text && '\n'}[${name}: ${value}]`;

/** The ids in a family marker, or null if the notes have none. */
export const markedMemberIds = ({ name, value }) =>
  name === 'family' ? value.split(', ').filter(Boolean) : null;

/**
 * The notes to store for a text and its members; null means that nobody was ever named. Text that
 * looks like a marker gets a real one after it, so that it stays text.
 */
export function notesWithMembers(text, memberIds) {
  const needsMarker = memberIds !== null || splitMarker(text).name !== null;
  return needsMarker ? joinMarker(text, 'family', (memberIds ?? []).join(', ')) : text;
}

// The app recognises its own entries in a calendar by one line in their notes:
// "[family: id1, id2]" names an event's members, "[meal: …]" is a meal and "[sync: …]" carries
// family data. Calendar services may wrap notes in HTML, so a line can also end at a tag.

const MARKER_LINE =
  /(?:^|\n|<br\s?\/?>|(?<=>))(?: |\u00a0|&nbsp;){0,8}\[(family|meal|sync):([^[\]\n]*)\](?=(?: |\u00a0|&nbsp;)*(?:$|[\r\n<]))/gi;

const withoutMarkup = (text) => text.replace(/<[^<>]*>/g, '').replace(/&nbsp;|\u00a0/g, ' ');

/** Splits notes into the user's `text` and the last marker's `name` and `value`, if any. */
export function splitMarker(notes) {
  const match = notes.includes('[') ? [...notes.matchAll(MARKER_LINE)].at(-1) : undefined;
  if (!match) return { text: notes, name: null, value: '' };
  return {
    text: notes.slice(0, match.index) + notes.slice(match.index + match[0].length),
    name: match[1].toLowerCase(),
    value: withoutMarkup(match[2]).trim(),
  };
}

export const joinMarker = (text, name, value) => `${text}${text && '\n'}[${name}: ${value}]`;

/** The ids in a family marker, or null if the notes have none. */
export const markedMemberIds = ({ name, value }) =>
  name === 'family' ? value.split(/[\s,]+/).filter(Boolean) : null;

/**
 * The notes to store for a text and its members; null means that nobody was ever named. Text that
 * looks like a marker gets a real one after it, so that it stays text.
 */
export function notesWithMembers(text, memberIds) {
  const needsMarker = memberIds !== null || splitMarker(text).name !== null;
  return needsMarker ? joinMarker(text, 'family', (memberIds ?? []).join(', ')) : text;
}

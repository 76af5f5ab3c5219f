// What a card says in a given room, and how tall that makes it. Its day decides where it goes.
import { drawnSize, fitText, lineHeightOf, longestWordWidth, textWidth } from '../../utils/fitText';
import { formatShortTime } from '../../utils/format';
import { conflictsFor } from '../calendar/conflicts';
import { timesOnDay } from '../calendar/eventText';
import { companionsOf, describeCompany, peopleIn } from '../family/company';
import { namesOf } from '../family/members';

const MOST_TITLE_LINES = 4;

/** Avatars take a line of their own if fewer than this many would fit beside the time. */
const LEAST_AVATARS = 3;

/** The sizes of a card's parts, in points. Text is measured at its font's `drawn` size. */
export function cardSizes(textScale, pixelRatio) {
  const scaled = (points) => Math.round(points * textScale);
  const font = (size) => ({
    fontSize: scaled(size),
    drawn: drawnSize(scaled(size), pixelRatio),
    lineHeight: lineHeightOf(scaled(size)),
  });
  return {
    title: font(12),
    note: { ...font(11), lineHeight: scaled(15) },
    avatar: scaled(15),
    badge: scaled(15),
    bar: scaled(3),
    padding: scaled(3),
    paddingY: scaled(2),
    gap: scaled(2),
  };
}

/** How far a conflict's badge stands above its card. */
export const badgeRise = (sizes) => sizes.badge * 0.4;

/** The box in which a placed card has its words. */
export const wordsBoxOf = ({ left, top, width, wordsTop = 0, wordsHeight }) => ({
  left,
  top: top + wordsTop,
  width,
  height: wordsHeight,
});

export function fitLines(text, font, width, mostLines) {
  const fit = fitText(text, { width, mostLines, cutsLongWords: true }, [font.drawn]);
  return { ...fit, height: fit.lines * font.lineHeight };
}

/** When an event starts, or when it ends if it began on an earlier day. */
const startOn = (event, agenda, hour12) =>
  event.start < agenda.start
    ? `to ${formatShortTime(event.end, hour12)}`
    : formatShortTime(event.start, hour12);

/** The `people` that a card shows, and the `words` that may stand for them. */
function whoOf(event, { person, isRoomy }, members) {
  if (event.memberIds.length === 0) return { people: [], words: '' };
  const people = person ? companionsOf(event, person, members) : peopleIn(event, members);
  if (people.length === 0) return { people, words: '' };
  if (person) return { people, words: isRoomy ? `with ${namesOf(people)}` : null };
  return { people, words: isRoomy || people.length === 1 ? describeCompany(event, members) : null };
}

/** The time and who: in words if they fit on a line, or else as avatars and a count of `others`. */
function fitNote(time, { people, words }, width, { note, avatar }) {
  const worded = `${time} ${words}`.trim();
  const wordedWidth = textWidth(worded, note.drawn);
  if (words !== null && wordedWidth <= width)
    return { text: worded, avatars: [], others: 0, lines: 1, width: wordedWidth };

  const text = textWidth(time, note.drawn) <= width ? time : '';
  const timeWidth = text ? textWidth(time, note.drawn) + 1 : 0;
  const slotsIn = (room) => Math.max(0, Math.floor(room / (avatar + 1)));
  const wraps = text !== '' && slotsIn(width - timeWidth) < Math.min(people.length, LEAST_AVATARS);
  const slots = slotsIn(wraps ? width : width - timeWidth);
  const avatars = people.length <= slots ? people : people.slice(0, Math.max(0, slots - 1));
  return {
    text,
    avatars,
    others: slots > 0 ? people.length - avatars.length : 0,
    lines: wraps ? 2 : 1,
    width: timeWidth + people.length * (avatar + 1),
  };
}

const insetOf = (hasBar, sizes) => sizes.padding + (hasBar ? sizes.bar : 1);

/**
 * The widths that a card with a bar would like: the `least` for its title, a `neat` one at which
 * neither a hyphenated word nor the time and who are parted, and one for its title on `oneLine`.
 */
export function widthsWanted({ event }, person, agenda, view) {
  const { cardSizes: sizes, members, hour12 } = view;
  const inset = insetOf(true, sizes);
  const widthOf = (text) => inset + textWidth(text, sizes.title.drawn);
  const who = whoOf(event, { person }, members);
  const note = fitNote(startOn(event, agenda, hour12), who, Infinity, sizes);
  return {
    least: inset + longestWordWidth(event.title, sizes.title.drawn),
    neat: Math.max(inset + note.width, ...event.title.split(/\s+/).map(widthOf)),
    oneLine: widthOf(event.title),
  };
}

/**
 * An event's card in a `room`: a `width`, the `height` that it can have without pushing another,
 * the `person` whose column it is in, whether it `hasBar`, and whether its day `isRoomy`.
 */
export function eventCard(piece, room, agenda, view) {
  const { event } = piece;
  const { cardSizes: sizes, members, hour12 } = view;
  const inset = insetOf(room.hasBar, sizes);
  const width = room.width - inset;
  const hasConflict = conflictsFor(event, room.person);
  const who = whoOf(event, room, members);
  const title = fitLines(event.title, sizes.title, width, MOST_TITLE_LINES);
  let note = fitNote(startOn(event, agenda, hour12), who, width, sizes);

  const firstLine = width - (hasConflict ? sizes.badge : 0);
  const paddingTop = title.width > firstLine ? sizes.badge - badgeRise(sizes) - 2 : sizes.paddingY;
  const stacked = paddingTop + title.height + note.lines * sizes.note.lineHeight + sizes.paddingY;
  const spare = room.height - stacked;
  const isOneLine =
    room.isRoomy &&
    spare < 0 &&
    title.lines === 1 &&
    title.width + sizes.padding + note.width <= firstLine;

  // A long card has its end far from its words, so it says when that is, if nobody must give way.
  if (room.hasBar && spare >= 2 * sizes.note.lineHeight) {
    const withEnd = fitNote(timesOnDay(event, agenda, hour12), who, width, sizes);
    if (withEnd.text && withEnd.width <= width) note = withEnd;
  }
  const fitted = event.location && fitLines(event.location, sizes.note, width, 2);
  const place = fitted && fitted.isWhole && fitted.height <= spare ? fitted : undefined;
  const height = isOneLine
    ? sizes.note.lineHeight + 2 * sizes.paddingY
    : stacked + (place?.height ?? 0);

  return {
    kind: 'event',
    piece,
    event,
    person: room.person ?? peopleIn(event, members)[0],
    hasConflict,
    title,
    // Held to its widest line, a title wraps as it was fitted, and not at a hyphen that happens to fit.
    titleMargin: title.lines > 1 && title.isWhole ? width - title.width : 0,
    note,
    place,
    isOneLine,
    inset,
    paddingTop,
    width: room.width,
    height,
    wordsHeight: height,
  };
}

/** A meal's name after a knife and fork, at most `width` wide. They give way to a long word. */
export function mealCard(piece, width, { cardSizes: sizes }) {
  const fit = (room) => fitLines(piece.meal.title, sizes.title, room - sizes.padding, 3);
  const afterIcon = fit(width - sizes.avatar);
  const hasIcon = afterIcon.isWhole;
  const title = hasIcon ? afterIcon : fit(width);
  const height = title.height + 2 * sizes.paddingY;
  return {
    kind: 'meal',
    piece,
    title,
    hasIcon,
    width: sizes.padding + (hasIcon ? sizes.avatar : 0) + title.width,
    height,
    wordsHeight: height,
  };
}

/** "+N", for the `pieces` that there is no room to name. */
export function countCard(pieces, { width, person }, { cardSizes: sizes }) {
  const count = `+${pieces.length}`;
  const isRoomy = textWidth(`${count} more`, sizes.title.drawn) <= width;
  const height = sizes.note.lineHeight + 2 * sizes.paddingY;
  return {
    kind: 'count',
    pieces,
    person,
    text: isRoomy ? `${count} more` : count,
    // A slim day does not grow with the text size, so its count may have to shrink.
    fontSize: Math.min(sizes.title.fontSize, width / (0.65 * count.length)),
    hasConflict: pieces.some(({ event }) => event && conflictsFor(event, person)),
    width,
    height,
    wordsHeight: height,
  };
}

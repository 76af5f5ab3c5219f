// What a title says about an hour that has no am or pm.
import { anyOf } from '../../../utils/patterns';
import { contains, fold } from './sentence';

const HOUR = 60;

// These titles are about getting ready: "book dinner" is no dinner.
const ERRAND = anyOf(`book buy order pay cancel plan prep(?:are)? defrost pack sort arrange
  organi[sz]e confirm call ring phone email get bring make fix clean deliver collect`);
const DETAILS = new RegExp(` ${anyOf('with w/ at @ in for from to on about after -')} .*| ?[,(].*`);

// Events that leave no doubt, each with the first of the twelve hours in which it can start.
const CERTAIN = [
  [anyOf('breakfast(?:_club)? ^wake.* ^alarm sunrise morning ^morning_.* before_school'), 4 * HOUR],
  [anyOf('school_(?:run|bus) (?:school|nursery|daycare)_drop[-_]?off'), 6 * HOUR],
  [
    anyOf(`(?:dinner|night)(?:_out|_party|_reservation)? supper drinks pub(?:_quiz)? bed_?time
      fireworks evening ^(?:evening|night)_.*`),
    12 * HOUR,
  ],
];

// Events that are often held at the other end of the day, so that the usual reading is a guess.
const OFTEN_LATE = anyOf(`cinema movies? film concert gig theat(?:re|er) babysit(?:ter|ting)? sitter
  sleepover quiz curry meal restaurant book_club disco party date bed`);
const OFTEN_EARLY = anyOf(
  'flight train taxi coach ferry airport drop[-_]?off leaves? departs shift gym run',
);

/** The words that name the event itself: "family dinner" of "Family dinner at Gran's". */
function eventOf(title) {
  const words = fold(title).replace(DETAILS, '');
  return contains(words, `^${ERRAND}(?! club)`) ? '' : words.replace(/^[^a-z]+|[^a-z]+$/g, '');
}

/** The minute from which the event's twelve possible hours run, if its title leaves no doubt. */
export const certainFrom = (title) =>
  CERTAIN.find(([pattern]) => contains(eventOf(title), `${pattern}$`))?.[1];

/** Whether the title makes it doubtful that the event starts at that minute of the day. */
export function isDoubtful(title, start) {
  const event = eventOf(title);
  if (start < 10 * HOUR)
    return contains(event, `${OFTEN_LATE}$`) && !contains(fold(title), 'school');
  return start >= 17 * HOUR && contains(event, `${OFTEN_EARLY}$`);
}

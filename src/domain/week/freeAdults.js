import { overlaps, spanOf } from '../../utils/intervals';
import { counted, listed } from '../../utils/text';
import { belongsTo } from '../family/members';

const TITLES_NAMED = 3;

const titlesOf = (events) =>
  events.length > TITLES_NAMED
    ? counted(events.length, 'event')
    : listed(events.map((event) => event.title));

function describeAdult(adult, conflict, nearby) {
  const own = nearby.filter((event) => belongsTo(event, adult.id));
  const isBusyFor = (event) =>
    own.some((other) => other === event || (!other.allDay && overlaps(other, event)));
  const freeFor = conflict.events.filter((event) => !isBusyFor(event));
  if (freeFor.length === 0) return [];
  const when = freeFor.length === conflict.events.length ? 'then' : `for ${titlesOf(freeFor)}`;
  // An all-day event never conflicts, but it may well mean that they are away.
  const allDay = own.filter((event) => event.allDay);
  return `${adult.name} is free ${when}${allDay.length > 0 ? `, but has ${titlesOf(allDay)} all day` : ''}.`;
}

/** Says which other adults have nothing else during a conflict's events, and so could take one over. */
export function describeFreeAdults(conflict, events, members) {
  const adults = members.filter(({ id, isChild }) => !isChild && id !== conflict.memberId);
  if (adults.length === 0) return '';
  const span = spanOf(conflict.events);
  const nearby = events.filter((event) => overlaps(event, span));
  const sentences = adults.flatMap((adult) => describeAdult(adult, conflict, nearby));
  return sentences.join(' ') || 'No adult is free then.';
}

// Which other adults could settle a conflict by taking one of its events over.
import { overlaps, spanOf } from '../../utils/intervals';
import { counted, listed } from '../../utils/text';
import { companionsOf } from '../family/company';
import { belongsTo, EVERYONE } from '../family/members';

const TITLES_NAMED = 3;

const titlesOf = (events) =>
  events.length > TITLES_NAMED
    ? counted(events.length, 'event')
    : listed(events.map((event) => event.title));

const isFreeFor = (adult, event, events) =>
  !belongsTo(event, adult.id) &&
  !events.some((other) => !other.allDay && overlaps(other, event) && belongsTo(other, adult.id));

/** The adults to whom the double-booked `member` could give an event: one with a child in it. */
export function adultsToGiveTo(event, member, events, members) {
  if (member.isChild || companionsOf(event, member, members).length === 0) return [];
  return members.filter((adult) => !adult.isChild && isFreeFor(adult, event, events));
}

/**
 * Says which other adults have nothing else during a conflict's events. Their all-day events and
 * Everyone's events never conflict, but may well keep them away, so it mentions those.
 */
export function describeFreeAdults(conflict, events, members) {
  const adults = members.filter(({ id, isChild }) => !isChild && id !== conflict.memberId);
  if (adults.length === 0) return '';
  const span = spanOf(conflict.events);
  const nearby = events.filter((event) => overlaps(event, span));
  const during = (some, person) =>
    nearby.filter(
      (other) => belongsTo(other, person.id) && some.some((one) => overlaps(one, other)),
    );

  const free = adults
    .map((adult) => ({
      adult,
      freeFor: conflict.events.filter((one) => isFreeFor(adult, one, nearby)),
    }))
    .filter(({ freeFor }) => freeFor.length > 0);
  if (free.length === 0) return 'No adult is free then.';

  const sentences = free.map(({ adult, freeFor }) => {
    const when = freeFor.length === conflict.events.length ? 'then' : `for ${titlesOf(freeFor)}`;
    const allDay = during(freeFor, adult);
    return `${adult.name} is free ${when}${allDay.length > 0 ? `, but has ${titlesOf(allDay)} all day` : ''}.`;
  });
  const shared = during(
    free.flatMap(({ freeFor }) => freeFor),
    EVERYONE,
  );
  const mentions = [
    [shared.filter((event) => !event.allDay), 'at that time'],
    [shared.filter((event) => event.allDay), 'all day'],
  ].flatMap(([some, when]) => (some.length > 0 ? `${titlesOf(some)} ${when}` : []));
  if (mentions.length > 0) sentences.push(`Everyone has ${mentions.join(', and ')}.`);
  return sentences.join(' ');
}

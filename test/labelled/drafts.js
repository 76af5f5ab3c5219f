// A draft event as one line of text, which is how tests and labelled sentences state it.
import { format } from 'date-fns/format';
import { midnightOf } from '../../src/utils/days';

const WEEKDAYS = 'Mon Tue Wed Thu Fri Sat Sun'.split(' ');

const day = (date) => format(date, date.getFullYear() === 2027 ? 'd MMM' : 'd MMM yyyy');

function describeSpan({ start, end, allDay }) {
  if (allDay) return `${day(start)} before ${day(end)}`;
  const endDay = day(end) === day(start) ? '' : `${day(end)} `;
  return `${day(start)} ${format(start, 'H:mm')}-${endDay}${format(end, 'H:mm')}`;
}

const describeRule = ({ frequency, interval, weekdays = [], until }) =>
  [
    interval === 1 ? frequency : `${frequency}/${interval}`,
    ...weekdays.map((weekday) => WEEKDAYS[weekday - 1]),
    ...(until ? ['until', day(midnightOf(until))] : []),
  ].join(' ');

/** "swim | 17 Jun 16:00-17:00 | weekly Thu until 20 Jul | Zoe". The year is 2027 unless named. */
export function describeDraft(draft) {
  if (!draft) return null;
  const rule = draft.rule ? [describeRule(draft.rule)] : [];
  return [draft.title, describeSpan(draft), ...rule, ...draft.memberIds].join(' | ');
}

/** Lines of "input => label" as pairs. */
export const table = (rows) =>
  rows
    .trim()
    .split('\n')
    .map((row) => row.trim().split(' => '));

// How far a change reaches: "this" occurrence, this and the "following", or "all" of the series.
import { dayOf } from '../../utils/days';
import {
  daysJumped,
  firstDayAfterMove,
  movedToDay,
  ruleAfterMove,
  startingOnRule,
  withWeekdayMoved,
  withWeekStart,
} from './recurrence';

const when = (isAllowed, ...scopes) => (isAllowed ? scopes : []);

const KIND_OF_FIELD = {
  start: 'times',
  end: 'times',
  allDay: 'allDay',
  rule: 'rule',
  calendarId: 'calendar',
};

/** Whether a new event can be a series in a store with these traits. */
export const canRepeat = ({ allDay }, traits) => !allDay || traits.repeatsAllDay;

export const canWriteRule = (rule, traits) =>
  !rule || (!rule.isCustom && (!rule.weekStart || traits.setsWeekStart));

/** For each kind of change, the scopes in which it is safe. With none, the calendar app does it. */
export function allowedScopes({ repeats, isDetached, rule }, traits) {
  const { editsOneOccurrence, rewritesRules, movesEvents, movesSeries } = traits;
  if (!repeats) {
    return {
      text: ['this'],
      times: ['this'],
      allDay: ['this'],
      rule: when(rewritesRules, 'this'),
      calendar: when(movesEvents, 'this'),
      remove: ['this'],
    };
  }
  const either = when(editsOneOccurrence, 'this', 'following');
  const times = isDetached ? ['this'] : either;
  const allDay = when(traits.switchesAllDayInSeries, ...times);
  if (isDetached) return { text: times, times, allDay, rule: [], calendar: [], remove: either };
  const isRuleKnown = Boolean(rule) && !rule.isCustom;
  return {
    text: editsOneOccurrence ? either : ['all'],
    times,
    allDay,
    rule: when(rewritesRules && isRuleKnown, 'following'),
    calendar: when(movesSeries, 'following'),
    remove: editsOneOccurrence ? either : when(isRuleKnown, 'following'),
  };
}

/** A rule ends at an instant, so a new time of day can add a last date or drop one. */
const needsRuleWritten = (entry, { start, allDay }) =>
  start !== undefined &&
  (dayOf(start) !== dayOf(entry.start) ||
    allDay !== entry.allDay ||
    (Boolean(entry.rule.until) && start !== entry.start));

/** Whether the following dates can move with this one. Those that it jumps back over would double. */
function canMoveFollowing(entry, changes, traits) {
  if (!entry.rule || 'rule' in changes || !needsRuleWritten(entry, changes)) return true;
  const [from, to] = [dayOf(entry.start), dayOf(changes.start)];
  if (to < from && daysJumped(entry.rule, from, to).length > 0) return false;
  return canWriteRule(ruleAfterMove(entry.rule, from, to), traits);
}

/** The scopes in which all of these changes are safe. */
export function scopesForChanges(entry, changes, traits) {
  if (!canWriteRule(changes.rule, traits)) return [];
  const allowed = allowedScopes(entry, traits);
  const kinds = Object.keys(changes)
    .filter((name) => name !== 'allDay' || changes.allDay !== entry.allDay)
    .map((name) => KIND_OF_FIELD[name] ?? 'text');
  return allowed.text.filter(
    (scope) =>
      kinds.every((kind) => allowed[kind].includes(scope)) &&
      (scope === 'this' || canMoveFollowing(entry, changes, traits)),
  );
}

/** The changes, with whatever else keeps a series' start and its rule in agreement. */
export function withRuleInStep(entry, changes, scope, traits) {
  const { start, end, allDay, rule } = entry;
  if (changes.rule) return startingOnRule({ start, end, allDay, ...changes });
  if (scope !== 'following') return changes;
  const [from, to] = [dayOf(start), dayOf(changes.start ?? start)];
  if (changes.rule === null) {
    const ending = { ...withWeekStart(withWeekdayMoved(rule, from, to)), until: to };
    return traits.removesRules ? changes : { ...changes, rule: ending };
  }
  if (!needsRuleWritten(entry, changes)) return changes;
  const firstDay = firstDayAfterMove(rule, from, to);
  const times = firstDay === to ? {} : movedToDay(changes, firstDay);
  return { ...changes, ...times, rule: ruleAfterMove(rule, from, to) };
}

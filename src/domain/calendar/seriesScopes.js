// How far a change reaches: "this" occurrence, this and the "following", or "all" of the series.
import { dayOf } from '../../utils/days';
import { ruleAfterMove, startingOnRule } from './recurrence';

const when = (isAllowed, ...scopes) => (isAllowed ? scopes : []);

const KIND_OF_FIELD = {
  start: 'times',
  end: 'times',
  allDay: 'times',
  rule: 'rule',
  calendarId: 'calendar',
};

/** Whether a new event can be a series in a store with these traits. */
export const canRepeat = ({ allDay }, traits) => !allDay || traits.repeatsAllDay;

/** For each kind of change, the scopes in which it is safe. With none, the calendar app does it. */
export function allowedScopes({ repeats, isDetached, rule }, traits) {
  const { editsOneOccurrence, rewritesRules, movesEvents, movesSeries } = traits;
  if (!repeats) {
    return {
      text: ['this'],
      times: ['this'],
      rule: when(rewritesRules, 'this'),
      calendar: when(movesEvents, 'this'),
      remove: ['this'],
    };
  }
  const either = when(editsOneOccurrence, 'this', 'following');
  if (isDetached)
    return { text: ['this'], times: ['this'], rule: [], calendar: [], remove: either };
  const isRuleKnown = Boolean(rule) && !rule.isCustom;
  return {
    text: editsOneOccurrence ? either : ['all'],
    times: either,
    rule: when(rewritesRules && isRuleKnown, 'following'),
    calendar: when(movesSeries, 'following'),
    remove: editsOneOccurrence ? either : when(isRuleKnown, 'following'),
  };
}

const changesDays = (entry, { start, allDay }) =>
  start !== undefined && (dayOf(start) !== dayOf(entry.start) || allDay !== entry.allDay);

/** A rule ends at an instant, so a new time can add a last date or drop one. */
const movesAgainstEnd = (entry, { start }) =>
  Boolean(entry.rule.until) && start !== undefined && start !== entry.start;

const needsRuleWritten = (entry, changes) =>
  changesDays(entry, changes) || movesAgainstEnd(entry, changes);

/** The scopes in which all of these changes are safe. */
export function scopesForChanges(entry, changes, traits) {
  const allowed = allowedScopes(entry, traits);
  const kinds = Object.keys(changes).map((name) => KIND_OF_FIELD[name] ?? 'text');
  const needsCustomRuleChanged = entry.rule?.isCustom && needsRuleWritten(entry, changes);
  return allowed.text.filter(
    (scope) =>
      kinds.every((kind) => allowed[kind].includes(scope)) &&
      (scope === 'this' || !needsCustomRuleChanged),
  );
}

/** The changes, with whatever else keeps a series' start and its rule in agreement. */
export function withRuleInStep(entry, changes, scope) {
  const { start, end, allDay, rule } = entry;
  if (changes.rule) return startingOnRule({ start, end, allDay, ...changes });
  const movesSeries = scope === 'following' && 'start' in changes && !('rule' in changes);
  if (!movesSeries || !needsRuleWritten(entry, changes)) return changes;
  const day = dayOf(changes.start);
  const until = rule.until && rule.until < day ? day : rule.until;
  return { ...changes, rule: { ...ruleAfterMove(rule, dayOf(start), day), until } };
}

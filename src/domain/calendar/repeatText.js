import { unique } from '../../utils/collections';
import { formatDay, formatShortDay } from '../../utils/format';
import { counted, listed } from '../../utils/text';
import { shortWeekdayName, weekdayName } from '../../utils/weekdays';
import { dateInWords } from './eventText';
import { dependsOnWeekStart, nthRuleDay } from './recurrence';
import { firstDayOf } from './repeatForm';

const UNITS = { daily: 'day', weekly: 'week', monthly: 'month', yearly: 'year' };
const SHORTEST_MONTH = 28;
const MOST_DATES_NAMED = 8;

function weeklyInWords({ interval, weekdays }) {
  const days = listed(weekdays.map(weekdays.length > 1 ? shortWeekdayName : weekdayName)) || 'week';
  if (interval === 2) return `Every other ${days}`;
  if (weekdays.length === 7) return 'Every day';
  return weekdays.join() === '1,2,3,4,5' ? 'Every weekday' : `Every ${days}`;
}

const PATTERNS = {
  daily: () => 'Every day',
  weekly: weeklyInWords,
  monthly: (rule, day) => `Every month on the ${formatDay(day, 'do')}`,
  yearly: (rule, day) => `Every year on ${formatDay(day, 'd MMMM')}`,
};

/** Of a rule made elsewhere, no more than the frequency is known, and not always that. */
function customInWords({ frequency, interval }) {
  if (!frequency) return 'As set in the calendar app';
  const period = interval > 1 ? `${interval} ${UNITS[frequency]}s` : UNITS[frequency];
  return `Every ${period}, as set in the calendar app`;
}

/** A form's rule in words: "Every Mon and Thu until 20 July". */
export function describeRule({ rule, startDay }, today) {
  if (!rule) return 'Never';
  if (rule.isCustom) return customInWords(rule);
  const pattern = PATTERNS[rule.frequency](rule, startDay);
  return rule.until ? `${pattern} until ${dateInWords(rule.until, today)}` : pattern;
}

/** What could surprise in a form's rule, if anything. */
export function ruleHint(form) {
  const { rule, startDay } = form;
  if (!rule || rule.isCustom) return undefined;
  if (rule.frequency === 'monthly' && Number(formatDay(startDay, 'd')) > SHORTEST_MONTH) {
    return 'Shorter months are skipped.';
  }
  if (rule.frequency === 'yearly' && startDay.endsWith('-02-29')) return 'In leap years only.';
  const firstDay = firstDayOf(form);
  if (dependsOnWeekStart(rule)) {
    const days = [1, 2, 3].map((count) => nthRuleDay(rule, firstDay, count));
    const named = days
      .filter((day) => !rule.until || day <= rule.until)
      .map((day) => formatShortDay(day));
    return named.length > 0 ? `It begins with ${listed(named)}.` : undefined;
  }
  return firstDay === startDay ? undefined : `The first is on ${formatDay(firstDay)}.`;
}

/** Names the later changes, each `{ day, andFollowing }`, that an edit would replace; else ''. */
export function describeReplaced(replaced, today) {
  const daysOf = (changes) => unique(changes.map(({ day }) => day)).sort();
  const [from] = daysOf(replaced.filter(({ andFollowing }) => andFollowing));
  const dates = daysOf(replaced)
    .filter((day) => !from || day < from)
    .map((day) => dateInWords(day, today));
  const others = dates.length - MOST_DATES_NAMED;
  const named =
    others > 0 ? [...dates.slice(0, MOST_DATES_NAMED), counted(others, 'later date')] : dates;
  const places = [
    dates.length > 0 && `for ${listed(named)}`,
    from && `from ${dateInWords(from, today)} on`,
  ].filter(Boolean);
  if (places.length === 0) return '';
  return `“This and following” replaces what was changed ${places.join(', and ')}.`;
}

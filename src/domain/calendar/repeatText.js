import { formatDay } from '../../utils/format';
import { listed } from '../../utils/text';
import { shortWeekdayName, weekdayName } from '../../utils/weekdays';
import { dateInWords } from './eventText';
import { firstDayOf } from './repeatForm';

const UNITS = { daily: 'day', weekly: 'week', monthly: 'month', yearly: 'year' };
const SHORTEST_MONTH = 28;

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
  return firstDay === startDay ? undefined : `The first is on ${formatDay(firstDay)}.`;
}

import { parseEvent } from '../assistant/parseEvent';
import { fieldsOfSentence } from './eventDrafts';
import { newForm, withField } from './eventForm';
import { daysAndTimes } from './eventText';
import { timesOf } from './eventTimes';

const now = new Date('2027-06-15T09:00').getTime();
const AT_FOUR = { startMinutes: 16 * 60 };

test.each([
  [[AT_FOUR], 'swim Friday', 'Fri 18 Jun, 16:00 – 17:00'],
  [[AT_FOUR, { endMinutes: 16 * 60 + 30 }], 'swim Friday', 'Fri 18 Jun, 16:00 – 16:30'],
  [[AT_FOUR], 'swim Friday 5pm', 'Fri 18 Jun, 17:00 – 18:00'],
  [[AT_FOUR], 'swim Friday all day', 'Fri 18 Jun, all day'],
  [[AT_FOUR], 'swim Friday morning', 'Fri 18 Jun, all day'],
  [[AT_FOUR], 'camp 18-20 June', 'Fri 18 Jun – Sun 20 Jun, all day'],
  [[AT_FOUR, { allDay: true }], 'swim Friday', 'Fri 18 Jun, all day'],
  [[], 'swim Friday', 'Fri 18 Jun, all day'],
])('after setting %j by hand, "%s" is on %s', (fields, sentence, expected) => {
  const form = fields.reduce(
    (one, field) => withField(one, field),
    newForm({ day: '2027-06-15' }, now),
  );
  const filled = fieldsOfSentence(
    parseEvent(sentence, { now }),
    form,
    Object.assign({}, ...fields),
  );
  expect(daysAndTimes(timesOf(filled), false)).toBe(expected);
});

import { invitationText } from '../../../test/invitations';
import { recordsIn } from '../../../test/released';
import browser from '../../../test/released/browser.json';
import { readInvitation } from '../sharing/invitation';
import { readBackup, writeBackup } from './backupFile';

const everything = recordsIn(browser);
const now = Date.parse('2027-06-15T09:00');
const textWith = (records) =>
  writeBackup({ ...everything, ...records }, { deviceId: 'other', now });
const text = textWith();

test.each([
  ['as it is', text],
  ['with a byte-order mark', `\ufeff${text}`],
  [
    'with Windows line ends',
    `${JSON.stringify(JSON.parse(text), null, 2)}\n`.replaceAll('\n', '\r\n'),
  ],
])('a copy opens whole %s', (name, saved) => {
  expect(readBackup(saved)).toMatchObject({ savedAt: now, records: everything });
});

test.each([
  ['', 'is empty'],
  ['milk, eggs', 'not a saved copy. Make one'],
  [invitationText(), 'not a saved copy but an invitation'],
  [text.slice(0, -200), 'cut short'],
  [text.replace('ë', '\ufffd'), 'another encoding'],
  [text.replace('"v":1', '"v":2'), 'newer version'],
  [textWith({ family: [] }), 'exactly one family'],
  [textWith({ reminders: {} }), 'shopping lists cannot be read'],
  [textWith({ events: [{ ...everything.events[0], endDate: 'soon' }] }), 'entry 1 of its events'],
])('faulty copy %# is refused with its cause', (faulty, cause) => {
  expect(() => readBackup(faulty)).toThrow(cause);
});

test('a copy that is opened as an invitation says where it belongs', () => {
  expect(() => readInvitation(text)).toThrow('Use Restore a copy');
});

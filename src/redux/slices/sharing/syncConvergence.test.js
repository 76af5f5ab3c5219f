// Three phones edit at random while the calendar service and a clock misbehave.
import fc from 'fast-check';
import { recipes } from '../../../../test/invitations';
import { asHtml, createPhone, deliver, formFamily, goOnline, wait } from '../../../../test/phones';
import { groupBy } from '../../../utils/collections';
import { DAY_MINUTES, MINUTE } from '../../../utils/days';

const phones = [createPhone('ios', 'A1-F3'), createPhone('android', '3'), createPhone('ios', '77')];
const [ana, ben, wall] = phones;

const STORED = {
  recipes: recipes(5),
  routineTasks: [0, 1, 2, 3, 4].map((at) => ({
    id: `task-${at}`,
    title: 'Wash',
    section: 'morning',
  })),
};

/** Each gives the fields to write, from a number that no other step has and the record. */
const EDITS = [
  { type: 'recipes', kind: 'name', fields: (n) => ({ name: `Recipe ${n}` }) },
  { type: 'recipes', kind: 'steps', fields: (n) => ({ steps: `Stir ${n}. `.repeat(20 * n) }) },
  { type: 'recipes', kind: 'star', fields: (n, { favorite }) => ({ favorite: !favorite }) },
  { type: 'recipes', kind: 'delete', fields: () => ({ deleted: true }) },
  { type: 'routineTasks', kind: 'title', fields: (n) => ({ title: `Task ${n}` }) },
  { type: 'routineTasks', kind: 'move', fields: (n) => ({ ownerId: `c${n}`, sortIndex: n }) },
  { type: 'routineTasks', kind: 'delete', fields: () => ({ deleted: true }) },
];

/** What the calendar service does. `earlier` are carriers that `from` once had. */
const MISHAPS = {
  delivered: (from, to) => deliver(from, to),
  late: (from, to, earlier) => deliver(from, to, undefined, earlier),
  rewritten: (from, to) => deliver(from, to, (notes) => notes.map(asHtml)),
  cut: (from, to) => deliver(from, to, (notes) => notes.map((text) => text.slice(0, 500))),
  partlyLost: (from, to) => deliver(from, to, (notes) => notes.slice(1)),
  deletedByHand(from) {
    from.device.events = from.device.events.filter(({ origin }) => origin);
  },
};

const script = fc.record({
  clockMinutes: fc.constantFrom(90, -2 * DAY_MINUTES, 365 * DAY_MINUTES, -365 * DAY_MINUTES),
  steps: fc.array(
    fc.record({
      who: fc.nat(2),
      edit: fc.constantFrom(...EDITS, ...EDITS.filter(({ kind }) => kind !== 'delete')),
      target: fc.nat(4),
      mishap: fc.constantFrom(...Object.keys(MISHAPS)),
      offset: fc.constantFrom(1, 2),
      minutes: fc.constantFrom(0, 1, 5, 5, 5, 3 * DAY_MINUTES),
    }),
    { minLength: 15, maxLength: 25 },
  ),
});

/** Resolves with the edits that were made. */
async function play(steps) {
  const made = [];
  const history = phones.map((phone) => [phone.ownCarriers()]);
  for (const [index, { who, edit, target, mishap, offset, minutes }] of steps.entries()) {
    const [phone, { type, kind }] = [phones[who], edit];
    const record = phone.find(type, STORED[type][target].id);
    if (!record.deleted) {
      const fields = { id: record.id, ...edit.fields(index + 1, record) };
      await phone.run((dispatch) => dispatch(phone.records[type].saved(fields)));
      made.push({ who, type, kind, fields });
    }
    await wait([phone], minutes);
    history[who].push(phone.ownCarriers());
    const receiver = phones[(who + offset) % 3];
    MISHAPS[mishap](phone, receiver, history[who][target % history[who].length]);
    await wait([receiver], 0);
  }
  return made;
}

const isContent = ({ kind }) => !['star', 'move', 'delete'].includes(kind);

/** The edits that must hold: no other phone wrote the same field, or anything that outweighs it. */
const uncontested = (made) =>
  [...groupBy(made, ({ fields }) => fields.id).values()].flatMap((edits) => {
    const deletion = edits.find(({ kind }) => kind === 'delete');
    if (deletion)
      return edits.some((one) => one.who !== deletion.who && isContent(one)) ? [] : deletion;
    return [...groupBy(edits, ({ kind }) => kind).values()]
      .filter((alike) => alike.every(({ who }) => who === alike[0].who))
      .map((alike) => alike.at(-1));
  });

test.each([
  ['all come online', phones, async () => {}],
  ['one stops syncing', [ana, ben], () => wall.run(wall.stopSync()).then(() => deliver(wall, ana))],
  ['one is never heard from again', [ana, ben], () => wait([], 60 * DAY_MINUTES)],
])(
  'sharing: phones end up equal, with every uncontested edit, when %s',
  async (name, remaining, end) => {
    const property = fc.asyncProperty(script, async ({ clockMinutes, steps }) => {
      await formFamily(phones, STORED);
      ben.clockError = clockMinutes * MINUTE;
      const made = await play(steps);
      ben.clockError = 0;
      await wait(phones, 60);
      // Only Ana hears the wall's last word, so Ben may have to get it from her.
      await goOnline([ana, wall], { rounds: 4 });
      await end();
      await goOnline(remaining, { rounds: 6 });

      for (const phone of remaining) {
        expect(phone.saved()).toEqual(ana.saved());
        expect(phone.select(phone.selectSyncProblem)).toBeNull();
      }
      for (const { type, fields } of uncontested(made)) {
        expect(ben.find(type, fields.id)).toMatchObject(fields);
      }
      for (const phone of remaining) phone.device.calls = [];
      await goOnline(remaining, { rounds: 1 });
      expect(remaining.flatMap((phone) => phone.writes())).toEqual([]);
    });
    await fc.assert(property, { numRuns: 8, endOnFailure: true });
  },
);

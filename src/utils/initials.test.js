import fc from 'fast-check';
import { distinctInitials } from './initials';

const labelsOf = (names) => names.map((name) => distinctInitials(names).get(name));

test.each([
  [
    ['tom', 'Zoe'],
    ['T', 'Z'],
  ],
  [
    ['Mum', 'Max', 'Mia', 'Molly'],
    ['Mu', 'Ma', 'Mi', 'Mo'],
  ],
  [
    ['Max', 'Maya'],
    ['Mx', 'My'],
  ],
  [
    ['Sam A.', 'Sam B.'],
    ['SA', 'SB'],
  ],
  [
    ['🇬🇧 Gran', '👩🏽‍🚒 Mum', 'E\u0301mile'],
    ['🇬🇧', '👩🏽‍🚒', 'É'],
  ],
])('%j are labelled %j', (names, labels) => expect(labelsOf(names)).toEqual(labels));

test('no two names share a label, however alike they are', () => {
  const name = fc.string({ unit: fc.constantFrom(...'Aab2'), minLength: 1, maxLength: 4 });
  fc.assert(
    fc.property(fc.uniqueArray(name, { maxLength: 12 }), (names) => {
      expect(new Set(labelsOf(names)).size).toBe(names.length);
    }),
  );
});

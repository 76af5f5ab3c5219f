import fc from 'fast-check';
import { collectionNameProblem, freeName } from './collectionNames';

const named = (titles) => titles.map((title) => ({ title }));

test('a name gets a number only if it is taken', () => {
  expect(freeName('Family', named(['Work']))).toBe('Family');
  expect(freeName('Family', named([' FAMILY', 'family 2']))).toBe('Family 3');
});

test('a free name is never refused', () => {
  const title = fc.constantFrom('Café', 'cafe ', 'Cafe 2', 'CAFÉ  3', 'Cafe 2 2');
  fc.assert(
    fc.property(title, fc.array(title).map(named), (wanted, others) => {
      expect(collectionNameProblem(freeName(wanted, others), others)).toBeUndefined();
    }),
  );
});

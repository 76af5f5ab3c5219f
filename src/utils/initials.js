import { groupBy } from './collections';

/** What reads as one character: a flag, or a letter or emoji with all that is joined to it. */
const CHARACTER =
  /[\u{1F1E6}-\u{1F1FF}]{2}|[^\s.'’-](?:\p{M}|[\u{1F3FB}-\u{1F3FF}\u{E0020}-\u{E007F}]|\u200d.)*/gu;

const charactersOf = (name) => name.normalize('NFC').match(CHARACTER) ?? [name];

export const initialOf = (name) => charactersOf(name)[0].toUpperCase();

/** A name's later characters, first those that no rival has in the same place. */
function tellingCharacters(name, rivals) {
  const later = charactersOf(name).slice(1);
  const isOwn = (character, index) =>
    rivals.every((rival) => charactersOf(rival)[index + 1] !== character);
  return [...later.filter(isOwn), ...later];
}

/** A Map from each name to a short label that no other has: "T" for Tom, "Mx" and "My" for Max and Maya. */
export function distinctInitials(names) {
  const labels = new Map();
  for (const [initial, alike] of groupBy(names, initialOf)) {
    const taken = new Set();
    for (const name of alike) {
      const rivals = alike.filter((other) => other !== name);
      const endings = rivals.length > 0 ? [...tellingCharacters(name, rivals), ''] : [''];
      let ending = endings.find((one) => !taken.has(one));
      for (let number = 2; ending === undefined || taken.has(ending); number++)
        ending = `${number}`;
      taken.add(ending);
      labels.set(name, initial + ending);
    }
  }
  return labels;
}

/** Whether `limit` slips turn one word into the other: a letter added, lost, changed or swapped. */
function isWithin(limit, a, b) {
  if (a === b) return true;
  if (Math.abs(a.length - b.length) > limit) return false;
  if (a[0] === b[0]) return isWithin(limit, a.slice(1), b.slice(1));
  const matchesAfter = (i, j) => limit > 0 && isWithin(limit - 1, a.slice(i), b.slice(j));
  const isSwapped = a[0] === b[1] && a[1] === b[0];
  return (
    matchesAfter(1, 0) ||
    matchesAfter(0, 1) ||
    matchesAfter(1, 1) ||
    (isSwapped && matchesAfter(2, 2))
  );
}

// Ordinary words that are a slip away from a day or a month.
const REAL_WORDS = new Set(
  'sundae sundry sturdy frida match toady weakly ever month months mostly fortnight'.split(' '),
);

const misspells = (names) => (word) =>
  !REAL_WORDS.has(word) &&
  !names.includes(word) &&
  names.some((name) => name[0] === word[0] && isWithin(name.length > 7 ? 2 : 1, word, name));

export const isMisspeltDay = misspells(
  `monday tuesday wednesday thursday friday saturday sunday today tonight tomorrow every weekly
  fortnightly monthly weekend weekends weekday weekdays`.split(/\s+/),
);

export const isMisspeltMonth = misspells(
  'january february march april june july august september october november december'.split(' '),
);

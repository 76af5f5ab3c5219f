import { anyOf } from '../../../utils/patterns';
import { tidy } from '../../../utils/text';
import { fold, hasWord } from './sentence';

const DANGLING = new Set(
  `on at from for by the of @ around about approx starting is until till til and &
  between before to`.split(/\s+/),
);
const SEPARATORS = ' ,;:-–—';
// Words that are said to the calendar, before the title.
const REQUEST = new RegExp(
  `^(?:${anyOf(`please (?:can|could)_you (?:add|schedule|put_in)(?:_an?)? remind_me(?:_to|_about)?
    reminder(?::|_to)? remember(?:_to)? don['’]?t_forget(?:_to)? (?:(?:we|i)_)?need_to
    (?:we|i)(?:_have|['’]ve_got)(?:_an?|_to)? there(?:['’]s|_is)(?:_an?)?`)} )+`,
  'i',
);

function trimmed(text, atStart, atEnd) {
  let [from, to] = [0, text.length];
  while (from < to && atStart.includes(text[from])) from += 1;
  while (to > from && atEnd.includes(text[to - 1])) to -= 1;
  return text.slice(from, to);
}

/** Drops the words that only led up to a date or a time. */
function withoutDangling(text) {
  const words = text.trimEnd().split(' ');
  while (words.length > 0 && DANGLING.has(fold(words.at(-1)))) words.pop();
  return words.join(' ');
}

/** What the readers have left, as the user typed it; "" if that holds no word. */
export function titleOf({ typed, rest }) {
  const pieces = [...rest.matchAll(/[^\x01-\x03]+/g)].map(({ 0: { length }, index }) => {
    const piece = typed.slice(index, index + length);
    const whole = index + length < rest.length ? withoutDangling(piece) : piece;
    // The full stop of "Fri." or of a sentence that ended with its time.
    return index > 0 ? whole.replace(/^[.!?]+/, hasWord(whole) ? ',' : '') : whole;
  });
  const joined = tidy(pieces.join(' '))
    .replace(/\([ ,-]*\)/g, '')
    .replace(/ ?([,;:–—-])(?: [,;:–—-])+(?= |$)/g, (run, sign) =>
      run.slice(0, run.indexOf(sign) + 1),
    )
    .replace(/ (?=[,;)])|(?<=\() /g, '');
  const title = trimmed(tidy(joined), `${SEPARATORS}.`, `${SEPARATORS}.`).replace(REQUEST, '');
  return hasWord(title) && !DANGLING.has(fold(title)) ? title : '';
}

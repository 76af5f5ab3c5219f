/** Whether a word, in lower case, ends like a plain English plural. "hummus" and "cress" do not. */
export const isPlural = (word) => /..[^su'’]s$/.test(word);

/** One form for a word, in lower case, and its plain plural. It need not be a word itself. */
export const ignoringPlural = (word) =>
  (isPlural(word) ? word.slice(0, -1) : word)
    .replace(/(loa|lea|hal)ve$/, '$1f')
    .replace(/(ch|sh|x|ss|o)e$/, '$1')
    .replace(/(..)(?:ie|y)$/, '$1i');

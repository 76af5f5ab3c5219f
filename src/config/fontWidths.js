/**
 * The advance widths of Nunito Bold, from its hmtx table, in hundredths of an em and rounded up.
 * Nunito Medium is narrower, so text that fits in Bold fits in both.
 */
// prettier-ignore
export const LETTERS_BY_WIDTH = {
  25: "!',.:;‘’·", 26: 'ij', 28: ' ', 29: 'I|', 32: '/\\lł', 36: '()J[]', 37: 'f', 38: '`',
  39: 't', 40: 'r{}', 44: '-', 45: '"“”', 46: '*?', 48: 'cz', 49: 's', 50: '_–', 53: 'vy',
  54: 'k', 55: 'aex', 57: 'FLŁ', 58: 'ouø', 59: 'hn', 60: '#$+0123456789<=>E^bdpq~£€', 61: 'Zg',
  62: 'Y', 63: 'T', 64: 'S', 66: 'Pß', 67: 'K', 68: 'CX', 69: 'BR', 72: 'V', 73: '&', 74: 'GU',
  75: 'AN…', 77: 'D', 78: 'H', 79: 'OQØ', 86: 'w', 87: 'Mæ', 88: 'm', 92: 'œ', 95: '%@',
  100: '—Æ', 106: 'Œ', 112: 'W',
};

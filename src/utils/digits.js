/** The zero of each script that some locale counts in. Its other nine digits follow it. */
const ZEROS = {
  arabic: 0x660,
  persian: 0x6f0,
  nko: 0x7c0,
  devanagari: 0x966,
  bengali: 0x9e6,
  tibetan: 0xf20,
  burmese: 0x1040,
  olChiki: 0x1c50,
};

/** "2027" for "٢٠٢٧". */
export const toLatinDigits = (text) =>
  text.replace(/[^ -~]/g, (character) => {
    const code = character.charCodeAt(0);
    const zero = Object.values(ZEROS).find((first) => code >= first && code <= first + 9);
    return zero ? code - zero : character;
  });

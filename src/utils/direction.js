const LETTERS = '\\u0590-\\u08ff\\ufb1d-\\ufdff\\ufe70-\\ufefc';
const RIGHT_TO_LEFT_RUN = new RegExp(`[${LETTERS}](?:[${LETTERS}\\d '’"-]*[${LETTERS}])?`, 'g');

/**
 * Keeps one of the app's English sentences in order when it holds Hebrew or Arabic names or titles.
 * Every platform takes a text's direction from its first letter, and turns round the numbers and
 * commas beside such words. An invisible left-to-right mark on either side of them prevents both.
 */
export const leftToRight = (sentence) => sentence.replace(RIGHT_TO_LEFT_RUN, '\u200e$&\u200e');

import { anyOf } from '../../../utils/patterns';
import { END, MARK, take } from './sentence';
import { MERIDIEM, MONTH, NOT_AN_HOUR, ORDINAL } from './words';

const LABEL = anyOf(`years? yrs? grades? room rm level stage ages? aged under pages? chapters? unit
  gate platform terminal number no\\.? flat apt size table ward route episode part round version`);
const LABELLED_NUMBER =
  `${LABEL} \\d{1,3}(?:(?:[-/&]| and | & )\\d{1,3})?${END}${NOT_AN_HOUR}` +
  `(?!-\\d{1,2}(?:[.:]\\d| ?${MERIDIEM}${END})|/\\d| ${MONTH}${END}(?! \\d{1,2}${ORDINAL}?${END}${NOT_AN_HOUR}))`;

const STREET = anyOf(`road rd street avenue ave lane ln drive close way crescent place terrace
  gardens square boulevard blvd st(?!\\.?_\\w+'s)`);
const ADDRESS =
  `(?<![.:])\\d{1,4}${NOT_AN_HOUR} (?!(?:at|on|in|to|for) )` +
  `(?:[a-z]+ )?(?!(?:at|on|in|the) )[a-z]+ ${STREET}`;

export const NAMED_DAY = anyOf(`(?:good|black)_friday ash_wednesday (?:shrove|pancake)_tuesday
  (?:easter|palm|mothering|remembrance)_sunday (?:easter|cyber)_monday`);

const LOOKALIKE = anyOf(`sat[-_]?navs? sat_(?:tests?|exams?|prep|tutor(?:ing)?|papers?|scores?)
  sun[-_](?:cream|hats?|screen|block|lotion|glasses|loungers?|safety|tan|beds?|room|dress)
  (?:the|of)_sun(?!_\\d) midnight_(?:feast|snack|mass) 1-2-1 one_to_one 24/7 7-eleven
  (?:ten|10)[-_]pin (?:five|seven|\\d\\d?)[-_]a[-_]side 1/2_(?:term|day|price|marathon)`);

/** Hides from the readers what only looks like a date or a time: "Year 4", "sun cream". */
export function keepTitleWords(sentence) {
  for (const pattern of [LABELLED_NUMBER, ADDRESS, NAMED_DAY, LOOKALIKE]) {
    take(sentence, MARK.titleWord, pattern);
  }
}

// The words of a message that are said to the reader, around the things to buy.
import { anyOf } from '../../../utils/patterns';
import { namesItem } from './lookup';

const SUBJECT = anyOf(`(?:i|we|you|u|he|she|they|it|that|there)(?:[^\\w\\s](?:m|s|re|ve|ll|d))?
  im ive weve youre theyre hes shes its thats theres`);
const COURTESY = anyOf(`please pls plz thanks?(?:_you)?(?:_so_much)? thx ty ta cheers lol x+
  love_(?:you|u)`);
const GREETING = anyOf(`hi hey hiya hello (?:good_)?morning ok(?:ay)? oh ooh sorry yes yeah yep no
  sure right actually wait ugh so then love babe hun darling mum mom dad`);

const BUYING = anyOf(`get(?!_well) getting grab(?!_bag) grabbing buy pick(?:ing)?_up fetch add order
  bring(?:_home|_back)? forg[eo]t remember if_(?:they|you)_(?:have|see|find)`);
const WANTING = anyOf(`needs? wants? (?:would|i'd|we'd)_like do_with could_use ask(?:ed|ing)_for
  (?:how|what)_about`);
const LACKING = anyOf(`out_of (?:low|short)_on finished used_up the_last(?:_of)?
  (?:ate|eaten|drank)_all (?:there's|have|got)_no do_we_have have_we_got`);
const GOING = anyOf('go nip pop stop run swing');
const GOING_FOR = `${GOING} (?:to|at|by|into|out(?! of))(?: \\S+){0,2}?(?: for|$)`;
const CAN_YOU = `${anyOf('can could would will')} ${anyOf('you u we someone')}`;
const ANY_FAVOUR = `(?:${CAN_YOU}(?: please| also| just)?|let's) (?!${GOING})[a-z]+(?: up| for)?`;
const ASKING = `(?:${BUYING}|${WANTING}|${LACKING}|${GOING_FOR}|${ANY_FAVOUR})`;

const NEW_CLAUSE = `(?:${SUBJECT}|${ASKING}|${anyOf("don't also maybe some")})\\b`;
const NOT_WANTING = anyOf(`(?:don't|do_not)_(?:get|buy|need|bother) no_need never_mind scratch
  (?<!do_|have_)(?:i|we)(?:'ve)?_(?:already_|still_)?(?:have|got)(?!_(?:no|to|run)_)
  (?:fine|ok|good)_(?:for|on) (?:got|have)_(?:plenty|loads|enough)`);
const COOKING = anyOf(`(?:pre)?heat mix whisk stir pour melt bake cook fry boil simmer chop combine
  put place serve`);
const AFTER_A_VERB = anyOf('the it all everything together for until in into with at oven');
const OPENING_WORD = anyOf(`and & also plus then maybe otherwise just oh ok please pls some any more
  the those these that another a_few a_couple_of no(?=_.*_left|_\\w+$)`);
const CLOSING_WORD = anyOf(`${COURTESY} too as_well again left today tonight later`);
const CLOSING_LEAD = anyOf(`on_(?:the|your|ur)_way (?:can|could)_(?:you|u) get_(?:those|them)
  (?:if|when|while)_(?:${SUBJECT}|poss(?:ible)?) (?:from|at)_the_(?:shops?|store)
  (?:to|on)_the_(?:shopping_)?list
  (?:is|are|has)_(?:nearly_|almost_|all_)?(?:gone|empty|low|running|run_out)`);
const TALK_LEAD = anyOf(`hi_\\w+$ hey hiya thanks sorry if when on_(?:the|your)_way sent_from
  total_\\W?\\d\\S*`);
const TALK_WORD = anyOf(`${SUBJECT} is are was will me them both anything soon
  \\w+[^\\w\\s]s_\\w+ing$`);

/** Apostrophes may be curly or left out. */
const pattern = (source, flags = 'i') => new RegExp(source.replace(/'/g, "['’]?"), flags);

/** Where a second request starts within a sentence: "get milk and we need tea". */
export const NEXT_REQUEST = pattern(` oh and | (?:and|but|so|as|because|cos) (?=${NEW_CLAUSE})`);
const REQUEST = pattern(`(?<!\\S)${ASKING}(?: me| us)?(?::? |$)`, 'gi');
const REFUSAL = pattern(`\\b${NOT_WANTING}\\b`);
const PLAN = pattern(`(?:^|${SUBJECT} )(?:making|having|doing) |${SUBJECT} cooking |\\bcoming\\b`);
const COOKING_STEP = pattern(`^${COOKING} ${AFTER_A_VERB} `);
const OPENING = pattern(`^(?:${OPENING_WORD}(?: |$))+`);
const CLOSING_CLAUSE = pattern(` ${CLOSING_LEAD}\\b[^()]*$`);
const CLOSING_WORDS = pattern(`(?<! for)(?: ${CLOSING_WORD}){1,4}[^a-z\\d)]{0,20}$`);
const PLEASANTRIES = `^(?:(?:${GREETING}|${COURTESY})(?: \\W{0,20}|$)){1,5}$`;
const SMALL_TALK = pattern(`${PLEASANTRIES}|(?:^${TALK_LEAD}|(?<!\\S|thank )${TALK_WORD})(?!\\S)`);

/** What follows a bracket or a dash is a remark on an item. */
const beforeAside = (text) => text.split(/\(| [-–—] /)[0];

/** The "can you get " of "can you get milk". In "milk - get two" the item has come already. */
function requestOf(text) {
  let request = '';
  for (const { 0: words, index } of beforeAside(text).matchAll(REQUEST)) {
    if (namesItem(text.slice(request.length, index))) break;
    request = text.slice(0, index + words.length);
  }
  return request;
}

const asks = ({ text }) => requestOf(text) !== '';
const refuses = (part) => part && REFUSAL.test(beforeAside(part.text));

/** "No eggs" asks for eggs, unless it goes on "we have plenty". */
const withoutRefused = (parts) =>
  parts.filter(
    (part, at) => !refuses(part) && !(/^not? /i.test(part.text) && refuses(parts[at + 1])),
  );

const isAboutShopping = (part) => asks(part) || namesItem(part.text) || OPENING.test(part.text);

/**
 * The parts of a line's sentences, without cooking steps or what is refused ("we have eggs"). A
 * message that asks for something loses its news too ("Running late", "I'm making curry").
 */
export function withoutTalk(sentences) {
  const isMessage = sentences.some((parts) => parts.some(asks));
  return sentences.flatMap((parts) => {
    if (COOKING_STEP.test(parts[0]?.text)) return [];
    const kept = withoutRefused(parts);
    if (!isMessage) return kept;
    const firstRequest = kept.findIndex(asks);
    const isNews = !kept.some(isAboutShopping);
    return kept.filter((part, at) => {
      if (asks(part)) return true;
      const isAside = (isNews || at < firstRequest) && part.text.includes(' ');
      return !PLAN.test(part.text) && (!isAside || namesItem(part.text));
    });
  });
}

/** The "milk" of "can you get some milk please", and "" for mere talk such as "see you later". */
export function wantedIn(text) {
  const wanted = text
    .slice(requestOf(text).length)
    .replace(OPENING, '')
    .replace(CLOSING_CLAUSE, '')
    .replace(CLOSING_WORDS, '');
  return SMALL_TALK.test(beforeAside(wanted)) && !namesItem(wanted) ? '' : wanted;
}

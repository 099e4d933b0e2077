import upperFirst from 'lodash/upperFirst';

import { countWords, isTitleCase } from '../lines/text-features';
import type { TextLine } from '../lines/text-line';

/** The opening of a message or of a quoted reply, as opposed to the name of a dish. */
const GREETING =
  /^(?:hi|hiya|hey|hello|dear|ok|okay|sure|sorry|thanks|here|heres|as promised|hallo|liebe|lieber|salut|bonjour|coucou|hola|ciao)(?:$|[ ,!.:'’])|^(?:good )?(?:morning|afternoon|evening)(?:$| ?\w*[,!])|^on .{1,150} wrote:$/i;

const SIGN_OFF_PATTERNS = [
  '(?:(?:lots of |much )?love|cheers|thanks|(?:kind |best )?regards|(?:all the )?best|best wishes)(?:[,!].{0,30}| x+)?$',
  '(?:x+|xoxo|take care|(?:liebe|viele) grüße|lg|bises|bisous)(?:[,!].{0,30}| x+)?$',
  '(?:sent from my|let me know|hope you|see you|speak soon|love from|recipe (?:from|courtesy))\\b',
  '(?:did you (?:make|try)|tried|made) this recipe|follow (?:@|me\\b|us\\b|for more)',
];
const SIGN_OFF = new RegExp(`^(?:${SIGN_OFF_PATTERNS.join('|')})`, 'i');

const DETERMINER_PATTERN = '(?:the|my|that|those|our) ';
/** Captures a few words that do not start with a pronoun. */
const DISH_NAME_PATTERN = "(?!you\\b|it\\b|them\\b|that\\b)([\\p{L}'’ &-]{3,40}?)";

/** "The recipe for the brownies:", "that lemon cake recipe" and "for the dal you need". */
const DISH_MENTIONS = [
  `\\brecipe for (?:${DETERMINER_PATTERN})?${DISH_NAME_PATTERN}(?: ?[:.,!]|$| (?:I|we|you|that|from)\\b)`,
  `\\b${DETERMINER_PATTERN}(?![^.,!]{0,40} ${DETERMINER_PATTERN})${DISH_NAME_PATTERN} recipe\\b`,
  `\\bfor ${DETERMINER_PATTERN}${DISH_NAME_PATTERN},? you(?:['’]ll| will| just)? need\\b`,
].map((pattern) => new RegExp(pattern, 'iu'));

/** Returns false for a dish whose name starts like a greeting, such as "Hello Dolly Bars". */
export function isGreeting(text: string): boolean {
  return GREETING.test(text) && (!isTitleCase(text) || countWords(text) <= 2 || /[,!]/.test(text));
}

/** Returns true for the line with which a message or a post ends, such as "Love, Mum". */
export function isSignOff({ text, marker }: TextLine): boolean {
  return marker === null && SIGN_OFF.test(text);
}

/** Returns the dish that a greeting among `lines` names, such as "Brownies" for "Here's the recipe for the brownies". */
export function findMentionedDish(lines: readonly TextLine[]): string | undefined {
  const greeting = lines.flatMap(({ text }) => (isGreeting(text) ? text : [])).join('. ');
  const [dishName] = DISH_MENTIONS.flatMap((mention) => mention.exec(greeting)?.[1] ?? []);
  return dishName && upperFirst(dishName.trim());
}

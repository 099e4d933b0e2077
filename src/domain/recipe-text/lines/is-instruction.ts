import { endsSentence, listWords, startsWithQuantity } from './text-features';
import { COOKING_VERBS, FINAL_COOKING_VERBS, INSTRUCTION_OPENERS } from './vocabulary';

/** A verb that `COOKING_VERBS` lacks shows by its object, as in "Gather the ingredients". */
const VERB_WITH_OBJECT =
  /^(?!(?:half|from|just|only|about|with|\w+(?:ing|ly|ed|s)) )[a-z-]{4,20} (?:all )?(?:the|your) /i;

/** Returns true for a sentence in the imperative, such as "Finely chop the onion" or "Meanwhile, boil the rice". */
export function isInstruction(text: string): boolean {
  const words = listWords(text);
  const [firstWord = '', secondWord = ''] = words;
  // "Öl zum Braten" is an ingredient.
  const endsWithVerb = FINAL_COOKING_VERBS.has(words.at(-1) ?? '') && words.at(-2) !== 'zum';
  if (startsWithQuantity(text)) return endsWithVerb && endsSentence(text);
  if (COOKING_VERBS.has(firstWord) || endsWithVerb) return true;
  if (firstWord.endsWith('ly') && COOKING_VERBS.has(secondWord)) return true;
  if (INSTRUCTION_OPENERS.has(firstWord)) return words.some((word) => COOKING_VERBS.has(word));
  return VERB_WITH_OBJECT.test(text);
}

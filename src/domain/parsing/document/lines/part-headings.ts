import { getWords } from './line-tokens';
import { createListMatcher, endsWithWord, isPhrase } from './phrases';
import { hasPlainBullet, type TextLine } from './text-line';

const PARTS = ['ingredient', 'step', 'description', 'note', 'tip', 'aside'] as const;

/** A main part of a recipe, which a heading such as "Ingredients" opens. */
export type Part = (typeof PARTS)[number];

const MAX_HEADING_LENGTH = 50;
const MAX_TIP_HEADING_WORD_COUNT = 2;

/** Returns the longest heading with which `words` start. */
export const matchPartHeading = createListMatcher(PARTS, (part) => `${part}Headings`);

/** Returns false for an item of a list, unless its style sets it apart. */
export function canBePartHeading(line: TextLine): boolean {
  return line.marker !== 'number' && (!hasPlainBullet(line) || line.isEmphasised || /[:-]$/.test(line.text));
}

/** Returns the part that `line` heads, or null if it has any other word. */
export function findHeadedPart(line: TextLine): Part | null {
  if (line.text.length > MAX_HEADING_LENGTH || !canBePartHeading(line)) return null;
  const words = getWords(line);
  // "Jo's tips"
  if (words.length <= MAX_TIP_HEADING_WORD_COUNT && words[0]?.key.endsWith("'s") && endsWithWord(words, 'tipHeadings'))
    return 'tip';
  const heading = matchPartHeading(words);
  // A page's heading has a whole part under it, where a note's "Tip" labels one line.
  if (heading?.endIndex !== words.length)
    return line.region !== undefined && line.marker === 'heading' && isPhrase(words, 'remarkLabels') ? 'tip' : null;
  // "Process." is a step.
  return line.text.endsWith('.') && isPhrase(words, 'cookingVerbs') ? null : heading.value;
}

import { createWordSet } from '@domain/text/word-lists';

import { isPurposePhrase } from './ingredient-headings';
import { isInstruction } from '../lines/is-instruction';
import {
  hasListMarkers,
  isSentenceList,
  isUpperCaseList,
  MAX_HEADING_LENGTH,
  MAX_HEADING_WORD_COUNT,
} from '../lines/list-style';
import {
  countWords,
  endsSentence,
  hasSeveralSentences,
  isTitleCase,
  isUpperCase,
  listWords,
  removeParentheses,
  startsWithLowerCase,
} from '../lines/text-features';
import { isListItem, type TextLine } from '../lines/text-line';
import { COMPONENT_NOUNS, COOKING_VERBS, SECTION_NOUNS } from '../lines/vocabulary';

const MAX_PLAIN_HEADING_WORD_COUNT = 6;

/** Verbs that name a whole stage of the work, as in "Make the stock". */
const STAGE_VERBS = createWordSet('make prepare assemble');

/** "Day 2", "How to make soda bread" or "Slow cooker method". */
const STAGE_CAPTION =
  /^(?:day|part|stage|phase|option|method) #?\d[\d-]*$|^how to [^.,!]+$|^[a-z ]+ (?:instructions|directions|method)$/i;
const PACKET_REFERENCE = /\b(?:pack(?:et|age)?|box|per|follow|see)\b/i;

/** The end of an instruction that introduces a list, as in "Add the following:". */
const LIST_INTRODUCTION = /\b(?:following|follows|this|these|below|either|with)(?: \w+)?:$/i;

interface ListStyle {
  readonly isUpperCase: boolean;
  readonly hasMarkers: boolean;
  readonly hasFullStops: boolean;
}

/** Returns false for a step that ends like a caption, such as "Cook according to packet instructions". */
export function isStageCaption(name: string): boolean {
  return STAGE_CAPTION.test(name) && !PACKET_REFERENCE.test(name) && !isInstruction(name);
}

/** Returns true when the wording of `name` suits a heading better than a terse instruction. */
function isStageName(name: string): boolean {
  if (startsWithLowerCase(name) || countWords(name) > MAX_PLAIN_HEADING_WORD_COUNT || /[\d,:]/.test(name)) return false;
  const words = listWords(name);
  const [firstWord = ''] = words;
  if (STAGE_VERBS.has(firstWord) || (isTitleCase(name) && words.length > 1)) return true;
  if (COOKING_VERBS.has(firstWord)) return false;
  return firstWord.endsWith('ing') || words.some((word) => SECTION_NOUNS.has(word) || COMPONENT_NOUNS.has(word));
}

function isHeading(line: TextLine, nextLine: TextLine | undefined, style: ListStyle): boolean {
  if (line.marker !== null) return line.marker === 'heading';
  if (nextLine === undefined || line.text.length > MAX_HEADING_LENGTH) return false;
  if (endsSentence(line.text) || hasSeveralSentences(line.text)) return false;

  const name = removeParentheses(line.text);
  if (line.isEmphasised || (isUpperCase(name) && !style.isUpperCase && !/\d\d/.test(name))) return true;
  if (name === '' || countWords(name) > MAX_HEADING_WORD_COUNT) return false;
  if (name.endsWith(':')) return !LIST_INTRODUCTION.test(name);
  if (isPurposePhrase(name) || isStageCaption(name)) return true;
  if (nextLine.marker === 'number' && nextLine.markerValue === 1) return true;
  if (line.indentWidth > nextLine.indentWidth) return false;
  const isAboveStep = style.hasMarkers ? isListItem(nextLine) : style.hasFullStops && endsSentence(nextLine.text);
  return isAboveStep && isStageName(name);
}

/** Returns the lines of a step list, with the `heading` marker on each line that names a section. */
export function markStepHeadings(lines: readonly TextLine[]): TextLine[] {
  const style: ListStyle = {
    isUpperCase: isUpperCaseList(lines),
    hasMarkers: hasListMarkers(lines),
    hasFullStops: isSentenceList(lines),
  };
  return lines.map((line, index) => (isHeading(line, lines[index + 1], style) ? { ...line, marker: 'heading' } : line));
}

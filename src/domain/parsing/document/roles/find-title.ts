import takeWhile from 'lodash/takeWhile';

import { type AnalysedLine, hasEvidence } from './analysed-line';
import { isGreeting } from '../lines/line-wording';
import { containsPhrase, isPhrase, startsWithPhrase } from '../lines/phrases';
import {
  countWords,
  isTitleCase,
  removeParentheses,
  startsWithLowerCase,
  startsWithNumber,
  trimDecoration,
} from '../lines/text-features';

const MAX_TITLE_LENGTH = 300;
const MAX_DISH_WORD_COUNT = 5;
/** A longer line needs a food or title case to be a dish's name rather than a sentence. */
const MAX_NAME_WORD_COUNT = 2;
/** One word with a dot, a slash or an underscore in it, or a page number beside capitals. */
const NON_TITLE = /^\w+(?:[./]\S+|_\S*)$|^\d{2,3} [A-ZÀ-Þ &]+$|^[A-ZÀ-Þ &]+ \d{2,3}$/;

/** Returns true for a line of a message that leads up to the recipe. */
function isPreamble({ line, words, insertion }: AnalysedLine): boolean {
  if (line.marker === 'heading') return false;
  const isQuoteHeader = /\d:\d\d.*:$/.test(line.text);
  return (
    insertion !== null ||
    line.role === 'field' ||
    line.role === 'description' ||
    isQuoteHeader ||
    (/[,?]!?$/.test(trimDecoration(line.text)) && !startsWithNumber(line.text)) ||
    isGreeting(line.text, words)
  );
}

function isSubject({ fields }: AnalysedLine): boolean {
  return fields[0]?.name === 'subject';
}

/** Counts the lines of an email's header and of the greetings with which a message starts. */
export function countPreambleLines(lines: readonly AnalysedLine[]): number {
  const labelledLines = takeWhile(
    lines,
    (analysis) => analysis.insertion !== null || /^[^:]{1,12}: /.test(analysis.line.text),
  );
  const startIndex = labelledLines.some(isSubject) ? labelledLines.length : 0;
  return startIndex + takeWhile(lines.slice(startIndex), isPreamble).length;
}

/** Returns false when `analysis` is running text or already belongs to a list. "3 Bean Salad" is a title. */
export function canBeTitle(analysis: AnalysedLine): boolean {
  const { line, words, fields } = analysis;
  const isHeading = hasEvidence(analysis, 'ingredientsHeading', 'stepsHeading', 'otherHeading');
  if (line.role !== undefined || isHeading || fields.length > 0 || line.text.length > MAX_TITLE_LENGTH) return false;
  if (line.marker === 'heading' || line.isEmphasised) return true;
  if (hasEvidence(analysis, 'number', 'bullet') || startsWithPhrase(words, 'purposeWords')) return false;
  if (startsWithNumber(line.text)) {
    const isNamed = words.length > 2 && isTitleCase(line.text.slice(words[1]?.start));
    return !hasEvidence(analysis, 'measure') && (isNamed || hasEvidence(analysis, 'timing'));
  }
  return !line.text.endsWith('.') || !hasEvidence(analysis, 'instruction', 'manyWords', 'clause');
}

/** Returns true for chat, the name of an account, a collection or a magazine's section, and a book's running head. */
function isDoubtfulTitle(analysis: AnalysedLine): boolean {
  const { line, words } = analysis;
  const text = trimDecoration(line.text);
  const isLong = !hasEvidence(analysis, 'fewWords');
  if (isLong ? startsWithLowerCase(text) || /[.!:]$/.test(text) : NON_TITLE.test(text)) return true;
  const isSentence =
    !isTitleCase(text) &&
    (countWords(removeParentheses(text).trim()) > MAX_NAME_WORD_COUNT || hasEvidence(analysis, 'narrative', 'clause'));
  const isChat = isSentence || /[!?]|, [a-zà-ÿ]/.test(text) || startsWithPhrase(words, 'greetings');
  const isOtherName = containsPhrase(words, 'collectionNouns') || isPhrase(words, 'chapterNouns');
  return (isChat || (isOtherName && words.length <= MAX_DISH_WORD_COUNT)) && !hasEvidence(analysis, 'food');
}

function isDishName(analysis: AnalysedLine): boolean {
  const { text, marker } = analysis.line;
  const canBeIngredient = startsWithLowerCase(text) && (marker !== null || hasEvidence(analysis, 'onlyFood'));
  return (
    canBeTitle(analysis) &&
    !canBeIngredient &&
    !hasEvidence(analysis, 'measure', 'qualifier', 'sectionNoun', 'colon', 'manyWords')
  );
}

/** Returns the index of a note's title: its top-level heading, or else its first line. Returns -1 if it has none. */
export function findNoteTitle(lines: readonly AnalysedLine[]): number {
  const listIndex = lines.findIndex(
    (analysis) => analysis.insertion === null && hasEvidence(analysis, 'ingredientsHeading', 'stepsHeading', 'measure'),
  );
  const header = listIndex === -1 ? lines : lines.slice(0, listIndex + 1);
  const titleField = header.flatMap(({ fields }) => fields).find(({ name, value }) => name === 'title' && value !== '');
  if (titleField !== undefined) return header.findIndex(({ line }) => line.text === titleField.value);

  const headingIndex = header.findIndex(
    (analysis) => analysis.line.marker === 'heading' && analysis.line.markerValue === 1 && canBeTitle(analysis),
  );
  if (headingIndex !== -1) return headingIndex;
  const isIntroduction = (analysis: AnalysedLine): boolean =>
    hasEvidence(analysis, 'sentence') && !canBeTitle(analysis);
  const [firstLine, ...otherLines] = header
    .slice(countPreambleLines(header))
    .filter((analysis) => !isPreamble(analysis) && !isIntroduction(analysis));
  if (firstLine === undefined || !canBeTitle(firstLine)) return -1;
  if (!isDoubtfulTitle(firstLine)) return header.indexOf(firstLine);
  // Any other food is the first ingredient.
  const nextLine = otherLines.find(
    (other) => !isDoubtfulTitle(other) && (isDishName(other) || hasEvidence(other, 'food')),
  );
  const nameIndex = nextLine !== undefined && isDishName(nextLine) ? header.indexOf(nextLine) : -1;
  if (nameIndex !== -1 && !hasEvidence(header[nameIndex + 1], 'onlyFood')) return nameIndex;
  return header.some(isSubject) ? -1 : header.indexOf(firstLine);
}

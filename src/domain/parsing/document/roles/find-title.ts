import range from 'lodash/range';
import upperFirst from 'lodash/upperFirst';

import { type AnalysedLine, hasEvidence } from './analysed-line';
import { isGreeting } from '../lines/line-wording';
import { containsPhrase, listWords, countPhraseWords, startsWithPhrase } from '../lines/phrases';
import { isTitleCase, startsWithNumber } from '../lines/text-features';

const MAX_TITLE_LENGTH = 300;
const MAX_DISH_WORD_COUNT = 5;

/** Returns true for a line of a message that leads up to the recipe. */
export function isPreamble({ line, words, insertion }: AnalysedLine): boolean {
  if (line.marker === 'heading') return false;
  const isQuoteHeader = /\d:\d\d.*:$/.test(line.text);
  return (
    insertion !== null ||
    line.role === 'field' ||
    line.role === 'description' ||
    isQuoteHeader ||
    (/[,?]$/.test(line.text) && !startsWithNumber(line.text)) ||
    isGreeting(line.text, words)
  );
}

/** Returns false when `analysis` is running text or already belongs to a list. "3 Bean Salad" is a title. */
export function canBeTitle(analysis: AnalysedLine): boolean {
  const { line, words, fields } = analysis;
  const isHeading = hasEvidence(analysis, 'ingredientsHeading', 'stepsHeading', 'otherHeading');
  if (line.role !== undefined || isHeading || fields.length > 0 || line.text.length > MAX_TITLE_LENGTH) return false;
  if (line.marker === 'heading' || line.isEmphasised) return true;
  if (hasEvidence(analysis, 'number', 'bullet') || startsWithPhrase(words, 'purposeWords')) return false;
  if (startsWithNumber(line.text)) {
    const name = line.text.slice(words[1]?.start);
    const isNamed = words.length > 2 && (isTitleCase(name) || countPhraseWords(words, 'ingredientHeadings', 1) > 0);
    return !hasEvidence(analysis, 'measure') && (isNamed || hasEvidence(analysis, 'timing'));
  }
  return !line.text.endsWith('.') || !hasEvidence(analysis, 'instruction', 'manyWords', 'clause');
}

/** Returns the index of a note's title: its top-level heading, or else its first line. Returns -1 if it has none. */
export function findNoteTitle(lines: readonly AnalysedLine[]): number {
  const listIndex = lines.findIndex(
    (analysis) => analysis.insertion === null && hasEvidence(analysis, 'ingredientsHeading', 'stepsHeading', 'measure'),
  );
  const header = listIndex === -1 ? lines : lines.slice(0, listIndex + 1);
  const titleField = header.flatMap(({ fields }) => fields).find(({ name }) => name === 'title');
  if (titleField !== undefined) return header.findIndex(({ line }) => line.text === titleField.value);

  const headingIndex = header.findIndex(
    (analysis) => analysis.line.marker === 'heading' && analysis.line.markerValue === 1 && canBeTitle(analysis),
  );
  if (headingIndex !== -1) return headingIndex;
  // Sentences may introduce the title, but after them a food is the first ingredient, unless a heading follows.
  const isIntroduction = (analysis: AnalysedLine): boolean =>
    hasEvidence(analysis, 'sentence') && !canBeTitle(analysis);
  const index = header.findIndex((analysis) => !isPreamble(analysis) && !isIntroduction(analysis));
  const firstLine = header[index];
  return firstLine !== undefined && canBeTitle(firstLine) ? index : -1;
}

/** Returns the dish that a greeting names, such as "Brownies" for "Here's the recipe for the brownies". */
export function findMentionedDish(text: string): string | undefined {
  const words = listWords(text.slice(0, MAX_TITLE_LENGTH));
  if (!isGreeting(text, words)) return undefined;
  for (const index of range(words.length).reverse()) {
    const startIndex = index + countPhraseWords(words, 'dishOpeners', index);
    const closerIndex = words.findIndex(
      (_word, otherIndex) => otherIndex > startIndex && countPhraseWords(words, 'dishClosers', otherIndex) > 0,
    );
    const isAnnounced = closerIndex !== -1 || countPhraseWords(words, 'titleLabels', index) > 0;
    const [name = ''] = text
      .slice(words[startIndex]?.start ?? text.length, words[closerIndex]?.start)
      .split(/[:.,!?]/, 1);
    const nameWords = listWords(name);
    const isName =
      nameWords.length > 0 && nameWords.length <= MAX_DISH_WORD_COUNT && !containsPhrase(nameWords, 'narrativeWords');
    if (startIndex > index && isAnnounced && isName) return upperFirst(name.trim());
  }
  return undefined;
}

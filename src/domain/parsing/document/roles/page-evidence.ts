import countBy from 'lodash/countBy';
import isEqual from 'lodash/isEqual';
import meanBy from 'lodash/meanBy';
import sortedIndex from 'lodash/sortedIndex';
import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';

import { findUnit } from '@domain/parsing/tokens/unit-text';

import { type AnalysedLine, isProse } from './analyse-lines';
import type { PageEvidence } from './weights';
import { isPhrase, listStems } from '../lines/phrases';
import { getMatchRatio } from '../lines/text-features';

const MIN_COPY_LENGTH = 3;
/** Short enough for "Ei" and "Eier" to be equal. */
const PREFIX_LENGTH = 2;
const MENU_LINE_COUNT = 20;

/** Returns a key that is the same for "1 egg" and "2 eggs", and for "500 ml milk" and "2 cups milk". */
function getNameKey({ line, words, evidence }: AnalysedLine): string {
  if (!evidence.amount) return line.text;
  const nameWords = words.filter(({ kind, text }) => kind === 'word' && findUnit(text) === null);
  return nameWords.map(({ key }) => key.slice(0, PREFIX_LENGTH)).join();
}

/**
 * Returns the lines that repeat an earlier one. A `copy` repeats a list from its start, as for other servings. A row
 * counts as new once the other list has grown, so that a recipe card is no copy of the article above it.
 */
function findRepeats(lines: readonly AnalysedLine[]): Map<AnalysedLine, 'copy' | 'line'> {
  const keys = lines.map(getNameKey);
  const indexesByKey = new Map<string | undefined, number>();
  const repeats = new Map<AnalysedLine, 'copy' | 'line'>();
  let [ingredientIndex, stepIndex, isCopy] = [-1, -1, false];
  lines.forEach((analysis, index) => {
    const earlierIndex = indexesByKey.get(keys[index]) ?? -1;
    if (earlierIndex === -1 && analysis.evidence.measure && analysis.evidence.food) ingredientIndex = index;
    if (earlierIndex === -1 && analysis.evidence.instruction && analysis.evidence.sentence) stepIndex = index;
    if (earlierIndex <= (isProse(analysis) ? ingredientIndex : stepIndex)) {
      indexesByKey.set(keys[index], index);
      isCopy = false;
      return;
    }
    const lineAbove = lines[earlierIndex - 1];
    const { amount, sectionPhrase, sectionNoun, colon } = lineAbove?.evidence ?? {};
    const isWithinList =
      !lineAbove?.headedPart && !isProse(analysis) && (amount || sectionPhrase || sectionNoun || colon);
    const earlierKeys = keys.slice(earlierIndex, earlierIndex + MIN_COPY_LENGTH);
    isCopy ||= !isWithinList && isEqual(uniq(keys.slice(index, index + MIN_COPY_LENGTH)), earlierKeys);
    repeats.set(analysis, isCopy ? 'copy' : 'line');
  });
  return repeats;
}

function listWordPairs({ words }: AnalysedLine): string[] {
  return words.slice(1).map(({ key }, index) => `${words[index]?.key} ${key}`);
}

/** Returns, for each of `lines`, the evidence in what a page repeats: its lists, and the name of its dish. */
export function listPageEvidence(lines: readonly AnalysedLine[]): PageEvidence[] {
  const countStems = (predicate: (analysis: AnalysedLine) => boolean): Record<string, number> =>
    countBy(lines.filter(predicate).flatMap(({ words }) => uniq(listStems(words))));
  const paragraphCounts = countStems(({ evidence }) => evidence.manyWords);
  const rowCounts = countStems(({ evidence }) => evidence.measure || (evidence.instruction && evidence.sentence));
  const pairCounts = countBy(lines.flatMap((analysis) => uniq(listWordPairs(analysis))));
  const authors = new Set(
    lines.map(({ words }, index) => isPhrase(words, 'authorLabels') && lines[index + 1]?.line.text),
  );
  const listIndexes = lines.flatMap(({ evidence }, index) =>
    evidence.measure && !evidence.nameless && lines[index + 1]?.evidence.amount ? index : [],
  );
  const repeats = findRepeats(lines.filter(({ insertion }) => insertion === null));

  return lines.map((analysis, index) => {
    const { line, words, evidence, insertion } = analysis;
    const isName = insertion === null && !evidence.sentence;
    const stems = isName ? listStems(words) : [];
    const lineCounts = isName ? listWordPairs(analysis).map((pair) => pairCounts[pair] ?? 1) : [];
    const listIndex = listIndexes[sortedIndex(listIndexes, index + 1)] ?? 2 * lines.length;
    const nextLines = isName ? lines.slice(index + 1, index + 1 + MENU_LINE_COUNT) : [analysis];
    return {
      repeated: repeats.has(analysis),
      copy: repeats.get(analysis) === 'copy',
      author: authors.has(line.text) || isPhrase(words, 'authorLabels'),
      inMenu: !nextLines.some((next) => next.evidence.sentence || next.evidence.measure),
      quoted: lineCounts.length > 0 && !lineCounts.includes(1),
      pairFrequency: lineCounts.length > 0 && meanBy(lineCounts, Math.log10),
      topicFrequency: sumBy(stems, (stem) => Math.log10(paragraphCounts[stem] ?? 1)) / (stems.length + 1),
      sharedWordRatio: getMatchRatio(stems, (stem) => stem in rowCounts),
      listDistance: Math.log10(listIndex - index),
    };
  });
}

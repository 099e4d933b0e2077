import countBy from 'lodash/countBy';
import maxBy from 'lodash/maxBy';
import meanBy from 'lodash/meanBy';
import range from 'lodash/range';
import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';

import { containsPhrase, isPhrase, listStems } from '../lines/phrases';
import { getMatchRatio } from '../lines/text-features';
import { type AnalysedLine, hasEvidence } from '../roles/analysed-line';
import { canBeTitle } from '../roles/find-title';

const USUAL_TITLE_WORD_COUNT = 4;
/** How far below a title its fields start, in lines. */
const HEADER_LINE_COUNT = 8;
const MENU_LINE_COUNT = 20;

/** What each sign adds to the score of a line as the title of a page. */
const TITLE_WEIGHTS = {
  topHeading: 12,
  /** For each doubling of the number of lines that repeat its pairs of words, and of paragraphs that have its words. */
  repetition: 2.5,
  topic: 2.5,
  duplicate: 2,
  /** When all of its words are in the lists. */
  sharedWords: 4.5,
  food: 5,
  /** For each doubling of its number of words. */
  length: 1.5,
  amongNames: -2.5,
  aboveFields: 4.5,
  aboveText: 1.5,
  /** For each doubling of its distance from the lists. */
  distance: -2,
  partHeading: -4,
  /** Between the heading of the ingredients and their list. */
  underHeading: -8,
  /** Directly below "By". */
  author: -20,
  /** With no sentence or amount in the lines below it. */
  inMenu: -9,
  control: -4,
  uncapitalised: -3.5,
  digits: -4,
};

function listWordPairs({ words }: AnalysedLine): string[] {
  return words.slice(1).map(({ key }, index) => `${words[index]?.key} ${key}`);
}

function isCandidate(analysis: AnalysedLine): boolean {
  const { line, insertion } = analysis;
  return !/[.?:…]$/.test(line.text) && insertion === null && !hasEvidence(analysis, 'footer') && canBeTitle(analysis);
}

/** Returns the index of the line of a page that names the dish whose lists span `startIndex` to `endIndex`, or -1. */
export function findPageTitle(lines: readonly AnalysedLine[], startIndex: number, endIndex: number): number {
  const collectStems = (someLines: readonly AnalysedLine[]): string[] =>
    someLines.flatMap(({ words }) => uniq(listStems(words)));
  const lineCountsByPair = countBy(lines.flatMap((analysis) => uniq(listWordPairs(analysis))));
  const lineCountsByText = countBy(lines, ({ line }) => line.text.toLowerCase());
  const paragraphCountsByStem = countBy(collectStems(lines.filter((analysis) => hasEvidence(analysis, 'manyWords'))));
  const recipeStems = new Set(collectStems(lines.slice(startIndex, endIndex)));
  const authorNames = new Set(
    lines.map(({ words }, index) => isPhrase(words, 'authorLabels') && lines[index + 1]?.line.text),
  );
  const headerEndIndex = lines.slice(0, startIndex).findLastIndex((other) => hasEvidence(other, 'manyWords'));

  function scoreTitle(index: number): number | undefined {
    const analysis = lines[index];
    if (analysis === undefined || !isCandidate(analysis)) return undefined;
    const { line, words, position } = analysis;
    const stems = listStems(words);
    const nextLines = lines.slice(index + 1, index + 1 + HEADER_LINE_COUNT);
    const isOtherName = (other: AnalysedLine): boolean =>
      other.line.text !== line.text && hasEvidence(other, 'food') && !hasEvidence(other, 'sentence');
    const signs: Record<keyof typeof TITLE_WEIGHTS, number | boolean> = {
      topHeading: line.marker === 'heading' && line.markerValue === 1,
      repetition: words.length > 1 && meanBy(listWordPairs(analysis), (pair) => Math.log2(lineCountsByPair[pair] ?? 1)),
      topic: sumBy(stems, (stem) => Math.log2(paragraphCountsByStem[stem] ?? 1)) / (stems.length + 1),
      duplicate: (lineCountsByText[line.text.toLowerCase()] ?? 0) > 1,
      sharedWords: getMatchRatio(stems, (stem) => recipeStems.has(stem)),
      food: hasEvidence(analysis, 'food'),
      length: Math.log2(Math.min(words.length, USUAL_TITLE_WORD_COUNT)),
      amongNames: lines.slice(Math.max(index - 1, 0), index + 2).filter(isOtherName).length,
      aboveFields: nextLines.some(({ fields }) => fields.length > 0),
      aboveText: nextLines.slice(0, 3).some((next) => hasEvidence(next, 'sentence')),
      distance: Math.log2(startIndex - index),
      partHeading: analysis.headedPart !== null,
      underHeading: position === 'ingredient' && index > headerEndIndex,
      author: authorNames.has(line.text),
      inMenu: !lines
        .slice(index + 1, index + 1 + MENU_LINE_COUNT)
        .some((next) => hasEvidence(next, 'sentence', 'measure')),
      control: containsPhrase(words, 'controls'),
      uncapitalised: !hasEvidence(analysis, 'titleCase', 'upperCase'),
      digits: /[\d»›>|]/.test(line.text),
    };
    return sumBy(Object.keys(signs) as (keyof typeof signs)[], (name) => TITLE_WEIGHTS[name] * Number(signs[name]));
  }

  return maxBy(range(startIndex), scoreTitle) ?? -1;
}

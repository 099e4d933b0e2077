import takeWhile from 'lodash/takeWhile';
import uniqBy from 'lodash/uniqBy';

import { markCopies, markScaledCopies } from './copies';
import { matchPartHeading, type Part } from '../lines/part-headings';
import { containsPhrase, listStems, startsWithPhrase } from '../lines/phrases';
import { getMatchRatio, startsWithLowerCase } from '../lines/text-features';
import { type AnalysedLine, type Evidence, hasEvidence, isAmount, isProse, listEvidence } from '../roles/analysed-line';
import { assignPositions, POSITION_EVIDENCE } from '../roles/positions';

/** Distances in lines. */
const NEAR_DISTANCE = 10;
const STYLE_DISTANCE = 3;
const MAX_PART_LENGTH = 45;
const MAX_MEASURE_DISTANCE = 5;
const MIN_KNOWN_FOOD_RATIO = 0.4;

/** Returns false for a label such as "Tip: freezing", whose text follows it. */
export function isWholeRemark(analysis: AnalysedLine | undefined): boolean {
  return analysis?.insertion === 'remark' && hasEvidence(analysis, 'sentence');
}

/** Also accepts "How to make leek soup" and "Leek soup ingredients". A heading above no content is a menu item. */
function findOpenedPart(analysis: AnalysedLine, index: number, lines: readonly AnalysedLine[]): Part | null {
  // Of the tabs "Ingredients" and "Nutrition", the first is open.
  if (hasEvidence(lines[index - 1], 'ingredientsHeading', 'stepsHeading')) return null;
  const { words, headedPart, insertion } = analysis;
  const isCaption = insertion === null && !hasEvidence(analysis, 'sentence', 'measure');
  const namedPart = isCaption ? (matchPartHeading(words) ?? matchPartHeading(words.slice(-1)))?.value : null;
  // "Mix the dry ingredients" is the caption of a step.
  if (namedPart === 'ingredient' && (hasEvidence(analysis, 'instruction') || startsWithPhrase(words, 'stepLabels')))
    return null;
  // "Sign up for baking tips" ends a list, but heads none of the recipe's notes.
  const part = headedPart ?? (namedPart === 'note' || namedPart === 'tip' ? 'aside' : namedPart);
  const nextLines = lines.slice(index + 1, index + NEAR_DISTANCE);
  return part && nextLines.some((next) => isProse(next) || /\d/.test(next.line.text)) ? part : null;
}

function listWordingEvidence(analysis: AnalysedLine): Evidence[] {
  const { line, words, scores, insertion, headedPart } = analysis;
  return listEvidence({
    any: true,
    insertion: insertion !== null,
    numberedStep: hasEvidence(analysis, 'number') && hasEvidence(analysis, 'instruction'),
    partHeading: headedPart !== null,
    sectionHeading: scores.ingredientHeading > 0,
    controlWord: !hasEvidence(analysis, 'food') && containsPhrase(words, 'controls'),
    lowerCase: startsWithLowerCase(line.text),
  });
}

/** Adds to each line the evidence in its neighbours, in the heading above it and in the elements around it. */
export function analysePage(analysedLines: readonly AnalysedLine[]): AnalysedLine[] {
  const lines = assignPositions(
    analysedLines.map((line, index) => ({ ...line, headedPart: findOpenedPart(line, index, analysedLines) })),
  );
  // A recipe card is no copy of the article above it.
  const copyFlags = markCopies(lines, ({ headedPart }) => headedPart === 'step');
  const scaledCopyFlags = markScaledCopies(lines);
  const measureFlags = lines.map((analysis) => hasEvidence(analysis, 'measure'));
  const knownFoodRatio = getMatchRatio(
    lines.filter((_analysis, index) => measureFlags[index]),
    (analysis) => hasEvidence(analysis, 'food'),
  );
  // An element's name counts only if the wording bears it out, since "preparation" may also name a time.
  const hasStepRegion = lines.some((other) => other.line.region === 'step' && isProse(other));
  let part = { startIndex: 0, hasProse: false };

  return lines.map((analysis, index) => {
    const { line, headedPart } = analysis;
    if (headedPart !== null) part = { startIndex: index, hasProse: false };
    const offset = index - part.startIndex;
    const position = offset <= MAX_PART_LENGTH ? analysis.position : 'start';
    const [isUnderIngredients, isUnderSteps] = [position === 'ingredient', position === 'step'];
    const previousLines = lines.slice(Math.max(index - STYLE_DISTANCE, 0), index);
    const hasSameStyle = ({ line: other }: AnalysedLine): boolean =>
      other.marker === line.marker && other.depth === line.depth;
    const contextEvidence = listEvidence({
      sameStyle: line.depth !== undefined && previousLines.slice(-1).some(hasSameStyle),
      newStyle: !previousLines.some(hasSameStyle),
      afterAmount: isAmount(lines[index - 1]),
      belowSectionPhrase:
        hasEvidence(lines[index - 1], 'sectionPhrase') &&
        hasEvidence(analysis, 'food') &&
        hasEvidence(analysis, 'fewWords'),
      remarkAboveStep:
        (isWholeRemark(analysis) || analysis.insertion === 'reference') && hasEvidence(lines[index + 1], 'instruction'),
      farFromMeasure:
        !(isUnderIngredients && offset <= NEAR_DISTANCE) &&
        !measureFlags.slice(Math.max(index - MAX_MEASURE_DISTANCE, 0), index + MAX_MEASURE_DISTANCE).includes(true),
      copiedIngredient: copyFlags[index],
      scaledCopy: scaledCopyFlags[index],
      startsSteps: isUnderSteps && !part.hasProse,
      // Stands in for the foods and verbs that no lexicon has.
      unknownLanguage: knownFoodRatio < MIN_KNOWN_FOOD_RATIO && (isUnderIngredients || isUnderSteps),
      inIngredientRegion: line.region === 'ingredient',
      inStepRegion: line.region === 'step',
      outsideStepRegion: hasStepRegion && line.region !== 'step' && line.region !== 'ingredient',
    });
    part.hasProse ||= isProse(analysis);
    const regionPosition = line.region === 'note' || line.region === 'aside' ? line.region : position;
    const evidence = listWordingEvidence(analysis).concat(
      analysis.evidence,
      contextEvidence,
      POSITION_EVIDENCE[regionPosition] ?? [],
    );
    return { ...analysis, position: regionPosition, evidence };
  });
}

/** Adds to each of `lines` the evidence in how it relates to the ingredients, which span `startIndex` to `endIndex`. */
export function addStepEvidence(lines: readonly AnalysedLine[], startIndex: number, endIndex: number): AnalysedLine[] {
  const ingredientStems = new Set(lines.slice(startIndex, endIndex).flatMap(({ words }) => listStems(words)));
  const nextLines = lines.slice(endIndex, endIndex + MAX_PART_LENGTH);
  const leadingLines = takeWhile(nextLines, (other) => !isProse(other) || !hasEvidence(other, 'instruction', 'number'));
  const headingOffset = leadingLines.findIndex(({ headedPart }) => headedPart === 'step');
  const copyFlags = markCopies(lines, (other) => other === lines[endIndex]);
  const firstProseLines = new Set(uniqBy(lines.slice(endIndex).filter(isProse), 'line.text'));
  const proseOffset = nextLines.findIndex(isProse);
  return lines.map((analysis, index) => {
    const offset = index - endIndex;
    const stepEvidence = listEvidence({
      copiedStep: copyFlags[index],
      repeatedStep: offset >= 0 && isProse(analysis) && !firstProseLines.has(analysis),
      aboveIngredients: offset < 0,
      aboveStepsHeading: headingOffset !== -1 && offset < headingOffset,
      followsIngredients: offset >= 0 && offset <= proseOffset,
      namesIngredient:
        !hasEvidence(analysis, 'fewWords') && listStems(analysis.words).some((stem) => ingredientStems.has(stem)),
      // Some pages list the ingredients of each step beside it.
      stepIngredient: hasEvidence(analysis, 'measure', 'count', 'onlyFood') && !hasEvidence(analysis, 'sentence'),
    });
    return { ...analysis, evidence: analysis.evidence.concat(stepEvidence) };
  });
}

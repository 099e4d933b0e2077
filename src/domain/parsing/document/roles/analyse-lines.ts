import type { Language } from '@domain/languages/language';
import type { Token } from '@domain/text/tokenize';

import { type AnalysedLine, type Evidence, hasEvidence, type Insertion } from './analysed-line';
import { getTextStyle, listLineEvidence } from './line-evidence';
import { createNeighbourAnalyser } from './neighbour-evidence';
import { assignPositions } from './positions';
import { scoreLine } from './scores';
import { type Field, getFields } from '../lines/fields';
import { getWords } from '../lines/line-tokens';
import { isControl, isSignOff } from '../lines/line-wording';
import { findHeadedPart, type Part } from '../lines/part-headings';
import { isPhrase, listWords, countPhraseWords } from '../lines/phrases';
import { hasPlainBullet, type TextLine } from '../lines/text-line';

const MAX_ABBREVIATION_LENGTH = 2;

function getHeadingEvidence(part: Part): Evidence {
  if (part === 'ingredient') return 'ingredientsHeading';
  return part === 'step' ? 'stepsHeading' : 'otherHeading';
}

/** Returns true for "Bake 10 minutes" and "25 minutes", which are fields only above the lists. */
function canBeStep({ name, text, value }: Field): boolean {
  const labelWords = listWords(text.replace(value, ''));
  return name.endsWith('Time') && (labelWords.length === 0 || isPhrase(labelWords, 'cookingVerbs'));
}

/** Returns true for "Tip: use cold butter" and "PS it freezes". */
function isRemark({ text }: TextLine, words: readonly Token[]): boolean {
  const labelEnd = words[countPhraseWords(words, 'remarkLabels') - 1]?.end;
  if (labelEnd === undefined) return false;
  return (
    /^ ?[:!–—-]|^ [A-Z][a-zà-ÿ]/.test(text.slice(labelEnd)) ||
    text.slice(0, labelEnd).replace('.', '').length <= MAX_ABBREVIATION_LENGTH
  );
}

function findInsertion(
  analysis: Omit<AnalysedLine, 'insertion' | 'position'>,
  isControlLine: boolean,
  isBesideControl: boolean,
): Insertion | null {
  const { line, words, fields, headedPart } = analysis;
  if (headedPart !== null || line.marker === 'number') return null;
  if (line.isLink && line.marker === null && !hasEvidence(analysis, 'food', 'measure', 'count')) return 'control';
  // On its own, "Scale" is a step.
  if (isControlLine && (isBesideControl || !(hasEvidence(analysis, 'food') || isPhrase(words, 'cookingVerbs'))))
    return 'control';
  if (line.marker === null && isSignOff(line.text, words)) return 'signOff';
  if (hasEvidence(analysis, 'withinStep')) return null;
  if (!fields.every(canBeStep)) return 'field';
  return isRemark(line, words) && !hasPlainBullet(line) ? 'remark' : null;
}

/** Returns what the wording and the markup of each line and its neighbours say. */
export function analyseLines(lines: readonly TextLine[], language: Language): AnalysedLine[] {
  const style = getTextStyle(lines, language);
  const listNeighbourEvidence = createNeighbourAnalyser(lines, true);
  const controlFlags = lines.map(isControl);
  const analysedLines = lines.map((line, index): AnalysedLine => {
    const headedPart = findHeadedPart(line);
    const words = getWords(line);
    const evidence =
      headedPart === null
        ? [...listLineEvidence(line, style), ...listNeighbourEvidence(line, index)]
        : [getHeadingEvidence(headedPart)];
    // "12 comments" is a footer too.
    const wordIndex = words.findIndex(({ kind }) => kind === 'word');
    const isPlain = headedPart === null && line.marker !== 'number';
    if (isPlain && countPhraseWords(words, 'footerOpeners', wordIndex) > 0) evidence.push('footer');
    const analysis = {
      line,
      words,
      headedPart,
      fields: isPlain ? getFields(line) : [],
      evidence,
      scores: scoreLine(evidence),
    };
    const isBesideControl = controlFlags[index - 1] === true || controlFlags[index + 1] === true;
    return {
      ...analysis,
      insertion: findInsertion(analysis, controlFlags[index] === true, isBesideControl),
      position: 'start',
    };
  });
  return assignPositions(analysedLines);
}

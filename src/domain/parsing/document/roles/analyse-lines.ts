import compact from 'lodash/compact';

import type { Language } from '@domain/languages/language';

import type { AnalysedLine, Evidence } from './analysed-line';
import { findInsertion } from './find-insertion';
import { getTextStyle, listLineEvidence } from './line-evidence';
import { createNeighbourAnalyser } from './neighbour-evidence';
import { assignPositions } from './positions';
import { scoreLine } from './scores';
import { getFields } from '../lines/fields';
import { getWords } from '../lines/line-tokens';
import { findHeadedPart, type Part } from '../lines/part-headings';
import { countPhraseWords } from '../lines/phrases';
import type { TextLine } from '../lines/text-line';

const HEADING_EVIDENCE: Partial<Record<Part, Evidence>> = { ingredient: 'ingredientsHeading', step: 'stepsHeading' };

/** Returns what the wording and the markup of each line and its neighbours say. */
export function analyseLines(lines: readonly TextLine[], language: Language): AnalysedLine[] {
  const style = getTextStyle(lines, language);
  const listNeighbourEvidence = createNeighbourAnalyser(lines, true);
  const analysedLines = lines.map((line, index): AnalysedLine => {
    const headedPart = findHeadedPart(line);
    const words = getWords(line);
    const evidence =
      headedPart === null
        ? [...listLineEvidence(line, style), ...listNeighbourEvidence(line, index)]
        : [HEADING_EVIDENCE[headedPart] ?? 'otherHeading'];
    // "12 comments" is a footer too.
    const wordIndex = words.findIndex(({ kind }) => kind === 'word');
    const isPlain = headedPart === null && line.marker !== 'number';
    if (isPlain && countPhraseWords(words, 'footerOpeners', wordIndex) > 0) evidence.push('footer');
    const fields = isPlain ? getFields(line) : [];
    const scores = scoreLine(evidence);
    const analysis = { line, words, headedPart, fields, evidence, scores, insertion: null, position: 'start' } as const;
    return { ...analysis, insertion: findInsertion(analysis, compact([lines[index - 1], lines[index + 1]])) };
  });
  return assignPositions(analysedLines);
}

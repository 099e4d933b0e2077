import type { Language } from '@domain/languages/language';
import type { Token } from '@domain/text/tokenize';

import { getLineEvidence } from './line-evidence';
import type { LineEvidence } from './weights';
import { type Field, getFields } from '../lines/fields';
import { getWords } from '../lines/line-tokens';
import { isControl, isInstruction, isSignOff } from '../lines/line-wording';
import { findHeadedPart, type Part } from '../lines/part-headings';
import { containsPhrase, countPhraseWords, isPhrase, joinWordKeys, listWords } from '../lines/phrases';
import { findNestedLines, hasPlainBullet, type TextLine } from '../lines/text-line';

/**
 * A line that may stand anywhere, and so is not part of the sequence of title and lists. A `reference` points outside
 * the recipe, as a link, a call to subscribe or the entry of a log does. A `preset` line has its role from its source.
 */
type Insertion = 'control' | 'field' | 'preset' | 'reference' | 'remark' | 'signOff';

export interface AnalysedLine {
  readonly line: TextLine;
  readonly words: readonly Token[];
  readonly headedPart: Part | null;
  readonly fields: readonly Field[];
  readonly evidence: LineEvidence;
  readonly insertion: Insertion | null;
}

const ROW_KEY_WORD_COUNT = 4;
const MAX_ABBREVIATION_LENGTH = 2;
/** What follows the label of "Tip: …", "Edit 2: …" and "Tip Use cold butter". */
const REMARK_SEPARATOR = /^(?: \d)? ?[:!–—-]|^ [A-Z][a-zà-ÿ]/;
/** The time at the end of a message's header, or a messenger's placeholder such as "<Media omitted>". */
const MESSAGE_HEADER = /\b\d\d?:\d\d(?: ?[a-z]{2})?\]?$|\d\]:$|^<[^<>]+>$/i;
/** A web address or a phone number at the end of a line. */
const ADDRESS = /(?:^| )https?:\S+$|\d{3} \d{3,4} ?\d{3,4}$/;
const ACCOUNT = /@[a-z]/i;
/** The date of a log's entry, or the time in the header of a quoted email. */
const DATE = /^\d{4}-\d\d-\d\d|\d{4}.{1,8}\d:\d\d.{0,80}:$/;

/** Returns true for "Bake 10 minutes", "25 minutes" and "Pour 2 glasses", which are fields only above the lists. */
function canBeStep({ name, text, value }: Field): boolean {
  if (name === 'yield') return isInstruction(text);
  const labelWords = listWords(text.replace(value, ''));
  return name.endsWith('Time') && (labelWords.length === 0 || isPhrase(labelWords, 'cookingVerbs'));
}

/** Returns true for "Tip: use cold butter" and "PS it freezes". */
function isRemark({ line, words }: AnalysedLine): boolean {
  const labelEnd = words[countPhraseWords(words, 'remarkLabels') - 1]?.end;
  if (labelEnd === undefined || hasPlainBullet(line)) return false;
  const isAbbreviation = line.text.slice(0, labelEnd).replace('.', '').length <= MAX_ABBREVIATION_LENGTH;
  return isAbbreviation || REMARK_SEPARATOR.test(line.text.slice(labelEnd));
}

/** Returns true for a link, a button or the header of a message. */
function isInterfaceText(
  { line, words, fields, evidence }: AnalysedLine,
  neighbours: (TextLine | undefined)[],
): boolean {
  const { food, amount, instruction, kitchenWord, manyWords } = evidence;
  if (line.isLink && line.marker === null && !food && !amount) return true;
  if (MESSAGE_HEADER.test(line.text) && fields.length === 0) return !(food || instruction || kitchenWord || manyWords);
  // On its own, "Scale" is a step.
  return (
    isControl(line) &&
    (!(food || isPhrase(words, 'cookingVerbs')) || neighbours.some((other) => other && isControl(other)))
  );
}

function isReference({ line, words, evidence }: AnalysedLine): boolean {
  const { food, amount, bullet, instruction, laterInstruction } = evidence;
  if (DATE.test(line.text)) return true;
  if (food && (amount || bullet)) return false;
  // A last step may end with a call to comment.
  if ((instruction || laterInstruction) && line.text.includes('. ')) return false;
  return (
    (ADDRESS.test(line.text) && !instruction) || ACCOUNT.test(line.text) || containsPhrase(words, 'promotionWords')
  );
}

function findInsertion(
  analysis: AnalysedLine,
  neighbours: (TextLine | undefined)[],
  isNested: boolean,
): Insertion | null {
  const { line, words, fields, headedPart } = analysis;
  if (line.role !== undefined) return line.role === 'ingredient' ? null : 'preset';
  if (headedPart !== null || line.marker === 'number') return null;
  if (isInterfaceText(analysis, neighbours)) return 'control';
  if (line.marker === null && isSignOff(line.text, words)) return 'signOff';
  if (isNested) return null;
  if (!fields.every(canBeStep)) return 'field';
  if (isRemark(analysis)) return 'remark';
  return isReference(analysis) ? 'reference' : null;
}

/** Returns what each line says on its own. */
export function analyseLines(lines: readonly TextLine[], language: Language): AnalysedLine[] {
  const nestedLines = findNestedLines(lines);
  return lines.map((line, index) => {
    const headedPart = findHeadedPart(line);
    const fields = headedPart === null && line.marker !== 'number' ? getFields(line) : [];
    const evidence = getLineEvidence(line, language);
    const analysis = { line, words: getWords(line), headedPart, fields, evidence, insertion: null };
    const insertion = findInsertion(analysis, [lines[index - 1], lines[index + 1]], nestedLines.has(line));
    return insertion === null ? analysis : { ...analysis, insertion };
  });
}

/** Returns a key that a row shares with its copies elsewhere on a page. */
export function getRowKey({ words }: AnalysedLine): string {
  return joinWordKeys(words.slice(0, ROW_KEY_WORD_COUNT));
}

export function isProse({ insertion, evidence }: AnalysedLine): boolean {
  return insertion === null && !evidence.amount && (evidence.manyWords || evidence.sentence || evidence.number);
}

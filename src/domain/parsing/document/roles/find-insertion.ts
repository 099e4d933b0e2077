import { type AnalysedLine, hasEvidence, type Insertion } from './analysed-line';
import type { Field } from '../lines/fields';
import { isControl, isInstruction, isSignOff, matchesClockPattern } from '../lines/line-wording';
import { containsPhrase, countPhraseWords, isPhrase, listWords } from '../lines/phrases';
import { hasPlainBullet, type TextLine } from '../lines/text-line';

const MAX_ABBREVIATION_LENGTH = 2;

/** What follows the label of "Tip: …", "Edit 2: …" and "Tip Use cold butter". */
const REMARK_SEPARATOR = /^(?: \d)? ?[:!–—-]|^ [A-Z][a-zà-ÿ]/;
/** A final time, whose suffix is group 1, or a messenger's placeholder such as "<Media omitted>". */
const MESSAGE_HEADER = /\b\d\d?:\d\d(?: ?([a-z]{2}))?\]?$|\d\]:$|^<[^<>]+>$/i;
/** A web address or a phone number at the end of a line. */
const ADDRESS = /(?:^| )https?:\S+$|\d{3} \d{3,4} ?\d{3,4}$/;
const ACCOUNT = /^(?:\S+ )?@[a-z]/i;
const DATE = /^\d{4}-\d\d-\d\d/;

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
function isInterfaceText(analysis: AnalysedLine, neighbours: readonly TextLine[]): boolean {
  const { line, words, fields } = analysis;
  if (line.isLink && line.marker === null && !hasEvidence(analysis, 'food', 'measure', 'count')) return true;
  if (matchesClockPattern(line.text, MESSAGE_HEADER) && fields.length === 0)
    return !hasEvidence(analysis, 'food', 'instruction', 'kitchenWord', 'manyWords');
  // On its own, "Scale" is a step.
  return (
    isControl(line) &&
    (neighbours.some(isControl) || !(hasEvidence(analysis, 'food') || isPhrase(words, 'cookingVerbs')))
  );
}

function isReference(analysis: AnalysedLine): boolean {
  const { line, words } = analysis;
  if (DATE.test(line.text)) return true;
  if (hasEvidence(analysis, 'food') && hasEvidence(analysis, 'measure', 'count', 'bullet')) return false;
  // A last step may end with a call to comment.
  if (hasEvidence(analysis, 'instruction', 'laterInstruction') && line.text.includes('. ')) return false;
  const hasAddress = ADDRESS.test(line.text) && !hasEvidence(analysis, 'instruction');
  return hasAddress || ACCOUNT.test(line.text) || containsPhrase(words, 'promotionWords');
}

export function findInsertion(analysis: AnalysedLine, neighbours: readonly TextLine[]): Insertion | null {
  const { line, words, fields, headedPart } = analysis;
  if (line.sender !== undefined) return 'control';
  if (headedPart !== null || line.marker === 'number') return null;
  if (isInterfaceText(analysis, neighbours)) return 'control';
  if (line.marker === null && isSignOff(line.text, words)) return 'signOff';
  if (hasEvidence(analysis, 'withinStep')) return null;
  if (!fields.every(canBeStep)) return 'field';
  if (isRemark(analysis)) return 'remark';
  return isReference(analysis) ? 'reference' : null;
}

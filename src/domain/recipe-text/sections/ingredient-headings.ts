import {
  hasListMarkers,
  isEmphasisedList,
  isUpperCaseList,
  MAX_HEADING_LENGTH,
  MAX_HEADING_WORD_COUNT,
} from '../lines/list-style';
import {
  countWords,
  endsSentence,
  getMatchRatio,
  isTitleCase,
  isUpperCase,
  listWords,
  removeParentheses,
  startsWithLowerCase,
  startsWithQuantity,
} from '../lines/text-features';
import { isListItem, type TextLine } from '../lines/text-line';
import { COMPONENT_NOUNS, SECTION_NOUNS, UNMEASURED_INGREDIENT_WORDS } from '../lines/vocabulary';

const MAX_PART_NAME_WORD_COUNT = 4;
const MIN_MEASURED_LINE_RATIO = 0.7;

/** Shorter words in upper case are abbreviations or conjunctions, such as "MSG" and "OR". */
const MIN_UPPER_CASE_HEADING_LENGTH = 4;

/** "For" or "to" in several languages, and the rest of a phrase without punctuation. */
const PURPOSE_PHRASE = /^(?:for|to(?! taste)|f[üu]r|pour l[aes']s?|para|per (?:il|la|lo|le|i)|voor)\b[^,:.]*$/i;
const CAPITALISED_WORDS = new RegExp(String.raw`^\p{Lu}[\p{L} ]+$`, 'u');

interface ListStyle {
  readonly isUpperCase: boolean;
  readonly isEmphasised: boolean;
  readonly hasMarkers: boolean;
  /** True when a list of measured ingredients opens with a bare name, such as "Noodles", and has more of them. */
  readonly hasPartNames: boolean;
}

/** Returns true for a phrase such as "For the sauce" or "To serve". */
export function isPurposePhrase(text: string): boolean {
  return countWords(text) <= MAX_HEADING_WORD_COUNT && PURPOSE_PHRASE.test(text);
}

function endsWithPartNoun(text: string): boolean {
  const lastWord = listWords(text).at(-1) ?? '';
  return SECTION_NOUNS.has(lastWord) || COMPONENT_NOUNS.has(lastWord);
}

/** Returns true when `line` may name a part of the dish: it is a short name directly above a measured ingredient. */
function isPartName(line: TextLine, nextLine: TextLine | undefined): boolean {
  if (line.marker !== null || startsWithQuantity(line.text) || !startsWithQuantity(nextLine?.text ?? '')) return false;
  const name = removeParentheses(line.text);
  if (countWords(name) > MAX_PART_NAME_WORD_COUNT || startsWithLowerCase(name) || /[\d,.:]/.test(name)) return false;
  if (endsWithPartNoun(name)) return true;
  return isTitleCase(name) && !listWords(name).some((word) => UNMEASURED_INGREDIENT_WORDS.has(word));
}

function getListStyle(lines: readonly TextLine[]): ListStyle {
  const partNameFlags = lines.map((line, index) => isPartName(line, lines[index + 1]));
  const otherLines = lines.filter((_line, index) => !partNameFlags[index]);
  return {
    isUpperCase: isUpperCaseList(lines),
    isEmphasised: isEmphasisedList(lines),
    hasMarkers: hasListMarkers(lines),
    hasPartNames:
      partNameFlags[0] === true &&
      partNameFlags.includes(true, 1) &&
      getMatchRatio(otherLines, (line) => startsWithQuantity(line.text)) >= MIN_MEASURED_LINE_RATIO,
  };
}

function isHeading(line: TextLine, nextLine: TextLine | undefined, style: ListStyle): boolean {
  if (line.marker === 'heading') return true;
  if (line.ingredient !== undefined) return false;
  if (line.text.length > MAX_HEADING_LENGTH || startsWithQuantity(line.text)) return false;
  if (line.text.endsWith(':')) return true;
  if (line.isEmphasised && !style.isEmphasised) {
    return line.marker === null || (nextLine?.indentWidth ?? 0) > line.indentWidth;
  }
  if (line.marker !== null || nextLine === undefined || nextLine.marker === 'heading') return false;

  const name = removeParentheses(line.text);
  if (endsSentence(name) || countWords(name) > MAX_HEADING_WORD_COUNT || name.includes(':')) return false;
  if (isPurposePhrase(name) || (style.hasMarkers && isListItem(nextLine))) return true;
  if (/\d/.test(name)) return false;

  const words = listWords(name);
  if (isUpperCase(name) && !style.isUpperCase && name.length >= MIN_UPPER_CASE_HEADING_LENGTH) {
    return !words.every((word) => UNMEASURED_INGREDIENT_WORDS.has(word));
  }
  if (words.length === 1 && SECTION_NOUNS.has(words[0] ?? '')) return true;
  if (!isPartName(line, nextLine)) return false;
  return style.hasPartNames || words.at(-1) === 'ingredients' || (words.length === 1 && endsWithPartNoun(name));
}

/** Returns true for a name such as "Cheese filling", which is a product unless the list has other headings. */
function isCompoundSectionName({ text, marker, ingredient }: TextLine): boolean {
  const words = listWords(text);
  const isName = marker === null && ingredient === undefined && CAPITALISED_WORDS.test(text);
  return isName && words.length === 2 && SECTION_NOUNS.has(words[1] ?? '') && words[1] !== 'optional';
}

/** Returns the lines of an ingredient list, with the `heading` marker on each line that names a section. */
export function markIngredientHeadings(lines: readonly TextLine[]): TextLine[] {
  const style = getListStyle(lines);
  const headingFlags = lines.map((line, index) => isHeading(line, lines[index + 1], style));
  const opensWithPlainHeading = headingFlags[0] === true && lines[0] !== undefined && isPartName(lines[0], lines[1]);
  return lines.map((line, index) =>
    headingFlags[index] || (opensWithPlainHeading && isCompoundSectionName(line))
      ? { ...line, marker: 'heading' }
      : line,
  );
}

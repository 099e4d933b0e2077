import takeWhile from 'lodash/takeWhile';

import type { IngredientContent } from '@domain/parsing/ingredient-line/ingredient';
import { cleanLine } from '@domain/text/clean-text';
import { splitLines } from '@domain/text/split-lines';

import { removeInlineMarkup } from './inline-markup';
import { isPhrase, listWords, startsWithPhrase } from './phrases';
import { startsWithLowerCase } from './text-features';

export const LINE_ROLES = [
  'title',
  'description',
  'field',
  'heading',
  'ingredient',
  'step',
  'note',
  'leftOut',
] as const;

/** A `field` is a labelled value such as "Serves 4". A `heading` names a part of the recipe, or a section of a list. */
export type LineRole = (typeof LINE_ROLES)[number];

/** A non-blank line. Blank lines carry no meaning, because apps add and drop them when text is copied. */
export interface TextLine {
  /** The line without markup and without its marker. Empty for a marker on a line of its own, such as "Step 2". */
  readonly text: string;
  /** The line without markup, but with its bullet or number. */
  readonly textWithMarker: string;
  readonly marker: 'heading' | 'bullet' | 'number' | null;
  /** The value of a `number` marker, or the level of a `heading` marker; otherwise 0. */
  readonly markerValue: number;
  readonly indentWidth: number;
  /** True when the whole of `text` is bold or italic. */
  readonly isEmphasised: boolean;
  /** Present when the source has already split the line into an ingredient's fields. */
  readonly ingredient?: IngredientContent;
  /** Present when the source states the role, as front matter does. */
  readonly role?: LineRole;
  /** Present for the timestamp and sender with which a copied message starts. */
  readonly sender?: string;
  /** True when the whole of a web page's line is a link or a button. */
  readonly isLink?: boolean;
  /** Present for a line of a web page: what the names of the elements around it say that they hold. */
  readonly region?: 'ingredient' | 'step' | 'note' | 'aside' | 'unnamed';
  /** Present for a line of a web page: the number of blocks around it. The rows of one list have the same. */
  readonly depth?: number;
}

export interface DocumentLine extends TextLine {
  readonly role: LineRole;
}

/** "## Method", "##Method" or "#Method", but not "#dinner" or a line of hashtags. */
const HEADING_MARKER = new RegExp(String.raw`^(#{1,6}) |^(#{2,6})(?=[^#])|^(#)(?=(?:\p{Lu}|\p{L}+ )[^#]*$)`, 'u');

/** Dots, arrows, boxes, dingbats and emoji. */
const SYMBOL_PATTERN = String.raw`[•·°‣⁃∙・\u2190-\u21ff\u2300-\u23ff\u25a0-\u27bf\u2b00-\u2bff\uf0a7\uf0b7\u{1f300}-\u{1faff}]`;
/** A minus sign, as in "-18°C", is no bullet, nor is an asterisk that opens emphasis. */
const TYPED_BULLET_PATTERN = String.raw`[-–—](?!\d+ ?°)|[*+] |\*(?=[^*]+$)`;
const TASK_BOX_PATTERN = String.raw`\[[ xX]?\](?!\() ?`;
const BULLET_MARKER = new RegExp(
  `^(?:(?:${TYPED_BULLET_PATTERN}|${SYMBOL_PATTERN}|\\ufe0f|\\u200d) ?){0,8}(?:${TASK_BOX_PATTERN})?`,
  'u',
);
const PLAIN_BULLET = /^[-–*+•·°▢☐□]/;

/** "1.", "1)", "1.)" or a keycap emoji. A digit after the point makes it a decimal number instead. */
const NUMBER_MARKER = /^(\d{1,3})(?:\.?\)|\.-|\.(?!\d)|\ufe0f?\u20e3) ?/;
/** "Step 1:", "Step 1/8" or "Step 1 of 8", with any word. Groups: the word and the number. */
const STEP_MARKER =
  /^([^\s\d#]{1,12}) ?#?(\d{1,3})(?:(?: ?\/ ?| [a-z]{2,3} )\d\d?(?=$|:| [A-Z][a-z]))?(?:$| ?[.:)–—-] ?| )/;

/** "a)", and the letter "o" before a tab or several spaces, which is how word processors copy a hollow bullet. */
const LETTER_MARKER = /^\s*([a-z]\)(?=\s)|o(?=\t| {2}))/;

const EMPHASISED_TEXT = /^[*_]{1,3}[^*_]+[*_]{1,3}:?$/;
const BLOCK_QUOTE_MARKER = /^(?:>+(?: |$))+/;

/** A horizontal rule, a heading's underline, a code fence or the rule under a table's header. */
const DECORATION = /^[-–—_=*~`#|:⸻─━ ]*$/;

export function createTextLine(text: string, fields: Partial<TextLine> = {}): TextLine {
  return { text, textWithMarker: text, marker: null, markerValue: 0, indentWidth: 0, isEmphasised: false, ...fields };
}

export function createHeadingLine(heading: string, level = 1): TextLine {
  return createTextLine(removeInlineMarkup(cleanLine(heading)), { marker: 'heading', markerValue: level });
}

function joinTableCells(line: string): string {
  return line.startsWith('|') && line.endsWith('|') ? cleanLine(line.replace(/\|/g, ' ')) : line;
}

/** Returns the number with which `text` starts as an item of a list, and its length with label and punctuation. */
function matchNumberMarker(text: string): { value: number; length: number } | null {
  const [listMarker, listNumber] = NUMBER_MARKER.exec(text) ?? [];
  if (listMarker !== undefined) return { value: Number(listNumber), length: listMarker.length };
  const [marker = '', label = '', stepNumber] = STEP_MARKER.exec(text) ?? [];
  if (!isPhrase(listWords(label), 'stepLabels')) return null;
  // "Step 2 and 3 can be done ahead" refers to steps.
  const isReference =
    /\d $/.test(marker) &&
    startsWithLowerCase(text.slice(marker.length)) &&
    !startsWithPhrase(listWords(text.slice(marker.length)), 'cookingVerbs');
  return isReference ? null : { value: Number(stepNumber), length: marker.length };
}

/** Returns null for a line that holds only white space or decoration. */
export function parseTextLine(rawLine: string): TextLine | null {
  const line = joinTableCells(cleanLine(rawLine).replace(BLOCK_QUOTE_MARKER, ''));
  if (DECORATION.test(line)) return null;

  const headingMarker = HEADING_MARKER.exec(line)?.[0].trim();
  if (headingMarker !== undefined) {
    return createHeadingLine(line.slice(headingMarker.length).replace(/ #{1,6}$/, ''), headingMarker.length);
  }

  const letterMarker = LETTER_MARKER.exec(rawLine)?.[1];
  const bulletMarker = letterMarker ? `${letterMarker} ` : (BULLET_MARKER.exec(line)?.[0] ?? '');
  const content = line.slice(bulletMarker.length);
  const plainContent = removeInlineMarkup(content);
  if (plainContent === '' && (content !== '' || !PLAIN_BULLET.test(bulletMarker))) return null;

  const numberMarker = matchNumberMarker(plainContent);
  const unnumberedMarker = bulletMarker === '' ? null : 'bullet';
  return createTextLine(plainContent.slice(numberMarker?.length), {
    textWithMarker: bulletMarker + plainContent,
    marker: numberMarker === null ? unnumberedMarker : 'number',
    markerValue: numberMarker?.value ?? 0,
    indentWidth: rawLine.length - rawLine.trimStart().length,
    isEmphasised: EMPHASISED_TEXT.test(content),
  });
}

export function parseTextLines(text: string): TextLine[] {
  return splitLines(text)
    .filter((line) => line !== '')
    .flatMap((line) => parseTextLine(line) ?? []);
}

/** Returns true for a bullet that only lists use. An emoji also decorates titles and headings. */
export function hasPlainBullet(line: TextLine | undefined): boolean {
  return line?.marker === 'bullet' && PLAIN_BULLET.test(line.textWithMarker);
}

export function isListItem(line: TextLine | undefined): boolean {
  return line?.marker === 'bullet' || line?.marker === 'number';
}

/** Returns `firstLine` with each of `otherLines` appended after `separator`. */
export function mergeLines(firstLine: TextLine, otherLines: readonly TextLine[], separator: string): TextLine {
  const suffix = otherLines.map(({ textWithMarker }) => separator + textWithMarker).join('');
  return { ...firstLine, text: (firstLine.text + suffix).trim(), textWithMarker: firstLine.textWithMarker + suffix };
}

/** Returns the lines that are indented under a numbered item, or that stand between its number and the next. */
export function findNestedLines(lines: readonly TextLine[]): Set<TextLine> {
  const itemIndexes = lines.flatMap(({ marker }, index) => (marker === 'number' ? index : []));
  return new Set(
    itemIndexes.flatMap((itemIndex, index) => {
      const [item, ...otherLines] = lines.slice(itemIndex, itemIndexes[index + 1]);
      if (item === undefined || lines[itemIndex + 1 + otherLines.length]?.markerValue === item.markerValue + 1)
        return otherLines;
      return takeWhile(otherLines, (line) => line.indentWidth > item.indentWidth);
    }),
  );
}

export function isRow({ role }: { readonly role: LineRole }): boolean {
  return role === 'ingredient' || role === 'step';
}

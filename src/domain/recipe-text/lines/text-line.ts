import type { IngredientContent } from '@domain/ingredients/ingredient';
import { cleanLine } from '@domain/text/clean-text';
import { splitLines } from '@domain/text/split-lines';

import { removeInlineMarkup } from './inline-markup';

/** A non-blank line. Blank lines carry no meaning, because apps add and drop them when text is copied. */
export interface TextLine {
  /** The line without markup and without its marker. Empty for a number on a line of its own, such as "Step 2". */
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
}

/** "## Method", "##Method" or "#Method", but not a line of hashtags. */
const HEADING_MARKER = new RegExp(String.raw`^(#{1,6}) |^(#{2,6})(?=[^#])|^(#)(?=\p{L}[^#]*$)`, 'u');

/** Dashes, dots, arrows, boxes, dingbats and emoji, then a task-list box. A minus sign, as in "-18°C", is no bullet. */
const BULLET_MARKER =
  /^(?:(?:[-–—](?!\d+ ?°)|[*+] |\*(?=[^*]+$)|[•·‣⁃∙・\u2190-\u21ff\u2300-\u23ff\u25a0-\u27bf\u2b00-\u2bff\uf0a7\uf0b7\u{1f300}-\u{1faff}\ufe0f\u200d]) ?){0,8}(?:\[[ xX]?\](?!\() ?)?/u;

/** "1.", "1)", "1.)", "Step 1:" or a keycap emoji. A digit after the point makes it a decimal number instead. */
const NUMBER_MARKER =
  /^(?:(\d{1,3})(?:\.?\)|\.-|\.(?!\d)|\ufe0f?\u20e3)|(?:step|schritt|[ée]tape|paso|passo|stap|steg|krok) ?#?(\d{1,3})(?:$| ?[.:)–—-]| (?!(?:and|is|of|to) ))) ?/i;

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
  if (plainContent === '') return null;

  const [numberMarker = '', listNumber, stepNumber] = NUMBER_MARKER.exec(plainContent) ?? [];
  const unnumberedMarker = bulletMarker === '' ? null : 'bullet';
  return createTextLine(plainContent.slice(numberMarker.length), {
    textWithMarker: bulletMarker + plainContent,
    marker: numberMarker === '' ? unnumberedMarker : 'number',
    markerValue: Number(listNumber ?? stepNumber ?? 0),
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
export function hasPlainBullet(line: TextLine): boolean {
  return line.marker === 'bullet' && /^[-–*+•·▢]/.test(line.textWithMarker);
}

export function isListItem(line: TextLine | undefined): boolean {
  return line?.marker === 'bullet' || line?.marker === 'number';
}

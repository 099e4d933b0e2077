import { endsSentence, getMatchRatio, isUpperCase } from './text-features';
import { isListItem, type TextLine } from './text-line';

// A style marks a heading only where the rest of its list does not share it.

export const MAX_HEADING_LENGTH = 100;
export const MAX_HEADING_WORD_COUNT = 8;

/** The fraction of lines that must have a marker, or a full stop, for it to be the list's style. */
const MIN_ITEM_STYLE_RATIO = 0.5;

/** The fraction of lines above which upper case or emphasis is the list's style, and not that of its headings. */
const MAX_HEADING_STYLE_RATIO = 0.7;

/** Returns whether `lines` are a bulleted or a numbered list. */
export function hasListMarkers(lines: readonly TextLine[]): boolean {
  return getMatchRatio(lines, isListItem) >= MIN_ITEM_STYLE_RATIO;
}

export function isSentenceList(lines: readonly TextLine[]): boolean {
  return getMatchRatio(lines, (line) => endsSentence(line.text)) >= MIN_ITEM_STYLE_RATIO;
}

export function isUpperCaseList(lines: readonly TextLine[]): boolean {
  return getMatchRatio(lines, (line) => isUpperCase(line.text)) > MAX_HEADING_STYLE_RATIO;
}

export function isEmphasisedList(lines: readonly TextLine[]): boolean {
  return getMatchRatio(lines, (line) => line.isEmphasised) > MAX_HEADING_STYLE_RATIO;
}

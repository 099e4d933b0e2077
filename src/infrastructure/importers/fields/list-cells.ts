import { splitInlineIngredients, splitInlineSteps } from '@domain/parsing/document/layout/inline-lists';
import type { TextLine } from '@domain/parsing/document/lines/text-line';
import { splitLines } from '@domain/text/split-lines';

import { convertHtmlToListLines } from './html-text';
import { parseLenientJson } from '../containers/parse-json';

/** Returns the items of a JSON array of strings, or else the lines of `text`, which may be HTML. */
function splitCellLines(text: string): string[] {
  const json = parseLenientJson(text);
  const isStringArray = Array.isArray(json) && json.every((item) => typeof item === 'string');
  return isStringArray ? json.flatMap(splitLines) : convertHtmlToListLines(text);
}

/** A cell of one line is split at the first of `separators` that it has, or else by `splitLine`. */
function splitListCell(text: string, separators: readonly string[], splitLine: (line: string) => TextLine[]): string[] {
  const lines = splitCellLines(text);
  const [line] = lines;
  if (line === undefined || lines.length > 1) return lines;
  const separator = separators.find((candidate) => line.includes(candidate));
  return separator ? line.split(separator) : splitLine(line).map(({ textWithMarker }) => textWithMarker);
}

export function splitIngredientCell(text: string): string[] {
  return splitListCell(text, ['|', ';'], splitInlineIngredients);
}

export function splitStepCell(text: string): string[] {
  return splitListCell(text, ['|'], splitInlineSteps);
}

import { findHeadedPart } from '@domain/parsing/document/lines/part-headings';
import { endsSentence, startsWithNumber } from '@domain/parsing/document/lines/text-features';
import {
  createHeadingLine,
  createTextLine,
  parseTextLine,
  type TextLine,
} from '@domain/parsing/document/lines/text-line';

import { resolveRegions } from './resolve-regions';
import type { PageBody, PageLine } from '../markup/page';

/** With this many amounts, a run of lines is a list of ingredients. */
const MIN_AMOUNT_COUNT = 2;
/** How far from an amount a list item such as a linked "pepper" may stand, in lines. */
const MAX_LINKED_ITEM_DISTANCE = 3;
/** The captions of a recipe card's buttons, as in "Ingredients 1x 2x 3x" and "Makes 8 rolls 1x". */
const SCALE_BUTTONS = / (?:(?:½|1\/2|0\.5)x ?)?1x(?: ?\dx){0,3}$/i;
const PRICE = /^(?:[€$£] ?[\d.,]{1,8}|[\d.,]{1,8} ?[€$£])$/;

function convertLine(pageLine: PageLine, region: TextLine['region']): TextLine | null {
  const { headingLevel, itemNumber, depth, listDepth, isBold, isLink } = pageLine;
  const text = pageLine.text.replace(SCALE_BUTTONS, '');
  const isStepNumber = /^\d{1,2}$/.test(text) && (Number(text) === itemNumber || region === 'step');
  const parsedLine = parseTextLine(isStepNumber ? `${text}.` : text);
  if (parsedLine === null) return null;
  const line = { ...parsedLine, indentWidth: listDepth, isEmphasised: isBold, isLink, region, depth };
  if (line.marker === 'number' && (headingLevel === 0 || line.text === '')) return line;
  if (headingLevel > 0) return { ...createHeadingLine(text, headingLevel), region, depth };
  // An unordered list of steps may show its numbers as text.
  const hasOwnNumber = region !== 'ingredient' && startsWithNumber(text) && endsSentence(text);
  if (itemNumber === null || (itemNumber === 0 && hasOwnNumber)) return line;
  return itemNumber === 0
    ? { ...line, marker: 'bullet', textWithMarker: `• ${line.text}` }
    : { ...line, marker: 'number', markerValue: itemNumber, textWithMarker: `${itemNumber}. ${line.text}` };
}

/** Returns the lines of a page without its boilerplate, each with its markup and its region. */
export function selectContentLines(body: PageBody): TextLine[] {
  const { lines } = body;
  const kinds = resolveRegions(body);
  const shownAmounts = lines.filter(
    ({ text, isHidden }, index) => kinds[index] === 'ingredient' && !isHidden && startsWithNumber(text),
  );
  const hasShownList = shownAmounts.length >= MIN_AMOUNT_COUNT;
  return lines.flatMap((line, index) => {
    const region = kinds[index];
    if (region === 'boilerplate' || PRICE.test(line.text)) return [];
    // Beside a list that shows, hidden text is a message, or a copy in other units. Steps may be in a closed tab.
    if (line.isHidden && hasShownList && (region === 'ingredient' || region === 'unnamed')) return [];
    // Only an ingredient, or the heading that opens a part, may be a link as a whole.
    const distance = line.itemNumber === null ? 1 : MAX_LINKED_ITEM_DISTANCE;
    const isMenuItem =
      line.isLink &&
      (line.headingLevel === 0 || findHeadedPart(createTextLine(line.text)) === null) &&
      region !== 'ingredient' &&
      !lines.slice(Math.max(index - distance, 0), index + distance + 1).some(({ text }) => startsWithNumber(text));
    return isMenuItem ? [] : (convertLine(line, region) ?? []);
  });
}

import { joinLines } from '@domain/recipe-text/lines/join-lines';
import type { TextLine } from '@domain/recipe-text/lines/text-line';
import { SHARED_TEXT_LAYOUT } from '@domain/recipe-text/shared-text-layout';

import { isSplitField } from '../fields/field-lines';

/** The captions of buttons and banners that are copied along with a recipe. */
const PAGE_CONTROL_PATTERNS = [
  '(?:jump|skip) to (?:recipe|video|(?:main )?content)',
  '(?:print|pin|save|rate|share)(?: this)? recipe|print',
  'home(?: ?[»›>/] ?.{1,120})?|recipes|menu|search',
  'cook mode|prevent your screen from going dark|keep screen awake',
  'us customary|metric|units ?(?:us ?m)?|scale|i made it|video|(?:1/2|½|0\\.5|[1-4])x',
  'add to shopping list|advertisement|original recipe \\(1x\\) yields \\d+ servings',
  '(?:ingredient|instructions) checklist',
  'forwarded message|begin forwarded message:',
  SHARED_TEXT_LAYOUT.signature,
];
const PAGE_CONTROL_LINE = new RegExp(`^[ -]*(?:(?:${PAGE_CONTROL_PATTERNS.join('|')})[ ·|–-]*){1,8}$`, 'i');

/** Recipe cards repeat each unit for screen readers, which is copied as "1 hour hr 10 minutes mins". */
const REPEATED_TIME_UNIT = /\b(hours?|minutes?) (?:hrs?|mins?)\b/gi;
const SCALE_BUTTONS = / ?(?:(?:1\/2|½|0\.5)x ?)?1x ?2x ?[34]x$| 1x(?=$| \w+:)/i;

function removeInlineControls(text: string): string {
  return text.replace(REPEATED_TIME_UNIT, '$1').replace(SCALE_BUTTONS, '');
}

/** Returns true for "Serves" above "Serves 4". */
function isRepeatedLabel({ text }: TextLine, nextLine: TextLine | undefined): boolean {
  return nextLine?.text.startsWith(`${text} `) === true && isSplitField(text, nextLine.text.slice(text.length + 1));
}

/** Undoes what copying from a web page does to a recipe: drops its controls and joins each label to its value. */
export function removePageLayout(lines: readonly TextLine[]): TextLine[] {
  const contentLines = lines
    .filter((line, index) => !PAGE_CONTROL_LINE.test(line.text) && !isRepeatedLabel(line, lines[index + 1]))
    .map((line) => ({
      ...line,
      text: removeInlineControls(line.text),
      textWithMarker: removeInlineControls(line.textWithMarker),
    }));
  return joinLines(
    contentLines,
    ' ',
    (line, firstLine, index) =>
      line.marker === null && contentLines[index - 1] === firstLine && isSplitField(firstLine.text, line.text),
  );
}

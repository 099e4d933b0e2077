import upperFirst from 'lodash/upperFirst';

import { containsProduct } from '@domain/ingredients/split-note';

import { removeTrailingColon, removeTrailingEmoji } from '../text-features';
import { createHeadingLine, createTextLine, parseTextLines, type TextLine } from '../text-line';
import { parseFieldLine } from './field-lines';
import { isInstruction } from './line-scores';

export type Part = 'introduction' | 'ingredients' | 'steps' | 'notes';

/** The lines from one heading, such as "Ingredients", to the next. */
export interface Block {
  readonly part: Part;
  readonly lines: TextLine[];
}

interface HeadingRule {
  readonly part: Part;
  /** True when the heading says more than the name of its part, and therefore stays in the text. */
  readonly isKept?: boolean;
  readonly patterns: readonly string[];
}

const HEADING_RULES: readonly HeadingRule[] = [
  { part: 'introduction', patterns: ['description|introduction|about(?: this recipe)?|overview|beschreibung'] },
  {
    part: 'ingredients',
    patterns: [
      "ingr[eé]di[ea]nts?(?: list| needed)?|(?:what )?you(?:['’]?ll| will)? need|shopping list",
      'zutaten|ingredientes|ingredienti|ingredi[eë]nten|ingredienser|składniki|ингредиенты|材料',
    ],
  },
  {
    part: 'steps',
    patterns: [
      '(?:cooking |preparation )?(?:directions?|instructions?|method|steps)|procedure|process|pr[eé]paration',
      'how to(?: (?:make|cook|prepare)(?: it| them)?)?|what (?:to|you) do|step[- ]by[- ]step',
      'zubereitung|anleitung|[eé]tapes|réalisation|preparaci[oó]n|elaboraci[oó]n|instrucciones|pasos|preparazione',
      'procedimento|modo de preparo|preparação|bereiding(?:swijze)?|gör så här|przygotowanie|приготовление|作り方',
    ],
  },
  { part: 'notes', patterns: ["(?:recipe |(?:cook|chef)['’]?s )?notes?|notizen|anmerkungen|remarques?|notas?"] },
  {
    part: 'notes',
    isKept: true,
    patterns: [
      '(?:recipe |top |pro )?tips?(?: (?:and|&) tricks)?|variations?|substitutions?|storage|make[- ]ahead',
      'serving suggestions?|nutrition(?:al)?(?: facts| info(?:rmation)?)?|(?:special )?equipment|tools|utensils',
      'contribut(?:ions?|ors?)|comments|reviews|tipps?|hinweise?|nährwerte|astuces?|conseils?|consejos?|consigli',
    ],
  },
];

/** A heading may have a qualifier, as in "Ingredients for the sauce", and content after a colon on the same line. */
const HEADING_EXPRESSIONS = HEADING_RULES.map((rule) => ({
  ...rule,
  expression: new RegExp(
    `^(?:the )?(?:${rule.patterns.join('|')})` +
      '(?: ?\\(([^()]{1,60})\\)| ((?:for|für|pour|para|per|voor) [^:.,]{1,40}?))?(?:\\.*|(?: ?[:：]-?| [-–—]) ?(.*))$',
    'i',
  ),
}));

/** A comma or semicolon outside brackets and numbers. */
const INGREDIENT_SEPARATOR = /[,;] (?:and )?(?![^()]{0,100}\))| and (?=\d+ ?[a-z])/i;
const SPACE_BEFORE_STEP_NUMBER = / (?=\d{1,2}[.)] \p{L})/u;

/** Splits "2 eggs, 1 onion, chopped, salt" into three lines. */
function splitInlineIngredients(text: string): string {
  const items = text.replace(/\.$/, '').split(INGREDIENT_SEPARATOR);
  return items.map((item, index) => (index === 0 || containsProduct(item) ? `\n${item}` : `, ${item}`)).join('');
}

/** Splits "1. Mix. 2. Bake." into two lines. A number out of sequence, as in "gas mark 6. Bake", starts no line. */
function splitInlineSteps(text: string): string {
  let stepCount = 0;
  const items = text.split(SPACE_BEFORE_STEP_NUMBER).map((item) => {
    if (parseInt(item, 10) !== stepCount + 1) return ` ${item}`;
    stepCount++;
    return `\n${item}`;
  });
  return items.join('').trim();
}

function parseInlineContent(part: Part, text: string): TextLine[] {
  if (part === 'ingredients') return parseTextLines(splitInlineIngredients(text));
  return parseTextLines(part === 'steps' ? splitInlineSteps(text) : text);
}

/** Returns "serves 4" as a field line, and "for the sauce" as a section heading. */
function convertQualifier(qualifier: string | undefined): TextLine[] {
  if (qualifier === undefined) return [];
  const isField = parseFieldLine(qualifier).length > 0;
  return [isField ? createTextLine(qualifier) : createHeadingLine(upperFirst(qualifier))];
}

/** Returns the block that `line` opens, or null if it is not the heading of a part. */
function parsePartHeading(line: TextLine): Block | null {
  if (line.marker === 'number' || (/^[-*+•]/.test(line.textWithMarker) && !line.isEmphasised)) return null;
  const text = removeTrailingEmoji(line.text.replace(/^[=~ ]+|[=~ -]{1,20}$/g, ''));
  for (const { part, isKept, expression } of HEADING_EXPRESSIONS) {
    const match = expression.exec(text);
    if (match === null) continue;
    const [, bracketedQualifier, qualifier = bracketedQualifier, content = ''] = match;
    // "Tip: use cold butter" and "Préparation : 10 min" say nothing about the lines after them.
    if (content !== '' && (part === 'notes' || parseFieldLine(text).length > 0)) return null;
    return { part, lines: isKept ? [line] : [...convertQualifier(qualifier), ...parseInlineContent(part, content)] };
  }
  return null;
}

/** Returns true for a Markdown heading that closes the steps, because it is not below their own heading. */
function closesSteps(line: TextLine, nextLine: TextLine | undefined, stepsHeading: TextLine | null): boolean {
  if (line.marker !== 'heading' || stepsHeading?.marker !== 'heading' || nextLine === undefined) return false;
  const introducesSteps = nextLine.marker === 'number' || /\d/.test(line.text) || isInstruction(nextLine.text);
  return line.markerValue <= stepsHeading.markerValue && !introducesSteps;
}

/** Splits `lines` at the headings of a recipe's parts. The first block holds the lines before any heading. */
export function splitIntoBlocks(lines: readonly TextLine[]): Block[] {
  let block: Block = { part: 'introduction', lines: [] };
  let blockHeading: TextLine | null = null;
  const blocks = [block];
  for (const [index, line] of lines.entries()) {
    const isWithinSteps: boolean = block.part === 'steps';
    const isAppendix = isWithinSteps && block.lines.length > 0 && closesSteps(line, lines[index + 1], blockHeading);
    const nextBlock: Block | null = parsePartHeading(line) ?? (isAppendix ? { part: 'notes', lines: [line] } : null);
    if (nextBlock === null) {
      block.lines.push(line);
    } else if (isWithinSteps && nextBlock.part === 'steps' && nextBlock.lines.length === 0) {
      // "Preparation" under "Method" names a section.
      block.lines.push(createHeadingLine(removeTrailingColon(line.text)));
    } else {
      block = nextBlock;
      blockHeading = line;
      blocks.push(block);
    }
  }
  return blocks;
}

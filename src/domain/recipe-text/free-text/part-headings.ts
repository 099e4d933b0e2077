import upperFirst from 'lodash/upperFirst';

import { trimDecoration } from '../lines/text-features';
import { createHeadingLine, createTextLine, hasPlainBullet, parseTextLines, type TextLine } from '../lines/text-line';
import { parseFieldLine } from './fields/field-lines';
import { splitInlineIngredients, splitInlineSteps } from './layout/inline-lists';

export type Part = 'introduction' | 'ingredients' | 'steps' | 'notes';

/** The lines from one heading, such as "Ingredients", to the next. */
export interface Block {
  readonly part: Part;
  readonly heading: TextLine | null;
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
      "ingr[eé]di[ea]nts?(?: list| needed| required| used)?|(?:what |things |all )?you(?:['’]?ll| will)? need|shopping list",
      'zutaten|ingredientes|ingredienti|ingredi[eë]nten|ingredienser|składniki|ингредиенты|材料',
    ],
  },
  {
    part: 'steps',
    patterns: [
      '(?:cooking |preparation |recipe |step[- ]by[- ]step )?(?:directions?|instructions?|method|steps)',
      'method of (?:preparation|cooking)|steps to follow|procedure|process(?=:)|pr[eé]paration',
      'how to(?: (?:make|cook|prepare|do)(?: it| them)?)?|to make|what (?:to|you) do|steps to make it|step[- ]by[- ]step',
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
      'serving suggestions?|(?:special )?equipment|tools|utensils',
      'nutrition(?:al)?(?: facts| info(?:rmation)?)?(?::? per serving)?',
      'contribut(?:ions?|ors?)|comments|reviews|you (?:might|may) also like|related recipes',
      'tipps?|hinweise?|nährwerte|astuces?|conseils?|consejos?|consigli',
    ],
  },
];

/** A heading may have a qualifier, as in "Ingredients for the sauce", and content after a colon on the same line. */
const HEADING_EXPRESSIONS = HEADING_RULES.map((rule) => ({
  ...rule,
  expression: new RegExp(
    `^(?:the |here(?:['’]s| is) )?(?:${rule.patterns.join('|')})` +
      '(?: ?[(（]([^()]{1,60})[)）]| ((?:for|für|pour|para|per|voor) [^:.,]{1,40}?))?(?:\\.*|(?: ?[:：]-?| [-–—]) ?(.*))$',
    'i',
  ),
}));

/** "[Ingredients]" or "【材料】". Group 1 is the heading. */
const BRACKETED_HEADING = /^[【[]([^】\]]*)[】\]]/;

export function isListPart(part: Part): part is 'ingredients' | 'steps' {
  return part === 'ingredients' || part === 'steps';
}

function parseInlineContent(part: Part, text: string): TextLine[] {
  if (part === 'ingredients') return splitInlineIngredients(text);
  return part === 'steps' ? splitInlineSteps(text) : parseTextLines(text);
}

/** Returns "serves 4" as a field line, and "for the sauce" as a section heading. */
function convertQualifier(qualifier: string | undefined): TextLine[] {
  if (qualifier === undefined) return [];
  const isField = parseFieldLine(qualifier).length > 0;
  return [isField ? createTextLine(qualifier) : createHeadingLine(upperFirst(qualifier))];
}

/** Returns the block that `line` opens, or null if it is not the heading of a part. */
export function parsePartHeading(line: TextLine): Block | null {
  if (line.marker === 'number' || (hasPlainBullet(line) && !line.isEmphasised && !/[:-]$/.test(line.text))) return null;
  const text = trimDecoration(line.text.replace(BRACKETED_HEADING, '$1'));
  for (const { part, isKept, expression } of HEADING_EXPRESSIONS) {
    const match = expression.exec(text);
    if (match === null) continue;
    const [, bracketedQualifier, qualifier = bracketedQualifier, content = ''] = match;
    // "Tip: use cold butter" and "Préparation : 10 min" say nothing about the lines after them.
    if (content !== '' && (part === 'notes' || parseFieldLine(text).length > 0)) return null;
    const lines = isKept ? [line] : [...convertQualifier(qualifier), ...parseInlineContent(part, content)];
    return { part, heading: line, lines };
  }
  return null;
}

import type { TextLine } from '@domain/recipe-text/lines/text-line';

import type { LinesByPart } from '../assign-parts';
import { type Field, isDuration, parseFieldLine } from './field-lines';
import type { FieldName } from './field-patterns';

const NOTE_FIELD_NAMES = new Set<FieldName>([
  'servings',
  'yield',
  'prepTime',
  'cookTime',
  'totalTime',
  'source',
  'tags',
]);

/** Among steps, "Cook 10 minutes" and "Bake: 1 hour" are instructions. */
const TIMED_INSTRUCTION = /^(?:cook|bake|takes)\b(?! time)/i;
const TRAILING_LETTER = new RegExp(String.raw`\p{L}$`, 'u');

function parseLineFields(line: TextLine): Field[] {
  return line.marker === 'number' ? [] : parseFieldLine(line.text);
}

/** Above the lists, a line such as "25 minutes" is the total time. */
function parseIntroductionFields(line: TextLine): Field[] {
  const { text } = line;
  return TRAILING_LETTER.test(text) && isDuration(text)
    ? [{ name: 'totalTime', value: text, text }]
    : parseLineFields(line);
}

function parseListFields(line: TextLine): Field[] {
  const fields = parseLineFields(line);
  return fields.some(({ name }) => name === 'title') ? [] : fields;
}

function parseStepFields(line: TextLine): Field[] {
  return TIMED_INSTRUCTION.test(line.text) ? [] : parseListFields(line);
}

/** Takes the lines that hold fields out of each part. `knownFields` precede them in the result. */
export function extractFields(
  linesByPart: LinesByPart,
  knownFields: readonly Field[],
): { fields: Field[]; linesByPart: LinesByPart } {
  const fields = [...knownFields];

  function removeFieldLines(
    lines: readonly TextLine[],
    parseLine: (line: TextLine, index: number) => Field[],
  ): TextLine[] {
    return lines.filter((line, index) => {
      const lineFields = parseLine(line, index);
      fields.push(...lineFields);
      return lineFields.length === 0;
    });
  }

  /** A note keeps its position unless it supplies a missing field. */
  function parseNoteFields(line: TextLine): Field[] {
    const lineFields = parseLineFields(line);
    const suppliesField = lineFields.some(
      ({ name }) => NOTE_FIELD_NAMES.has(name) && !fields.some((field) => field.name === name),
    );
    return suppliesField ? lineFields : [];
  }

  // A time or a link between two steps belongs to a step, not to the recipe.
  const firstStepIndex = linesByPart.steps.findIndex((line) => parseStepFields(line).length === 0);
  const lastStepIndex = linesByPart.steps.findLastIndex((line) => parseStepFields(line).length === 0);
  const remainingLines: LinesByPart = {
    introduction: removeFieldLines(linesByPart.introduction, parseIntroductionFields),
    ingredients: removeFieldLines(linesByPart.ingredients, parseListFields),
    steps: removeFieldLines(linesByPart.steps, (line, index) =>
      index < firstStepIndex || index > lastStepIndex ? parseStepFields(line) : [],
    ),
    notes: removeFieldLines(linesByPart.notes, parseNoteFields),
  };
  return { fields, linesByPart: remainingLines };
}

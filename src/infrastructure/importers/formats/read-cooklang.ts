import compact from 'lodash/compact';
import partition from 'lodash/partition';
import times from 'lodash/times';
import trim from 'lodash/trim';

import type { ForeignLibrary } from '@domain/backup/foreign-recipe';
import { assertAtMost } from '@domain/errors/limit-assertions';
import { removeInlineMarkup } from '@domain/parsing/document/lines/inline-markup';
import { assertTextSize } from '@domain/parsing/document/lines/text-limits';
import type { IngredientContent } from '@domain/parsing/ingredient-line/ingredient';
import type { HeadingLine } from '@domain/recipes/content/raw-recipe';
import type { RecipeLabels } from '@domain/recipes/content/recipe-labels';
import type { StepContent } from '@domain/recipes/recipe-content';
import { countOccurrences } from '@domain/text/count-occurrences';
import { foldText } from '@domain/text/fold-text';
import { splitLines } from '@domain/text/split-lines';

import { splitCooklangMetadata } from './cooklang-metadata';
import { parseCooklangStep } from './cooklang-step';
import type { RecipeFormat } from './recipe-format';
import { removeExtension } from '../containers/file-paths';
import type { ImageFiles } from '../containers/image-files';
import type { SourceFile } from '../containers/source-file';
import { createLazyRecipeReader, type ForeignFields } from '../fields/build-foreign-recipe';
import { addHeading, convertFileNameToTitle } from '../fields/common-fields';
import { readLabelledValues } from '../fields/labelled-values';

interface Section {
  readonly ingredientLines: readonly (HeadingLine | IngredientContent)[];
  readonly stepLines: readonly (HeadingLine | StepContent)[];
  readonly stepCount: number;
  readonly notes: readonly string[];
}

const COOKLANG_FILE_NAME = /\.cook$/i;
/** An ingredient with an amount and a unit, by which a file of any other name is recognised. */
const SIGNATURE = /(?:^|\s)@[^\s@#~{}][^@#~{}\n]{0,80}\{[\d ./]{1,12}% ?[a-z][a-z ]{0,20}\}/i;
const MAX_INGREDIENT_COUNT = 5_000;

/** A block comment, a comment on a line of its own, or one at the end of a line. Three hyphens are text. */
const COMMENT = /\[-(?:(?!\[-)[^]){0,5000}?-\]|^--(?!-).*\n?|(^|[^-])--(?!-).*/gm;
const SECTION_START = /^(?==)/m;
const PARAGRAPH_BREAK = /\n{2,}/;
const STEP_BEFORE_NOTE = /^([^>\n].*\n)(?=>)/gm;

/** Lines are wrapped, unless they end in a backslash. */
function joinLines(paragraph: string): string {
  return paragraph.replace(/\\?\n/g, (lineEnd) => (lineEnd === '\n' ? ' ' : '\n')).replace(/ {2,}/g, ' ');
}

/** A later mention of an ingredient adds a row only if it has an amount or a note. */
function removeRepeatedMentions(ingredients: readonly IngredientContent[]): IngredientContent[] {
  const listedNames = new Set<string>();
  return ingredients.filter(({ name, quantity, unit, note }) => {
    const isRepeated = listedNames.has(foldText(name)) && quantity === null && !unit && !note;
    listedNames.add(foldText(name));
    return !isRepeated;
  });
}

function parseSection(text: string, labels: RecipeLabels): Section {
  const headingLine = /^=.*/.exec(text)?.[0] ?? '';
  const heading = trim(headingLine, '= ');
  const paragraphs = text.slice(headingLine.length).replace(STEP_BEFORE_NOTE, '$1\n').split(PARAGRAPH_BREAK);
  const [notes, stepTexts] = partition(compact(paragraphs.map((part) => part.trim())), (part) => part.startsWith('>'));
  const steps = stepTexts.map((paragraph) => parseCooklangStep(joinLines(paragraph), labels));
  return {
    ingredientLines: addHeading(heading, removeRepeatedMentions(steps.flatMap(({ ingredients }) => ingredients))),
    stepLines: addHeading(
      heading,
      steps.map(({ step }) => step),
    ),
    stepCount: steps.length,
    notes: notes.map((note) => removeInlineMarkup(joinLines(note.replace(/^> */gm, '')))),
  };
}

/** Finds "Soup.3.jpg" and, for step 3 of section 2, "Soup.2.3.jpg". Older apps count from 0, which "Soup.0.jpg" shows. */
function findStepImages(
  sections: readonly Section[],
  fileStem: string,
  images: ImageFiles,
): { path: string; stepIndex: number }[] {
  const firstStepNumber = images.findImagePaths(`${fileStem}.0`).length > 0 ? 0 : 1;
  const sectionedStems = sections
    .filter(({ stepCount }) => stepCount > 0)
    .flatMap(({ stepCount }, sectionIndex) =>
      times(stepCount, (index) => `${fileStem}.${sectionIndex + 1}.${index + 1}`),
    );
  return sectionedStems.flatMap((sectionedStem, stepIndex) =>
    images
      .findImagePaths(sectionedStem, `${fileStem}.${firstStepNumber + stepIndex}`)
      .map((path) => ({ path, stepIndex })),
  );
}

async function readFields({ text, fileName, images }: SourceFile, labels: RecipeLabels): Promise<ForeignFields> {
  assertTextSize(text);
  assertAtMost('Cooklang ingredient count', countOccurrences(text, '@', MAX_INGREDIENT_COUNT), MAX_INGREDIENT_COUNT);
  const { metadata, body } = splitCooklangMetadata(text.replace(/\r\n?/g, '\n'));
  const sections = splitLines(body)
    .map((line) => line.trim())
    .join('\n')
    .replace(COMMENT, '$1')
    .split(SECTION_START)
    .map((section) => parseSection(section, labels));
  const fileStem = removeExtension(fileName);
  const fields = await readLabelledValues(metadata, images);
  const covers = fields.images.length > 0 ? fields.images : await images.readImages(images.findImagePaths(fileStem));
  const stepImages = findStepImages(sections, fileStem, images);
  return {
    ...fields,
    title: fields.title || convertFileNameToTitle(fileName),
    notes: compact([fields.notes, ...sections.flatMap(({ notes }) => notes)]).join('\n\n'),
    ingredientLines: [...(fields.ingredientLines ?? []), ...sections.flatMap(({ ingredientLines }) => ingredientLines)],
    stepLines: [...(fields.stepLines ?? []), ...sections.flatMap(({ stepLines }) => stepLines)],
    images: [...covers, ...(await images.readImages(stepImages.map(({ path }) => path)))],
    imageStepIndexes: [...covers.map(() => null), ...stepImages.map(({ stepIndex }) => stepIndex)],
  };
}

function readFile(file: SourceFile): ForeignLibrary | null {
  const isCooklang = COOKLANG_FILE_NAME.test(file.fileName) ? file.text.trim() !== '' : SIGNATURE.test(file.text);
  return isCooklang
    ? [createLazyRecipeReader((labels) => readFields(file, labels), removeExtension(file.fileName))]
    : null;
}

/** One recipe whose steps mark their ingredients, cookware and timers: https://cooklang.org/docs/spec/ */
export const COOKLANG_FORMAT: RecipeFormat = { fileNamePattern: COOKLANG_FILE_NAME, readFile };

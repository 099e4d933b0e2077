import * as v from '@badrap/valita';
import compact from 'lodash/compact';
import sortBy from 'lodash/sortBy';

import { SECONDS_PER_MINUTE } from '@domain/measures/time-units';
import { assertTextSize } from '@domain/parsing/document/lines/text-limits';
import type { IngredientContent } from '@domain/parsing/ingredient-line/ingredient';
import type { HeadingLine } from '@domain/recipes/content/raw-recipe';
import type { RecipeLabels } from '@domain/recipes/content/recipe-labels';
import { formatStepText } from '@domain/recipes/content/step-text';
import { RECIPE_LIMITS } from '@domain/recipes/recipe-limits';
import type { SourceFile } from '@infrastructure/importers/containers/source-file';
import type { ForeignFields } from '@infrastructure/importers/fields/build-foreign-recipe';
import { addHeading } from '@infrastructure/importers/fields/common-fields';
import {
  BODY_TEXT_SCHEMA,
  createListSchema,
  FLAG_SCHEMA,
  NAME_SCHEMA,
  NUMBER_SCHEMA,
  NUTRITION_SCHEMA,
  RICH_TEXT_SCHEMA,
  TEXT_SCHEMA,
} from '@infrastructure/importers/fields/field-schemas';
import { convertStructuredIngredient } from '@infrastructure/importers/fields/structured-ingredient';
import { parseRecord } from '@infrastructure/validation/parse-record';

import { createJsonFormat } from './json-format';

/** An export holds one ZIP for each recipe. Its name, in group 1, is the only record of the recipe's id. */
const RECIPE_ARCHIVE_NAME = /^(\d+)\.zip$/;
/** "{{ ingredients[0].food }}": group 1 is an index into the step's ingredients, and group 2 an optional field. */
const INGREDIENT_TEMPLATE = /\{\{ ?ingredients\[(\d+)\](?:\.(amount|unit|food|note))? ?\}\}/g;
const SCALE_TEMPLATE = /\{\{ ?scale\(([\d.]+)\) ?\}\}/g;

const INGREDIENT_SCHEMA = v.object({
  order: NUMBER_SCHEMA,
  amount: NUMBER_SCHEMA,
  unit: NAME_SCHEMA,
  food: NAME_SCHEMA,
  note: BODY_TEXT_SCHEMA,
  is_header: FLAG_SCHEMA,
  no_amount: FLAG_SCHEMA,
});

const STEP_SCHEMA = v.object({
  order: NUMBER_SCHEMA,
  name: TEXT_SCHEMA,
  instruction: BODY_TEXT_SCHEMA,
  time: NUMBER_SCHEMA,
  ingredients: createListSchema(INGREDIENT_SCHEMA).map((ingredients) => sortBy(ingredients, 'order')),
});

const RECIPE_SCHEMA = v.object({
  name: TEXT_SCHEMA,
  description: RICH_TEXT_SCHEMA,
  steps: createListSchema(STEP_SCHEMA).map((steps) => sortBy(steps, 'order')),
  servings: TEXT_SCHEMA,
  servings_text: TEXT_SCHEMA,
  working_time: TEXT_SCHEMA,
  waiting_time: TEXT_SCHEMA,
  source_url: TEXT_SCHEMA,
  nutrition: NUTRITION_SCHEMA,
  keywords: createListSchema(NAME_SCHEMA),
});

type TandoorIngredient = v.Infer<typeof INGREDIENT_SCHEMA>;
type TandoorStep = v.Infer<typeof STEP_SCHEMA>;

function convertIngredient(ingredient: TandoorIngredient): string | HeadingLine | IngredientContent {
  const { amount, unit, food, note } = ingredient;
  if (ingredient.is_header) return { heading: note || food };
  const measure = ingredient.no_amount ? { quantity: 0, unit: '' } : { quantity: amount, unit };
  return convertStructuredIngredient({ ...measure, name: food, note });
}

/** Returns the instruction with its templates filled in, followed by its timer. */
function formatStep({ instruction, ingredients, time }: TandoorStep, labels: RecipeLabels): string {
  const text = instruction
    .replace(SCALE_TEMPLATE, '$1')
    .replace(INGREDIENT_TEMPLATE, (template, index: string, fieldName?: 'amount' | 'unit' | 'food' | 'note') => {
      const row = ingredients[Number(index)];
      if (row === undefined) return template;
      const values = fieldName ? [row[fieldName]] : [row.amount, row.unit, row.food];
      return compact(values).join(' ').slice(0, RECIPE_LIMITS.ingredientNameLength);
    })
    .trim();
  return formatStepText({ text, timerSeconds: time > 0 ? Math.round(time * SECONDS_PER_MINUTE) : null }, labels);
}

async function readFields(
  json: unknown,
  { archiveName, images }: SourceFile,
  labels: RecipeLabels,
): Promise<ForeignFields> {
  const recipe = parseRecord(RECIPE_SCHEMA, json, 'Tandoor recipe');
  assertTextSize(
    recipe.steps.flatMap((step) => step.ingredients.map(({ food, note }) => `- ${food}${note}`)).join('\n'),
  );
  return {
    identity: { format: 'tandoor', id: RECIPE_ARCHIVE_NAME.exec(archiveName)?.[1] ?? '' },
    title: recipe.name,
    description: recipe.description,
    source: recipe.source_url,
    yieldText: /^\d/.test(recipe.servings_text) ? recipe.servings_text : `${recipe.servings} ${recipe.servings_text}`,
    prepTime: recipe.working_time,
    waitingTime: recipe.waiting_time,
    ingredientLines: recipe.steps.flatMap((step) => addHeading(step.name, step.ingredients.map(convertIngredient))),
    stepLines: recipe.steps.flatMap((step) => addHeading(step.name, compact([formatStep(step, labels)]))),
    extraFields: [{ label: 'nutrition', text: recipe.nutrition }],
    tagNames: recipe.keywords,
    images: await images.readImages(images.findImagePaths('image')),
  };
}

export const TANDOOR_FORMAT = createJsonFormat({
  signatures: [
    v.object({ steps: v.array(), working_time: v.unknown() }),
    v.object({ steps: v.tuple([v.object({ instruction: v.string(), ingredients: v.array() })]).concat(v.array()) }),
  ],
  readFields,
});

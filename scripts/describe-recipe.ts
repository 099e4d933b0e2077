import * as v from '@badrap/valita';

import type { Aisle } from '@domain/foods/food';
import { getAisle } from '@domain/foods/product';
import { detectLanguage } from '@domain/languages/detect-locale';
import { type Language, LANGUAGES } from '@domain/languages/language';
import { UNIT_SYSTEMS } from '@domain/measures/amount-view';
import { formatIngredientLine } from '@domain/parsing/ingredient-line/format-ingredient';
import type { IngredientContent } from '@domain/parsing/ingredient-line/ingredient';
import { findIngredientFood } from '@domain/parsing/ingredient-line/ingredient-food';
import { parseIngredientLine } from '@domain/parsing/ingredient-line/parse-ingredient-line';
import { createServingFields, type RecipeContent } from '@domain/recipes/recipe-content';
import { getRecipeView } from '@domain/recipes/view/recipe-view';
import { getShownRecipe } from '@domain/recipes/view/shown-recipe';
import { listSourcedEntries } from '@domain/shopping/entries/recipe-contributions';
import { formatShoppingItem } from '@domain/shopping/format-shopping-item';
import { addContributions } from '@domain/shopping/shopping-list';
import { summarizeItem } from '@domain/shopping/summarize-item';
import { englishStrings } from '@presentation/i18n/catalogues/english';

import { getIngredientGrams } from './ingredient-grams';

const REQUEST_SCHEMA = v.object({
  language: v
    .union(...LANGUAGES.map((language) => v.literal(language)))
    .nullable()
    .optional(),
  scaleFactor: v
    .number()
    .assert((scaleFactor) => scaleFactor > 0, 'must be positive')
    .optional(() => 1),
  unitSystem: v.union(...UNIT_SYSTEMS.map((system) => v.literal(system))).optional(() => 'asWritten' as const),
  ingredients: v.array(v.string()).optional(() => []),
  steps: v.array(v.string()).optional(() => []),
});

interface RecipeDescription {
  readonly ingredients: readonly { shownText: string; foodId: string | null; aisle: Aisle; grams: number | null }[];
  readonly steps: readonly { shownText: string }[];
  readonly shoppingRows: readonly { shownText: string; aisle: Aisle }[];
}

function createRecipe(ingredients: readonly IngredientContent[], stepTexts: readonly string[]): RecipeContent {
  return {
    title: '',
    description: null,
    source: null,
    notes: null,
    prepMinutes: null,
    cookMinutes: null,
    waitingMinutes: null,
    yieldText: null,
    ...createServingFields(null),
    ingredientSections: [{ title: null, ingredients }],
    stepSections: [{ title: null, steps: stepTexts.map((text) => ({ text, timerSeconds: null })) }],
  };
}

function findAisle(ingredient: IngredientContent, language: Language): Aisle {
  const product = findIngredientFood(ingredient, language);
  return product === null ? 'other' : getAisle(product);
}

/** Returns what the screens show for `request`, one parsed line of the input to `inspect:recipes`. */
export function describeRecipe(request: unknown): RecipeDescription {
  const {
    language,
    scaleFactor,
    unitSystem,
    ingredients: lines,
    steps,
  } = REQUEST_SCHEMA.parse(request, { mode: 'strip' });
  const listLanguage = language ?? detectLanguage([...lines, ...steps].join('\n'));
  const ingredients = lines.map((line) => parseIngredientLine(line, listLanguage));
  const recipe = createRecipe(ingredients, steps);
  const detectedView = getRecipeView(recipe, { scaleFactor, unitSystem });
  const view = {
    ...detectedView,
    language: language ?? detectedView.language,
    unscaledMark: englishStrings.detail.notScaled,
  };

  const { ingredientSections, stepSections } = getShownRecipe(recipe, view);
  const shownIngredients = ingredientSections.flatMap((section) => section.ingredients);
  const contributions = ingredients
    .flatMap((ingredient) => listSourcedEntries({ ingredient, view }))
    .map((entry, index) => ({ ...entry, id: `${index}`, recipeId: null, mealId: null, checked: false }));
  return {
    ingredients: ingredients.map((ingredient, index) => {
      const grams = getIngredientGrams(ingredient, view);
      return {
        shownText: formatIngredientLine(shownIngredients[index] ?? ingredient),
        foodId: findIngredientFood(ingredient, view.language)?.food.id ?? null,
        aisle: findAisle(ingredient, view.language),
        grams: grams === null ? null : Number((grams * scaleFactor).toPrecision(4)),
      };
    }),
    steps: stepSections.flatMap((section) => section.steps.map(({ text }) => ({ shownText: text }))),
    shoppingRows: addContributions([], contributions, 0).map((item) => ({
      shownText: formatShoppingItem(item, englishStrings.shopping.amountLabels),
      aisle: summarizeItem(item).identity.aisle,
    })),
  };
}

import intersection from 'lodash/intersection';
import memoize from 'lodash/memoize';

import type { Language } from '@domain/languages/language';
import { getLexicon, type Lexicon } from '@domain/languages/lexicon';
import { getListedShare, listProducts } from '@domain/parsing/step-ingredients/listed-products';
import { indexProducts } from '@domain/parsing/step-ingredients/product-fit';
import {
  filterWithFallback,
  resolveFoodSpan,
  type StepFoods,
} from '@domain/parsing/step-ingredients/resolve-food-span';
import type { MeasurableFood } from '@domain/parsing/step-text/amount-subject';
import { findAmountSpans, type StepAmountSpan } from '@domain/parsing/step-text/find-amounts';
import { findFoodSpans, listNameWords } from '@domain/parsing/step-text/find-foods';
import { findTemperatureSpans, type TemperatureSpan } from '@domain/parsing/step-text/find-temperatures';
import { createTokenLine } from '@domain/parsing/tokens/token-line';
import { findUnit } from '@domain/parsing/tokens/unit-text';
import { tokenize } from '@domain/text/tokenize';

import type { IngredientSectionContent, RecipeContent, StepContent } from '../recipe-content';
import { getRecipeLocale } from './recipe-view';

/** The spans of one step. Each list is in text order. */
export interface RecipeStep extends StepFoods {
  readonly amounts: readonly StepAmountSpan[];
  readonly temperatures: readonly TemperatureSpan[];
}

type StepReader = (step: StepContent) => RecipeStep;

const readersByRecipe = new WeakMap<RecipeContent, (language: Language) => StepReader>();

/** "For the sauce" and "Making the sauce" have the same words. */
function listTitleWords(title: string | null, { getPhrases }: Lexicon): string[] {
  const fillers = [getPhrases('titleFillers'), getPhrases('determiners'), getPhrases('boundaryWords')];
  return listNameWords(tokenize(title ?? '').filter(({ key }) => !fillers.some((words) => words.has(key))));
}

/** Returns the `sections` named `title`, or else those whose name contains it or is contained in it. */
function findSectionsByTitle(
  sections: readonly IngredientSectionContent[],
  title: string | null,
  lexicon: Lexicon,
): IngredientSectionContent[] {
  const titleWords = listTitleWords(title, lexicon);
  const candidates = sections.flatMap((section) => {
    const words = listTitleWords(section.title, lexicon);
    const sharedCount = intersection(words, titleWords).length;
    const isContained = sharedCount > 0 && sharedCount === Math.min(words.length, titleWords.length);
    return isContained ? { section, isEqual: words.length === titleWords.length } : [];
  });
  return filterWithFallback(candidates, ({ isEqual }) => isEqual).map(({ section }) => section);
}

function hasOnlyUsUnits(recipe: RecipeContent, lexicon: Lexicon): boolean {
  const ingredients = recipe.ingredientSections.flatMap((section) => section.ingredients);
  const systems = new Set(ingredients.map(({ unit }) => findUnit(unit, lexicon)?.system));
  return systems.has('us') && !systems.has('metric') && getRecipeLocale(recipe).region === 'us';
}

function parseStep(step: StepFoods, isUsRecipe: boolean): RecipeStep {
  const foods = step.foods.map<MeasurableFood>((span, spanIndex) => ({
    ...span,
    getListedShare: (amount) => {
      const [fit] = resolveFoodSpan(step, spanIndex, amount);
      return fit === undefined ? null : getListedShare(fit.product, amount);
    },
  }));
  const temperatures = findTemperatureSpans(step.line, isUsRecipe);
  return { ...step, foods, temperatures, amounts: findAmountSpans(step.line, foods, temperatures) };
}

function createStepReader(recipe: RecipeContent, language: Language): StepReader {
  const { ingredientSections, stepSections } = recipe;
  const lexicon = getLexicon(language);
  const getStepTokens = memoize((step: StepContent) => createTokenLine(step.text, language));
  const stepWords = new Set(
    stepSections.flatMap(({ steps }) => steps.flatMap((step) => listNameWords(getStepTokens(step).tokens))),
  );
  const products = ingredientSections.flatMap(({ ingredients }) =>
    ingredients.flatMap((ingredient) => listProducts(ingredient, language)),
  );
  const productIndex = indexProducts(products, lexicon, stepWords);
  const ingredientWords = new Set(productIndex.keys());
  const isUsRecipe = hasOnlyUsUnits(recipe, lexicon);

  return memoize((step: StepContent) => {
    const sectionTitle = stepSections.find(({ steps }) => steps.includes(step))?.title ?? null;
    const sections = findSectionsByTitle(ingredientSections, sectionTitle, lexicon);
    const preferredIngredients = new Set(sections.flatMap(({ ingredients }) => ingredients));
    const line = getStepTokens(step);
    return parseStep(
      { line, foods: findFoodSpans(line, ingredientWords), productIndex, preferredIngredients },
      isUsRecipe,
    );
  });
}

/** Returns the spans of `step`, one of the steps of `recipe`. They depend on no view, so each step is parsed once. */
export function readRecipeStep(
  recipe: RecipeContent,
  step: StepContent,
  language: Language = getRecipeLocale(recipe).language,
): RecipeStep {
  const getReader =
    readersByRecipe.get(recipe) ?? memoize((readerLanguage: Language) => createStepReader(recipe, readerLanguage));
  readersByRecipe.set(recipe, getReader);
  return getReader(language)(step);
}

import intersection from 'lodash/intersection';
import memoize from 'lodash/memoize';

import type { Language } from '@domain/languages/language';
import { getLexicon, type Lexicon } from '@domain/languages/lexicon';
import { type ListedProduct, listProducts } from '@domain/parsing/step-ingredients/listed-products';
import { indexProducts, type ProductIndex } from '@domain/parsing/step-ingredients/product-fit';
import {
  filterWithFallback,
  type ResolvedFood,
  resolveFoodSpans,
} from '@domain/parsing/step-ingredients/resolve-foods';
import { findAmountSpans, type StepAmountSpan } from '@domain/parsing/step-text/find-amounts';
import { listNameWords } from '@domain/parsing/step-text/find-foods';
import {
  findTemperatureSpans,
  type RecipeScale,
  type TemperatureSpan,
} from '@domain/parsing/step-text/find-temperatures';
import { createTokenLine, type TokenLine } from '@domain/parsing/tokens/token-line';
import { memoizeWeak } from '@domain/text/memoize-weak';

import type { RecipeContent, StepContent } from '../recipe-content';
import { getRecipeLocale } from './recipe-view';

/** The spans of one step. Each list is in text order. */
export interface RecipeStep {
  readonly line: TokenLine;
  readonly productIndex: ProductIndex;
  readonly foods: readonly ResolvedFood[];
  readonly amounts: readonly StepAmountSpan[];
  readonly temperatures: readonly TemperatureSpan[];
}

type StepReader = (step: StepContent) => RecipeStep;

/** "For the sauce" and "Making the sauce" have the same words. */
function listTitleWords(title: string | null, { language }: Lexicon): string[] {
  const line = createTokenLine(title ?? '', language);
  return listNameWords(
    line.tokens.filter((_, index) => !line.hasAt(index, 'titleFillers', 'determiners', 'boundaryWords')),
  );
}

/** Returns the `titles` with the words of `title`, or else those that contain them or are contained in them. */
function listMatchingTitles(titles: (string | null)[], title: string | null, lexicon: Lexicon): (string | null)[] {
  const words = listTitleWords(title, lexicon);
  const candidates = titles.filter((otherTitle) => {
    const otherWords = listTitleWords(otherTitle, lexicon);
    const sharedCount = intersection(words, otherWords).length;
    return sharedCount > 0 && sharedCount === Math.min(words.length, otherWords.length);
  });
  return filterWithFallback(candidates, (otherTitle) => listTitleWords(otherTitle, lexicon).length === words.length);
}

function inferRecipeScale(recipe: RecipeContent, products: readonly ListedProduct[]): RecipeScale {
  const { region } = getRecipeLocale(recipe);
  const systems = new Set(products.map(({ unit }) => unit?.system));
  if (systems.has('metric')) return region === 'uk' || region === 'au' ? 'C' : null;
  return systems.has('us') && region === 'us' ? 'F' : null;
}

function createStepReader(recipe: RecipeContent, language: Language): StepReader {
  const { ingredientSections, stepSections } = recipe;
  const lexicon = getLexicon(language);
  const getStepTokens = memoize((step: StepContent) => createTokenLine(step.text, language));
  const stepWords = new Set(
    stepSections.flatMap(({ steps }) => steps.flatMap((step) => listNameWords(getStepTokens(step).tokens))),
  );
  const products = ingredientSections
    .flatMap(({ title, ingredients }) => ingredients.map((ingredient) => ({ ingredient, sectionTitle: title })))
    .flatMap((listedLine, lineIndex) => listProducts({ ...listedLine, lineIndex }, language));
  const productIndex = indexProducts(products, lexicon, stepWords);
  const sectionTitles = ingredientSections.map(({ title }) => title);
  const recipeScale = inferRecipeScale(recipe, products);

  return memoize((step: StepContent) => {
    const line = getStepTokens(step);
    const title = stepSections.find(({ steps }) => steps.includes(step))?.title ?? null;
    const foods = resolveFoodSpans(line, productIndex, listMatchingTitles(sectionTitles, title, lexicon));
    const temperatures = findTemperatureSpans(line, recipeScale);
    return { line, productIndex, foods, temperatures, amounts: findAmountSpans(line, foods, temperatures) };
  });
}

const getReaderFactory = memoizeWeak((recipe: RecipeContent) =>
  memoize((language: Language) => createStepReader(recipe, language)),
);

/** Returns the spans of `step`, one of the steps of `recipe`. They depend on no view, so each step is parsed once. */
export function readRecipeStep(
  recipe: RecipeContent,
  step: StepContent,
  language: Language = getRecipeLocale(recipe).language,
): RecipeStep {
  return getReaderFactory(recipe)(language)(step);
}

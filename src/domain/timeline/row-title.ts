import type { Language } from '@domain/languages/language';
import { getStepTitle } from '@domain/parsing/step-text/actions/clause-titles';
import { getRecipeLocale } from '@domain/recipes/view/recipe-view';
import { memoizeRecent } from '@domain/text/memoize-recent';

import type { TimelineRow } from './build-timeline';

const getCachedTitle = memoizeRecent(
  (text: string, language: Language) => getStepTitle(text, language),
  (text, language) => `${language} ${text}`,
);

/** A title takes twice as long to read as a length, so it is read only for a row that is shown. */
export function getRowTitle({ dish, plan }: TimelineRow): string {
  return getCachedTitle(plan.step.text, getRecipeLocale(dish.recipe).language);
}

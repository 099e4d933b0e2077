import type { ClauseWords } from './clause-words';
import type { DocumentWords } from './document-words';
import type { FoodWords } from './food-words';
import type { IngredientWords } from './ingredient-words';
import type { MeasureWords } from './measure-words';
import type { StepWords, TimeWords } from './step-words';
import type { TimingWords } from './timing-words';

/** All words of one language. */
export interface LanguageWords
  extends MeasureWords, IngredientWords, FoodWords, TimeWords, StepWords, ClauseWords, TimingWords, DocumentWords {
  /** The words that its recipes use most, separated by white space. A word may mark several languages. */
  readonly markers: string;
}

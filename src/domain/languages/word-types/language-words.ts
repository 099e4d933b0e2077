import type { ClauseWords } from './clause-words';
import type { DocumentWords } from './document-words';
import type { FoodWords } from './food-words';
import type { IngredientWords } from './ingredient-words';
import type { MeasureWords } from './measure-words';
import type { StepWords, TimeWords } from './step-words';
import type { TimingWords } from './timing-words';

/** All words of one language, with one part for each reader. */
export interface LanguageWords {
  /** The words that its recipes use most, separated by white space. A word may mark several languages. */
  readonly markers: string;
  readonly measures: MeasureWords;
  readonly ingredients: IngredientWords;
  readonly foods: FoodWords;
  readonly times: TimeWords;
  readonly steps: StepWords;
  readonly clauses: ClauseWords;
  readonly timing: TimingWords;
  readonly document: DocumentWords;
}

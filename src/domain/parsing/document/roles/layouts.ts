import type { TextKind } from './weights';

type ListState = `${'ingredient' | 'step'}${'Heading' | '' | 'Gap'}`;

/** Where a line stands. `start` precedes the title, `header` the lists, and a gap interrupts a list. */
export type State = 'start' | 'title' | 'header' | ListState | 'between' | 'end';

/** The weight of going from the state of one line to that of the next. An unlisted transition is impossible. */
export type Layout = Readonly<Partial<Record<State, Readonly<Partial<Record<State, number>>>>>>;

/** A note holds little else, so its lists may alternate freely. */
const NOTE: Layout = {
  header: { ingredientHeading: -5, ingredient: 0, stepHeading: -15, step: -13, end: 4 },
  ingredientHeading: { ingredientHeading: -9, ingredient: 0, ingredientGap: -11, stepHeading: -40 },
  ingredient: {
    ingredientHeading: -3,
    ingredient: 0,
    ingredientGap: -18,
    between: -29,
    stepHeading: 3,
    step: 8,
    end: -25,
  },
  ingredientGap: { ingredientHeading: -1, ingredient: -14, ingredientGap: -2 },
  between: { between: -3, stepHeading: -4, step: -15 },
  stepHeading: { ingredientHeading: -32, stepHeading: 0, step: 0, stepGap: -15 },
  step: { ingredientHeading: -27, ingredient: -75, stepHeading: -12, step: 0, stepGap: -20, end: 0 },
  stepGap: { ingredientHeading: -33, stepHeading: -10, step: -7, stepGap: -2 },
};

/** One list of each kind, however many an article around them has. */
const RECIPE_CARD: Layout = {
  header: { ingredientHeading: 31, ingredient: 0, step: -81, end: -119 },
  ingredientHeading: { ingredientHeading: -15, ingredient: 0, ingredientGap: -1 },
  ingredient: {
    ingredientHeading: -2,
    ingredient: 0,
    ingredientGap: -28,
    between: -2,
    stepHeading: -8,
    step: 2,
    end: -56,
  },
  ingredientGap: { ingredientHeading: -5, ingredient: -3, ingredientGap: -2 },
  between: { between: -0.5, stepHeading: -7, step: 5 },
  stepHeading: { stepHeading: 1, step: 0, stepGap: 6 },
  step: { stepHeading: -8, step: 0, stepGap: -22, end: 0 },
  stepGap: { stepHeading: 13, step: -13, stepGap: -2 },
};

/** The lists of a pastry directly above those of its filling. */
const COMPONENTS: Layout = {
  header: { ingredientHeading: -45 },
  ingredientHeading: { ingredientHeading: 25, ingredient: 0 },
  ingredient: { ingredientHeading: -2, ingredient: 0, stepHeading: -8, step: 2 },
  stepHeading: { step: 0 },
  step: { ingredientHeading: -58, stepHeading: -8, step: 0, stepGap: -30, end: 0 },
  stepGap: { ingredientHeading: -36, step: -13 },
};

const STEPS_FIRST: Layout = {
  header: { stepHeading: -50, step: -50 },
  ingredientHeading: { ingredientHeading: -15, ingredient: 0, ingredientGap: -1 },
  ingredient: { ingredientHeading: -2, ingredient: 0, ingredientGap: -28, end: -10 },
  ingredientGap: { ingredientHeading: -5, ingredient: -3, ingredientGap: -2 },
  between: { between: -0.5, ingredientHeading: -4, ingredient: -6 },
  stepHeading: { step: 0 },
  step: { between: -10, ingredientHeading: -2, ingredient: 2, stepHeading: -8, step: 0, stepGap: -22 },
  stepGap: { stepHeading: 13, step: -13, stepGap: -2 },
};

export const LAYOUTS: Record<TextKind, Layout[]> = { note: [NOTE], page: [RECIPE_CARD, COMPONENTS, STEPS_FIRST] };

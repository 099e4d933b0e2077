import type { TextKind } from './weights';

type ListState = `${'ingredient' | 'step'}${'Heading' | '' | 'Gap'}`;

/** Where a line stands. `start` precedes the title, `header` the lists, and a gap interrupts a list. */
export type State = 'start' | 'title' | 'header' | ListState | 'between' | 'end';

/** The weight of going from the state of one line to that of the next. A transition that is not listed is impossible. */
export type Layout = Readonly<Partial<Record<State, Readonly<Partial<Record<State, number>>>>>>;

/** A note holds little else, so its lists may alternate freely. */
const NOTE: Layout = {
  header: { ingredientHeading: -5, ingredient: 0, stepHeading: -15, step: -13, end: 4 },
  ingredientHeading: { ingredientHeading: -8, ingredient: 0, ingredientGap: -11, stepHeading: -40 },
  ingredient: {
    ingredientHeading: -2,
    ingredient: 0,
    ingredientGap: -18,
    between: -29,
    stepHeading: 3,
    step: 8,
    end: -25,
  },
  ingredientGap: { ingredientHeading: -1, ingredient: -13, ingredientGap: -2 },
  between: { between: -3, stepHeading: -4, step: -15 },
  stepHeading: { ingredientHeading: -32, stepHeading: 0, step: 0, stepGap: -15 },
  step: { ingredientHeading: -28, ingredient: -75, stepHeading: -11, step: 0, stepGap: -20, end: 0 },
  stepGap: { ingredientHeading: -33, stepHeading: -10, step: -7, stepGap: -2 },
};

/** One list of each kind, however many an article around them has. */
const RECIPE_CARD: Layout = {
  header: { ingredientHeading: 19, ingredient: 0, step: -80, end: -113 },
  ingredientHeading: { ingredientHeading: -16, ingredient: 0, ingredientGap: -9 },
  ingredient: {
    ingredientHeading: 2,
    ingredient: 0,
    ingredientGap: -14,
    between: -3,
    stepHeading: -8,
    step: 6,
    end: -55,
  },
  ingredientGap: { ingredientHeading: -1, ingredient: -2, ingredientGap: -2 },
  between: { between: -0.5, stepHeading: -5, step: 1 },
  stepHeading: { stepHeading: -1, step: 0, stepGap: -1 },
  step: { stepHeading: -2, step: 0, stepGap: -19, end: 0 },
  stepGap: { stepHeading: 10, step: -10, stepGap: -2 },
};

/** The lists of a pastry directly above those of its filling. */
const COMPONENTS: Layout = {
  header: { ingredientHeading: -34 },
  ingredientHeading: { ingredientHeading: 28, ingredient: 0 },
  ingredient: { ingredientHeading: 2, ingredient: 0, stepHeading: -8, step: 6 },
  stepHeading: { step: 0 },
  step: { ingredientHeading: -46, stepHeading: -2, step: 0, stepGap: -26, end: 0 },
  stepGap: { ingredientHeading: -35, step: -10 },
};

const STEPS_FIRST: Layout = {
  header: { stepHeading: -48, step: -50 },
  ingredientHeading: { ingredientHeading: -16, ingredient: 0, ingredientGap: -9 },
  ingredient: { ingredientHeading: 2, ingredient: 0, ingredientGap: -14, end: -9 },
  ingredientGap: { ingredientHeading: -1, ingredient: -2, ingredientGap: -2 },
  between: { between: -0.5, ingredientHeading: -9, ingredient: 0 },
  stepHeading: { step: 0 },
  step: { between: -9, ingredientHeading: -1, ingredient: 2, stepHeading: -2, step: 0, stepGap: -19 },
  stepGap: { stepHeading: 10, step: -10, stepGap: -2 },
};

export const LAYOUTS: Record<TextKind, Layout[]> = { note: [NOTE], page: [RECIPE_CARD, COMPONENTS, STEPS_FIRST] };

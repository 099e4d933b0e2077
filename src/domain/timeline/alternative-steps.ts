import type { Language } from '@domain/languages/language';
import { listLabelGroups, type MethodGroup } from '@domain/parsing/step-text/actions/method-labels';
import type { StepTiming } from '@domain/parsing/step-text/actions/step-timing';
import { createTokenLine } from '@domain/parsing/tokens/token-line';
import type { Recipe, Step } from '@domain/recipes/recipe';

/** `previousGroups` are those of the label before the one with `groups`. */
function isAlternative(
  groups: readonly MethodGroup[],
  previousGroups: readonly MethodGroup[],
  isAfterBaking: boolean,
): boolean {
  return groups.some(
    (group) =>
      group === 'alternativeLabels' || previousGroups.includes(group) || (group === 'ovenSubstitutes' && isAfterBaking),
  );
}

/** Returns the steps that repeat earlier ones by another method, as their labels or the titles of their sections show. */
export function findAlternativeSteps(
  recipe: Recipe,
  language: Language,
  getTiming: (step: Step) => StepTiming,
): Set<Step> {
  const alternativeSteps = new Set<Step>();
  let previousSection = { groups: [] as MethodGroup[], stepCount: 0 };
  let previousTiming: StepTiming | undefined;
  let isAfterBaking = false;
  for (const { title, steps } of recipe.stepSections) {
    const groups = listLabelGroups(createTokenLine(title ?? '', language));
    // The last method's section often continues with the steps that all methods share.
    const alternativeCount = isAlternative(groups, previousSection.groups, isAfterBaking)
      ? previousSection.stepCount
      : 0;
    for (const [index, step] of steps.entries()) {
      const timing = getTiming(step);
      if (
        index < alternativeCount ||
        (previousTiming && isAlternative(timing.methodGroups, previousTiming.methodGroups, isAfterBaking))
      ) {
        alternativeSteps.add(step);
      }
      previousTiming = timing;
      isAfterBaking ||= timing.usesOven;
    }
    previousSection = { groups, stepCount: steps.length };
  }
  return alternativeSteps;
}

import clamp from 'lodash/clamp';
import sumBy from 'lodash/sumBy';
import takeWhile from 'lodash/takeWhile';

import type { Language } from '@domain/languages/language';
import type { OvenTemperature } from '@domain/measures/temperature';
import { SECONDS_PER_MINUTE } from '@domain/measures/time-units';
import { startsWithTerm } from '@domain/parsing/step-text/actions/instruction-words';
import { readStepTiming, type StepTiming } from '@domain/parsing/step-text/actions/step-timing';
import { createTokenLine } from '@domain/parsing/tokens/token-line';
import { listStepKeys } from '@domain/recipes/custom-step-lengths';
import { getTotalMinutes, listSteps, type Recipe, type Step } from '@domain/recipes/recipe';
import { RECIPE_LIMITS } from '@domain/recipes/recipe-limits';
import { getRecipeLocale } from '@domain/recipes/view/recipe-view';
import { memoizeRecent } from '@domain/text/memoize-recent';
import { memoizeWeak } from '@domain/text/memoize-weak';

import { findAlternativeSteps } from './alternative-steps';
import type { TaskTiming } from './scheduling/schedule-types';
import { getOpeningMinutes } from './scheduling/task-work';
import { getStepWork, type StepWork } from './step-work';

export interface StepPlan extends TaskTiming, StepWork {
  readonly step: Step;
  /** The length that the cook sees and changes. `totalMinutes` adds the untimed work after a wait. */
  readonly minutes: number;
  /** `stated` is the step's timer or the times in its text, and `custom` is the cook's own length. */
  readonly lengthSource: 'stated' | 'estimated' | 'custom';
  /** True if more than a minute of other work precedes the first time in the text. */
  readonly hasPreparation: boolean;
  /** True if the step repeats an earlier one by another method, and the cook has given it no length. */
  readonly isAlternative: boolean;
  /** Null unless the dish is in the oven during this step, at a known temperature. */
  readonly ovenTemperature: OvenTemperature | null;
}

interface TimedStep extends StepTiming {
  readonly step: Step;
  readonly isAlternative?: boolean;
}

/** The times of a step are not its length if its other sentences usually take this many times as long. */
const MAX_UNSTATED_RATIO = 4;
/** Bounds the times in that comparison, so that a long one does not hide a wait of several hours. */
const COMPARED_SECONDS = { min: SECONDS_PER_MINUTE, max: 30 * SECONDS_PER_MINUTE };
/** An estimate stays within these multiples of the typical length, because a total time may include anything. */
const SHARE_FACTORS = { min: 0.5, max: 3, maxForOpenWait: 8 };
/** Bounds what `SHARE_FACTORS.max` adds to a step. */
const GROWTH_SECONDS = { min: 4 * SECONDS_PER_MINUTE, max: 8 * SECONDS_PER_MINUTE };

/** Cached by text, because each change of a length reloads the recipe. */
const readStepText = memoizeRecent(
  (text: string, language: Language) => readStepTiming(createTokenLine(text, language)),
  (text, language) => `${language} ${text}`,
);

/** Returns the steps under a title such as "Tips". The first section has instructions, regardless of its title. */
function listNoteSteps({ stepSections }: Recipe, language: Language): Step[] {
  const isNoteTitle = (title: string): boolean => startsWithTerm(createTokenLine(title, language), 'noteTitles');
  return stepSections.slice(1).flatMap(({ title, steps }) => (isNoteTitle(title ?? '') ? steps : []));
}

function readTimedSteps(recipe: Recipe): TimedStep[] {
  const { language } = getRecipeLocale(recipe);
  const alternativeSteps = findAlternativeSteps(recipe, language, ({ text }) => readStepText(text, language));
  const noteSteps = listNoteSteps(recipe, language);
  return listSteps(recipe).map((step) => {
    // Like a step without instructions, an alternative takes the minimum length.
    if (alternativeSteps.has(step)) return { ...readStepText('', language), step, isAlternative: true };
    const timing = readStepText(noteSteps.includes(step) ? '' : step.text, language);
    if (step.timerSeconds !== null) return { ...timing, step, statedSeconds: step.timerSeconds };
    const statedSeconds = timing.statedSeconds ?? 0;
    const comparedSeconds = clamp(statedSeconds, COMPARED_SECONDS.min, COMPARED_SECONDS.max);
    const isStated = comparedSeconds * MAX_UNSTATED_RATIO >= timing.typicalSeconds;
    return isStated
      ? { ...timing, step }
      : { ...timing, step, statedSeconds: null, typicalSeconds: timing.typicalSeconds + statedSeconds };
  });
}

/** "After 2 hours, drain" gives its time to the previous step, if that has none and no earlier step explains it. */
function addImpliedWaits(timedSteps: readonly TimedStep[]): TimedStep[] {
  let totalStatedSeconds = 0;
  return timedSteps.map((timedStep, index) => {
    const seconds = timedSteps[index + 1]?.elapsedSeconds ?? 0;
    const isImplied = timedStep.statedSeconds === null && seconds > totalStatedSeconds;
    totalStatedSeconds += timedStep.statedSeconds ?? 0;
    if (!isImplied) return timedStep;
    const activities = [...timedStep.activities, { kind: 'wait', seconds, isStated: true } as const];
    return { ...timedStep, statedSeconds: seconds, activities };
  });
}

/** Returns the factor by which the steps without a time must grow to fill what the others leave of the total time. */
function getShareFactor(recipe: Recipe, timedSteps: readonly TimedStep[]): number {
  const totalMinutes = getTotalMinutes(recipe);
  const sequentialSteps = timedSteps.filter(({ isConcurrent }) => !isConcurrent);
  const typicalSeconds = sumBy(sequentialSteps, (step) => (step.statedSeconds === null ? step.typicalSeconds : 0));
  if (!totalMinutes || typicalSeconds === 0) return 1;
  const totalSeconds = (totalMinutes + (recipe.waitingMinutes ?? 0)) * SECONDS_PER_MINUTE;
  const remainingSeconds = totalSeconds - sumBy(sequentialSteps, ({ statedSeconds }) => statedSeconds ?? 0);
  // A total that the stated times exceed leaves some of them out, so it says nothing about the other steps.
  return remainingSeconds < 0 ? 1 : Math.max(remainingSeconds / typicalSeconds, SHARE_FACTORS.min);
}

function estimateSeconds({ typicalSeconds, activities }: TimedStep, shareFactor: number): number {
  const openWaitSeconds = activities.find(({ kind }) => kind === 'openWait')?.seconds ?? 0;
  const maxGrowthSeconds = Math.max(
    clamp(typicalSeconds * (SHARE_FACTORS.max - 1), GROWTH_SECONDS.min, GROWTH_SECONDS.max),
    openWaitSeconds * (SHARE_FACTORS.maxForOpenWait - 1),
  );
  const restSeconds = activities.find(({ isRest }) => isRest)?.seconds ?? 0;
  return clamp(typicalSeconds * shareFactor, restSeconds, typicalSeconds + maxGrowthSeconds);
}

/** A setting applies until the next one. */
function listOvenTemperatures(timedSteps: readonly TimedStep[]): (OvenTemperature | null)[] {
  let lastSetting: OvenTemperature | null = null;
  return timedSteps.map(({ bakingSetting, finalSetting, usesOven }) => {
    const setting = bakingSetting ?? lastSetting ?? finalSetting;
    lastSetting = finalSetting ?? lastSetting;
    return usesOven ? setting : null;
  });
}

function buildStepPlans(recipe: Recipe): StepPlan[] {
  const timedSteps = addImpliedWaits(readTimedSteps(recipe));
  const shareFactor = getShareFactor(recipe, timedSteps);
  const ovenTemperatures = listOvenTemperatures(timedSteps);
  const minutesByKey = new Map(recipe.stepLengths.map(({ stepKey, minutes }) => [stepKey, minutes]));
  const customLengths = listStepKeys(listSteps(recipe)).map((stepKey) => minutesByKey.get(stepKey));

  return timedSteps.map((timedStep, index) => {
    const { step, statedSeconds, activities } = timedStep;
    const { min, max } = RECIPE_LIMITS.stepMinutes;
    const customMinutes = customLengths[index] ?? null;
    const seconds = statedSeconds ?? estimateSeconds(timedStep, shareFactor);
    const minutes = customMinutes ?? clamp(Math.round(seconds / SECONDS_PER_MINUTE), min, max);
    const stepWork = getStepWork(timedStep, minutes);
    // A "Meanwhile" in the next step shows that this one does not need the cook throughout.
    const isUnattended =
      getOpeningMinutes(stepWork) === stepWork.totalMinutes && timedSteps[index + 1]?.isConcurrent === true;
    const preparation = activities.some(({ isStated }) => isStated) ? takeWhile(activities, { isStated: false }) : [];
    const writtenSource = statedSeconds === null ? 'estimated' : 'stated';
    return {
      ...stepWork,
      step,
      minutes,
      lengthSource: customMinutes === null ? writtenSource : 'custom',
      hasPreparation: sumBy(preparation, 'seconds') > SECONDS_PER_MINUTE,
      isAlternative: customMinutes === null && timedStep.isAlternative === true,
      work: isUnattended ? [] : stepWork.work,
      isConcurrent: timedStep.isConcurrent && index > 0,
      isOvernight: customMinutes === null && activities.some(({ kind }) => kind === 'overnight'),
      isLongRest: timedStep.isLongRest,
      ovenTemperature: ovenTemperatures[index] ?? null,
    };
  });
}

/** Returns the length and the demands of each step of a recipe, in order. Each recipe object is read once. */
export const listStepPlans = memoizeWeak<Recipe, readonly StepPlan[]>(buildStepPlans);

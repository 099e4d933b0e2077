import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Recipe, Step } from '@domain/recipes/recipe';
import { getRecipeLocale } from '@domain/recipes/view/recipe-view';
import { listTimerOffers } from '@domain/timers/timer-offers';

import { StartTimerButton } from './start-timer-button';
import { TimerPill } from './timer-pill';
import { useStepTimers } from './use-step-timers';

interface Props {
  readonly recipe: Recipe;
  readonly step: Step;
}

/** The started timers of a step. Only its own timer has a button: the others start from its text. */
export function StepTimers({ recipe, step }: Props): ReactNode {
  const offers = step.timerSeconds === null ? [] : listTimerOffers(step, getRecipeLocale(recipe).language);
  const { timers, requests } = useStepTimers(recipe.id, step, offers);
  const [request] = requests;

  return (
    <>
      {timers.map((timer) => (
        <TimerPill key={timer.id} timer={timer} isNameVisible={timers.length > 1} />
      ))}
      {request !== undefined && <StartTimerButton request={request} style={styles.button} />}
    </>
  );
}

const styles = StyleSheet.create({ button: { alignSelf: 'flex-start' } });

import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type TextStyle } from 'react-native';

import type { Recipe, Step } from '@domain/recipes/recipe';
import { getStepTextSegments } from '@domain/recipes/view/shown-step';
import { listWrittenOffers, splitAtTimes } from '@domain/timers/timer-offers';
import { FONT_FAMILIES, type TextVariant } from '@presentation/theme/typography';

import { insertNoBreakSpaces, joinMixedNumbers } from './no-break-spaces';
import { useRecipeView } from './use-amount-view';
import { AppText } from '../base/app-text';
import { InlineLink } from '../controls/inline-link';
import { useStartTimer } from '../timers/use-start-timer';

interface Props {
  readonly recipe: Recipe;
  readonly step: Step;
  readonly variant: TextVariant;
  readonly style?: StyleProp<TextStyle>;
}

/** The text of a step, with each scaled or converted amount beside the written one. A tap on a time starts it. */
export function StepText({ recipe, step, variant, style }: Props): ReactNode {
  const view = useRecipeView(recipe);
  const startTimer = useStartTimer();
  const segments = splitAtTimes(getStepTextSegments(recipe, step, view), step.text, view.language);

  function startWrittenTimer(offerIndex: number): void {
    const offer = listWrittenOffers(step.text, view.language)[offerIndex];
    if (offer !== undefined) startTimer({ recipeId: recipe.id, stepId: step.id, ...offer });
  }

  return (
    <AppText variant={variant} style={style}>
      {segments.map(({ text, isAnnotation, offerIndex }, index) => {
        if (offerIndex !== undefined) {
          return (
            <InlineLink
              key={index}
              text={insertNoBreakSpaces(text)}
              variant={variant}
              style={style}
              onPress={() => startWrittenTimer(offerIndex)}
            />
          );
        }
        if (!isAnnotation) return joinMixedNumbers(text);
        return (
          <AppText key={index} variant={variant} color="primary" style={[style, styles.annotation]}>
            {insertNoBreakSpaces(text)}
          </AppText>
        );
      })}
    </AppText>
  );
}

const styles = StyleSheet.create({ annotation: { fontFamily: FONT_FAMILIES.bold } });

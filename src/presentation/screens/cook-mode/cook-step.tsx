import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { formatIngredientLine } from '@domain/parsing/ingredient-line/format-ingredient';
import type { Recipe, Step } from '@domain/recipes/recipe';
import { getShownIngredient } from '@domain/recipes/view/shown-ingredient';
import { listStepIngredients } from '@domain/recipes/view/step-ingredients';
import { Badge } from '@presentation/components/base/badge';
import { ScaleNotice } from '@presentation/components/cooking/scale-notice';
import { StepPhotos } from '@presentation/components/cooking/step-photos';
import { StepText } from '@presentation/components/cooking/step-text';
import { useRecipeView } from '@presentation/components/cooking/use-amount-view';
import { LatestNote } from '@presentation/components/cooking-notes/latest-note';
import { WrappingRow } from '@presentation/components/layout/rows';
import { Section } from '@presentation/components/layout/section';
import { useAnnouncement } from '@presentation/hooks/use-announcement';
import { joinDetails } from '@presentation/i18n/formatting/neutral-formats';
import { useStrings } from '@presentation/i18n/use-strings';
import { SPACING } from '@presentation/theme/tokens';

import { CookTimers } from './cook-timers';
import { useCookLayout } from './use-cook-layout';

const PHOTO_HEIGHTS = { phone: 180, tablet: 320 };

function StepIngredients({ recipe, step }: { readonly recipe: Recipe; readonly step: Step }): ReactNode {
  const recipeView = useRecipeView(recipe);
  const matches = listStepIngredients(recipe, step);
  if (matches.length === 0) return null;

  return (
    <WrappingRow>
      {matches.map(({ ingredient, sectionTitle }) => {
        const line = formatIngredientLine(getShownIngredient(ingredient, recipeView), recipeView.decimalMark);
        return <Badge key={ingredient.id} size="large" text={joinDetails(line, sectionTitle)} />;
      })}
    </WrappingRow>
  );
}

interface Props {
  readonly recipe: Recipe;
  readonly step: Step;
  readonly stepNumber: number;
  readonly stepCount: number;
}

/** One step in large type. In landscape, its ingredients and photos scroll beside the text, above its timers. */
export function CookStep({ recipe, step, stepNumber, stepCount }: Props): ReactNode {
  const strings = useStrings();
  const { isLandscape, isTablet } = useCookLayout();
  const sectionTitle = recipe.stepSections.find((section) => section.steps.includes(step))?.title ?? null;
  const position = strings.cooking.formatStepPosition(stepNumber, stepCount);

  useAnnouncement(position);

  const text = (
    <>
      {stepNumber === 1 && <LatestNote recipe={recipe} size="large" />}
      <Section title={joinDetails(position, sectionTitle)}>
        <StepText recipe={recipe} step={step} variant="cookStep" style={isTablet && styles.tabletText} />
      </Section>
    </>
  );

  return (
    <View key={step.id} style={styles.columns}>
      {isLandscape && (
        <ScrollView style={styles.column} contentContainerStyle={styles.content}>
          {text}
        </ScrollView>
      )}
      <View style={styles.column}>
        <ScrollView style={styles.column} contentContainerStyle={styles.content}>
          {!isLandscape && text}
          <StepIngredients recipe={recipe} step={step} />
          <StepPhotos
            photos={step.photos}
            stepNumber={stepNumber}
            height={isTablet ? PHOTO_HEIGHTS.tablet : PHOTO_HEIGHTS.phone}
          />
          <ScaleNotice recipe={recipe} />
        </ScrollView>
        {isLandscape && <CookTimers recipe={recipe} step={step} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, padding: SPACING.lg },
  columns: { flex: 1, flexDirection: 'row' },
  column: { flex: 1 },
  tabletText: { fontSize: 36, lineHeight: 52 },
});

import { type ReactNode, useEffect, useMemo } from 'react';
import { AccessibilityInfo, ScrollView, StyleSheet, View } from 'react-native';

import { getShownIngredient } from '@domain/amounts/shown-ingredient';
import { formatIngredientLine } from '@domain/ingredients/format-ingredient';
import type { Recipe, Step } from '@domain/recipes/recipe';
import { createStepIngredientMatcher } from '@domain/step-ingredients/match-step-ingredients';
import { Badge } from '@presentation/components/base/badge';
import { ScaleNotice } from '@presentation/components/cooking/scale-notice';
import { StepPhotos } from '@presentation/components/cooking/step-photos';
import { StepText } from '@presentation/components/cooking/step-text';
import { useAmountView } from '@presentation/components/cooking/use-amount-view';
import { WrappingRow } from '@presentation/components/layout/rows';
import { Section } from '@presentation/components/layout/section';
import { StepTimers } from '@presentation/components/timers/step-timers';
import { strings } from '@presentation/i18n/strings';
import { SPACING } from '@presentation/theme/tokens';

import { useCookLayout } from './use-cook-layout';

const PHOTO_HEIGHTS = { phone: 180, tablet: 320 };

function StepIngredients({ recipe, stepId }: { readonly recipe: Recipe; readonly stepId: string }): ReactNode {
  const amountView = useAmountView(recipe.id);
  const matchIngredients = useMemo(() => createStepIngredientMatcher(recipe), [recipe]);
  const matches = matchIngredients(stepId);
  if (matches.length === 0) return null;

  return (
    <WrappingRow>
      {matches.map(({ ingredient, sectionTitle }) => {
        const line = formatIngredientLine(getShownIngredient(ingredient, amountView));
        return <Badge key={ingredient.id} size="large" text={strings.cooking.appendSection(line, sectionTitle)} />;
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

/** One step in large type. In landscape, its ingredients, timers and photos sit beside the text. */
export function CookStep({ recipe, step, stepNumber, stepCount }: Props): ReactNode {
  const { isLandscape, isTablet } = useCookLayout();
  const columnStyle = [styles.column, isLandscape && styles.landscapeColumn];
  const sectionTitle = recipe.stepSections.find((section) => section.steps.includes(step))?.title ?? null;
  const position = strings.cooking.formatStepPosition(stepNumber, stepCount);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(position);
  }, [position]);

  return (
    <ScrollView key={step.id} contentContainerStyle={[styles.content, isLandscape && styles.landscapeContent]}>
      <View style={columnStyle}>
        <Section title={strings.cooking.appendSection(position, sectionTitle)}>
          <StepText recipeId={recipe.id} text={step.text} variant="cookStep" style={isTablet && styles.tabletText} />
        </Section>
      </View>
      <View style={columnStyle}>
        <StepIngredients recipe={recipe} stepId={step.id} />
        <StepTimers recipeId={recipe.id} step={step} isLarge />
        <StepPhotos
          photos={step.photos}
          stepNumber={stepNumber}
          height={isTablet ? PHOTO_HEIGHTS.tablet : PHOTO_HEIGHTS.phone}
        />
        <ScaleNotice recipe={recipe} />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, padding: SPACING.lg },
  landscapeContent: { flexDirection: 'row', gap: SPACING.xl },
  column: { gap: SPACING.lg },
  landscapeColumn: { flex: 1 },
  tabletText: { fontSize: 36, lineHeight: 52 },
});

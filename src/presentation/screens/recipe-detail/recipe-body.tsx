import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import { listIngredients, listSteps, type Recipe, type Step } from '@domain/recipes/recipe';
import { AppText } from '@presentation/components/base/app-text';
import { Badge } from '@presentation/components/base/badge';
import { IngredientChecklist } from '@presentation/components/cooking/ingredient-checklist';
import { StepPhotos } from '@presentation/components/cooking/step-photos';
import { StepText } from '@presentation/components/cooking/step-text';
import { SubsectionTitle } from '@presentation/components/cooking/subsection-title';
import { Section } from '@presentation/components/layout/section';
import { StepTimers } from '@presentation/components/timers/step-timers';
import { strings } from '@presentation/i18n/strings';
import { createStylesHook, getSurfaceStyle } from '@presentation/theme/theme-context';
import { RADII, SPACING } from '@presentation/theme/tokens';

interface StepCardProps {
  readonly recipeId: string;
  readonly step: Step;
  readonly stepNumber: number;
}

function StepCard({ recipeId, step, stepNumber }: StepCardProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.stepCard}>
      <View style={styles.stepRow}>
        <Badge size="number" text={String(stepNumber)} />
        <View style={styles.stepText}>
          <StepText recipeId={recipeId} text={step.text} variant="body" />
        </View>
      </View>
      <StepPhotos photos={step.photos} stepNumber={stepNumber} />
      <StepTimers recipeId={recipeId} step={step} />
    </View>
  );
}

function TextSection({ title, text }: { readonly title: string; readonly text: string | null }): ReactNode {
  if (text === null) return null;
  return (
    <Section title={title}>
      <AppText selectable>{text}</AppText>
    </Section>
  );
}

/** The ingredients, steps, source and notes. */
export function RecipeBody({ recipe }: { readonly recipe: Recipe }): ReactNode {
  const steps = listSteps(recipe);
  return (
    <>
      {recipe.ingredientSections.length > 0 && (
        <Section title={strings.detail.ingredients} count={listIngredients(recipe).length}>
          <IngredientChecklist recipe={recipe} />
        </Section>
      )}
      {recipe.stepSections.length > 0 && (
        <Section title={strings.detail.steps} count={steps.length}>
          {recipe.stepSections.map((section) => (
            <Fragment key={section.id}>
              <SubsectionTitle title={section.title} />
              {section.steps.map((step) => (
                <StepCard key={step.id} recipeId={recipe.id} step={step} stepNumber={steps.indexOf(step) + 1} />
              ))}
            </Fragment>
          ))}
        </Section>
      )}
      <TextSection title={strings.detail.source} text={recipe.source} />
      <TextSection title={strings.detail.notes} text={recipe.notes} />
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  stepCard: { ...getSurfaceStyle(colors, RADII.card), gap: SPACING.md, padding: SPACING.md },
  stepRow: { flexDirection: 'row', gap: SPACING.md },
  stepText: { flex: 1, paddingTop: 2 },
}));

import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { listSteps, type Recipe, type Step } from '@domain/recipes/recipe';
import { Badge } from '@presentation/components/base/badge';
import { StepPhotos } from '@presentation/components/cooking/step-photos';
import { StepText } from '@presentation/components/cooking/step-text';
import { SubsectionTitle } from '@presentation/components/cooking/subsection-title';
import { RowGroup } from '@presentation/components/layout/row-group';
import { Section } from '@presentation/components/layout/section';
import { StepTimers } from '@presentation/components/timers/step-timers';
import { useStrings } from '@presentation/i18n/use-strings';
import { SPACING } from '@presentation/theme/tokens';

interface NumberedStepProps {
  readonly recipe: Recipe;
  readonly step: Step;
  readonly stepNumber: number;
}

function NumberedStep({ recipe, step, stepNumber }: NumberedStepProps): ReactNode {
  return (
    <View style={styles.step}>
      <Badge size="number" text={String(stepNumber)} />
      <View style={styles.content}>
        <StepText recipe={recipe} step={step} variant="body" />
        <StepPhotos photos={step.photos} stepNumber={stepNumber} />
        <StepTimers recipe={recipe} step={step} />
      </View>
    </View>
  );
}

/** The steps, in one card for each section. */
export function StepList({ recipe }: { readonly recipe: Recipe }): ReactNode {
  const strings = useStrings();
  const steps = listSteps(recipe);
  if (recipe.stepSections.length === 0) return null;

  return (
    <Section title={strings.detail.steps} count={steps.length}>
      {recipe.stepSections.map((section) => (
        <Fragment key={section.id}>
          <SubsectionTitle title={section.title} />
          <RowGroup>
            {section.steps.map((step) => (
              <NumberedStep key={step.id} recipe={recipe} step={step} stepNumber={steps.indexOf(step) + 1} />
            ))}
          </RowGroup>
        </Fragment>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: SPACING.md, padding: SPACING.md },
  content: { flex: 1, gap: SPACING.sm, paddingTop: 2 },
});

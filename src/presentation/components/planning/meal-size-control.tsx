import type { ReactNode } from 'react';

import type { Recipe } from '@domain/recipes/recipe';
import { getShownServings } from '@domain/recipes/view/recipe-scaling';
import { useStrings } from '@presentation/i18n/use-strings';

import { Chip } from '../controls/chip';
import { WrappingRow } from '../layout/rows';
import { ServingCountControl } from '../scaling/serving-count-control';

const MULTIPLES = [0.5, 1, 1.5, 2, 3, 4];

interface Props {
  readonly recipe: Pick<Recipe, 'servings' | 'hasServingCount'>;
  readonly scaleFactor: number;
  readonly onChange: (scaleFactor: number) => void;
}

/** The servings stepper, or multiples of a recipe that has no serving count. */
export function MealSizeControl({ recipe, scaleFactor, onChange }: Props): ReactNode {
  const strings = useStrings();
  if (recipe.hasServingCount) {
    return (
      <ServingCountControl
        servings={getShownServings(recipe, scaleFactor)}
        onChange={(servings) => onChange(servings / recipe.servings)}
      />
    );
  }
  return (
    <WrappingRow>
      {[...new Set([...MULTIPLES, scaleFactor])].map((multiple) => (
        <Chip
          key={multiple}
          label={strings.scaling.formatMultiple(multiple)}
          isSelected={multiple === scaleFactor}
          onPress={() => onChange(multiple)}
        />
      ))}
    </WrappingRow>
  );
}

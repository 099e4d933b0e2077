import type { ReactNode } from 'react';

import { formatQuantity } from '@domain/quantities/format-quantity';
import type { Recipe } from '@domain/recipes/recipe';
import { useServices } from '@presentation/hooks/use-services';
import { strings } from '@presentation/i18n/strings';

import { useAmountView } from './use-amount-view';
import { Notice } from '../base/notice';
import { TextButton } from '../controls/text-button';

/** Marks a scaled recipe, and resets it with one tap. */
export function ScaleNotice({ recipe }: { readonly recipe: Recipe }): ReactNode {
  const { cookingStore, reportError } = useServices();
  const { scaleFactor } = useAmountView(recipe.id);
  if (scaleFactor === 1) return null;

  return (
    <Notice icon="resize-outline" title={strings.scaling.formatScaled(formatQuantity(scaleFactor))}>
      <TextButton
        label={strings.scaling.reset}
        accessibilityHint={strings.scaling.resetScale}
        color="warningText"
        onPress={() => void cookingStore.getState().setScaleFactor(recipe, 1).catch(reportError)}
      />
    </Notice>
  );
}

import type { ReactNode } from 'react';

import type { Recipe } from '@domain/recipes/recipe';
import { useStrings } from '@presentation/i18n/use-strings';

import { useScaleFactor } from './use-scale-factor';
import { Notice } from '../base/notice';
import { TextButton } from '../controls/text-button';

/** Marks a scaled recipe, and resets it with one tap. */
export function ScaleNotice({ recipe }: { readonly recipe: Recipe }): ReactNode {
  const strings = useStrings();
  const [scaleFactor, setScaleFactor] = useScaleFactor(recipe);
  if (scaleFactor === 1) return null;

  return (
    <Notice icon="resize-outline" title={strings.scaling.formatScaled(scaleFactor)}>
      <TextButton
        label={strings.scaling.reset}
        accessibilityHint={strings.scaling.resetScale}
        color="warningText"
        onPress={() => setScaleFactor(1)}
      />
    </Notice>
  );
}

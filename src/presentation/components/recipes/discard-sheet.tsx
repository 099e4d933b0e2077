import type { ReactNode } from 'react';

import type { RecipeForm } from '@domain/drafts/recipe-draft';
import { RECIPE_LIMITS } from '@domain/recipes/recipe-limits';
import { cleanLine, truncateText } from '@domain/text/clean-text';
import { strings } from '@presentation/i18n/strings';

import { ConfirmSheet } from '../overlays/confirm-sheet';

export function getDraftTitle(form: RecipeForm): string {
  return truncateText(cleanLine(form.title), RECIPE_LIMITS.titleLength) || strings.editor.untitled;
}

interface Props {
  readonly form: RecipeForm;
  readonly onDiscard: () => void;
}

export function DiscardSheet({ form, onDiscard }: Props): ReactNode {
  return (
    <ConfirmSheet
      title={strings.common.discardTitle}
      message={strings.editor.formatDiscardHelp(getDraftTitle(form))}
      declineLabel={strings.common.keepEditing}
      confirmLabel={strings.common.discard}
      onConfirm={onDiscard}
    />
  );
}

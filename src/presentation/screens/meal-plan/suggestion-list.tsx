import type { ReactNode } from 'react';

import type { RecipeSuggestion, SuggestionReason } from '@application/planning/suggest-recipes';
import { Notice } from '@presentation/components/base/notice';
import { TextButton } from '@presentation/components/controls/text-button';
import { RowGroup } from '@presentation/components/layout/row-group';
import { Section } from '@presentation/components/layout/section';
import { CaptionedRecipeRow } from '@presentation/components/recipes/captioned-recipe-row';
import type { AsyncValue } from '@presentation/hooks/use-async-value';
import type { Strings } from '@presentation/i18n/strings';
import { useStrings } from '@presentation/i18n/use-strings';

const MAX_NAMED_FOOD_COUNT = 3;

function formatReason(reason: SuggestionReason, { plan, time }: Strings): string {
  if (reason.kind === 'freshFoods') return plan.formatFreshFoodReason(reason.foodNames.slice(0, MAX_NAMED_FOOD_COUNT));
  return plan.formatFavouriteReason(reason.lastCookedAt === null ? null : time.formatDate(reason.lastCookedAt));
}

interface Props {
  readonly result: AsyncValue<readonly RecipeSuggestion[]>;
  readonly onPick: (recipeId: string) => void;
  readonly onRetry: () => void;
}

export function SuggestionList({ result, onPick, onRetry }: Props): ReactNode {
  const strings = useStrings();
  if (result.status === 'failed') {
    return (
      <Notice icon="alert-circle-outline" title={strings.plan.suggestionsFailed}>
        <TextButton label={strings.common.retry} color="warningText" onPress={onRetry} />
      </Notice>
    );
  }
  if (result.status === 'loading' || result.value.length === 0) return null;
  return (
    <Section title={strings.plan.suggestions}>
      <RowGroup>
        {result.value.map(({ recipe, reason }) => (
          <CaptionedRecipeRow
            key={recipe.id}
            summary={recipe}
            caption={formatReason(reason, strings)}
            onPress={() => onPick(recipe.id)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

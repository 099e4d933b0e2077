import { type ReactNode, useState } from 'react';

import type { Recipe, RecipeVersion } from '@domain/recipes/recipe';
import { RECIPE_LIMITS } from '@domain/recipes/recipe-limits';
import { applyVersion } from '@domain/recipes/recipe-versions';
import { AppText } from '@presentation/components/base/app-text';
import { Button } from '@presentation/components/controls/button';
import { ButtonRow } from '@presentation/components/controls/button-row';
import { ListRow } from '@presentation/components/controls/list-row';
import { RowGroup } from '@presentation/components/layout/row-group';
import { useOverlays } from '@presentation/components/overlays/overlay-store';
import { Sheet } from '@presentation/components/overlays/sheet';
import { diffRecipes } from '@presentation/components/recipes/diff-recipes';
import { RecipeDifferences } from '@presentation/components/recipes/recipe-differences';
import { use24HourClock } from '@presentation/hooks/use-24-hour-clock';
import { useExclusiveAction } from '@presentation/hooks/use-exclusive-action';
import { useServices } from '@presentation/hooks/use-services';
import { useStrings } from '@presentation/i18n/use-strings';

interface VersionSheetProps {
  readonly recipe: Recipe;
  readonly version: RecipeVersion;
  readonly onBack: () => void;
}

function VersionSheet({ recipe, version: { savedAt, content }, onBack }: VersionSheetProps): ReactNode {
  const strings = useStrings();
  const uses24HourClock = use24HourClock();
  const { recipeService, generateId } = useServices();
  const { closeSheet, showToast } = useOverlays();
  const isCurrent = diffRecipes(recipe, content, strings).length === 0;

  const restoreVersion = useExclusiveAction(async () => {
    closeSheet();
    await recipeService.saveRecipe(applyVersion(recipe, content, generateId), [], { keepsDraft: true });
    showToast(strings.versions.restored);
  });

  return (
    <Sheet
      title={strings.versions.formatSavedAt(savedAt, uses24HourClock)}
      footer={
        <ButtonRow>
          <Button variant="secondary" label={strings.common.back} onPress={onBack} />
          <Button label={strings.versions.restore} disabled={isCurrent} onPress={restoreVersion} />
        </ButtonRow>
      }
    >
      <AppText color="mutedText">{isCurrent ? strings.versions.sameAsCurrent : strings.versions.restoreHelp}</AppText>
      <RecipeDifferences
        before={recipe}
        after={content}
        removedLabel={strings.versions.current}
        addedLabel={strings.versions.earlier}
      />
    </Sheet>
  );
}

/** Lists the earlier versions of `recipe`, each with the fields that the next edit changed. */
export function VersionsSheet({ recipe }: { readonly recipe: Recipe }): ReactNode {
  const strings = useStrings();
  const uses24HourClock = use24HourClock();
  const [openVersion, setOpenVersion] = useState<RecipeVersion | null>(null);
  if (openVersion !== null)
    return <VersionSheet recipe={recipe} version={openVersion} onBack={() => setOpenVersion(null)} />;

  return (
    <Sheet title={strings.versions.title}>
      <AppText color="mutedText">{strings.versions.formatHelp(RECIPE_LIMITS.versionCount)}</AppText>
      <RowGroup>
        {recipe.earlierVersions.map((version, index, versions) => {
          const differences = diffRecipes(version.content, versions[index - 1]?.content ?? recipe, strings);
          return (
            <ListRow
              key={index}
              label={strings.versions.formatSavedAt(version.savedAt, uses24HourClock)}
              help={strings.versions.formatChangedFields(differences.map(({ label }) => label))}
              hasChevron
              onPress={() => setOpenVersion(version)}
            />
          );
        })}
      </RowGroup>
    </Sheet>
  );
}

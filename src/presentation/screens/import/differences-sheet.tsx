import type { ReactNode } from 'react';

import type { MatchedComparison } from '@domain/backup/import-preview';
import { getRecipeContent } from '@domain/backup/manifest';
import { getTextKey } from '@domain/backup/merge/match-recipes';
import { AppText } from '@presentation/components/base/app-text';
import { Notice } from '@presentation/components/base/notice';
import { Button } from '@presentation/components/controls/button';
import { ButtonRow } from '@presentation/components/controls/button-row';
import { useOverlays } from '@presentation/components/overlays/overlay-store';
import { Sheet } from '@presentation/components/overlays/sheet';
import { RecipeDifferences } from '@presentation/components/recipes/recipe-differences';
import { useStrings } from '@presentation/i18n/use-strings';

import type { ConflictResolution } from './use-merge-selection';

interface Props {
  readonly comparison: MatchedComparison;
  /** Without it, the sheet offers no choice. */
  readonly onResolve?: (resolution: ConflictResolution) => void;
}

export function DifferencesSheet({ comparison, onResolve }: Props): ReactNode {
  const strings = useStrings();
  const { closeSheet } = useOverlays();
  const { localRecipe, localContent, remoteRecipe, droppedPhotoCount } = comparison;
  const remoteContent = getRecipeContent(remoteRecipe);

  function renderButton(resolution: ConflictResolution): ReactNode {
    return (
      <Button
        variant={resolution === 'keepBoth' ? 'primary' : 'secondary'}
        label={strings.merge.conflictChoices[resolution]}
        onPress={() => {
          closeSheet();
          onResolve?.(resolution);
        }}
      />
    );
  }

  return (
    <Sheet
      title={localRecipe.title}
      footer={
        onResolve && (
          <>
            <ButtonRow>
              {renderButton('keepLocal')}
              {renderButton('update')}
            </ButtonRow>
            {renderButton('keepBoth')}
          </>
        )
      }
    >
      {droppedPhotoCount > 0 && (
        <Notice icon="image-outline" message={strings.merge.formatDroppedPhotos(droppedPhotoCount)} />
      )}
      {localContent === null || getTextKey(localContent) === getTextKey(remoteContent) ? (
        <AppText color="mutedText">{strings.merge.sameText}</AppText>
      ) : (
        <RecipeDifferences
          before={localContent}
          after={remoteContent}
          removedLabel={strings.merge.localVersion}
          addedLabel={strings.merge.remoteVersion}
        />
      )}
    </Sheet>
  );
}

import type { ReactNode } from 'react';

import type { ImportPreview } from '@domain/transfer/import-preview';
import { AppText } from '@presentation/components/base/app-text';
import { Notice } from '@presentation/components/base/notice';
import { Button } from '@presentation/components/controls/button';
import { CheckRow } from '@presentation/components/controls/check-row';
import { SelectionHeader } from '@presentation/components/controls/selection-header';
import { ActionBar } from '@presentation/components/layout/action-bar';
import { RowList } from '@presentation/components/layout/row-list';
import { Screen } from '@presentation/components/layout/screen';
import { StackHeader } from '@presentation/components/layout/screen-header';
import { FinishedTimerBanner } from '@presentation/components/timers/timer-banner';
import type { Selection } from '@presentation/hooks/use-selection';
import { formatDate } from '@presentation/i18n/format-time';
import { strings } from '@presentation/i18n/strings';

import { useImportChoice } from './use-import-choice';

function PreviewSummary({ preview }: { readonly preview: ImportPreview }): ReactNode {
  const { kind, exportedAt, recipes, shoppingItemCount, damagedPhotoCount, skippedRecipes } = preview;
  const isBackup = kind === 'full' && exportedAt !== null;
  return (
    <>
      <AppText role="heading" variant="title">
        {isBackup ? strings.import.backup : strings.import.formatFound(recipes.length)}
      </AppText>
      {isBackup && (
        <>
          <AppText>
            {strings.import.formatBackupContents(formatDate(exportedAt), recipes.length, shoppingItemCount)}
          </AppText>
          <AppText color="mutedText">{strings.import.backupHelp}</AppText>
        </>
      )}
      {!isBackup && recipes.length > 1 && <AppText color="mutedText">{strings.import.selectHelp}</AppText>}
      {damagedPhotoCount > 0 && (
        <Notice
          icon="image-outline"
          title={kind === 'foreign' ? undefined : strings.errors.unreadableFile}
          message={strings.import.formatDamagedPhotos(damagedPhotoCount)}
        />
      )}
      {skippedRecipes.length > 0 && (
        <Notice icon="alert-circle-outline" message={strings.import.formatSkippedCount(skippedRecipes.length)} />
      )}
    </>
  );
}

interface Props {
  readonly preview: ImportPreview;
  /** Of indexes into `preview.recipes`. */
  readonly selection: Selection<number>;
}

export function ImportPreviewView({ preview, selection }: Props): ReactNode {
  const { selectedKeys: selectedIndexes } = selection;
  const { mergeRecipes, confirmReplace } = useImportChoice(preview, [...selectedIndexes]);
  const isBackup = preview.kind === 'full';

  return (
    <Screen
      unpaddedEdges={['bottom']}
      footer={
        <>
          <FinishedTimerBanner />
          <ActionBar>
            {isBackup && <Button variant="dangerOutline" label={strings.import.replace} onPress={confirmReplace} />}
            <Button
              label={isBackup ? strings.import.merge : strings.import.formatImport(selectedIndexes.size)}
              disabled={preview.recipes.length > 0 && selectedIndexes.size === 0}
              onPress={mergeRecipes}
            />
          </ActionBar>
        </>
      }
    >
      <StackHeader title={strings.import.previewTitle} closeLabel={strings.common.cancel} />
      <RowList
        header={
          <>
            <PreviewSummary preview={preview} />
            {preview.recipes.length > 1 && <SelectionHeader selection={selection} />}
          </>
        }
        groups={[{ title: null, rows: preview.recipes.map((recipe, index) => ({ ...recipe, index })) }]}
        getRowKey={({ index }) => String(index)}
        renderRow={({ title, isIdentical, index }) => (
          <CheckRow
            label={title}
            accessibilityHint={isIdentical ? strings.import.alreadyInNotebook : undefined}
            isChecked={selectedIndexes.has(index)}
            onPress={() => selection.toggleKey(index)}
          >
            <AppText>{title}</AppText>
            {isIdentical && (
              <AppText variant="caption" color="mutedText">
                {strings.import.alreadyInNotebook}
              </AppText>
            )}
          </CheckRow>
        )}
      />
    </Screen>
  );
}

import without from 'lodash/without';
import { type ReactNode, useMemo, useState } from 'react';

import type { ImportPreview } from '@domain/backup/import-preview';
import { AppText } from '@presentation/components/base/app-text';
import { Notice } from '@presentation/components/base/notice';
import { Button } from '@presentation/components/controls/button';
import { TextButton } from '@presentation/components/controls/text-button';
import { ActionBar } from '@presentation/components/layout/action-bar';
import { RowList } from '@presentation/components/layout/row-list';
import { WrappingRow } from '@presentation/components/layout/rows';
import { Screen } from '@presentation/components/screen/screen';
import { StackHeader } from '@presentation/components/screen/screen-header';
import { FinishedTimerBanner } from '@presentation/components/timers/timer-banner';
import { useStrings } from '@presentation/i18n/use-strings';

import { AdditionControl, GroupHeader } from './group-header';
import { MergeFlagRows } from './merge-flag-rows';
import {
  COLLAPSED_GROUP_NAMES,
  type ComparisonRow,
  type DeletionRow,
  groupPreviewRows,
  type PreviewGroup,
} from './preview-groups';
import { ComparisonRowView, DeletionRowView } from './preview-rows';
import { RoleGuessNotice } from './role-guess-notice';
import { useImportChoice } from './use-import-choice';
import { buildMergeChoice, getMergeFlags, type MergeSelectionProps } from './use-merge-selection';

function PreviewSummary({ preview }: { readonly preview: ImportPreview }): ReactNode {
  const strings = useStrings();
  const { kind, exportedAt, recipes, shoppingItemCount, damagedPhotoCount, skippedRecipes, roleGuess } = preview;
  const isBackup = kind === 'full' && exportedAt !== null;
  const restorableCount = recipes.filter((entry) => entry.localRecipe !== null && entry.hasRestorablePhotos).length;
  return (
    <>
      <AppText role="heading" variant="title">
        {isBackup ? strings.import.backup : strings.import.formatFound(recipes.length)}
      </AppText>
      {isBackup && (
        <>
          <AppText>
            {strings.import.formatBackupContents(
              strings.time.formatDate(exportedAt),
              recipes.length,
              shoppingItemCount,
            )}
          </AppText>
          <AppText color="mutedText">{strings.import.backupHelp}</AppText>
        </>
      )}
      {restorableCount > 0 && (
        <AppText color="mutedText">{strings.merge.formatRestorablePhotos(restorableCount)}</AppText>
      )}
      {damagedPhotoCount > 0 && (
        <Notice
          icon="image-outline"
          title={kind === 'foreign' ? undefined : strings.errors.unreadableFile}
          message={strings.import.formatDamagedPhotos(damagedPhotoCount)}
        />
      )}
      {roleGuess && <RoleGuessNotice lines={roleGuess.lines} isWeak={roleGuess.isWeak} />}
      {skippedRecipes.length > 0 && (
        <Notice icon="alert-circle-outline" message={strings.import.formatSkippedCount(skippedRecipes.length)} />
      )}
    </>
  );
}

interface Props extends MergeSelectionProps {
  readonly preview: ImportPreview;
}

function PreviewList({
  preview,
  onAddCopies,
  ...selectionProps
}: Props & { readonly onAddCopies: (() => void) | null }): ReactNode {
  const strings = useStrings();
  const [collapsedNames, setCollapsedNames] = useState(COLLAPSED_GROUP_NAMES);
  const groups = useMemo(() => groupPreviewRows(preview), [preview]);
  // A file of only new recipes is a plain checklist.
  const plainGroup = groups.length === 1 ? groups.find(({ key }) => key === 'new') : undefined;

  return (
    <RowList<PreviewGroup | ComparisonRow | DeletionRow>
      header={
        <>
          <PreviewSummary preview={preview} />
          <MergeFlagRows preview={preview} {...selectionProps} />
          {plainGroup && <AdditionControl group={plainGroup} {...selectionProps} />}
          {onAddCopies && (
            <WrappingRow>
              <TextButton label={strings.merge.addCopies} onPress={onAddCopies} />
            </WrappingRow>
          )}
        </>
      }
      groups={groups.map((group) =>
        group === plainGroup
          ? { title: null, rows: group.rows }
          : {
              title: strings.merge.groups[group.key],
              count: group.rows.length,
              rows: collapsedNames.includes(group.key) ? [group] : [group, ...group.rows],
            },
      )}
      getRowKey={({ key }) => key}
      renderRow={(row) => {
        if (row.kind === 'comparison') return <ComparisonRowView row={row} {...selectionProps} />;
        if (row.kind === 'deletion') return <DeletionRowView row={row} {...selectionProps} />;
        const expandGroup = (): void => setCollapsedNames(without(collapsedNames, row.key));
        return (
          <GroupHeader
            group={row}
            onExpand={collapsedNames.includes(row.key) ? expandGroup : null}
            {...selectionProps}
          />
        );
      }}
    />
  );
}

export function ImportPreviewView(props: Props): ReactNode {
  const strings = useStrings();
  const { preview, selection } = props;
  const { startImport, confirmCopies, confirmReplace } = useImportChoice(preview);
  const choice = buildMergeChoice(preview, selection);
  const isBackup = preview.kind === 'full';
  const hasMatches = preview.recipes.some(({ localRecipe }) => localRecipe !== null);
  const hasSelection =
    choice.recipeIndexes.length > 0 ||
    selection.deletedRecipeIds.length > 0 ||
    Object.values(getMergeFlags(preview, selection)).includes(true);

  return (
    <Screen
      unpaddedEdges={['bottom']}
      footer={
        <>
          <FinishedTimerBanner />
          <ActionBar>
            {isBackup && <Button variant="dangerOutline" label={strings.import.replace} onPress={confirmReplace} />}
            <Button
              label={
                isBackup || hasMatches ? strings.import.merge : strings.import.formatImport(choice.recipeIndexes.length)
              }
              disabled={!hasMatches && !hasSelection}
              onPress={() => startImport(choice)}
            />
          </ActionBar>
        </>
      }
    >
      <StackHeader title={strings.import.previewTitle} closeLabel={strings.common.cancel} />
      <PreviewList {...props} onAddCopies={hasMatches ? confirmCopies : null} />
    </Screen>
  );
}

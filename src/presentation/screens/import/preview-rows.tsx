import xor from 'lodash/xor';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { type MatchedComparison, needsResolution } from '@domain/backup/import-preview';
import { countRecipeRows } from '@domain/backup/row-counts';
import { AppText } from '@presentation/components/base/app-text';
import { CheckRow } from '@presentation/components/controls/check-row';
import { ListRow } from '@presentation/components/controls/list-row';
import { useOverlays } from '@presentation/components/overlays/overlay-store';
import { useStrings } from '@presentation/i18n/use-strings';
import { SPACING } from '@presentation/theme/tokens';

import { DifferencesSheet } from './differences-sheet';
import type { ComparisonRow, DeletionRow } from './preview-groups';
import { RecipeCounts } from './recipe-counts';
import {
  type ConflictResolution,
  getConflictResolution,
  isAdded,
  type MergeSelectionProps,
} from './use-merge-selection';

interface MatchedRowProps extends MergeSelectionProps {
  readonly comparison: MatchedComparison;
  readonly index: number;
}

function MatchedRowView({ comparison, index, selection, updateSelection }: MatchedRowProps): ReactNode {
  const strings = useStrings();
  const { openSheet } = useOverlays();
  const { title } = comparison.localRecipe;

  function resolveConflict(resolution: ConflictResolution): void {
    updateSelection(({ conflictOverrides }) => ({
      conflictOverrides: new Map(conflictOverrides).set(index, resolution),
    }));
  }

  if (!needsResolution(comparison.status)) return <AppText style={styles.title}>{title}</AppText>;
  const isConflict = comparison.status !== 'remotelyChanged';
  return (
    <ListRow
      label={title}
      value={
        isConflict ? strings.merge.conflictChoices[getConflictResolution(selection, comparison, index)] : undefined
      }
      hasChevron
      onPress={() =>
        openSheet(<DifferencesSheet comparison={comparison} onResolve={isConflict ? resolveConflict : undefined} />)
      }
    />
  );
}

export function ComparisonRowView({
  row,
  ...selectionProps
}: MergeSelectionProps & { readonly row: ComparisonRow }): ReactNode {
  const strings = useStrings();
  const { comparison, index } = row;
  if (comparison.localRecipe !== null)
    return <MatchedRowView comparison={comparison} index={index} {...selectionProps} />;

  const { remoteRecipe, hasUndeletedEdit } = comparison;
  const rowCounts = countRecipeRows(remoteRecipe);
  return (
    <CheckRow
      label={remoteRecipe.title}
      accessibilityHint={hasUndeletedEdit ? strings.merge.editedRemotely : strings.import.formatRowCounts(rowCounts)}
      isChecked={isAdded(selectionProps.selection, comparison, index)}
      onPress={() =>
        selectionProps.updateSelection((current) => ({
          additionOverrides: new Map(current.additionOverrides).set(index, !isAdded(current, comparison, index)),
        }))
      }
    >
      <AppText>{remoteRecipe.title}</AppText>
      <RecipeCounts counts={rowCounts} />
      {hasUndeletedEdit && <AppText variant="captionBold">{strings.merge.editedRemotely}</AppText>}
    </CheckRow>
  );
}

export function DeletionRowView({
  row,
  selection,
  updateSelection,
}: MergeSelectionProps & { readonly row: DeletionRow }): ReactNode {
  const strings = useStrings();
  const { id, title } = row.localRecipe;
  return (
    <CheckRow
      label={title}
      accessibilityHint={row.hasUndeletedEdit ? strings.merge.editedLocally : strings.merge.groups.remotelyDeleted}
      isChecked={selection.deletedRecipeIds.includes(id)}
      onPress={() => updateSelection(({ deletedRecipeIds }) => ({ deletedRecipeIds: xor(deletedRecipeIds, [id]) }))}
    >
      <AppText>{title}</AppText>
      {row.hasUndeletedEdit && (
        <AppText variant="captionBold" color="danger">
          {strings.merge.editedLocally}
        </AppText>
      )}
    </CheckRow>
  );
}

const styles = StyleSheet.create({ title: { padding: SPACING.md } });

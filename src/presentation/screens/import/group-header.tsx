import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RecipeComparison } from '@domain/backup/import-preview';
import { AppText } from '@presentation/components/base/app-text';
import { Chip } from '@presentation/components/controls/chip';
import { SelectionHeader } from '@presentation/components/controls/selection-header';
import { TextButton } from '@presentation/components/controls/text-button';
import { WrappingRow } from '@presentation/components/layout/rows';
import { useStrings } from '@presentation/i18n/use-strings';
import { SPACING } from '@presentation/theme/tokens';

import type { PreviewGroup } from './preview-groups';
import {
  type ConflictResolution,
  getConflictResolution,
  isAdded,
  type MergeSelectionProps,
  type UpdateResolution,
} from './use-merge-selection';

const UPDATE_RESOLUTIONS: readonly UpdateResolution[] = ['update', 'keepBoth', 'skip'];
const CONFLICT_RESOLUTIONS: readonly ConflictResolution[] = ['keepBoth', 'keepLocal', 'update'];

interface ControlProps extends MergeSelectionProps {
  readonly group: PreviewGroup;
}

function ChoiceRow({ children }: { readonly children: ReactNode }): ReactNode {
  return (
    <View style={styles.choices}>
      <WrappingRow>{children}</WrappingRow>
    </View>
  );
}

function UpdateControl({ selection, updateSelection }: MergeSelectionProps): ReactNode {
  const strings = useStrings();
  return (
    <ChoiceRow>
      {UPDATE_RESOLUTIONS.map((updateResolution) => (
        <Chip
          key={updateResolution}
          label={strings.merge.updateChoices[updateResolution]}
          isSelected={updateResolution === selection.updateResolution}
          onPress={() => updateSelection(() => ({ updateResolution }))}
        />
      ))}
    </ChoiceRow>
  );
}

/** An update that deletes a photo can be chosen only in the recipe's own sheet, which says so. */
function getSafeResolution(comparison: RecipeComparison, resolution: ConflictResolution): ConflictResolution {
  const deletesPhotos = resolution === 'update' && comparison.localRecipe !== null && comparison.droppedPhotoCount > 0;
  return deletesPhotos ? 'keepBoth' : resolution;
}

function ConflictControl({ group, selection, updateSelection }: ControlProps): ReactNode {
  const strings = useStrings();
  const rows = group.rows.filter((row) => row.kind === 'comparison');

  function isResolvedAs(resolution: ConflictResolution): boolean {
    return rows.every(
      ({ comparison, index }) =>
        getConflictResolution(selection, comparison, index) === getSafeResolution(comparison, resolution),
    );
  }

  function resolveAll(resolution: ConflictResolution): void {
    const overrides = rows.map(({ comparison, index }) => [index, getSafeResolution(comparison, resolution)] as const);
    updateSelection(({ conflictOverrides }) => ({ conflictOverrides: new Map([...conflictOverrides, ...overrides]) }));
  }

  if (rows.length === 1) return null;
  const selectedResolution = CONFLICT_RESOLUTIONS.find(isResolvedAs);
  return (
    <ChoiceRow>
      {CONFLICT_RESOLUTIONS.map((resolution) => (
        <Chip
          key={resolution}
          label={strings.merge.conflictChoices[resolution]}
          isSelected={resolution === selectedResolution}
          onPress={() => resolveAll(resolution)}
        />
      ))}
    </ChoiceRow>
  );
}

export function AdditionControl({ group, selection, updateSelection }: ControlProps): ReactNode {
  const rows = group.rows.filter((row) => row.kind === 'comparison');
  const selectedKeys = new Set(rows.filter(({ comparison, index }) => isAdded(selection, comparison, index)));

  function toggleAll(): void {
    const overrides = rows.map(({ index }) => [index, selectedKeys.size < rows.length] as const);
    updateSelection(({ additionOverrides }) => ({ additionOverrides: new Map([...additionOverrides, ...overrides]) }));
  }

  return rows.length > 1 && <SelectionHeader selection={{ selectedKeys, totalCount: rows.length, toggleAll }} />;
}

function DeletionControl({ group, selection, updateSelection }: ControlProps): ReactNode {
  const recipeIds = group.rows.filter((row) => row.kind === 'deletion').map(({ localRecipe }) => localRecipe.id);
  const selectedKeys = new Set(selection.deletedRecipeIds);

  function toggleAll(): void {
    updateSelection(() => ({ deletedRecipeIds: selectedKeys.size < recipeIds.length ? recipeIds : [] }));
  }

  return (
    recipeIds.length > 1 && <SelectionHeader selection={{ selectedKeys, totalCount: recipeIds.length, toggleAll }} />
  );
}

interface Props extends ControlProps {
  /** Null if the group's rows are shown. */
  readonly onExpand: (() => void) | null;
}

/** The first row of a group: what Merge does with its recipes, and the control that applies to all of them. */
export function GroupHeader({ onExpand, ...controlProps }: Props): ReactNode {
  const strings = useStrings();
  const { key, rows } = controlProps.group;
  return (
    <View style={styles.header}>
      <View style={styles.helpRow}>
        <AppText variant="caption" color="mutedText" style={styles.help}>
          {strings.merge.groupHelp[key]}
        </AppText>
        {onExpand !== null && (
          <TextButton
            label={strings.merge.show}
            aria-label={strings.merge.formatShowRecipes(rows.length)}
            onPress={onExpand}
          />
        )}
      </View>
      {key === 'remotelyChanged' && <UpdateControl {...controlProps} />}
      {(key === 'conflict' || key === 'legacyImport') && <ConflictControl {...controlProps} />}
      {key === 'remotelyDeleted' && <DeletionControl {...controlProps} />}
      {(key === 'new' || key === 'locallyDeleted') && <AdditionControl {...controlProps} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.md },
  helpRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  help: { flex: 1, paddingVertical: SPACING.sm },
  choices: { paddingBottom: SPACING.md },
});

import difference from 'lodash/difference';
import union from 'lodash/union';
import { useEffect, useState } from 'react';

import { type FoldRow, type LineRow, listLineRows, setLineRoles } from '@application/editor/paste/line-rows';
import type { LineRole } from '@domain/parsing/document/lines/text-line';
import { ConfirmSheet } from '@presentation/components/overlays/confirm-sheet';
import { DiscardSheet } from '@presentation/components/overlays/discard-sheet';
import { useOverlays } from '@presentation/components/overlays/overlay-store';
import { useScreenExit } from '@presentation/components/screen/use-screen-exit';
import { useServices } from '@presentation/hooks/use-services';
import { useStrings } from '@presentation/i18n/use-strings';
import { type StackRoutes, useStackNavigation } from '@presentation/navigation/routes';

import { LineRoleSheet, type RoleScope } from './line-role-sheet';

interface LineSorterModel {
  readonly rows: readonly (LineRow | FoldRow)[];
  readonly toggleFold: (fold: FoldRow) => void;
  readonly openRoleSheet: (row: LineRow) => void;
  /** Returns the lines to the import, or to the editor if a role has changed. */
  readonly submitLines: () => void;
}

export function useLineSorter({
  origin,
  lines: initialLines,
  hasLaterEdits,
}: StackRoutes['SortLines']): LineSorterModel {
  const strings = useStrings();
  const navigation = useStackNavigation();
  const { importStore } = useServices();
  const { openSheet, showToast, hideUndoToasts } = useOverlays();
  const [lines, setLines] = useState(initialLines);
  const [expandedIndexes, setExpandedIndexes] = useState<readonly number[]>([]);
  const hasChanges = lines.some(({ role }, index) => role !== initialLines[index]?.role);

  const exitScreen = useScreenExit({
    hasChanges,
    confirmDiscard: (resumeExit) =>
      openSheet(<DiscardSheet message={strings.sortLines.discardHelp} onConfirm={resumeExit} />),
  });

  // An Undo for these lines must not outlive them.
  useEffect(() => hideUndoToasts, [hideUndoToasts]);

  function changeRole(index: number, role: LineRole, scope: RoleScope): void {
    setLines(setLineRoles(lines, role, index, scope === 'line' ? index + 1 : lines.length));
    if (scope === 'remainingLines')
      showToast(strings.sortLines.formatChanged(lines.length - index), () => setLines(lines));
  }

  function returnLines(): void {
    exitScreen(() => navigation.popTo('RecipeEditor', { sortedLines: lines }, { merge: true }));
  }

  function previewLines(): void {
    void importStore.getState().applyRoles(lines);
    navigation.goBack();
  }

  function submitLines(): void {
    if (origin === 'Import') return exitScreen(previewLines);
    if (!hasChanges) return exitScreen(() => navigation.goBack());
    if (!hasLaterEdits) return returnLines();
    openSheet(
      <ConfirmSheet
        title={strings.sortLines.refillTitle}
        message={strings.sortLines.refillHelp}
        confirmLabel={strings.sortLines.refill}
        onConfirm={returnLines}
      />,
    );
  }

  return {
    rows: listLineRows(lines, expandedIndexes),
    toggleFold: ({ isExpanded, lineIndexes }) =>
      setExpandedIndexes(isExpanded ? difference(expandedIndexes, lineIndexes) : union(expandedIndexes, lineIndexes)),
    openRoleSheet: ({ line, index }) =>
      openSheet(<LineRoleSheet line={line} onSelect={(role, scope) => changeRole(index, role, scope)} />),
    submitLines,
  };
}

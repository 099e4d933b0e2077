import type { ReactNode } from 'react';

import type { ImportPreview } from '@domain/backup/import-preview';
import { AppText } from '@presentation/components/base/app-text';
import { CheckRow } from '@presentation/components/controls/check-row';
import { RowGroup } from '@presentation/components/layout/row-group';
import { useStrings } from '@presentation/i18n/use-strings';

import { getMergeFlags, type MergeSelectionProps } from './use-merge-selection';

interface Props extends MergeSelectionProps {
  readonly preview: ImportPreview;
}

/** A checkbox for each of the `MergeFlags` that applies to the file. */
export function MergeFlagRows({ preview, selection, updateSelection }: Props): ReactNode {
  const strings = useStrings().merge;
  const { restorableItems, restorableMeals } = preview;
  const itemCount = preview.shoppingItemCount - restorableItems.length;
  const mealCount = preview.plannedMealCount - restorableMeals.length;
  const rows = [
    ['includesShoppingList', strings.formatShoppingList(itemCount), itemCount > 0 || preview.hasDeletedItems],
    ['includesMealPlan', strings.formatMealPlan(mealCount), mealCount > 0 || preview.hasDeletedMeals],
    ['restoresItems', strings.restoreItems, restorableItems.length > 0],
    ['restoresMeals', strings.restoreMeals, restorableMeals.length > 0],
    ['restoresTags', strings.restoreTags, preview.hasRestorableTags],
  ] as const;
  const visibleRows = rows.filter(([, , isVisible]) => isVisible);
  if (visibleRows.length === 0) return null;
  const flags = getMergeFlags(preview, selection);

  return (
    <>
      <RowGroup>
        {visibleRows.map(([key, label]) => (
          <CheckRow
            key={key}
            label={label}
            isChecked={flags[key] === true}
            onPress={() =>
              updateSelection(({ flagOverrides }) => ({ flagOverrides: { ...flagOverrides, [key]: !flags[key] } }))
            }
          >
            <AppText>{label}</AppText>
          </CheckRow>
        ))}
      </RowGroup>
      {(flags.includesShoppingList || flags.includesMealPlan) && (
        <AppText color="mutedText">{strings.listHelp}</AppText>
      )}
    </>
  );
}

import partition from 'lodash/partition';
import uniq from 'lodash/uniq';
import { type ReactNode, useMemo, useState } from 'react';

import { joinIngredientParts } from '@domain/parsing/ingredient-line/format-ingredient';
import {
  type AdditionOption,
  listIngredientOptions,
  listProductOptions,
} from '@domain/shopping/entries/addition-options';
import { listRecipeIds, type RecipeAddition } from '@domain/shopping/entries/recipe-contributions';
import type { ShoppingList } from '@domain/shopping/shopping-list';
import { isStaple } from '@domain/shopping/shopping-profile';
import { type Selection, useSelection } from '@presentation/hooks/use-selection';
import { useServices } from '@presentation/hooks/use-services';
import { useSetting } from '@presentation/hooks/use-setting';
import { useStrings } from '@presentation/i18n/use-strings';

import { Button } from '../controls/button';
import { CheckRow } from '../controls/check-row';
import { SelectionHeader } from '../controls/selection-header';
import { IngredientText } from '../cooking/ingredient-text';
import { SubsectionTitle } from '../cooking/subsection-title';
import { RowGroup } from '../layout/row-group';
import { ConfirmSheet } from '../overlays/confirm-sheet';
import { useOverlays } from '../overlays/overlay-store';
import { Sheet } from '../overlays/sheet';

interface OptionGroupProps {
  readonly title: string | null;
  readonly options: readonly AdditionOption[];
  readonly selection: Selection<string>;
}

function OptionGroup({ title, options, selection }: OptionGroupProps): ReactNode {
  return (
    <>
      <SubsectionTitle title={title} />
      <RowGroup>
        {options.map(({ key, parts }) => (
          <CheckRow
            key={key}
            label={joinIngredientParts(parts)}
            isChecked={selection.selectedKeys.has(key)}
            onPress={() => selection.toggleKey(key)}
          >
            <IngredientText parts={parts} />
          </CheckRow>
        ))}
      </RowGroup>
    </>
  );
}

/** A recipe that is planned for two days is meant to be added twice, so one meal does not repeat another. */
function listRepeatedTitles(items: ShoppingList, additions: readonly RecipeAddition[]): string[] {
  const repeatedAdditions = additions.filter(({ recipe, mealId }) =>
    listRecipeIds(items, (contribution) => mealId === null || contribution.mealId === null).includes(recipe.id),
  );
  return uniq(repeatedAdditions.map(({ recipe }) => recipe.title));
}

interface Props {
  /** One recipe is shown by its own lines, and several by their merged rows. */
  readonly additions: readonly RecipeAddition[];
  /** Shown above the rows. */
  readonly notice?: ReactNode;
  readonly onAdded?: () => void;
}

/** Adds all or some ingredients of recipes to the shopping list. */
export function AddToListSheet({ additions, notice, onAdded }: Props): ReactNode {
  const strings = useStrings();
  const { shoppingStore, reportError } = useServices();
  const { openSheet, closeSheet, showToast } = useOverlays();
  const [unitSystem] = useSetting('unitSystem');
  const [{ items, profile }] = useState(shoppingStore.getState);
  const onlyAddition = additions.length === 1 ? additions[0] : undefined;
  const options = useMemo(
    () =>
      onlyAddition
        ? listIngredientOptions(onlyAddition, unitSystem, strings.decimalMark, strings.detail.notScaled)
        : listProductOptions(additions, unitSystem, profile, strings.shopping),
    [additions, onlyAddition, unitSystem, profile, strings],
  );
  const [staples, purchases] = partition(options, ({ productKeys }) =>
    productKeys.every((key) => isStaple(profile, key)),
  );
  const optionKeys = options.map(({ key }) => key);
  const selection = useSelection(
    optionKeys,
    staples.map(({ key }) => key),
  );
  const { selectedKeys } = selection;

  function addSelection(): void {
    const { addRecipes } = shoppingStore.getState();
    const addition = onlyAddition
      ? addRecipes([{ ...onlyAddition, ingredientIds: [...selectedKeys] }])
      : addRecipes(
          additions,
          optionKeys.filter((key) => !selectedKeys.has(key)),
        );
    closeSheet();
    addition.then((undoAddition) => {
      showToast(strings.shopping.formatAdded(selectedKeys.size), undoAddition);
      onAdded?.();
    }, reportError);
  }

  function confirmRepetition(): void {
    const titles = listRepeatedTitles(items, additions);
    if (titles.length === 0) return addSelection();
    openSheet(
      <ConfirmSheet
        title={strings.shopping.alreadyListedTitle}
        message={strings.shopping.formatAlreadyListed(titles)}
        confirmLabel={strings.shopping.addAgain}
        confirmVariant="primary"
        onConfirm={addSelection}
      />,
    );
  }

  return (
    <Sheet
      title={strings.shopping.addToList}
      header={<SelectionHeader selection={selection} />}
      footer={
        <Button
          icon="cart-outline"
          label={strings.shopping.formatAddItems(selectedKeys.size)}
          disabled={selectedKeys.size === 0}
          onPress={confirmRepetition}
        />
      }
    >
      {notice}
      {uniq(purchases.map(({ sectionTitle }) => sectionTitle)).map((title) => (
        <OptionGroup
          key={title ?? ''}
          title={title}
          options={purchases.filter(({ sectionTitle }) => sectionTitle === title)}
          selection={selection}
        />
      ))}
      {staples.length > 0 && <OptionGroup title={strings.shopping.staples} options={staples} selection={selection} />}
    </Sheet>
  );
}

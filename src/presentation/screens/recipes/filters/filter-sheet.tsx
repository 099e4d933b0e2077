import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { RecipeListStore } from '@application/recipes/recipe-list-store';
import { EMPTY_FILTERS, hasActiveFilters, isRankedByMissingFoods } from '@domain/search/recipe-query';
import { AppText } from '@presentation/components/base/app-text';
import { Button } from '@presentation/components/controls/button';
import { ButtonRow } from '@presentation/components/controls/button-row';
import { CheckRow } from '@presentation/components/controls/check-row';
import { Chip } from '@presentation/components/controls/chip';
import { RowGroup } from '@presentation/components/layout/row-group';
import { WrappingRow } from '@presentation/components/layout/rows';
import { Section } from '@presentation/components/layout/section';
import { useOverlays } from '@presentation/components/overlays/overlay-store';
import { Sheet } from '@presentation/components/overlays/sheet';
import { useStrings } from '@presentation/i18n/use-strings';
import { SPACING } from '@presentation/theme/tokens';

import { listFilterGroups } from './filter-options';
import { FoodListField, useFoodInput } from './food-list-field';
import { useResultCount } from '../use-result-ids';

/** Has room for a row of suggestions, so that a field stays still when they appear below it. */
const MIN_BODY_HEIGHT = 600;

function useResultCountText(store: RecipeListStore): string {
  const strings = useStrings();
  const isCurrent = useStore(store, ({ status, query, loadedQuery }) => status === 'ready' && query === loadedQuery);
  const { count, isLowerBound } = useResultCount(store);
  if (!isCurrent) return strings.common.done;
  return count === 0 ? strings.grid.noMatches : strings.search.formatShowResults(count, isLowerBound);
}

/** Each change applies at once, so the main button can say how many recipes are left. */
export function FilterSheet({ store }: { readonly store: RecipeListStore }): ReactNode {
  const strings = useStrings();
  const { search } = strings;
  const { closeSheet } = useOverlays();
  const { updateFilters } = store.getState();
  const filters = useStore(store, (state) => state.query.filters);
  const resultCountText = useResultCountText(store);
  const availableInput = useFoodInput(store, 'availableFoods');
  const avoidedInput = useFoodInput(store, 'avoidedFoods');
  const pendingInputs = [availableInput, avoidedInput].filter(({ text }) => text.trim() !== '');

  function showResults(): void {
    if (pendingInputs.every(({ text, addFoods }) => addFoods(text))) closeSheet();
  }

  return (
    <Sheet
      title={search.filters}
      hasUnsavedInput={pendingInputs.length > 0}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            label={search.resetFilters}
            disabled={!hasActiveFilters(filters)}
            onPress={() => void updateFilters(EMPTY_FILTERS)}
          />
          <Button label={pendingInputs.length > 0 ? strings.common.done : resultCountText} onPress={showResults} />
        </ButtonRow>
      }
    >
      <View style={styles.sections}>
        <FoodListField store={store} input={availableInput}>
          {isRankedByMissingFoods(filters) && (
            <>
              <AppText variant="caption" color="mutedText">
                {search.availableHelp}
              </AppText>
              <RowGroup>
                <CheckRow
                  label={search.requiresAllFoods}
                  isChecked={filters.requiresAllFoods}
                  onPress={() => void updateFilters({ requiresAllFoods: !filters.requiresAllFoods })}
                >
                  <AppText>{search.requiresAllFoods}</AppText>
                </CheckRow>
              </RowGroup>
            </>
          )}
        </FoodListField>
        <FoodListField store={store} input={avoidedInput}>
          {filters.avoidedFoods.length > 0 && (
            <AppText variant="caption" color="mutedText">
              {search.avoidedHelp}
            </AppText>
          )}
        </FoodListField>
        {listFilterGroups(filters, strings).map(({ title, options }) => (
          <Section key={title} title={title}>
            <WrappingRow>
              {options.map(({ label, isActive, changes }) => (
                <Chip key={label} label={label} isSelected={isActive} onPress={() => void updateFilters(changes)} />
              ))}
            </WrappingRow>
          </Section>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ sections: { gap: SPACING.lg, minHeight: MIN_BODY_HEIGHT } });

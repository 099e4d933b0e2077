import differenceBy from 'lodash/differenceBy';
import unionBy from 'lodash/unionBy';
import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';

import type { RecipeListStore } from '@application/recipes/recipe-list-store';
import { parseAvoidedFoods } from '@domain/search/avoided-foods';
import { getFilterFoodKey, parseFilterFoods } from '@domain/search/filter-food';
import { MAX_FILTER_FOOD_COUNT } from '@domain/search/recipe-query';
import { MAX_SEARCH_LENGTH } from '@domain/search/search-terms';
import { suggestItems } from '@domain/shopping/suggest-items';
import { AppText } from '@presentation/components/base/app-text';
import { Chip } from '@presentation/components/controls/chip';
import { AddField } from '@presentation/components/fields/add-field';
import { ScrollingRow, WrappingRow } from '@presentation/components/layout/rows';
import { Section } from '@presentation/components/layout/section';
import { useStrings } from '@presentation/i18n/use-strings';

import { ActiveFilterChips } from './active-filter-chips';
import { type FoodListName, listFoodOptions } from './filter-options';

const FOOD_PARSERS = { availableFoods: parseFilterFoods, avoidedFoods: parseAvoidedFoods };

interface FoodInput {
  readonly listName: FoodListName;
  readonly text: string;
  readonly isOverLimit: boolean;
  readonly changeText: (text: string) => void;
  /** Moves the foods of `text` to the list. Returns false, and keeps the text, if the list has no room for them. */
  readonly addFoods: (text: string) => boolean;
}

export function useFoodInput(store: RecipeListStore, listName: FoodListName): FoodInput {
  const { language } = useStrings();
  const [input, setInput] = useState({ text: '', isOverLimit: false });

  function addFoods(text: string): boolean {
    const { query, updateFilters } = store.getState();
    const addedFoods = FOOD_PARSERS[listName](text, language);
    const foods = unionBy(query.filters[listName], addedFoods, getFilterFoodKey);
    const isOverLimit = foods.length > MAX_FILTER_FOOD_COUNT;
    setInput({ text: isOverLimit ? text : '', isOverLimit });
    if (isOverLimit) return false;
    const otherListName = listName === 'availableFoods' ? 'avoidedFoods' : 'availableFoods';
    const otherFoods = differenceBy(query.filters[otherListName], addedFoods, getFilterFoodKey);
    void updateFilters({ [listName]: foods, [otherListName]: otherFoods });
    return true;
  }

  return { ...input, listName, addFoods, changeText: (text) => setInput({ text, isOverLimit: false }) };
}

interface Props {
  readonly store: RecipeListStore;
  readonly input: FoodInput;
  /** Shown below the foods. */
  readonly children: ReactNode;
}

export function FoodListField({ store, input, children }: Props): ReactNode {
  const strings = useStrings();
  const { listName, text, isOverLimit, changeText, addFoods } = input;
  const listStrings = strings.search[listName];
  const filters = useStore(store, (state) => state.query.filters);
  const lastNameOffset = text.lastIndexOf(',') + 1;
  const suggestions = suggestItems(text.slice(lastNameOffset), [], strings.language);
  const unknownFoods = filters[listName].filter(({ foodId }) => foodId === null);

  return (
    <Section title={listStrings.title}>
      <AddField
        label={listStrings.title}
        placeholder={listStrings.placeholder}
        buttonLabel={listStrings.add}
        value={text}
        maxLength={MAX_SEARCH_LENGTH}
        error={isOverLimit ? strings.search.formatTooManyFoods(MAX_FILTER_FOOD_COUNT) : undefined}
        onChangeText={changeText}
        onAdd={() => (text.trim() === '' ? Keyboard.dismiss() : addFoods(text))}
      />
      {suggestions.length > 0 && (
        <ScrollingRow>
          {suggestions.map((name) => (
            <Chip
              key={name}
              icon="add"
              label={name}
              aria-label={listStrings.formatAdd(name)}
              onPress={() => addFoods(text.slice(0, lastNameOffset) + name)}
            />
          ))}
        </ScrollingRow>
      )}
      {filters[listName].length > 0 && (
        <WrappingRow>
          <ActiveFilterChips store={store} options={listFoodOptions(filters, listName, strings)} />
        </WrappingRow>
      )}
      {unknownFoods.map(({ name }) => (
        <AppText key={name} variant="captionBold" color="warningText">
          {strings.search.formatUnknownFood(name)}
        </AppText>
      ))}
      {children}
    </Section>
  );
}

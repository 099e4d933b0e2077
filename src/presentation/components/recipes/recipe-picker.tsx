import { type ReactNode, useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import type { RecipeSummary } from '@domain/recipes/recipe-repository';
import type { SearchResult } from '@domain/search/recipe-match';
import { MAX_SEARCH_LENGTH } from '@domain/search/search-terms';
import { cleanLine } from '@domain/text/clean-text';
import { useSearchText } from '@presentation/hooks/use-search-text';
import { useServices } from '@presentation/hooks/use-services';
import { useStrings } from '@presentation/i18n/use-strings';
import { SPACING } from '@presentation/theme/tokens';

import { CaptionedRecipeRow } from './captioned-recipe-row';
import { useMatchText } from './match-text';
import { AppText } from '../base/app-text';
import { TextButton } from '../controls/text-button';
import { SearchField } from '../fields/search-field';
import { LoadingView, RetryView } from '../layout/message-view';
import { RowGroup } from '../layout/row-group';
import { Section } from '../layout/section';
import { Sheet } from '../overlays/sheet';

/** The body's minimum part of the window's height, so that the search field stays still while the results change. */
const MIN_HEIGHT_FRACTION = 0.85;

interface PickProps {
  readonly onPick: (summary: RecipeSummary) => void;
}

function PickerRow({ summary, onPick }: PickProps & { readonly summary: SearchResult }): ReactNode {
  const strings = useStrings();
  const matchText = useMatchText(summary);
  return (
    <CaptionedRecipeRow
      summary={summary}
      caption={matchText ?? (summary.totalMinutes === null ? null : strings.time.formatMinutes(summary.totalMinutes))}
      searchTerms={summary.match?.terms}
      onPress={() => onPick(summary)}
    />
  );
}

interface ResultsProps extends PickProps {
  readonly onAcceptSuggestion: (searchText: string) => void;
}

function PickerResults({ onPick, onAcceptSuggestion }: ResultsProps): ReactNode {
  const strings = useStrings();
  const { pickerListStore } = useServices();
  const { status, summaries, loadedQuery, hasNextPage, suggestedText, loadNextPage, reloadPages } =
    useStore(pickerListStore);

  if (status === 'loading') return <LoadingView />;
  if (status === 'failed') return <RetryView title={strings.grid.loadFailed} onRetry={() => void reloadPages()} />;
  if (summaries.length === 0) {
    const isFiltered = loadedQuery.searchTerms.length > 0;
    return (
      <>
        <AppText color="mutedText">{isFiltered ? strings.grid.noMatches : strings.grid.empty}</AppText>
        {suggestedText !== null && (
          <TextButton
            label={strings.search.formatSuggestion(suggestedText)}
            onPress={() => onAcceptSuggestion(suggestedText)}
          />
        )}
      </>
    );
  }
  return (
    <>
      <RowGroup>
        {summaries.map((summary) => (
          <PickerRow key={summary.id} summary={summary} onPick={onPick} />
        ))}
      </RowGroup>
      {hasNextPage && <TextButton label={strings.plan.showMoreRecipes} onPress={() => void loadNextPage()} />}
    </>
  );
}

interface Props extends PickProps {
  readonly title: string;
  readonly searchLabel: string;
  /** Returns the content above the recipes. `searchText` is cleaned and trimmed. */
  readonly renderHeader?: (searchText: string) => ReactNode;
  /** Hides the recipes, so that they do not move under the finger when the header grows. */
  readonly isHeaderLoading?: boolean;
}

/** A sheet that searches the notebook for one recipe. The caller closes it after `onPick`. */
export function RecipePicker({ title, searchLabel, renderHeader, isHeaderLoading = false, onPick }: Props): ReactNode {
  const strings = useStrings();
  const { pickerListStore } = useServices();
  const { height } = useWindowDimensions();
  const { searchText, changeSearchText, submitSearchText } = useSearchText(pickerListStore);

  useEffect(() => void pickerListStore.getState().reloadPages(), [pickerListStore]);

  return (
    <Sheet
      title={title}
      header={
        <SearchField
          label={searchLabel}
          value={searchText}
          maxLength={MAX_SEARCH_LENGTH}
          onFocus={() => void pickerListStore.getState().prepareSearch()}
          onChangeText={changeSearchText}
        />
      }
    >
      <View style={[styles.body, { minHeight: height * MIN_HEIGHT_FRACTION }]}>
        {renderHeader?.(cleanLine(searchText))}
        <Section title={strings.common.tabs.Recipes}>
          {isHeaderLoading ? <LoadingView /> : <PickerResults onPick={onPick} onAcceptSuggestion={submitSearchText} />}
        </Section>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ body: { gap: SPACING.md } });

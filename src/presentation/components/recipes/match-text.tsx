import compact from 'lodash/compact';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { formatIngredientLine } from '@domain/parsing/ingredient-line/format-ingredient';
import { extractExcerpt } from '@domain/search/highlight';
import type { MatchedField, SearchResult } from '@domain/search/recipe-match';
import { getShownTagName } from '@domain/tags/tag';
import { useServices } from '@presentation/hooks/use-services';
import { useStrings } from '@presentation/i18n/use-strings';

import { HighlightedText } from './highlighted-text';
import { AppText, type AppTextProps } from '../base/app-text';

const SEPARATOR = ' · ';

/** The characters on each side of a match. Several parts share them, so that all fit the caption of a card. */
const CONTEXT_LENGTH = 24;

/** Returns where a result matched and which foods it lacks, or null if only its title matched. */
export function useMatchText({ match }: SearchResult): string | null {
  const { decimalMark, search, tags: tagStrings } = useStrings();
  const hasTagField = match?.fields.some(({ kind }) => kind === 'tag') === true;
  const tags = useStore(useServices().tagStore, (state) => (hasTagField ? state.tags : null));
  if (match === undefined) return null;
  const { terms, fields, missingNames } = match;
  const contextLength = CONTEXT_LENGTH / (fields.length + (missingNames === null ? 0 : 1));

  function formatField(field: MatchedField): string | undefined {
    if (field.kind === 'ingredient')
      return extractExcerpt(formatIngredientLine(field.value, decimalMark), terms, contextLength);
    if (field.kind !== 'tag') return search.formatMatch[field.kind](extractExcerpt(field.value, terms, contextLength));
    const tag = tags?.find(({ id }) => id === field.value);
    return tag && search.formatMatch.tag(getShownTagName(tag, tagStrings.builtInNames));
  }

  const missingText =
    missingNames && (missingNames.length === 0 ? search.nothingMissing : search.formatMissing(missingNames));
  return compact([...fields.map(formatField), missingText]).join(SEPARATOR) || null;
}

/** Inline spans for an `AppText`: the title, with the words that the search matched. */
export function MatchedTitle({ summary }: { readonly summary: SearchResult }): ReactNode {
  return <HighlightedText text={summary.title} terms={summary.match?.terms} />;
}

interface CaptionProps extends Pick<AppTextProps, 'numberOfLines' | 'style'> {
  readonly summary: SearchResult;
  readonly hasTime?: boolean;
}

/** The total time and the text of `useMatchText`, such as "25 min · 1 tin tomatoes". Renders nothing without either. */
export function RecipeCaption({ summary, hasTime = true, ...textProps }: CaptionProps): ReactNode {
  const strings = useStrings();
  const matchText = useMatchText(summary);
  const timeText = hasTime && summary.totalMinutes !== null ? strings.time.formatMinutes(summary.totalMinutes) : null;
  if (timeText === null && matchText === null) return null;
  return (
    <AppText variant="caption" color="mutedText" numberOfLines={3} {...textProps}>
      {timeText}
      {timeText !== null && matchText !== null && SEPARATOR}
      {matchText !== null && <HighlightedText text={matchText} terms={summary.match?.terms} />}
    </AppText>
  );
}

import type { ReactNode } from 'react';
import { Text } from 'react-native';

import { highlightText } from '@domain/search/highlight';
import type { SearchTerm } from '@domain/search/search-terms';
import { createStylesHook } from '@presentation/theme/theme-context';
import { FONT_FAMILIES } from '@presentation/theme/typography';

interface Props {
  readonly text: string;
  readonly terms: readonly SearchTerm[] | undefined;
}

/** Inline spans for an `AppText`, in which the words that `terms` match stand out. */
export function HighlightedText({ text, terms }: Props): ReactNode {
  const styles = useStyles();
  if (terms === undefined) return text;
  return highlightText(text, terms).map((segment, index) =>
    segment.isMatch ? (
      <Text key={index} style={styles.match}>
        {segment.text}
      </Text>
    ) : (
      segment.text
    ),
  );
}

const useStyles = createStylesHook((colors) => ({ match: { fontFamily: FONT_FAMILIES.bold, color: colors.primary } }));

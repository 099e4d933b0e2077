import { diffWordsWithSpace } from 'diff/lib/diff/word.js';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { RecipeContent } from '@domain/recipes/recipe-content';
import { useStrings } from '@presentation/i18n/use-strings';
import { createStylesHook } from '@presentation/theme/theme-context';
import { SPACING } from '@presentation/theme/tokens';

import { diffRecipes } from './diff-recipes';
import { AppText } from '../base/app-text';
import { RowGroup } from '../layout/row-group';
import { Section } from '../layout/section';

/** Texts that differ in more tokens are shown without highlights, which also bounds the time of the comparison. */
const MAX_EDIT_LENGTH = 60;

interface ChangedTextProps {
  readonly label: string;
  readonly text: string;
  readonly otherText: string;
  readonly highlight: 'removed' | 'added';
}

/** Shows `text` with the words that `otherText` lacks highlighted. */
function ChangedText({ label, text, otherText, highlight }: ChangedTextProps): ReactNode {
  const styles = useStyles();
  if (text === '') return null;
  const parts = diffWordsWithSpace(otherText, text, { maxEditLength: MAX_EDIT_LENGTH })?.filter(
    ({ removed }) => !removed,
  );

  return (
    <View accessible>
      <AppText variant="captionBold" color="mutedText">
        {label}
      </AppText>
      <AppText>
        {parts?.map(({ value, added }, index) =>
          added ? (
            <AppText key={index} style={styles[highlight]}>
              {value}
            </AppText>
          ) : (
            value
          ),
        ) ?? text}
      </AppText>
    </View>
  );
}

interface Props {
  readonly before: RecipeContent;
  readonly after: RecipeContent;
  /** Names `before`. */
  readonly removedLabel: string;
  /** Names `after`. */
  readonly addedLabel: string;
}

/** Shows the lines in which two recipes differ, by field. */
export function RecipeDifferences({ before, after, removedLabel, addedLabel }: Props): ReactNode {
  const strings = useStrings();
  const styles = useStyles();

  return diffRecipes(before, after, strings).map(({ label, changes }) => (
    <Section key={label} title={label}>
      <RowGroup>
        {changes.map(({ removedText, addedText }, index) => (
          <View key={index} style={styles.change}>
            <ChangedText label={removedLabel} text={removedText} otherText={addedText} highlight="removed" />
            <ChangedText label={addedLabel} text={addedText} otherText={removedText} highlight="added" />
          </View>
        ))}
      </RowGroup>
    </Section>
  ));
}

const useStyles = createStylesHook((colors) => ({
  change: { gap: SPACING.sm, padding: SPACING.md },
  removed: { color: colors.warningText, backgroundColor: colors.warningFill },
  added: { color: colors.primary, backgroundColor: colors.primaryTint },
}));

import truncate from 'lodash/truncate';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@presentation/components/base/app-text';
import { TextButton } from '@presentation/components/controls/text-button';
import { strings } from '@presentation/i18n/strings';
import { SPACING } from '@presentation/theme/tokens';

const MAX_UNCOLLAPSED_LENGTH = 300;
const EXCERPT_OPTIONS = { length: 180, separator: ' ', omission: '…' };

/** Collapses a long `text`, which would push the ingredients several screens down. */
export function RecipeDescription({ text }: { readonly text: string }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsible = text.length > MAX_UNCOLLAPSED_LENGTH;

  return (
    <View>
      <AppText color="mutedText" selectable>
        {isCollapsible && !isExpanded ? truncate(text, EXCERPT_OPTIONS) : text}
      </AppText>
      {isCollapsible && (
        <View style={styles.toggle}>
          <TextButton
            label={isExpanded ? strings.detail.showLess : strings.detail.readMore}
            aria-expanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ toggle: { alignSelf: 'flex-start', marginLeft: -SPACING.xs } });

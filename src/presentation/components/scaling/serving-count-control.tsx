import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RECIPE_LIMITS } from '@domain/recipes/recipe-limits';
import { getAdjacentServings } from '@domain/recipes/view/recipe-scaling';
import { AppText } from '@presentation/components/base/app-text';
import { IconButton } from '@presentation/components/controls/icon-button';
import { useStrings } from '@presentation/i18n/use-strings';
import { SPACING } from '@presentation/theme/tokens';

/** Fits a two-digit count, so that "+" does not move between presses. */
const MIN_VALUE_WIDTH = 96;

interface Props {
  readonly servings: number;
  readonly onChange: (servings: number) => void;
}

export function ServingCountControl({ servings, onChange }: Props): ReactNode {
  const strings = useStrings();
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="remove"
        label={strings.scaling.fewerServings}
        disabled={servings <= RECIPE_LIMITS.servings.min}
        onPress={() => onChange(getAdjacentServings(servings, -1))}
      />
      <AppText
        variant="bodyBold"
        aria-label={strings.scaling.formatServingsLabel(servings)}
        accessibilityLiveRegion="polite"
        style={styles.value}
      >
        {strings.scaling.formatServings(servings)}
      </AppText>
      <IconButton
        icon="add"
        label={strings.scaling.moreServings}
        disabled={servings >= RECIPE_LIMITS.servings.max}
        onPress={() => onChange(getAdjacentServings(servings, 1))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexShrink: 1, flexDirection: 'row', alignItems: 'center' },
  value: { flexShrink: 1, minWidth: MIN_VALUE_WIDTH, paddingHorizontal: SPACING.xs, textAlign: 'center' },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatQuantity } from '@domain/quantities/format-quantity';
import { RECIPE_LIMITS } from '@domain/recipes/recipe-limits';
import { getAdjacentServings } from '@domain/recipes/recipe-scaling';
import { AppText } from '@presentation/components/base/app-text';
import { IconButton } from '@presentation/components/controls/icon-button';
import { strings } from '@presentation/i18n/strings';
import { SIZES, SPACING } from '@presentation/theme/tokens';

interface Props {
  readonly servings: number;
  readonly onChange: (servings: number) => void;
}

export function ServingsStepper({ servings, onChange }: Props): ReactNode {
  const servingsText = formatQuantity(servings);
  return (
    <View style={styles.row}>
      <AppText variant="bodyBold">{strings.detail.servings}</AppText>
      <View style={styles.stepper}>
        <IconButton
          icon="remove"
          label={strings.scaling.fewerServings}
          disabled={servings <= RECIPE_LIMITS.servings.min}
          onPress={() => onChange(getAdjacentServings(servings, -1))}
        />
        <AppText
          variant="heading"
          aria-label={strings.scaling.formatServingsLabel(servingsText)}
          accessibilityLiveRegion="polite"
          style={styles.value}
        >
          {servingsText}
        </AppText>
        <IconButton
          icon="add"
          label={strings.scaling.moreServings}
          disabled={servings >= RECIPE_LIMITS.servings.max}
          onPress={() => onChange(getAdjacentServings(servings, 1))}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  stepper: { flexDirection: 'row', alignItems: 'center' },
  value: { minWidth: SIZES.touchTarget, paddingHorizontal: SPACING.xs, textAlign: 'center' },
});

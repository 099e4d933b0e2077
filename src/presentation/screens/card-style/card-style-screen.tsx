import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { getTotalMinutes, type Recipe } from '@domain/recipes/recipe';
import { AppText } from '@presentation/components/base/app-text';
import { Chip } from '@presentation/components/controls/chip';
import { Screen } from '@presentation/components/layout/screen';
import { StackHeader } from '@presentation/components/layout/screen-header';
import { ScrollBody } from '@presentation/components/layout/scroll-body';
import { RecipeCard } from '@presentation/components/recipes/recipe-card';
import { RecipeLoader } from '@presentation/components/recipes/recipe-loader';
import { FinishedTimerBanner } from '@presentation/components/timers/timer-banner';
import { useServices } from '@presentation/hooks/use-services';
import { strings } from '@presentation/i18n/strings';
import type { StackScreenProps } from '@presentation/navigation/routes';
import { SPACING } from '@presentation/theme/tokens';

import { ColorPicker, PatternPicker } from './style-pickers';

/** At the default text size. */
const PREVIEW_WIDTH = 188;

function CardStyleForm({ recipe }: { readonly recipe: Recipe }): ReactNode {
  const { recipeService, reportError } = useServices();
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();
  const [cardColor, setCardColor] = useState(recipe.cardColor);
  const [cardPattern, setCardPattern] = useState(recipe.cardPattern);

  async function saveStyle(): Promise<void> {
    await recipeService.setCardStyle(recipe.id, { cardColor, cardPattern });
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <Screen footer={<FinishedTimerBanner />}>
      <StackHeader title={strings.cardStyle.title}>
        <Chip isPrimary label={strings.common.save} onPress={() => void saveStyle().catch(reportError)} />
      </StackHeader>
      <ScrollBody>
        <View style={styles.preview}>
          <View testID="card-preview" style={[styles.card, { width: PREVIEW_WIDTH * fontScale }]}>
            <RecipeCard
              summary={{
                ...recipe,
                cardColor,
                cardPattern,
                coverFileName: null,
                totalMinutes: getTotalMinutes(recipe),
              }}
            />
          </View>
          {recipe.coverPhotos.length > 0 && (
            <AppText variant="caption" color="mutedText" style={styles.help}>
              {strings.cardStyle.coverHelp}
            </AppText>
          )}
        </View>
        <ColorPicker cardColor={cardColor} onChange={setCardColor} />
        <PatternPicker cardColor={cardColor} cardPattern={cardPattern} onChange={setCardPattern} />
      </ScrollBody>
    </Screen>
  );
}

export function CardStyleScreen({ route }: StackScreenProps<'CardStyle'>): ReactNode {
  return <RecipeLoader recipeId={route.params.recipeId}>{(recipe) => <CardStyleForm recipe={recipe} />}</RecipeLoader>;
}

const styles = StyleSheet.create({
  preview: { alignItems: 'center', gap: SPACING.sm },
  card: { maxWidth: '80%' },
  help: { textAlign: 'center' },
});

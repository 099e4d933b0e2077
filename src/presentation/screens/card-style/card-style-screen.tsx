import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { getTotalMinutes, type Recipe } from '@domain/recipes/recipe';
import { AppText } from '@presentation/components/base/app-text';
import { Chip } from '@presentation/components/controls/chip';
import { DiscardSheet } from '@presentation/components/overlays/discard-sheet';
import { useOverlays } from '@presentation/components/overlays/overlay-store';
import { RecipeCard } from '@presentation/components/recipes/recipe-card';
import { RecipeLoader } from '@presentation/components/recipes/recipe-loader';
import { Screen } from '@presentation/components/screen/screen';
import { StackHeader } from '@presentation/components/screen/screen-header';
import { ScrollBody } from '@presentation/components/screen/scroll-body';
import { useScreenExit } from '@presentation/components/screen/use-screen-exit';
import { FinishedTimerBanner } from '@presentation/components/timers/timer-banner';
import { useExclusiveAction } from '@presentation/hooks/use-exclusive-action';
import { useServices } from '@presentation/hooks/use-services';
import { useStrings } from '@presentation/i18n/use-strings';
import type { StackScreenProps } from '@presentation/navigation/routes';
import { SPACING } from '@presentation/theme/tokens';

import { ColorPicker, PatternPicker } from './style-pickers';

/** At the default text size. */
const PREVIEW_WIDTH = 188;

function CardStyleForm({ recipe }: { readonly recipe: Recipe }): ReactNode {
  const strings = useStrings();
  const { recipeService } = useServices();
  const navigation = useNavigation();
  const { openSheet } = useOverlays();
  const { fontScale } = useWindowDimensions();
  const [cardColor, setCardColor] = useState(recipe.cardColor);
  const [cardPattern, setCardPattern] = useState(recipe.cardPattern);
  const hasChanges = cardColor !== recipe.cardColor || cardPattern !== recipe.cardPattern;

  const exitScreen = useScreenExit({
    hasChanges,
    confirmDiscard: (resumeExit) =>
      openSheet(<DiscardSheet message={strings.cardStyle.discardHelp} onConfirm={resumeExit} />),
  });

  const saveStyle = useExclusiveAction(async () => {
    await recipeService.setCardStyle(recipe.id, { cardColor, cardPattern });
    exitScreen(() => navigation.goBack());
  });

  return (
    <Screen footer={<FinishedTimerBanner />}>
      <StackHeader title={strings.cardStyle.title}>
        <Chip isPrimary label={strings.common.save} onPress={saveStyle} />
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

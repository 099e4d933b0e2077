import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Recipe } from '@domain/recipes/recipe';
import { AppText, BarView } from '@presentation/components/base/app-text';
import { IconButton } from '@presentation/components/controls/icon-button';
import { FavouriteButton } from '@presentation/components/recipes/favourite-button';
import { useStrings } from '@presentation/i18n/use-strings';
import { createStylesHook } from '@presentation/theme/theme-context';
import { SIZES, SPACING } from '@presentation/theme/tokens';

import { useRecipeMenu } from './actions/use-recipe-menu';

/** Without the status bar and the children. */
export const TOP_BAR_HEIGHT = SIZES.touchTarget + 2 * SPACING.sm;

interface Props {
  readonly recipe: Recipe;
  /** True once the cover has scrolled away: the bar then has a background and the title. */
  readonly isOpaque: boolean;
  /** Content below the buttons. */
  readonly children?: ReactNode;
}

export function DetailTopBar({ recipe, isOpaque, children }: Props): ReactNode {
  const strings = useStrings();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const openMenu = useRecipeMenu(recipe);

  return (
    <View collapsable={false} style={[styles.bar, isOpaque && styles.opaqueBar]}>
      <View style={[styles.statusBarBackdrop, { height: insets.top }]} />
      <BarView style={styles.buttons}>
        <IconButton icon="chevron-back" label={strings.common.back} onPress={() => navigation.goBack()} />
        <View style={styles.title}>
          {isOpaque && (
            <AppText variant="heading" numberOfLines={1}>
              {recipe.title}
            </AppText>
          )}
        </View>
        <FavouriteButton recipe={recipe} variant="outlined" />
        <IconButton icon="ellipsis-horizontal" label={strings.detail.menu} onPress={openMenu} />
      </BarView>
      {children}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: { position: 'absolute', top: 0, right: 0, left: 0, zIndex: 1, pointerEvents: 'box-none' },
  opaqueBar: {
    borderBottomWidth: 1,
    borderColor: colors.cardOutline,
    backgroundColor: colors.background,
    pointerEvents: 'auto',
  },
  // Keeps the status bar's icons legible over any photo.
  statusBarBackdrop: { backgroundColor: colors.background, opacity: 0.6 },
  buttons: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    pointerEvents: 'box-none',
  },
  title: { flex: 1, pointerEvents: 'none' },
}));

import { type NavigatorScreenParams, useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';
import isMatch from 'lodash/isMatch';

import type { DocumentLine } from '@domain/parsing/document/lines/text-line';
import type { Photo } from '@domain/photos/photo';

export type TabRoutes = {
  Recipes: undefined;
  Favourites: undefined;
  Shopping: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  /** With `earlierRecipeId`, the recipe is a shared one that has just been added as a copy of that recipe. */
  RecipeDetail: { recipeId: string; earlierRecipeId?: string };
  /**
   * Without `recipeId`, the editor starts a new recipe, filled from `sharedText` if there is one. `sortedLines` is the
   * result of `SortLines`.
   */
  RecipeEditor: { recipeId?: string; sharedText?: string; sortedLines?: readonly DocumentLine[] };
  /**
   * `origin` is the screen that gets the result. `hasLaterEdits` is true if other roles may replace what the cook has
   * edited since pasting `lines`.
   */
  SortLines: { origin: 'RecipeEditor' | 'Import'; lines: readonly DocumentLine[]; hasLaterEdits?: boolean };
  CardStyle: { recipeId: string };
  /** Without `stepId`, it opens at the step that the cook has reached. */
  CookMode: { recipeId: string; stepId?: string };
  Timeline: undefined;
  PhotoViewer: { photos: readonly Photo[]; initialIndex: number };
  TagManager: undefined;
  Import: undefined;
  About: undefined;
  Licences: undefined;
};

export type StackScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

export function useStackNavigation(): NativeStackNavigationProp<StackRoutes> {
  return useNavigation<NativeStackNavigationProp<StackRoutes>>();
}

/** Returns whether `route` is the detail screen or the cook mode of `recipeId`. */
export function isShowingRecipe(route: { name: string; params?: object } | undefined, recipeId: string): boolean {
  return (route?.name === 'RecipeDetail' || route?.name === 'CookMode') && isMatch(route.params ?? {}, { recipeId });
}

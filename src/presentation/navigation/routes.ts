import { type NavigatorScreenParams, useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';
import isEqual from 'lodash/isEqual';

import type { Photo } from '@domain/photos/photo';

export type TabRoutes = {
  Recipes: undefined;
  Favourites: undefined;
  Shopping: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  RecipeDetail: { recipeId: string };
  /** Without `recipeId`, the editor starts a new recipe, filled from `sharedText` if there is one. */
  RecipeEditor: { recipeId?: string; sharedText?: string };
  CardStyle: { recipeId: string };
  CookMode: { recipeId: string };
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
  return (route?.name === 'RecipeDetail' || route?.name === 'CookMode') && isEqual(route.params, { recipeId });
}

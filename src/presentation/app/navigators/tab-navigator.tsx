import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import type { TabRoutes } from '@presentation/navigation/routes';
import { FavouritesScreen } from '@presentation/screens/recipes/favourites-screen';
import { RecipesScreen } from '@presentation/screens/recipes/recipes-screen';
import { SettingsScreen } from '@presentation/screens/settings/settings-screen';
import { ShoppingScreen } from '@presentation/screens/shopping/shopping-screen';

import { TabBar } from './tab-bar';

const Tabs = createBottomTabNavigator<TabRoutes>();

export function TabNavigator(): ReactNode {
  return (
    <Tabs.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen name="Recipes" getComponent={() => RecipesScreen} />
      <Tabs.Screen name="Favourites" getComponent={() => FavouritesScreen} />
      <Tabs.Screen name="Shopping" getComponent={() => ShoppingScreen} />
      <Tabs.Screen name="Settings" getComponent={() => SettingsScreen} />
    </Tabs.Navigator>
  );
}

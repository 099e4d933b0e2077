import { DefaultTheme, NavigationContainer, type Theme, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactNode, use, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import type { StackRoutes } from '@presentation/navigation/routes';
import { AboutScreen } from '@presentation/screens/about/about-screen';
import { LicencesScreen } from '@presentation/screens/about/licences-screen';
import { CardStyleScreen } from '@presentation/screens/card-style/card-style-screen';
import { CookModeScreen } from '@presentation/screens/cook-mode/cook-mode-screen';
import { ImportScreen } from '@presentation/screens/import/import-screen';
import { PhotoViewerScreen } from '@presentation/screens/photo-viewer/photo-viewer-screen';
import { RecipeDetailScreen } from '@presentation/screens/recipe-detail/recipe-detail-screen';
import { RecipeEditorScreen } from '@presentation/screens/recipe-editor/recipe-editor-screen';
import { SortLinesScreen } from '@presentation/screens/sort-lines/sort-lines-screen';
import { TagManagerScreen } from '@presentation/screens/tag-manager/tag-manager-screen';
import { TimelineScreen } from '@presentation/screens/timeline/timeline-screen';
import { COLORS_BY_SCHEME, type ColorScheme } from '@presentation/theme/colors';
import { ColorSchemeContext } from '@presentation/theme/theme-context';

import { TabNavigator } from './tab-navigator';
import { useExternalNavigation } from './use-external-navigation';

const Stack = createNativeStackNavigator<StackRoutes>();

function createNavigationTheme(scheme: ColorScheme): Theme {
  const { primary, background, surface, text, cardOutline, danger } = COLORS_BY_SCHEME[scheme];
  return {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: { primary, background, card: surface, text, border: cardOutline, notification: danger },
  };
}

export function RootNavigator(): ReactNode {
  const navigationRef = useNavigationContainerRef<StackRoutes>();
  const [isReady, setIsReady] = useState(false);
  const theme = createNavigationTheme(use(ColorSchemeContext));
  const isMotionReduced = useReducedMotion();

  useExternalNavigation(navigationRef, isReady);

  return (
    <NavigationContainer ref={navigationRef} theme={theme} onReady={() => setIsReady(true)}>
      <Stack.Navigator screenOptions={{ headerShown: false, animation: isMotionReduced ? 'fade' : 'default' }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {/* iOS's full-screen back gesture would take the cover carousel's swipes. */}
        <Stack.Screen
          name="RecipeDetail"
          getComponent={() => RecipeDetailScreen}
          options={{ fullScreenGestureEnabled: false }}
        />
        <Stack.Screen name="RecipeEditor" getComponent={() => RecipeEditorScreen} />
        <Stack.Screen name="SortLines" getComponent={() => SortLinesScreen} />
        <Stack.Screen name="Timeline" getComponent={() => TimelineScreen} options={{ animation: 'fade' }} />
        <Stack.Screen name="CardStyle" getComponent={() => CardStyleScreen} />
        <Stack.Screen name="TagManager" getComponent={() => TagManagerScreen} />
        <Stack.Screen name="Import" getComponent={() => ImportScreen} />
        <Stack.Screen name="About" getComponent={() => AboutScreen} />
        <Stack.Screen name="Licences" getComponent={() => LicencesScreen} />
        {/* These screens use horizontal swipes, which iOS's back gesture would take. */}
        <Stack.Group screenOptions={{ animation: 'fade', gestureEnabled: false }}>
          <Stack.Screen name="CookMode" getComponent={() => CookModeScreen} />
          <Stack.Screen name="PhotoViewer" getComponent={() => PhotoViewerScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}

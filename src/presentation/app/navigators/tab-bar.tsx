import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { Route } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { BottomBar, BottomBarButton } from '@presentation/components/layout/bottom-bar';
import { TimelineBanner } from '@presentation/components/timeline/timeline-banner';
import { TimerBanner } from '@presentation/components/timers/timer-banner';
import { useServices } from '@presentation/hooks/use-services';
import { useStrings } from '@presentation/i18n/use-strings';
import type { TabRoutes } from '@presentation/navigation/routes';
import { SelectionBar } from '@presentation/screens/recipes/selection/selection-bar';

const TAB_ICONS = { Recipes: 'book', Favourites: 'heart', Shopping: 'cart', Settings: 'settings' } as const;

function TabButtons({ state, navigation }: Pick<BottomTabBarProps, 'state' | 'navigation'>): ReactNode {
  const strings = useStrings();

  function selectTab(route: Route<string>): void {
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  return (
    <BottomBar role="tablist">
      {state.routes.map((route, index) => {
        const tabName = route.name as keyof TabRoutes;
        const isSelected = index === state.index;
        return (
          <BottomBarButton
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            icon={isSelected ? TAB_ICONS[tabName] : `${TAB_ICONS[tabName]}-outline`}
            label={strings.common.tabs[tabName]}
            isMuted={!isSelected}
            onPress={() => selectTab(route)}
          />
        );
      })}
    </BottomBar>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const isSelecting = useStore(useServices().selectionStore, ({ listStore }) => listStore !== null);

  return (
    <View>
      <View style={{ paddingLeft: insets.left, paddingRight: insets.right }}>
        <TimelineBanner />
        <TimerBanner />
      </View>
      {isSelecting ? <SelectionBar /> : <TabButtons state={state} navigation={navigation} />}
    </View>
  );
}

import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { Route } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText, BarView } from '@presentation/components/base/app-text';
import { Icon } from '@presentation/components/base/icon';
import { Touchable } from '@presentation/components/controls/touchable';
import { TimerBanner } from '@presentation/components/timers/timer-banner';
import { strings } from '@presentation/i18n/strings';
import { createStylesHook } from '@presentation/theme/theme-context';
import { SIZES, SPACING } from '@presentation/theme/tokens';

import type { TabRoutes } from './routes';

const TAB_ICONS = { Recipes: 'book', Favourites: 'heart', Shopping: 'cart', Settings: 'settings' } as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const sidePadding = { paddingLeft: insets.left, paddingRight: insets.right };

  function selectTab(route: Route<string>): void {
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  return (
    <View>
      <View style={sidePadding}>
        <TimerBanner />
      </View>
      <BarView role="tablist" style={[styles.bar, sidePadding, { paddingBottom: insets.bottom }]}>
        {state.routes.map((route, index) => {
          const tabName = route.name as keyof TabRoutes;
          const label = strings.common.tabs[tabName];
          const isSelected = index === state.index;
          const color = isSelected ? 'primary' : 'mutedText';
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={label}
              aria-selected={isSelected}
              onPress={() => selectTab(route)}
              style={styles.tab}
            >
              <Icon
                name={isSelected ? TAB_ICONS[tabName] : `${TAB_ICONS[tabName]}-outline`}
                color={color}
                size="large"
              />
              <AppText
                variant={isSelected ? 'captionBold' : 'caption'}
                color={color}
                numberOfLines={1}
                style={styles.label}
              >
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </BarView>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: { flexDirection: 'row', borderTopWidth: 1, borderColor: colors.cardOutline, backgroundColor: colors.surface },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', minHeight: SIZES.tabBar, paddingTop: SPACING.xs },
  label: { fontSize: 12 },
}));

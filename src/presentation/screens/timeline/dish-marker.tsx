import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DISH_COLORS } from '@presentation/theme/colors';
import { useColors } from '@presentation/theme/theme-context';
import { RADII } from '@presentation/theme/tokens';

/** A bar in the colour of a dish, or of the whole meal if `colorIndex` is null. */
export function DishMarker({ colorIndex }: { readonly colorIndex: number | null }): ReactNode {
  const colors = useColors();
  const backgroundColor = colorIndex === null ? colors.primary : DISH_COLORS[colorIndex % DISH_COLORS.length];
  return <View style={[styles.marker, { backgroundColor }]} />;
}

const styles = StyleSheet.create({ marker: { alignSelf: 'stretch', width: 4, borderRadius: RADII.pill } });

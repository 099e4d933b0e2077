import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import type { CardPattern, CardStyle } from '@domain/recipes/card-style';
import { FIXED_COLORS } from '@presentation/theme/colors';

const FILL = FIXED_COLORS.pattern;

/** The keyword `transparent` is black, which would darken the edges. */
const TRANSPARENT = 'rgba(255, 255, 255, 0)';

/** Returns the stops of a band from `start` to `end` percent. Each edge fades over 2%, which antialiases it. */
function formatBand(start: number, end: number): string {
  return `${TRANSPARENT} ${start - 1}%, ${FILL} ${start + 1}%, ${FILL} ${end - 1}%, ${TRANSPARENT} ${end + 1}%`;
}

const DOT = `radial-gradient(circle 12px, ${FILL} 23%, ${TRANSPARENT} 28%)`;
const HALF_TILE_STOPS = `${FILL} 50%, ${TRANSPARENT} 50%`;
const CORNERS = `linear-gradient(45deg, ${FILL} 24%, ${TRANSPARENT} 26%, ${TRANSPARENT} 74%, ${FILL} 76%)`;
const CREST = `radial-gradient(circle 12px at 50% 125%, ${formatBand(59, 84)})`;
// Android ignores a negative position, so this centre is measured from the bottom.
const TROUGH = `radial-gradient(circle 12px at left 50% bottom 125%, ${formatBand(59, 84)})`;

const PATTERN_STYLES: Readonly<Record<CardPattern, ViewStyle>> = {
  none: {},
  dots: { backgroundImage: `${DOT}, ${DOT}`, backgroundPosition: '6px 6px, 18px 18px' },
  stripes: { backgroundImage: `linear-gradient(135deg, ${formatBand(12, 37)}, ${formatBand(62, 87)})` },
  checks: { backgroundImage: `${CORNERS}, ${CORNERS}`, backgroundPosition: '0px 0px, 12px 12px' },
  gingham: { backgroundImage: `linear-gradient(90deg, ${HALF_TILE_STOPS}), linear-gradient(${HALF_TILE_STOPS})` },
  waves: {
    backgroundImage: `${CREST}, ${TROUGH}, ${CREST}, ${TROUGH}`,
    backgroundPosition: '0px 6px, 12px 6px, 0px 18px, 12px 18px',
  },
};

/** Fills its parent with a card's colour and pattern. */
export function CardPatternView({ cardColor, cardPattern }: CardStyle): ReactNode {
  return (
    <View
      testID="card-pattern"
      style={[StyleSheet.absoluteFill, styles.tiled, PATTERN_STYLES[cardPattern], { backgroundColor: cardColor }]}
    />
  );
}

const styles = StyleSheet.create({ tiled: { backgroundSize: '24px 24px' } });

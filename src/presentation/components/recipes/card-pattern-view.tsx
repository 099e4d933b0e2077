import { type ReactNode, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, Path, Pattern, Rect } from 'react-native-svg';

import type { CardPattern, CardStyle } from '@domain/recipes/card-style';
import { FIXED_COLORS } from '@presentation/theme/colors';

const TILE_SIZE = 24;
const PATTERN_COLOR = FIXED_COLORS.pattern;

const TILES: Readonly<Record<CardPattern, ReactNode>> = {
  none: null,
  dots: (
    <>
      <Circle cx={6} cy={6} r={3} fill={PATTERN_COLOR} />
      <Circle cx={18} cy={18} r={3} fill={PATTERN_COLOR} />
    </>
  ),
  stripes: <Path d="M0 0H12L0 12ZM24 0V12L12 24H0Z" fill={PATTERN_COLOR} />,
  checks: <Path d="M0 0H12V12H0ZM12 12H24V24H12Z" fill={PATTERN_COLOR} />,
  gingham: (
    <>
      <Rect width={12} height={24} fill={PATTERN_COLOR} />
      <Rect width={24} height={12} fill={PATTERN_COLOR} />
    </>
  ),
  waves: (
    <Path
      d="M-12 6Q-6 13 0 6T12 6T24 6T36 6M-12 18Q-6 25 0 18T12 18T24 18T36 18"
      fill="none"
      stroke={PATTERN_COLOR}
      strokeWidth={3}
    />
  ),
};

/** Fills its parent with a card's colour and pattern. */
export function CardPatternView({ cardColor, cardPattern }: CardStyle): ReactNode {
  const patternId = `${cardPattern}${useId()}`;
  return (
    <View testID="card-pattern" style={[StyleSheet.absoluteFill, { backgroundColor: cardColor }]}>
      {cardPattern !== 'none' && (
        <Svg key={cardPattern} width="100%" height="100%" aria-hidden>
          <Defs>
            <Pattern id={patternId} width={TILE_SIZE} height={TILE_SIZE} patternUnits="userSpaceOnUse">
              {TILES[cardPattern]}
            </Pattern>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
        </Svg>
      )}
    </View>
  );
}

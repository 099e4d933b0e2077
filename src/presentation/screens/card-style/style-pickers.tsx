import type { ReactNode } from 'react';
import { View } from 'react-native';

import {
  CARD_COLORS,
  CARD_PATTERNS,
  type CardColorName,
  type CardPattern,
  type CardStyle,
} from '@domain/recipes/card-style';
import { AppText } from '@presentation/components/base/app-text';
import { Icon } from '@presentation/components/base/icon';
import { Touchable } from '@presentation/components/controls/touchable';
import { Section } from '@presentation/components/layout/section';
import { CardPatternView } from '@presentation/components/recipes/card-pattern-view';
import { useStrings } from '@presentation/i18n/use-strings';
import { createStylesHook, getSurfaceStyle } from '@presentation/theme/theme-context';
import { RADII, SPACING } from '@presentation/theme/tokens';

const COLOR_NAMES = Object.keys(CARD_COLORS) as CardColorName[];

interface ColorPickerProps {
  readonly cardColor: string;
  readonly onChange: (cardColor: string) => void;
}

export function ColorPicker({ cardColor, onChange }: ColorPickerProps): ReactNode {
  const strings = useStrings();
  const styles = useStyles();
  return (
    <Section title={strings.cardStyle.colour}>
      <View role="radiogroup" style={styles.options}>
        {COLOR_NAMES.map((name) => {
          const isSelected = CARD_COLORS[name] === cardColor;
          return (
            <Touchable
              key={name}
              role="radio"
              aria-label={strings.cardStyle.colours[name]}
              aria-checked={isSelected}
              onPress={() => onChange(CARD_COLORS[name])}
              style={styles.colorOption}
            >
              <View style={[styles.ring, styles.swatchRing, isSelected && styles.selectedRing]}>
                <View style={[styles.swatch, { backgroundColor: CARD_COLORS[name] }]}>
                  {isSelected && <Icon name="checkmark" color="onCardColor" />}
                </View>
              </View>
            </Touchable>
          );
        })}
      </View>
    </Section>
  );
}

interface PatternPickerProps extends CardStyle {
  readonly onChange: (cardPattern: CardPattern) => void;
}

export function PatternPicker({ cardColor, cardPattern, onChange }: PatternPickerProps): ReactNode {
  const strings = useStrings();
  const styles = useStyles();
  return (
    <Section title={strings.cardStyle.pattern}>
      <View role="radiogroup" style={styles.options}>
        {CARD_PATTERNS.map((pattern) => (
          <Touchable
            key={pattern}
            role="radio"
            aria-checked={pattern === cardPattern}
            onPress={() => onChange(pattern)}
            style={[styles.ring, styles.patternOption, pattern === cardPattern && styles.selectedRing]}
          >
            <View style={styles.patternCard}>
              <View style={styles.patternSample}>
                <CardPatternView cardColor={cardColor} cardPattern={pattern} />
              </View>
              <AppText variant="caption" style={styles.patternName}>
                {strings.cardStyle.patterns[pattern]}
              </AppText>
            </View>
          </Touchable>
        ))}
      </View>
    </Section>
  );
}

const useStyles = createStylesHook((colors) => ({
  options: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.xs, marginHorizontal: -SPACING.xs },
  ring: { padding: 2, borderWidth: 2, borderColor: 'transparent' },
  selectedRing: { borderColor: colors.primary },
  colorOption: { width: '16.66%', alignItems: 'center' },
  swatchRing: { width: '94%', maxWidth: 60, aspectRatio: 1, borderRadius: RADII.pill },
  swatch: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
  patternOption: { flexGrow: 1, minWidth: '33%', borderRadius: RADII.card },
  patternCard: { ...getSurfaceStyle(colors, RADII.control), overflow: 'hidden' },
  patternSample: { height: 66 },
  patternName: { padding: SPACING.sm, textAlign: 'center' },
}));

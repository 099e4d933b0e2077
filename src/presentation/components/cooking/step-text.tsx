import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type TextStyle } from 'react-native';

import { getStepTextSegments } from '@domain/amounts/step-text-segments';
import { FONT_FAMILIES, type TextVariant } from '@presentation/theme/typography';

import { useAmountView } from './use-amount-view';
import { AppText } from '../base/app-text';

interface Props {
  readonly recipeId: string;
  readonly text: string;
  readonly variant: TextVariant;
  readonly style?: StyleProp<TextStyle>;
}

/** Replaces the space before each unit with a no-break space. */
function insertNoBreakSpaces(annotation: string): string {
  return annotation.replace(/ (?=[a-z])/gi, '\u00a0');
}

/** The text of a step, with each scaled or converted amount beside the written one. */
export function StepText({ recipeId, text, variant, style }: Props): ReactNode {
  const segments = getStepTextSegments(text, useAmountView(recipeId));
  return (
    <AppText variant={variant} style={style}>
      {segments.map((segment, index) =>
        segment.isAnnotation ? (
          <AppText key={index} variant={variant} color="primary" style={[style, styles.annotation]}>
            {insertNoBreakSpaces(segment.text)}
          </AppText>
        ) : (
          segment.text
        ),
      )}
    </AppText>
  );
}

const styles = StyleSheet.create({ annotation: { fontFamily: FONT_FAMILIES.bold } });

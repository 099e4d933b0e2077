import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getStepTextSegments } from '@domain/amounts/step-text-segments';
import { FONT_FAMILIES, type TextVariant } from '@presentation/theme/typography';

import { useAmountView } from './use-amount-view';
import { AppText } from '../base/app-text';

interface Props {
  readonly recipeId: string;
  readonly text: string;
  readonly variant: TextVariant;
}

/** The text of a step, with each scaled or converted amount beside the written one. */
export function StepText({ recipeId, text, variant }: Props): ReactNode {
  const segments = getStepTextSegments(text, useAmountView(recipeId));
  return (
    <AppText variant={variant}>
      {segments.map((segment, index) =>
        segment.isAnnotation ? (
          <AppText key={index} variant={variant} color="primary" style={styles.annotation}>
            {segment.text}
          </AppText>
        ) : (
          segment.text
        ),
      )}
    </AppText>
  );
}

const styles = StyleSheet.create({ annotation: { fontFamily: FONT_FAMILIES.bold } });

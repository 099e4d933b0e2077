import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { IngredientParts } from '@domain/parsing/ingredient-line/format-ingredient';
import { FONT_FAMILIES } from '@presentation/theme/typography';

import { joinMixedNumbers } from './no-break-spaces';
import { AppText } from '../base/app-text';

interface Props {
  readonly parts: IngredientParts;
  readonly isStruckThrough?: boolean;
}

export function IngredientText({ parts: { amount, name, note, mark }, isStruckThrough = false }: Props): ReactNode {
  return (
    <AppText color={isStruckThrough ? 'mutedText' : 'text'} style={isStruckThrough && styles.struckThrough}>
      {amount !== '' && (
        <AppText color={isStruckThrough ? 'mutedText' : 'primary'} style={styles.amount}>{`${amount} `}</AppText>
      )}
      {joinMixedNumbers(name)}
      {note !== '' && <AppText color="mutedText">{joinMixedNumbers(note)}</AppText>}
      {mark !== undefined && (
        <AppText color={isStruckThrough ? 'mutedText' : 'primary'} style={styles.amount}>{` (${mark})`}</AppText>
      )}
    </AppText>
  );
}

const styles = StyleSheet.create({
  amount: { fontFamily: FONT_FAMILIES.bold },
  struckThrough: { textDecorationLine: 'line-through' },
});

import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { isInRange } from '@domain/errors/number-range';
import { getTinScaleFactor } from '@domain/measures/tin';
import type { Recipe } from '@domain/recipes/recipe';
import { SCALE_FACTOR_RANGE } from '@domain/recipes/view/recipe-scaling';
import { findRecipeTin } from '@domain/recipes/view/recipe-tin';
import { useSetting } from '@presentation/hooks/use-setting';
import { useStrings } from '@presentation/i18n/use-strings';
import { SPACING } from '@presentation/theme/tokens';

import { TinFields } from './tin-fields';
import { convertTinToForm, createEmptyTinForm, parseTinForm } from './tin-form';
import { AppText } from '../base/app-text';
import { Notice } from '../base/notice';
import { Button } from '../controls/button';
import { FieldError } from '../fields/field-error';
import { Sheet } from '../overlays/sheet';

interface Props {
  readonly recipe: Recipe;
  readonly onScale: (scaleFactor: number) => void;
}

export function ScaleByTinSheet({ recipe, onScale }: Props): ReactNode {
  const { decimalMark, scaling } = useStrings();
  const [unitSystem] = useSetting('unitSystem');
  const writtenTin = useMemo(() => findRecipeTin(recipe), [recipe]);
  const emptyForm = createEmptyTinForm(
    writtenTin?.tin ?? { shape: 'round', unit: unitSystem === 'us' ? 'inch' : 'cm' },
  );
  const [recipeForm, setRecipeForm] = useState(
    writtenTin === null ? emptyForm : convertTinToForm(writtenTin.tin, decimalMark),
  );
  const [targetForm, setTargetForm] = useState(emptyForm);
  const [showsErrors, setShowsErrors] = useState(false);
  const recipeTin = parseTinForm(recipeForm);
  const targetTin = parseTinForm(targetForm);
  const scaleFactor = recipeTin === null || targetTin === null ? null : getTinScaleFactor(recipeTin, targetTin);
  const isOutOfRange = scaleFactor !== null && !isInRange(scaleFactor, SCALE_FACTOR_RANGE);

  return (
    <Sheet
      title={scaling.byTinTitle}
      footer={
        <Button
          label={scaling.applyScale}
          onPress={() => (scaleFactor === null || isOutOfRange ? setShowsErrors(true) : onScale(scaleFactor))}
        />
      }
    >
      <AppText color="mutedText">
        {writtenTin === null ? scaling.noWrittenTin : scaling.formatWrittenTin(writtenTin.text)}
      </AppText>
      <View style={styles.tins}>
        <TinFields title={scaling.recipeTin} form={recipeForm} showsErrors={showsErrors} onChange={setRecipeForm} />
        <TinFields title={scaling.targetTin} form={targetForm} showsErrors={showsErrors} onChange={setTargetForm} />
      </View>
      <FieldError message={isOutOfRange ? scaling.tinsOutOfRange : undefined} />
      <Notice
        icon="time-outline"
        title={scaleFactor === null ? undefined : scaling.formatTinFactor(scaleFactor)}
        message={scaling.bakingTimeWarning}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ tins: { gap: SPACING.lg, marginVertical: SPACING.sm } });

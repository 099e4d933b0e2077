import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { isInRange } from '@domain/errors/number-range';
import type { UnitSystem } from '@domain/measures/amount-view';
import { getTinScaleFactor, type TinUnit } from '@domain/measures/tin';
import type { Recipe } from '@domain/recipes/recipe';
import { SCALE_FACTOR_RANGE } from '@domain/recipes/view/recipe-scaling';
import { findRecipeTin } from '@domain/recipes/view/recipe-tin';
import { useSetting } from '@presentation/hooks/use-setting';
import { useStrings } from '@presentation/i18n/use-strings';
import { SPACING } from '@presentation/theme/tokens';

import { TinFields } from './tin-fields';
import { convertTinToForm, createEmptyTinForm, hasSizeChanged, parseTinForm } from './tin-form';
import { AppText } from '../base/app-text';
import { Notice } from '../base/notice';
import { Button } from '../controls/button';
import { FieldError } from '../fields/field-error';
import { useOverlays } from '../overlays/overlay-store';
import { Sheet } from '../overlays/sheet';

const TIN_UNITS_BY_SYSTEM: Readonly<Record<UnitSystem, TinUnit | null>> = { asWritten: null, metric: 'cm', us: 'inch' };

interface Props {
  readonly recipe: Recipe;
  readonly onScale: (scaleFactor: number) => void;
}

export function ScaleByTinSheet({ recipe, onScale }: Props): ReactNode {
  const { decimalMark, scaling } = useStrings();
  const [unitSystem] = useSetting('unitSystem');
  const { showToast } = useOverlays();
  const writtenTin = useMemo(() => findRecipeTin(recipe), [recipe]);
  const initialTargetForm = createEmptyTinForm({
    shape: writtenTin?.tin.shape ?? 'round',
    unit: TIN_UNITS_BY_SYSTEM[unitSystem] ?? writtenTin?.tin.unit ?? 'cm',
  });
  const initialRecipeForm = writtenTin === null ? initialTargetForm : convertTinToForm(writtenTin.tin, decimalMark);
  const [recipeForm, setRecipeForm] = useState(initialRecipeForm);
  const [targetForm, setTargetForm] = useState(initialTargetForm);
  const [showsErrors, setShowsErrors] = useState(false);
  const recipeTin = parseTinForm(recipeForm);
  const targetTin = parseTinForm(targetForm);
  const scaleFactor = recipeTin === null || targetTin === null ? null : getTinScaleFactor(recipeTin, targetTin);
  const isOutOfRange = scaleFactor !== null && !isInRange(scaleFactor, SCALE_FACTOR_RANGE);

  function applyScale(): void {
    if (scaleFactor === null || isOutOfRange) return setShowsErrors(true);
    onScale(scaleFactor);
    // On a small screen or with the keyboard open, the sheet's notice is scrolled out of view.
    if (scaleFactor !== 1) showToast(scaling.bakingTimeWarning);
  }

  return (
    <Sheet
      title={scaling.byTinTitle}
      hasUnsavedInput={hasSizeChanged(recipeForm, initialRecipeForm) || hasSizeChanged(targetForm, initialTargetForm)}
      footer={
        <>
          <FieldError message={isOutOfRange ? scaling.tinsOutOfRange : undefined} />
          <Button label={scaling.applyScale} onPress={applyScale} />
        </>
      }
    >
      <AppText color="mutedText">
        {writtenTin === null ? scaling.noWrittenTin : scaling.formatWrittenTin(writtenTin.text)}
      </AppText>
      <View style={styles.tins}>
        <TinFields title={scaling.recipeTin} form={recipeForm} showsErrors={showsErrors} onChange={setRecipeForm} />
        <TinFields title={scaling.targetTin} form={targetForm} showsErrors={showsErrors} onChange={setTargetForm} />
      </View>
      <Notice
        icon="time-outline"
        title={scaleFactor === null || isOutOfRange ? undefined : scaling.formatTinFactor(scaleFactor)}
        message={scaling.bakingTimeWarning}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ tins: { gap: SPACING.lg, marginVertical: SPACING.sm } });

import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { type DurationForm, parseDurationForm } from '@application/timers/duration-form';
import { SECONDS_PER_MINUTE } from '@domain/measures/time-units';
import { findMainClauseTitle } from '@domain/parsing/step-text/actions/clause-titles';
import type { Recipe, Step } from '@domain/recipes/recipe';
import { getRecipeLocale } from '@domain/recipes/view/recipe-view';
import { cleanOptionalLine } from '@domain/text/clean-text';
import { MAX_TIMER_NAME_LENGTH } from '@domain/timers/step-timer';
import { useStrings } from '@presentation/i18n/use-strings';

import { DurationFields } from './duration-fields';
import { useStartTimer } from './use-start-timer';
import { Button } from '../controls/button';
import { FieldError } from '../fields/field-error';
import { TextField } from '../fields/text-field';
import { WrappingRow } from '../layout/rows';
import { Section } from '../layout/section';
import { useCloseOwnSheet } from '../overlays/overlay-store';
import { Sheet } from '../overlays/sheet';

const PRESET_SECONDS = [1, 2, 3, 5, 10, 15, 20, 30].map((minutes) => minutes * SECONDS_PER_MINUTE);
const INITIAL_FORM: DurationForm = { hours: '0', minutes: '5', seconds: '0' };

interface Props {
  /** With `step`, the recipe that the timer belongs to. */
  readonly recipe?: Recipe;
  readonly step?: Step;
}

function getInitialName({ recipe, step }: Props): string {
  if (recipe === undefined || step === undefined) return '';
  return findMainClauseTitle(step.text, getRecipeLocale(recipe).language) ?? '';
}

/** Starts a timer of any duration. A preset starts with one tap. */
export function NewTimerSheet({ recipe, step }: Props): ReactNode {
  const { timers, time } = useStrings();
  const startTimer = useStartTimer(useCloseOwnSheet());
  const initialName = getInitialName({ recipe, step });
  const [name, setName] = useState(initialName);
  const [form, setForm] = useState(INITIAL_FORM);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const formSeconds = parseDurationForm(form);
  const isInvalid = isSubmitted && formSeconds === null;
  const startLabel = formSeconds === null ? timers.start : timers.formatStartFor(time.formatDuration(formSeconds));

  function startDuration(durationSeconds: number): void {
    startTimer({
      recipeId: recipe?.id ?? null,
      stepId: step?.id ?? null,
      durationSeconds,
      extraSeconds: 0,
      occurrenceIndex: null,
      name: cleanOptionalLine(name),
    });
  }

  function submitForm(): void {
    setIsSubmitted(true);
    if (formSeconds !== null) startDuration(formSeconds);
  }

  return (
    <Sheet
      title={timers.newTimer}
      hasUnsavedInput={name !== initialName || form !== INITIAL_FORM}
      footer={
        <>
          <FieldError message={isInvalid ? timers.invalidDuration : undefined} />
          <Button icon="play" label={startLabel} onPress={submitForm} />
        </>
      }
    >
      <TextField
        label={timers.nameField}
        placeholder={timers.namePlaceholder}
        value={name}
        maxLength={MAX_TIMER_NAME_LENGTH}
        returnKeyType="done"
        selectTextOnFocus
        onChangeText={setName}
      />
      <Section title={timers.presets}>
        <WrappingRow>
          {PRESET_SECONDS.map((seconds) => (
            <Button
              key={seconds}
              variant="secondary"
              label={time.formatDuration(seconds)}
              aria-label={timers.formatStart(time.formatDuration(seconds))}
              onPress={() => startDuration(seconds)}
              style={styles.preset}
            />
          ))}
        </WrappingRow>
      </Section>
      <Section title={timers.customDuration}>
        <DurationFields form={form} isInvalid={isInvalid} onChange={setForm} />
      </Section>
    </Sheet>
  );
}

const styles = StyleSheet.create({ preset: { flexGrow: 1, minWidth: '22%', minHeight: 60 } });

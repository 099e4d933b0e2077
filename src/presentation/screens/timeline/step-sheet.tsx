import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { RECIPE_LIMITS } from '@domain/recipes/recipe-limits';
import { findRow, type TimelineRow } from '@domain/timeline/build-timeline';
import { getAdjacentDuration } from '@domain/timeline/minute-increments';
import type { StepPlan } from '@domain/timeline/step-plans';
import { AppText } from '@presentation/components/base/app-text';
import { Button } from '@presentation/components/controls/button';
import { ButtonRow } from '@presentation/components/controls/button-row';
import { ListRow } from '@presentation/components/controls/list-row';
import { StepText } from '@presentation/components/cooking/step-text';
import { RowGroup } from '@presentation/components/layout/row-group';
import { Section } from '@presentation/components/layout/section';
import { MenuItem } from '@presentation/components/overlays/menu-sheet';
import { useOverlays } from '@presentation/components/overlays/overlay-store';
import { Sheet } from '@presentation/components/overlays/sheet';
import { Stepper } from '@presentation/components/timeline/stepper';
import { useStepActions } from '@presentation/components/timeline/use-step-actions';
import { useLastTimeline } from '@presentation/components/timeline/use-timeline';
import { StepTimers } from '@presentation/components/timers/step-timers';
import { useServices } from '@presentation/hooks/use-services';
import { formatStepLength, formatStepSource } from '@presentation/i18n/timeline-text';
import { useStrings } from '@presentation/i18n/use-strings';
import { SPACING } from '@presentation/theme/tokens';

import { DishesSheet } from './dishes-sheet';

interface LengthEditor {
  readonly text: string;
  readonly minutes: number;
  readonly setMinutes: (minutes: number | null) => void;
}

/** Stores each change at once, and shows it until it is stored, so that quick presses add up. */
function useLengthEditor(plan: StepPlan): LengthEditor {
  const strings = useStrings();
  const { timelineService, reportError } = useServices();
  const [pendingMinutes, setPendingMinutes] = useState<number | null>(null);
  return {
    text: pendingMinutes === null ? formatStepLength(plan, strings) : strings.time.formatMinutes(pendingMinutes),
    minutes: pendingMinutes ?? plan.minutes,
    setMinutes(minutes) {
      setPendingMinutes(minutes);
      timelineService
        .setStepLength(plan.step.id, minutes)
        .finally(() => setPendingMinutes((latestMinutes) => (latestMinutes === minutes ? null : latestMinutes)))
        .catch(reportError);
    },
  };
}

function StatusButtons({ row }: { readonly row: TimelineRow }): ReactNode {
  const { timeline: strings } = useStrings();
  const { closeSheet } = useOverlays();
  const { startStep, finishStep, revertStep } = useStepActions(row.plan.step.id);
  const actions = {
    pending: [
      { label: strings.done, variant: 'secondary', runAction: finishStep },
      { label: strings.start, variant: 'primary', runAction: startStep },
    ],
    running: [
      { label: strings.notStarted, variant: 'secondary', runAction: revertStep },
      { label: strings.done, variant: 'primary', runAction: finishStep },
    ],
    finished: [{ label: strings.notDone, variant: 'secondary', runAction: revertStep }],
  } as const;

  return (
    <ButtonRow>
      {actions[row.status].map(({ label, variant, runAction }) => (
        <Button
          key={label}
          variant={variant}
          label={label}
          onPress={() => {
            closeSheet();
            runAction();
          }}
        />
      ))}
    </ButtonRow>
  );
}

interface Props {
  readonly onShowStep: (row: TimelineRow) => void;
}

function StepDetails({ row, onShowStep }: Props & { readonly row: TimelineRow }): ReactNode {
  const strings = useStrings();
  const { openSheet } = useOverlays();
  const { text, minutes, setMinutes } = useLengthEditor(row.plan);

  return (
    <Sheet title={formatStepSource(row, strings)} footer={<StatusButtons row={row} />}>
      <View style={styles.step}>
        <StepText recipe={row.dish.recipe} step={row.plan.step} variant="body" />
        <StepTimers recipe={row.dish.recipe} step={row.plan.step} />
      </View>
      <Section title={strings.timeline.length}>
        <Stepper
          text={text}
          variant="heading"
          decreaseLabel={strings.timeline.shorter}
          increaseLabel={strings.timeline.longer}
          canDecrease={minutes > RECIPE_LIMITS.stepMinutes.min}
          canIncrease={minutes < RECIPE_LIMITS.stepMinutes.max}
          onStep={(direction) => setMinutes(getAdjacentDuration(minutes, direction))}
        />
        <AppText variant="caption" color="mutedText">
          {strings.timeline.lengthHelp}
        </AppText>
      </Section>
      <RowGroup>
        <ListRow
          icon="refresh-outline"
          label={strings.timeline.resetLength}
          disabled={row.plan.lengthSource !== 'custom'}
          onPress={() => setMinutes(null)}
        />
        <MenuItem
          icon="time-outline"
          label={strings.timeline.readyEarlier}
          onPress={() => openSheet(<DishesSheet />)}
        />
        <MenuItem icon="play-outline" label={strings.timeline.goToStep} onPress={() => onShowStep(row)} />
      </RowGroup>
    </Sheet>
  );
}

export function StepSheet({ stepId, onShowStep }: Props & { readonly stepId: string }): ReactNode {
  const row = findRow(useLastTimeline(), stepId);
  return row !== undefined && <StepDetails row={row} onShowStep={onShowStep} />;
}

const styles = StyleSheet.create({ step: { gap: SPACING.sm, marginBottom: SPACING.sm } });

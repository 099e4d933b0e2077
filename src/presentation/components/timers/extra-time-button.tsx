import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { getOfferedSeconds, type StepTimer } from '@domain/timers/step-timer';
import { useExclusiveAction } from '@presentation/hooks/use-exclusive-action';
import { useServices } from '@presentation/hooks/use-services';
import { useStrings } from '@presentation/i18n/use-strings';

import { Chip } from '../controls/chip';

interface Props {
  readonly timer: StepTimer;
  readonly style?: StyleProp<ViewStyle>;
}

/** Offers the rest of a range once `timer` has finished. Otherwise it renders nothing. */
export function ExtraTimeButton({ timer, style }: Props): ReactNode {
  const { timers, time } = useStrings();
  const { timerStore } = useServices();
  const addExtraTime = useExclusiveAction(() => timerStore.getState().addExtraTime(timer.id));
  const offeredSeconds = getOfferedSeconds(timer);
  if (offeredSeconds === 0) return null;

  return (
    <Chip
      label={timers.formatExtraTimeOffer(time.formatDuration(offeredSeconds))}
      actionKey={`extra time ${timer.id}`}
      onPress={addExtraTime}
      style={[styles.button, style]}
    />
  );
}

const styles = StyleSheet.create({ button: { maxWidth: '100%' } });

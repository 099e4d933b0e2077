import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import type { TimerRequest } from '@domain/timers/step-timer';
import { useStrings } from '@presentation/i18n/use-strings';
import { createStylesHook } from '@presentation/theme/theme-context';
import { RADII, SPACING } from '@presentation/theme/tokens';

import { useStartTimer } from './use-start-timer';
import { AppText } from '../base/app-text';
import { Icon } from '../base/icon';
import { Touchable } from '../controls/touchable';

interface Props {
  readonly request: TimerRequest;
  /** Shows the duration and the name in place of the label, to tell several buttons apart. */
  readonly isNameVisible?: boolean;
  readonly style?: StyleProp<ViewStyle>;
}

export function StartTimerButton({ request, isNameVisible = false, style }: Props): ReactNode {
  const strings = useStrings();
  const styles = useStyles();
  const startTimer = useStartTimer();
  const duration = strings.time.formatDuration(request.durationSeconds);
  const label = strings.timers.formatStart(duration);

  return (
    <Touchable
      aria-label={label}
      accessibilityHint={request.name ?? undefined}
      onPress={() => startTimer(request)}
      style={[styles.button, style]}
    >
      <Icon name="timer-outline" color="primary" />
      <View style={isNameVisible ? styles.namedTexts : styles.texts}>
        <AppText variant="bodyBold" color="primary">
          {isNameVisible ? duration : label}
        </AppText>
        {isNameVisible && request.name !== null && (
          <AppText variant="caption" color="primary" numberOfLines={1}>
            {request.name}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: colors.primaryTint,
  },
  texts: { flexShrink: 1 },
  namedTexts: { flex: 1 },
}));

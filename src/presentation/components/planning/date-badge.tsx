import type { ReactNode } from 'react';

import { type PlainDate, getDateParts } from '@domain/planning/plain-date';
import { useStrings } from '@presentation/i18n/use-strings';
import { createStylesHook } from '@presentation/theme/theme-context';
import { RADII, SIZES } from '@presentation/theme/tokens';

import { AppText, BarView } from '../base/app-text';

interface Props {
  readonly date: PlainDate;
  readonly isToday: boolean;
}

/** The weekday above the day of the month. The control around it carries the accessible name. */
export function DateBadge({ date, isToday }: Props): ReactNode {
  const strings = useStrings();
  const styles = useStyles();
  return (
    <BarView style={[styles.badge, isToday && styles.today]}>
      <AppText variant="caption" color={isToday ? 'primary' : 'mutedText'}>
        {strings.plan.formatShortWeekday(date)}
      </AppText>
      <AppText variant="bodyBold" color={isToday ? 'primary' : 'text'}>
        {getDateParts(date).dayOfMonth}
      </AppText>
    </BarView>
  );
}

const useStyles = createStylesHook((colors) => ({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    width: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    borderRadius: RADII.control,
  },
  today: { backgroundColor: colors.primaryTint },
}));

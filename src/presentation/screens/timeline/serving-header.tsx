import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Timeline } from '@domain/timeline/build-timeline';
import { getMinuteDate } from '@domain/timeline/serving-time';
import { AppText, BarView } from '@presentation/components/base/app-text';
import { Icon } from '@presentation/components/base/icon';
import { IconButton } from '@presentation/components/controls/icon-button';
import { Touchable } from '@presentation/components/controls/touchable';
import { useOverlays } from '@presentation/components/overlays/overlay-store';
import { ServingTimeSheet } from '@presentation/components/timeline/serving-time-sheet';
import { useTimeFormat } from '@presentation/components/timeline/use-timeline';
import { useServices } from '@presentation/hooks/use-services';
import { joinDetails } from '@presentation/i18n/formatting/neutral-formats';
import { useStrings } from '@presentation/i18n/use-strings';
import { createStylesHook, getSurfaceStyle } from '@presentation/theme/theme-context';
import { CONTENT_COLUMN, RADII, SPACING } from '@presentation/theme/tokens';

/** The serving time, whether it will be met, and the switch for alerts. */
export function ServingHeader({ timeline }: { readonly timeline: Timeline }): ReactNode {
  const { timeline: strings } = useStrings();
  const styles = useStyles();
  const { timelineService, reportError } = useServices();
  const { openSheet, showToast } = useOverlays();
  const { formatTime, formatDay, formatDayAndTime } = useTimeFormat(timeline);
  const { serveAt, readyAt, hasAlerts, now } = timeline;
  const isLate = serveAt !== null && readyAt > serveAt;
  const isToday = getMinuteDate(serveAt ?? now) === getMinuteDate(now);
  const serveLabel = serveAt === null ? strings.serve : strings.serveAt;
  const timeText = serveAt === null ? strings.asSoonAsPossible : formatTime(serveAt);

  function toggleAlerts(): void {
    timelineService.setAlertsEnabled(!hasAlerts).catch(reportError);
    showToast(hasAlerts ? strings.alertsOff : strings.alertsOn);
  }

  return (
    <BarView style={styles.header}>
      <Touchable
        aria-label={strings.formatChangeTime(timeText)}
        onPress={() => openSheet(<ServingTimeSheet />)}
        style={styles.time}
      >
        <AppText variant="caption" color="mutedText">
          {isToday ? serveLabel : joinDetails(formatDay(serveAt ?? now), serveLabel)}
        </AppText>
        <View style={styles.row}>
          <AppText variant={serveAt === null ? 'bodyBold' : 'countdown'} style={styles.shrinking}>
            {timeText}
          </AppText>
          <Icon name="chevron-down" color="mutedText" size="small" />
        </View>
      </Touchable>
      <View style={[styles.row, styles.shrinking]}>
        <View style={[styles.status, isLate && styles.lateStatus]}>
          <AppText variant="captionBold" color={isLate ? 'warningText' : 'text'} accessibilityLiveRegion="polite">
            {readyAt === serveAt ? strings.onTime : strings.formatReadyAt(formatDayAndTime(readyAt))}
          </AppText>
        </View>
        <IconButton
          role="switch"
          aria-checked={hasAlerts}
          variant={hasAlerts ? 'filled' : 'outlined'}
          icon={hasAlerts ? 'notifications' : 'notifications-outline'}
          label={strings.alerts}
          onPress={toggleAlerts}
        />
      </View>
    </BarView>
  );
}

const useStyles = createStylesHook((colors) => ({
  header: {
    ...CONTENT_COLUMN,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  time: { justifyContent: 'center', maxWidth: '100%' },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  shrinking: { flexShrink: 1 },
  status: {
    ...getSurfaceStyle(colors, RADII.panel),
    flexShrink: 1,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  lateStatus: { borderColor: colors.warningFill, backgroundColor: colors.warningFill },
}));

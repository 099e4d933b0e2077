import compact from 'lodash/compact';
import { type ReactNode, useEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { isLossless, type RecoveryReport } from '@domain/recovery/recovery-report';
import { AppText } from '@presentation/components/base/app-text';
import { Button } from '@presentation/components/controls/button';
import { FullScreenMessage } from '@presentation/components/layout/full-screen-message';
import { Section } from '@presentation/components/layout/section';
import { useOverlays } from '@presentation/components/overlays/overlay-store';
import { useAndroidBack } from '@presentation/hooks/use-android-back';
import { useServices } from '@presentation/hooks/use-services';
import type { Strings } from '@presentation/i18n/strings';
import { useStrings } from '@presentation/i18n/use-strings';
import { SPACING } from '@presentation/theme/tokens';

const MAX_LISTED_TITLE_COUNT = 100;

function formatOutcome(report: RecoveryReport, { recovery }: Strings): string {
  if (report.cause === 'missing') return recovery.missingHelp;
  if (report.cause === 'lostPhotos') return recovery.lostPhotosHelp;
  const { keptRecipeCount, lostRecipeCount, hasOtherLoss } = report;
  if (keptRecipeCount === 0) return recovery.formatKept(0);
  return compact([
    recovery.formatKept(keptRecipeCount),
    lostRecipeCount === null
      ? recovery.unknownRecipesLost
      : lostRecipeCount > 0 && recovery.formatLost(lostRecipeCount),
    hasOtherLoss && recovery.otherLoss,
    isLossless(report) ? recovery.nothingLost : recovery.mergeHint,
  ]).join(' ');
}

function IncompleteRecipes({ titles }: { readonly titles: readonly string[] }): ReactNode {
  const { common, recovery } = useStrings();
  const unlistedCount = titles.length - MAX_LISTED_TITLE_COUNT;
  if (titles.length === 0) return null;
  return (
    <View style={styles.list}>
      <Section title={recovery.incompleteRecipes} count={titles.length}>
        {titles.slice(0, MAX_LISTED_TITLE_COUNT).map((title, index) => (
          <AppText key={index}>{title}</AppText>
        ))}
        {unlistedCount > 0 && <AppText color="mutedText">{common.formatMoreRecipes(unlistedCount)}</AppText>}
      </Section>
    </View>
  );
}

/** Says what damage has cost the notebook, and offers a restore. */
export function RecoveryScreen({ report }: { readonly report: RecoveryReport }): ReactNode {
  const strings = useStrings();
  const { recoveryStore, importStore, reportError } = useServices();
  const { closeSheet } = useOverlays();
  const { recovery } = strings;
  const hasLoss = !isLossless(report);

  function dismissReport(): void {
    recoveryStore.getState().dismissReport(report).catch(reportError);
  }

  useAndroidBack(true, dismissReport);

  // A sheet and the keyboard draw above this screen.
  useEffect(() => {
    closeSheet();
    Keyboard.dismiss();
  }, [closeSheet]);

  return (
    <FullScreenMessage
      icon="alert-circle-outline"
      isError
      title={recovery.titles[report.cause]}
      help={formatOutcome(report, strings)}
    >
      <Button
        variant={hasLoss ? 'primary' : 'secondary'}
        label={recovery.restore}
        onPress={() => void importStore.getState().pickFile()}
      />
      <Button variant={hasLoss ? 'secondary' : 'primary'} label={recovery.continue} onPress={dismissReport} />
      <AppText variant="caption" color="mutedText" style={styles.note}>
        {recovery.notes[report.cause]}
      </AppText>
      {report.cause !== 'missing' && <IncompleteRecipes titles={report.incompleteRecipeTitles} />}
    </FullScreenMessage>
  );
}

const styles = StyleSheet.create({
  note: { marginTop: SPACING.sm, textAlign: 'center' },
  list: { marginTop: SPACING.lg },
});

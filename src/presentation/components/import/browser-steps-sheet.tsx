import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { useServices } from '@presentation/hooks/use-services';
import { useStrings } from '@presentation/i18n/use-strings';
import { SPACING } from '@presentation/theme/tokens';

import { AppText } from '../base/app-text';
import { Notice } from '../base/notice';
import { Button } from '../controls/button';
import { RowGroup } from '../layout/row-group';
import { useOverlays } from '../overlays/overlay-store';
import { Sheet } from '../overlays/sheet';

/** Lists the steps that bring a web page into the app on this platform. */
export function BrowserStepsSheet({ isLinkShared = false }: { readonly isLinkShared?: boolean }): ReactNode {
  const strings = useStrings().importOptions;
  const { importStore } = useServices();
  const { closeSheet } = useOverlays();
  const hasShareExtension = Platform.OS === 'ios';

  function openSavedPage(): void {
    closeSheet();
    void importStore.getState().pickFile();
  }

  return (
    <Sheet
      title={strings.browserTitle}
      footer={
        <Button
          variant={hasShareExtension ? 'secondary' : 'primary'}
          icon="document-outline"
          label={strings.openSavedPage}
          onPress={openSavedPage}
        />
      }
    >
      {isLinkShared && <Notice icon="link-outline" message={strings.linkShared} />}
      <RowGroup>
        {(hasShareExtension ? strings.iosSteps : strings.androidSteps).map((step, index) => (
          <View key={step} accessible style={styles.step}>
            <AppText variant="bodyBold" color="primary" style={styles.stepNumber}>
              {index + 1}
            </AppText>
            <AppText style={styles.stepText}>{step}</AppText>
          </View>
        ))}
      </RowGroup>
      <AppText variant="caption" color="mutedText">
        {strings.otherBrowsers}
      </AppText>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: SPACING.md, padding: SPACING.md },
  stepNumber: { fontVariant: ['tabular-nums'] },
  stepText: { flex: 1 },
});

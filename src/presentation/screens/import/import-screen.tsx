import { useRoute } from '@react-navigation/native';
import compact from 'lodash/compact';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import type { ImportPhase } from '@application/import/import-store';
import { ProgressBar } from '@presentation/components/base/progress-bar';
import { Button } from '@presentation/components/controls/button';
import { MessageView } from '@presentation/components/layout/message-view';
import { Screen } from '@presentation/components/screen/screen';
import { StackHeader } from '@presentation/components/screen/screen-header';
import { FinishedTimerBanner } from '@presentation/components/timers/timer-banner';
import { useServices } from '@presentation/hooks/use-services';
import { useSuspendedBackups } from '@presentation/hooks/use-suspended-backups';
import { getErrorMessage } from '@presentation/i18n/error-messages';
import { useStrings } from '@presentation/i18n/use-strings';
import { useStackNavigation } from '@presentation/navigation/routes';
import { SPACING } from '@presentation/theme/tokens';

import { ImportPreviewView } from './import-preview-view';
import { ImportResultView } from './import-result-view';
import { useMergeSelection } from './use-merge-selection';

function ImportStatus({ phase }: { readonly phase: Exclude<ImportPhase, { status: 'preview' | 'done' }> }): ReactNode {
  const strings = useStrings();
  const { importStore } = useServices();
  const navigation = useStackNavigation();
  if (phase.status === 'idle') return null;

  if (phase.status === 'failed') {
    const { title, detail } = getErrorMessage(phase.error, strings, {
      title: strings.import.failed,
      detail: strings.errors.unknownHelp,
    });
    const help = compact([detail, strings.import.notebookUnchanged]).join(' ');
    return (
      <MessageView icon="alert-circle-outline" isError title={title} help={help}>
        <Button label={strings.import.chooseAnother} onPress={() => void importStore.getState().pickFile()} />
      </MessageView>
    );
  }

  const title = strings.import[phase.status];
  return (
    <MessageView icon="download-outline" title={title}>
      <ProgressBar label={title} progress={phase.progress} />
      <Button
        variant="secondary"
        label={strings.common.cancel}
        onPress={() => navigation.goBack()}
        style={styles.cancelButton}
      />
    </MessageView>
  );
}

function ImportPhaseView({ phase }: { readonly phase: ImportPhase }): ReactNode {
  const strings = useStrings();
  // Held here, so that the selection persists when damaged photos send an import back to its preview.
  const selectionProps = useMergeSelection();

  if (phase.status === 'preview') return <ImportPreviewView preview={phase.preview} {...selectionProps} />;
  if (phase.status === 'done') return <ImportResultView result={phase.result} />;

  return (
    <Screen footer={<FinishedTimerBanner />}>
      <StackHeader title={strings.import.title} closeLabel={strings.common.close} />
      <ImportStatus phase={phase} />
    </Screen>
  );
}

/** Shows the import store's phase. Leaving the screen ends the import, and cancels it if it is not committed. */
export function ImportScreen(): ReactNode {
  const { phase, sessionId, closeImport } = useStore(useServices().importStore);
  const navigation = useStackNavigation();
  const { key: routeKey } = useRoute();

  useSuspendedBackups();

  useEffect(
    () => () => {
      const isReplaced = navigation.getState().routes.some(({ name, key }) => name === 'Import' && key !== routeKey);
      if (!isReplaced) void closeImport();
    },
    [navigation, routeKey, closeImport],
  );

  return <ImportPhaseView key={sessionId} phase={phase} />;
}

const styles = StyleSheet.create({ cancelButton: { marginTop: SPACING.lg } });

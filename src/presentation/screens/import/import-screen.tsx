import compact from 'lodash/compact';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import type { ImportPhase } from '@application/transfer/import-store';
import { ProgressBar } from '@presentation/components/base/progress-bar';
import { Button } from '@presentation/components/controls/button';
import { MessageView } from '@presentation/components/layout/message-view';
import { Screen } from '@presentation/components/layout/screen';
import { StackHeader } from '@presentation/components/layout/screen-header';
import { FinishedTimerBanner } from '@presentation/components/timers/timer-banner';
import { useSelection } from '@presentation/hooks/use-selection';
import { useServices } from '@presentation/hooks/use-services';
import { getErrorMessage } from '@presentation/i18n/error-messages';
import { strings } from '@presentation/i18n/strings';
import { useStackNavigation } from '@presentation/navigation/routes';
import { SPACING } from '@presentation/theme/tokens';

import { ImportPreviewView } from './import-preview-view';
import { ImportResultView } from './import-result-view';

const DEFAULT_ERROR_MESSAGE = { title: strings.import.failed, detail: strings.errors.unknownHelp };

function ImportStatus({ phase }: { readonly phase: Exclude<ImportPhase, { status: 'preview' | 'done' }> }): ReactNode {
  const { importStore } = useServices();
  const navigation = useStackNavigation();
  if (phase.status === 'idle') return null;

  if (phase.status === 'failed') {
    const { title, detail } = getErrorMessage(phase.error, DEFAULT_ERROR_MESSAGE);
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
  // Held here, so that the selection persists when damaged photos send an import back to its preview.
  const selection = useSelection(phase.status === 'preview' ? [...phase.preview.recipes.keys()] : []);

  if (phase.status === 'preview') return <ImportPreviewView preview={phase.preview} selection={selection} />;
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

  useEffect(() => () => void closeImport(), [closeImport]);

  return <ImportPhaseView key={sessionId} phase={phase} />;
}

const styles = StyleSheet.create({ cancelButton: { marginTop: SPACING.lg } });

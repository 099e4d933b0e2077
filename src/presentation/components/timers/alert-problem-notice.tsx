import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@presentation/hooks/use-services';
import { useStrings } from '@presentation/i18n/use-strings';

import { Notice } from '../base/notice';
import { TextButton } from '../controls/text-button';

export function AlertProblemNotice({ hasHelp = false }: { readonly hasHelp?: boolean }): ReactNode {
  const strings = useStrings();
  const { timerStore, reportError } = useServices();
  const alertProblem = useStore(timerStore, (state) => state.alertProblem);
  if (alertProblem === null) return null;
  const { message, help, action } = strings.timers.problems[alertProblem];

  return (
    <Notice icon="notifications-off-outline" message={hasHelp ? `${message} ${help}` : message}>
      <TextButton
        label={action}
        color="warningText"
        onPress={() => void timerStore.getState().allowAlerts().catch(reportError)}
      />
    </Notice>
  );
}

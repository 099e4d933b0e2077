import { createContext, useId } from 'react';

import { useRequiredContext } from './use-required-context';
import { useServices } from './use-services';

/** The keys of the actions in progress. */
export const PendingActionsContext = createContext<Set<string> | null>(null);

/**
 * Returns a handler that starts `action` unless it is still in progress, and reports its rejection.
 * Handlers with the same `sharedKey` exclude each other, also after the component that started the action has unmounted.
 */
export function useExclusiveAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
  sharedKey?: string,
): (...args: Args) => void {
  const { reportError } = useServices();
  const pendingKeys = useRequiredContext(PendingActionsContext, 'PendingActionsContext');
  const instanceKey = useId();
  const key = sharedKey ?? instanceKey;

  return (...args) => {
    if (pendingKeys.has(key)) return;
    const result = action(...args);
    pendingKeys.add(key);
    result.finally(() => pendingKeys.delete(key)).catch(reportError);
  };
}

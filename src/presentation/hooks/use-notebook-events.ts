import { useEffect, useEffectEvent } from 'react';

import type { NotebookEvent } from '@application/notebook/notebook-events';

import { useServices } from './use-services';

/** Calls `onEvent` after each of `events`, which must be a constant. */
export function useNotebookEvents(events: readonly NotebookEvent[], onEvent: () => void): void {
  const { notebookEvents } = useServices();
  const handleEvent = useEffectEvent(onEvent);
  useEffect(() => notebookEvents.subscribe(events, () => handleEvent()), [notebookEvents, events]);
}

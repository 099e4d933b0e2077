import type { ErrorReporter } from '@application/errors/error-store';
import type { ImportStore } from '@application/import/import-store';
import type { IncomingItem, IncomingItems } from '@domain/device/file-exchange';

/** Delivers the launch item and later items: files to the import store, text to `onText`. The result stops it. */
export type IncomingItemsStarter = (onText: (text: string) => void) => () => void;

interface Dependencies {
  readonly incomingItems: IncomingItems;
  readonly importStore: ImportStore;
  readonly reportError: ErrorReporter;
}

export function createIncomingItemsStarter(dependencies: Dependencies): IncomingItemsStarter {
  const { incomingItems, importStore, reportError } = dependencies;

  return (onText) => {
    function deliverItem(item: IncomingItem): void {
      if (item.kind === 'text') onText(item.text);
      else void importStore.getState().openFile(item.uri);
    }

    // Every start checks, because Android can mount the app again, with a new launch item, in the same process.
    try {
      const launchItem = incomingItems.consumeLaunchItem();
      if (launchItem !== null) deliverItem(launchItem);
    } catch (error) {
      reportError(error);
    }
    return incomingItems.subscribe(deliverItem, reportError);
  };
}

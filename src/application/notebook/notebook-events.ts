import type { ErrorReporter } from '@application/errors/error-store';

/** A committed change to the database. `recipePatched` is a change to the fields of `RecipePatch` only. */
export type NotebookEvent = 'recipeSaved' | 'recipePatched' | 'recipeDeleted' | 'tagDeleted' | 'notebookImported';

/** Tells stores about changes that other parts of the app commit, so that they reload what they hold. */
export interface NotebookEvents {
  /** Calls `listener` after each of `events`, and returns a function that unsubscribes. */
  readonly subscribe: (events: readonly NotebookEvent[], listener: () => Promise<void>) => () => void;
  /** Resolves when every listener has finished. It never rejects, because the change is already committed. */
  readonly publish: (event: NotebookEvent) => Promise<void>;
}

export function createNotebookEvents(reportError: ErrorReporter): NotebookEvents {
  const subscriptions = new Set<{ events: readonly NotebookEvent[]; listener: () => Promise<void> }>();

  return {
    subscribe(events, listener) {
      const subscription = { events, listener };
      subscriptions.add(subscription);
      return () => subscriptions.delete(subscription);
    },

    async publish(event) {
      const recipients = [...subscriptions].filter(({ events }) => events.includes(event));
      await Promise.all(recipients.map(({ listener }) => listener().catch(reportError)));
    },
  };
}

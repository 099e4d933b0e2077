import type { ErrorReporter } from '@application/errors/error-store';

/** A committed change to the database. `recipePatched` is a change to `RecipePatch` or `CookingHistory` fields only. */
export type NotebookEvent =
  | 'recipeSaved'
  | 'recipePatched'
  | 'recipeDeleted'
  | 'tagDeleted'
  | 'planChanged'
  | 'productChoiceChanged'
  | 'notebookImported';

/** The events after which a recipe may be new or deleted, or have other text, photos or tags. */
export const RECIPE_CONTENT_EVENTS: readonly NotebookEvent[] = ['recipeSaved', 'recipeDeleted', 'notebookImported'];

/** The events after which any field of a recipe may differ. */
export const RECIPE_EVENTS: readonly NotebookEvent[] = [...RECIPE_CONTENT_EVENTS, 'recipePatched'];

type NotebookListener = () => void | Promise<void>;

/** Tells stores about changes that other parts of the app commit, so that they reload what they hold. */
export interface NotebookEvents {
  /** Calls `listener` after each of `events`, and returns a function that unsubscribes. */
  readonly subscribe: (events: readonly NotebookEvent[], listener: NotebookListener) => () => void;
  /** Resolves when every listener has finished. It never rejects, because the change is already committed. */
  readonly publish: (event: NotebookEvent) => Promise<void>;
  /** Publishes `event` once `commit` has succeeded, and settles as `commit` does. */
  readonly publishAfter: <Result>(event: NotebookEvent, commit: Promise<Result>) => Promise<Result>;
}

export function createNotebookEvents(reportError: ErrorReporter): NotebookEvents {
  const subscriptions = new Set<{ events: readonly NotebookEvent[]; listener: NotebookListener }>();

  async function publish(event: NotebookEvent): Promise<void> {
    const recipients = [...subscriptions].filter(({ events }) => events.includes(event));
    await Promise.all(recipients.map(({ listener }) => Promise.resolve(listener()).catch(reportError)));
  }

  return {
    subscribe(events, listener) {
      const subscription = { events, listener };
      subscriptions.add(subscription);
      return () => subscriptions.delete(subscription);
    },

    publish,

    async publishAfter(event, commit) {
      const result = await commit;
      await publish(event);
      return result;
    },
  };
}

import type { IncomingItemsStarter } from '@application/transfer/incoming-items';
import type { Sharing } from '@domain/device/file-exchange';
import type { SystemServices } from '@domain/device/system-services';
import type { IdGenerator } from '@domain/ids/id-generator';
import type { TimerAlerts } from '@domain/timers/timer-ports';

import type { CookingStore } from './cooking/cooking-store';
import type { DraftStore } from './drafts/draft-store';
import type { EditorSession } from './drafts/editor-session';
import type { ErrorReporter, ErrorStore } from './errors/error-store';
import type { NotebookEvents } from './notebook/notebook-events';
import type { PhotoStorage } from './photos/photo-storage';
import type { RecipeListStore } from './recipes/recipe-list-store';
import type { RecipeService } from './recipes/recipe-service';
import type { SettingsStore } from './settings/settings-store';
import type { ShoppingStore } from './shopping/shopping-store';
import type { TagStore } from './tags/tag-store';
import type { TickStore } from './timers/tick-store';
import type { TimerStore } from './timers/timer-store';
import type { ExportStore } from './transfer/export-store';
import type { ImportStore } from './transfer/import-store';

/** Everything that the screens can use. */
export interface AppServices {
  readonly errorStore: ErrorStore;
  readonly reportError: ErrorReporter;
  readonly generateId: IdGenerator;
  readonly notebookEvents: NotebookEvents;
  readonly settingsStore: SettingsStore;
  readonly tagStore: TagStore;
  readonly photoStorage: PhotoStorage;
  readonly recipeService: RecipeService;
  readonly recipeListStore: RecipeListStore;
  readonly favouriteListStore: RecipeListStore;
  readonly draftStore: DraftStore;
  readonly openEditorSession: (recipeId: string) => Promise<EditorSession>;
  readonly shoppingStore: ShoppingStore;
  readonly cookingStore: CookingStore;
  readonly timerStore: TimerStore;
  readonly tickStore: TickStore;
  readonly timerAlerts: TimerAlerts;
  readonly exportStore: ExportStore;
  readonly importStore: ImportStore;
  readonly startIncomingItems: IncomingItemsStarter;
  readonly deleteStaleFiles: () => Promise<void>;
  readonly sharing: Sharing;
  readonly system: SystemServices;
}
